import type { Survey } from '../../src/survey/types';
import { buildSurvey, type ShotRow } from './surveyBuilder';

/** An invented cave: an entrance passage, a loop round a pillar, a side branch and a pitch. */
const SHOT_ROWS: ShotRow[] = [
  ['A0', 'A1', 8.96, 26.5, -14],
  ['A1', 'A2', 8.14, 349, -6.5, { backAzimuth: 170, backInclination: 6 }],
  ['A2', 'A3', 8.2, 42.5, 6],
  ['A3', null, 3.18, 314, 0],
  ['A3', null, 2.05, 140, -5],
  ['A3', null, 2.6, 0, 90],
  ['A3', 'A4', 8.25, 76, -9, { backAzimuth: 255.5, backInclination: 9.5 }],
  ['A4', null, 4.1, 335, 4],
  ['A4', null, 3.85, 82, -2],
  ['A4', null, 3.3, 205, -8],
  ['A4', 'A5', 7.81, 130, -11],
  ['A5', 'A6', 8.05, 187, -3],
  ['A6', 'A7', 8.45, 253, 8],
  ['A7', 'A1', 9.2, 267.5, 10],
  ['A2', 'B1', 8.7, 305, 12, { extend: 'left' }],
  ['B1', 'B2', 7.1, 348, 21],
  ['A4', 'A8', 7.7, 23.5, -8],
  ['A8', 'A9', 8.1, 60, -4],
  ['A9', 'A10', 11.4, 0, -90],
  ['A10', null, 2.7, 330, 0],
  ['A10', null, 2.4, 165, 0],
  ['A10', 'A11', 7.35, 98, -12],
  ['A11', 'A12', 6.6, 141.5, -5],
];

export function createSampleSurvey(): Survey {
  return buildSurvey(SHOT_ROWS, {
    id: '0b0e6c3e-5a0f-4f0b-9d53-1c1f6f1f7a10',
    caveName: 'Alder Pot',
    instruments: 'Tape, compass and clinometer',
    notes: 'Strong draught at the foot of the pitch.',
  });
}
