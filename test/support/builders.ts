import { buildSurvey, type ShotRow } from '../../dev/samples/surveyBuilder';
import { getNetwork } from '../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import type { SketchLine, SketchPoint, SurveyInfo } from '../../src/survey/types';

export { buildShots, buildSurvey, type ShotRow } from '../../dev/samples/surveyBuilder';

/** The loop of acceptance check 6: 39 m long, and 1 m short of closing. */
export const SQUARE_LOOP: ShotRow[] = [
  ['A0', 'A1', 10, 0, 0],
  ['A1', 'A2', 10, 90, 0],
  ['A2', 'A3', 10, 180, 0],
  ['A3', 'A0', 9, 270, 0],
];

/** Three level legs of 10 m, due east. */
export const STRAIGHT_PASSAGE: ShotRow[] = [
  ['A0', 'A1', 10, 90, 0],
  ['A1', 'A2', 10, 90, 0],
  ['A2', 'A3', 10, 90, 0],
];

export function buildNetwork(rows: ShotRow[], info?: Partial<SurveyInfo>) {
  return getNetwork(buildSurvey(rows, info), DEFAULT_SETTINGS);
}

export function buildSketchLine(fields?: Partial<SketchLine>): SketchLine {
  return {
    id: 'l0',
    order: 0,
    view: 'plan',
    type: 'wall',
    anchorStation: 'A1',
    points: [
      { dx: -1, dy: 2 },
      { dx: 3, dy: 2 },
    ],
    closed: false,
    ...fields,
  };
}

export function buildSketchPoint(fields?: Partial<SketchPoint>): SketchPoint {
  return {
    id: 'p0',
    order: 0,
    view: 'plan',
    kind: 'boulder',
    anchorStation: 'A1',
    dx: 0.5,
    dy: -1,
    ...fields,
  };
}

/** Returns a function that yields `id-1`, `id-2` and so on. */
export function createIdSequence() {
  let count = 0;
  return () => `id-${++count}`;
}
