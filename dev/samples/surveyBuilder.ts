import type { Shot, Survey, SurveyInfo } from '../../src/survey/types';

/** From, To (null for a splay), length, azimuth, inclination, and any other fields. */
export type ShotRow = [string, string | null, number, number, number, Partial<Shot>?];

const TIMESTAMP = '2027-01-09T10:00:00.000Z';

export function buildShots(rows: readonly ShotRow[]): Shot[] {
  return rows.map(([fromName, toName, length, azimuth, inclination, fields], order) => ({
    id: `s${order}`,
    fromName,
    toName,
    length,
    azimuth,
    inclination,
    order,
    createdAt: TIMESTAMP,
    ...fields,
  }));
}

/** Builds a survey in metres and degrees, with no sketch. */
export function buildSurvey(rows: readonly ShotRow[] = [], info: Partial<SurveyInfo> = {}): Survey {
  return {
    info: {
      id: 'survey-1',
      name: 'Upper series',
      date: '2027-01-09',
      team: [],
      declination: 0,
      lengthUnit: 'm',
      angleUnit: 'deg',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...info,
    },
    shots: buildShots(rows),
    sketchLines: [],
    sketchPoints: [],
  };
}
