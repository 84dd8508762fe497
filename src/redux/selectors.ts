import { createSelector } from '@reduxjs/toolkit';

import type { StoredSurvey } from '../db/repository';
import type { MapContent } from '../drawing/scene';
import type { ShotDraft } from '../survey/draft';
import { getNetwork } from '../survey/network';
import type { Network } from '../survey/networkTypes';
import type { MapView, Settings, Survey, SurveyInfo } from '../survey/types';
import { EMPTY_HISTORY, type History } from './history';
import type { RootState } from './rootReducer';

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectMapView = (state: RootState): MapView => state.map.view;

/** The rows of the survey list, most recently edited first. */
export const selectListings = createSelector([(state: RootState) => state.listings], (listings) =>
  Object.values(listings).sort(
    (first, second) => Date.parse(second.info.updatedAt) - Date.parse(first.info.updatedAt),
  ),
);

export function selectIsSurveyLoaded({ surveys }: RootState): boolean {
  return surveys.activeId !== null && surveys.loaded[surveys.activeId] !== undefined;
}

// The selectors below need a loaded survey. The router mounts a survey's screens only then.

function selectActiveEntry({ surveys }: RootState): StoredSurvey {
  const entry = surveys.activeId === null ? undefined : surveys.loaded[surveys.activeId];
  if (!entry) throw new Error(`The active survey (id ${surveys.activeId}) is not loaded`);
  return entry;
}

export const selectSurvey = (state: RootState): Survey => selectActiveEntry(state).survey;

export const selectSurveyInfo = (state: RootState): SurveyInfo => selectSurvey(state).info;

export const selectDraft = (state: RootState): ShotDraft => selectActiveEntry(state).draft;

export const selectNetwork = (state: RootState): Network =>
  getNetwork(selectSurvey(state), state.settings);

export const selectHistory = (state: RootState): History =>
  state.surveys.histories[selectSurveyInfo(state).id] ?? EMPTY_HISTORY;

export const selectCanUndo = (state: RootState): boolean =>
  selectHistory(state).undoSteps.length > 0;

export const selectCanRedo = (state: RootState): boolean =>
  selectHistory(state).redoSteps.length > 0;

export const selectMapContent = createSelector(
  [
    selectNetwork,
    selectMapView,
    (state: RootState) => selectSurvey(state).sketchLines,
    (state: RootState) => selectSurvey(state).sketchPoints,
  ],
  (network, view, sketchLines, sketchPoints): MapContent => ({
    network,
    view,
    sketchLines,
    sketchPoints,
  }),
);
