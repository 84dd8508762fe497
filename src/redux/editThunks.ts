import { shallowEqual } from 'react-redux';

import { applyChangeWithAnchoring } from '../survey/anchoring';
import { applyChange, invertChange, type SurveyChange } from '../survey/change';
import { advanceDraft, followStationChanges, type ShotDraft } from '../survey/draft';
import { getNetwork, getNetworkAfterAdd } from '../survey/network';
import type { Network } from '../survey/networkTypes';
import { planAddShot } from '../survey/shotEdits';
import type { ShotValues, Survey } from '../survey/types';
import { surveyChanged } from './actions';
import { type History, recordRedo, recordStep, recordUndo } from './history';
import { noticeShown } from './noticeSlice';
import type { AppThunk, RootState } from './rootReducer';
import { selectDraft, selectHistory, selectNetwork, selectSurvey } from './selectors';
import { draftReplaced } from './surveysSlice';

/** Dispatches the result of a change, stamped with the edit time. */
function publishChange(
  changed: Survey,
  change: SurveyChange,
  draft: ShotDraft,
  history: History,
): AppThunk {
  return (dispatch) => {
    const survey = { ...changed, info: { ...changed.info, updatedAt: new Date().toISOString() } };
    dispatch(surveyChanged({ survey, change, draft, history }));
  };
}

/** Returns the current draft, adjusted to the stations of `changed`. */
function adjustDraft(state: RootState, change: SurveyChange, changed: Survey): ShotDraft {
  const after = { shots: changed.shots, network: getNetwork(changed, state.settings) };
  return followStationChanges(selectDraft(state), change, selectNetwork(state), after);
}

/** `getNextDraft` is given only for a shot entry, which consumes the draft. */
function commitStep(
  plannedChange: SurveyChange,
  getNextDraft?: (draft: ShotDraft, network: Network) => ShotDraft,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { survey, change } = applyChangeWithAnchoring(
      selectSurvey(state),
      plannedChange,
      state.settings,
    );
    const draftBefore = selectDraft(state);
    const draftAfter = getNextDraft
      ? getNextDraft(draftBefore, getNetworkAfterAdd(selectSurvey(state), survey, state.settings))
      : adjustDraft(state, change, survey);
    const step = { change, draftBefore, draftAfter, isShotEntry: getNextDraft !== undefined };
    dispatch(publishChange(survey, change, draftAfter, recordStep(selectHistory(state), step)));
  };
}

/** Applies `change` to the active survey as one undo step. The sketch follows the centerline. */
export function commitChange(change: SurveyChange): AppThunk {
  return commitStep(change);
}

/** Adds the shot parsed from the draft, and moves the draft on to the next shot. */
export function addShot(values: ShotValues): AppThunk {
  return (dispatch, getState, { createId }) => {
    const identity = { id: createId(), createdAt: new Date().toISOString() };
    const change = planAddShot(selectSurvey(getState()), values, identity);
    dispatch(commitStep(change, (draft, network) => advanceDraft(draft, values, network)));
  };
}

export function editDraft(fields: Partial<ShotDraft>): AppThunk {
  return (dispatch, getState) => {
    const surveyId = selectSurvey(getState()).info.id;
    dispatch(draftReplaced({ surveyId, draft: { ...selectDraft(getState()), ...fields } }));
  };
}

export function undo(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const history = selectHistory(state);
    const step = history.undoSteps.at(-1);
    if (!step) return;

    const change = invertChange(step.change);
    const survey = applyChange(selectSurvey(state), change);
    const currentDraft = selectDraft(state);
    const draft =
      step.isShotEntry || shallowEqual(currentDraft, step.draftAfter)
        ? step.draftBefore
        : adjustDraft(state, change, survey);
    // The returned shot displaces a half-typed one, which Redo brings back.
    const undoneStep = step.isShotEntry ? { ...step, draftAfter: currentDraft } : step;
    dispatch(publishChange(survey, change, draft, recordUndo(history, undoneStep)));
    dispatch(noticeShown({ message: `Undid: ${change.label}`, action: 'redo' }));
  };
}

export function redo(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const history = selectHistory(state);
    const step = history.redoSteps.at(-1);
    if (!step) return;

    const survey = applyChange(selectSurvey(state), step.change);
    const currentDraft = selectDraft(state);
    const { fromName, toName } = step.draftBefore;
    // A draft that still has the redone shot's names is that shot, even with readings retyped.
    const isDraftOfStep = step.isShotEntry
      ? currentDraft.fromName === fromName && currentDraft.toName === toName
      : shallowEqual(currentDraft, step.draftBefore);
    const draft = isDraftOfStep ? step.draftAfter : adjustDraft(state, step.change, survey);
    dispatch(publishChange(survey, step.change, draft, recordRedo(history, step)));
    dispatch(noticeShown({ message: `Redid: ${step.change.label}`, action: 'undo' }));
  };
}
