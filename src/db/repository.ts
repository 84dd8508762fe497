import type { SurveyChange } from '../survey/change';
import type { ShotDraft } from '../survey/draft';
import type { Settings, Survey, SurveyInfo } from '../survey/types';
import type { SurveySummary } from './summary';

/** One row of the survey list. */
export interface SurveyListing {
  info: SurveyInfo;
  summary: SurveySummary;
  /** `info.updatedAt` of the last version that was written to or read from a transfer file. */
  exportedVersion: string | null;
}

/** Everything stored for a survey besides its shots and sketch. */
export interface SurveyHeader extends SurveyListing {
  draft: ShotDraft;
}

export type SurveyRows = Omit<Survey, 'info'>;

export interface StoredSurvey {
  survey: Survey;
  draft: ShotDraft;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is above the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Each write is one transaction, and repeating it has no further effect. */
export interface SurveyRepository {
  /** Opens and migrates the storage. Calling it again replaces the connection. */
  open(): Promise<void>;
  loadSettings(): Promise<Settings | null>;
  saveSettings(settings: Settings): Promise<void>;
  listSurveys(): Promise<SurveyListing[]>;
  loadSurvey(surveyId: string): Promise<StoredSurvey | null>;
  /** Stores a whole survey, in place of any survey with the same id. */
  putSurvey(header: SurveyHeader, rows: SurveyRows): Promise<void>;
  /** Stores the rows that `change` touches, and the header as it is after the change. */
  saveChange(header: SurveyHeader, change: SurveyChange): Promise<void>;
  /** Does nothing if the survey does not exist. */
  updateHeader(surveyId: string, fields: Partial<Omit<SurveyHeader, 'info'>>): Promise<void>;
  deleteSurvey(surveyId: string): Promise<void>;
}
