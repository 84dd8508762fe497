import { createAction } from '@reduxjs/toolkit';

import type { StoredSurvey, SurveyListing } from '../db/repository';
import type { SurveyChange } from '../survey/change';
import type { Settings } from '../survey/types';
import type { History } from './history';

// Actions that more than one slice handles.

export const storageOpened = createAction<{ settings: Settings; listings: SurveyListing[] }>(
  'storage/opened',
);

/** A survey was created or imported, in place of any survey with the same id. */
export const surveyStored = createAction<StoredSurvey & Omit<SurveyListing, 'info'>>(
  'survey/stored',
);

/** An edit, an undo or a redo. The payload holds the state after `change`. */
export const surveyChanged = createAction<
  StoredSurvey & { change: SurveyChange; history: History }
>('survey/changed');

export const surveyDeleted = createAction<string>('survey/deleted');

/** The user chose the survey with this id; it may still need to be loaded. */
export const surveyActivated = createAction<string>('survey/activated');
