import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredSurvey } from '../db/repository';
import type { ShotDraft } from '../survey/draft';
import type { Survey } from '../survey/types';
import { surveyActivated, surveyChanged, surveyDeleted, surveyStored } from './actions';
import type { History } from './history';

export interface SurveysState {
  /** The survey that the workspace and its screens show. */
  activeId: string | null;
  hasLoadFailed: boolean;
  /** The active survey, and any other with writes pending. */
  loaded: Record<string, { survey: Survey; draft: ShotDraft }>;
  /** Kept while the app runs, also for surveys that are no longer loaded. */
  histories: Record<string, History>;
}

const initialState: SurveysState = {
  activeId: null,
  hasLoadFailed: false,
  loaded: {},
  histories: {},
};

/** Immer does not traverse a frozen object, which saves a visit to every shot and sketch node. */
function freezeShallowly<T extends object>(value: T): Draft<T> {
  return Object.freeze(value) as Draft<T>;
}

function setLoadedSurvey(state: Draft<SurveysState>, { survey, draft }: StoredSurvey): void {
  state.loaded[survey.info.id] = { survey: freezeShallowly(survey), draft };
}

export const surveysSlice = createSlice({
  name: 'surveys',
  initialState,
  reducers: {
    surveyLoaded(state, action: PayloadAction<StoredSurvey>) {
      // A survey that is already in memory is at least as new as the stored one.
      if (!state.loaded[action.payload.survey.info.id]) setLoadedSurvey(state, action.payload);
    },
    surveyLoadFailed(state, { payload: surveyId }: PayloadAction<string>) {
      if (surveyId === state.activeId) state.hasLoadFailed = true;
    },
    surveyUnloaded(state, { payload: surveyId }: PayloadAction<string>) {
      delete state.loaded[surveyId];
    },
    draftReplaced(state, { payload }: PayloadAction<{ surveyId: string; draft: ShotDraft }>) {
      state.loaded[payload.surveyId].draft = payload.draft;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(surveyActivated, (state, { payload: surveyId }) => {
        state.activeId = surveyId;
        state.hasLoadFailed = false;
      })
      .addCase(surveyStored, (state, { payload }) => {
        setLoadedSurvey(state, payload);
        delete state.histories[payload.survey.info.id];
      })
      .addCase(surveyChanged, (state, { payload }) => {
        setLoadedSurvey(state, payload);
        state.histories[payload.survey.info.id] = freezeShallowly(payload.history);
      })
      .addCase(surveyDeleted, (state, { payload: surveyId }) => {
        delete state.loaded[surveyId];
        delete state.histories[surveyId];
        if (state.activeId === surveyId) state.activeId = null;
      });
  },
});

export const { surveyLoaded, surveyLoadFailed, surveyUnloaded, draftReplaced } =
  surveysSlice.actions;
