import { findSuspects } from '../../src/survey/blunders/findSuspects';
import { getLoops } from '../../src/survey/loops';
import type { Shot, SurveyInfo } from '../../src/survey/types';
import { buildNetwork, type ShotRow } from './builders';

/** An irregular loop that closes to within 0.01 m. No two of its legs are parallel. */
export const CLOSED_LOOP: ShotRow[] = [
  ['A0', 'A1', 12.4, 21, 14],
  ['A1', 'A2', 5.8, 83, -31],
  ['A2', 'A3', 14.3, 147, 6],
  ['A3', 'A4', 7.15, 236, -22],
  ['A4', 'A0', 12.16, 288.3, 5.5],
];

/** Returns `rows` with fields of the shot at `index` replaced. */
export function changeRow(rows: ShotRow[], index: number, fields: Partial<Shot>): ShotRow[] {
  const [fromName, toName, length, azimuth, inclination, otherFields] = rows[index];
  const row: ShotRow = [
    fromName,
    toName,
    length,
    azimuth,
    inclination,
    { ...otherFields, ...fields },
  ];
  return rows.map((other, otherIndex) => (otherIndex === index ? row : other));
}

/** Returns the suspects of the first loop of `rows`, at a tolerance of 1%. */
export function listSuspects(rows: ShotRow[], info?: Partial<SurveyInfo>) {
  const network = buildNetwork(rows, info);
  return findSuspects(getLoops(network)[0], network, 1);
}
