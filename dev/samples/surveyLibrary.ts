import type { Survey, SurveyInfo } from '../../src/survey/types';
import { createSampleSurvey } from './sampleSurvey';
import { buildSurvey, type ShotRow } from './surveyBuilder';

/** Builds a winding passage with a side branch at every seventh leg. `seed` sets its shape. */
export function buildWindingSurvey(
  legCount: number,
  seed: number,
  info: Partial<SurveyInfo>,
): Survey {
  const rows = Array.from({ length: legCount }, (_, index): ShotRow => {
    const isBranch = index % 7 === 6;
    const azimuth = seed * 70 + 70 * Math.sin(index * seed) + 60 * Math.sin(index / 4);
    return [
      `A${isBranch ? index - 3 : index}`,
      `A${index + 1}`,
      5 + (index % 5),
      Math.round(azimuth + (isBranch ? 450 : 360)) % 360,
      -(index % 9),
    ];
  });
  return buildSurvey(rows, info);
}

function createDates(date: string): Partial<SurveyInfo> {
  return { date, createdAt: `${date}T09:00:00.000Z`, updatedAt: `${date}T17:30:00.000Z` };
}

const MISCLOSED_LOOP: ShotRow[] = [
  ['A0', 'A1', 9.4, 20, -12],
  ['A1', 'A2', 8.2, 340, -3],
  ['A2', 'A3', 10.1, 55, 2],
  ['A3', 'A4', 9.6, 130, 0],
  ['A4', 'A5', 8.8, 200, 4],
  ['A5', 'A1', 8.3, 265, -2],
  ['A3', 'B1', 7.7, 15, -8],
  ['B1', 'B2', 6.3, 70, -5],
];

/** Four invented surveys, most recently edited first. */
export function createSurveyLibrary(): Survey[] {
  return [
    createSampleSurvey(),
    buildWindingSurvey(33, 1, {
      id: 'streamway',
      name: 'Main streamway',
      caveName: 'Alder Pot',
      ...createDates('2026-12-28'),
    }),
    buildWindingSurvey(60, 2, {
      id: 'maze',
      name: 'Entrance maze',
      caveName: 'Fox Hole',
      lengthUnit: 'ft',
      ...createDates('2026-11-14'),
    }),
    buildSurvey(MISCLOSED_LOOP, {
      id: 'pitch',
      name: 'Pillar chamber',
      caveName: 'Fox Hole',
      ...createDates('2026-11-02'),
    }),
  ];
}
