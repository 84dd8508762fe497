import { NewerDatabaseError } from '../db/repository';
import type { SaveOutcome } from '../db/writeQueue';
import { DEFAULT_SETTINGS } from '../survey/settings';
import { storageOpened } from './actions';
import type { AppThunk } from './rootReducer';
import { selectDraft, selectIsSurveyLoaded, selectSurveyInfo } from './selectors';
import { storageOpenFailed, writesFlushed } from './storageSlice';
import { surveyUnloaded } from './surveysSlice';

export function openStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      await repository.open();
      const settings = { ...DEFAULT_SETTINGS, ...(await repository.loadSettings()) };
      dispatch(storageOpened({ settings, listings: await repository.listSurveys() }));
    } catch (error) {
      dispatch(storageOpenFailed(error instanceof NewerDatabaseError ? 'newerVersion' : 'failed'));
    }
  };
}

/** Writes everything that is pending. It is also the retry after a failed save. */
export function flushWrites(): AppThunk<Promise<SaveOutcome>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.flush();
}

/** Queues the active survey's draft without waiting for the debounce. */
export function saveDraft(): AppThunk {
  return (_dispatch, getState, { writeQueue }) => {
    if (!selectIsSurveyLoaded(getState())) return;
    const surveyId = selectSurveyInfo(getState()).id;
    const draft = selectDraft(getState());
    writeQueue.enqueue({
      surveyId,
      run: (repository) => repository.updateHeader(surveyId, { draft }),
    });
  };
}

/** Records the outcome of a flush, and frees the inactive surveys that are fully saved. */
export function finishFlush(outcome: SaveOutcome): AppThunk {
  return (dispatch, getState, { writeQueue }) => {
    dispatch(writesFlushed(outcome));
    const { activeId, loaded } = getState().surveys;
    for (const surveyId of Object.keys(loaded)) {
      if (surveyId !== activeId && !writeQueue.hasPendingWrites(surveyId)) {
        dispatch(surveyUnloaded(surveyId));
      }
    }
  };
}
