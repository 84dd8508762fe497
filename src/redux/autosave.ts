import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import type { SurveyHeader } from '../db/repository';
import type { WriteQueue } from '../db/writeQueue';
import { surveyChanged, surveyDeleted, surveyStored } from './actions';
import { listingUpdated } from './listingsSlice';
import type { RootState } from './rootReducer';
import { settingsChanged } from './settingsSlice';
import { saveDraft } from './storageThunks';
import { draftReplaced } from './surveysSlice';
import type { AppDispatch } from './store';

export const DRAFT_SAVE_DELAY_MS = 300;

function selectHeader(state: RootState, surveyId: string): SurveyHeader {
  return { ...state.listings[surveyId], draft: state.surveys.loaded[surveyId].draft };
}

/** Returns the middleware that turns each change of stored state into one queued write. */
export function createAutosaveMiddleware(writeQueue: WriteQueue): Middleware {
  const listener = createListenerMiddleware();
  const startListening = listener.startListening.withTypes<RootState, AppDispatch>();

  startListening({
    actionCreator: surveyStored,
    effect({ payload: { survey } }, { getState }) {
      const surveyId = survey.info.id;
      const header = selectHeader(getState(), surveyId);
      writeQueue.discardWrites(surveyId);
      writeQueue.enqueue({ surveyId, run: (repository) => repository.putSurvey(header, survey) });
    },
  });

  startListening({
    actionCreator: surveyChanged,
    effect({ payload: { survey, change } }, { getState }) {
      const surveyId = survey.info.id;
      const header = selectHeader(getState(), surveyId);
      writeQueue.enqueue({ surveyId, run: (repository) => repository.saveChange(header, change) });
    },
  });

  startListening({
    actionCreator: surveyDeleted,
    effect({ payload: surveyId }) {
      writeQueue.discardWrites(surveyId);
      writeQueue.enqueue({ surveyId, run: (repository) => repository.deleteSurvey(surveyId) });
    },
  });

  startListening({
    actionCreator: listingUpdated,
    effect({ payload: { surveyId, fields } }) {
      writeQueue.enqueue({
        surveyId,
        run: (repository) => repository.updateHeader(surveyId, fields),
      });
    },
  });

  startListening({
    actionCreator: settingsChanged,
    effect(_action, { getState }) {
      const { settings } = getState();
      writeQueue.enqueue({
        surveyId: null,
        run: (repository) => repository.saveSettings(settings),
      });
    },
  });

  startListening({
    actionCreator: draftReplaced,
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(DRAFT_SAVE_DELAY_MS);
      dispatch(saveDraft());
    },
  });

  return listener.middleware;
}
