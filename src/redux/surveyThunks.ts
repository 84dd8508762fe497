import type { StoredSurvey, SurveyRepository } from '../db/repository';
import { getSummary, isSummaryStale } from '../db/summary';
import { createDraft } from '../survey/draft';
import { getNetwork } from '../survey/network';
import type { Survey, SurveyDetails } from '../survey/types';
import { surveyActivated, surveyStored } from './actions';
import { listingUpdated } from './listingsSlice';
import type { AppThunk } from './rootReducer';
import { selectIsSurveyLoaded } from './selectors';
import { saveDraft } from './storageThunks';
import { surveyLoaded, surveyLoadFailed } from './surveysSlice';

/** Resolves to null if the survey is missing or cannot be read, even on a new connection. */
function readSurvey(repository: SurveyRepository, surveyId: string): Promise<StoredSurvey | null> {
  return repository
    .loadSurvey(surveyId)
    .catch(() => repository.open().then(() => repository.loadSurvey(surveyId)))
    .catch(() => null);
}

/** Makes a survey the active one, and loads it unless it is in memory. */
export function openSurvey(surveyId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    dispatch(saveDraft());
    dispatch(surveyActivated(surveyId));
    if (selectIsSurveyLoaded(getState())) return;
    const stored = await readSurvey(repository, surveyId);
    dispatch(stored ? surveyLoaded(stored) : surveyLoadFailed(surveyId));
  };
}

function storeSurvey(survey: Survey, exportedVersion: string | null): AppThunk {
  return (dispatch, getState) => {
    const network = getNetwork(survey, getState().settings);
    const draft = createDraft(survey.shots, network);
    dispatch(surveyStored({ survey, draft, summary: getSummary(network), exportedVersion }));
  };
}

/** Creates an empty survey and makes it the active one. */
export function createSurvey(details: SurveyDetails): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const now = new Date().toISOString();
    const info = { ...details, id: createId(), createdAt: now, updatedAt: now };
    dispatch(storeSurvey({ info, shots: [], sketchLines: [], sketchPoints: [] }, null));
    void dispatch(openSurvey(info.id));
  };
}

/** Stores a survey read from a transfer file, in place of any survey with the same id. */
export function importSurvey(survey: Survey): AppThunk {
  return storeSurvey(survey, survey.info.updatedAt);
}

/** Stores a survey read from a transfer file under a new id, and returns that id. */
export function importSurveyAsCopy(survey: Survey): AppThunk<string> {
  return (dispatch, _getState, { createId }) => {
    const id = createId();
    dispatch(importSurvey({ ...survey, info: { ...survey.info, id } }));
    return id;
  };
}

/** Records that this version of `survey` has been written to a transfer file. */
export function markSurveyExported({ info }: Survey): AppThunk {
  return (dispatch) => {
    dispatch(listingUpdated({ surveyId: info.id, fields: { exportedVersion: info.updatedAt } }));
  };
}

/** Rebuilds, one survey at a time, the summaries that an edit or a new tolerance outdated. */
export function rebuildStaleSummaries(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const isStale = (surveyId: string): boolean => {
      const { listings, settings } = getState();
      return surveyId in listings && isSummaryStale(listings[surveyId].summary, settings);
    };
    for (const surveyId of Object.keys(getState().listings)) {
      if (!isStale(surveyId)) continue;
      const stored =
        getState().surveys.loaded[surveyId] ?? (await readSurvey(repository, surveyId));
      // An import during the read has already stored a current summary.
      if (!stored || !isStale(surveyId)) continue;
      const summary = getSummary(getNetwork(stored.survey, getState().settings));
      dispatch(listingUpdated({ surveyId, fields: { summary } }));
    }
  };
}
