import * as fc from 'fast-check';

import type { Survey, SurveyInfo } from '../../src/survey/types';
import { FULL_TURN } from '../../src/survey/units';
import { buildSurvey, type ShotRow } from './builders';

// prettier-ignore
const AWKWARD_FRAGMENTS = [
  'Żabia', 'é', 'пещера', '洞窟', '🦇', '"', "'", '\\', '\n', '\r\n', '\t', ' ', '#', '%', '$', '&', '<br>',
  '<', '>', ']]>', '[', ']', '{', '}', '/', '@', ':', ',', '.', '-', '+', '*', '=', '!', '_', '^', '~',
  '\u0000', '\ud83e', '\uffff', 'A', 'a', '1', '07',
];
// prettier-ignore
const COMMAND_WORDS = [
  'date', 'fix', 'id', 'equate', 'break', 'data', 'team', 'extend', 'endcentreline', 'endsurvey',
  'endmap', 'input', 'encoding', 'preview', 'station', 'group', 'title', '-title', '-name', '-', '.',
  '__proto__',
];

const text = fc.oneof(
  fc.constantFrom(...COMMAND_WORDS),
  fc.array(fc.constantFrom(...AWKWARD_FRAGMENTS), { maxLength: 6 }).map((parts) => parts.join('')),
);
const name = text.map((value) => value.trim()).filter((value) => value !== '');

function createDecimal(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

const info = fc.record(
  {
    name,
    team: fc.array(text, { maxLength: 3 }),
    declination: createDecimal(-180, 180),
    lengthUnit: fc.constantFrom('m', 'ft'),
    angleUnit: fc.constantFrom('deg', 'grad'),
    caveName: text,
    instruments: text,
    notes: text,
  },
  { requiredKeys: ['name', 'team', 'declination', 'lengthUnit', 'angleUnit'] },
);

/** Few names and many shots give loops, repeats, reversed shots and disconnected parts. */
function createShotRows(names: string[], { angleUnit }: Pick<SurveyInfo, 'angleUnit'>) {
  const rightAngle = FULL_TURN[angleUnit] / 4;
  const station = fc.constantFrom(...names);
  const azimuth = createDecimal(0, FULL_TURN[angleUnit] - 1);
  const inclination = fc.oneof(
    { arbitrary: createDecimal(-rightAngle, rightAngle), weight: 4 },
    fc.constantFrom(-rightAngle, rightAngle, 1e-7),
  );
  const length = fc.oneof(
    { arbitrary: createDecimal(1, 30), weight: 12 },
    fc.constantFrom(1e-7, 150),
  );
  const extend = fc.constantFrom('left', 'right', 'vertical');
  const fields = fc.record(
    { backAzimuth: azimuth, backInclination: inclination, extend },
    { requiredKeys: [] },
  );
  const row = fc.tuple(station, fc.option(station), length, azimuth, inclination, fields);
  return fc.array(
    row.filter(([from, to]) => from !== to),
    { minLength: 1, maxLength: 16, size: 'max' },
  );
}

function addSketch(survey: Survey) {
  const names = survey.shots.map(({ fromName }) => fromName);
  const offsetValue = fc.oneof(
    { arbitrary: createDecimal(-8, 8), weight: 30 },
    fc.constantFrom(0, 230, -1e6),
  );
  const offset = { dx: offsetValue, dy: offsetValue };
  const anchor = {
    view: fc.constantFrom('plan', 'elevation'),
    anchorStation: fc.option(fc.constantFrom(...names)),
  };
  const line = fc.record({
    ...anchor,
    type: fc.constantFrom('wall', 'generic'),
    points: fc.array(fc.record(offset), { minLength: 2, maxLength: 6 }),
    closed: fc.boolean(),
  });
  const point = fc.record({
    ...anchor,
    ...offset,
    kind: fc.constantFrom('boulder', 'water', 'pitch', 'entrance'),
  });
  return fc.tuple(fc.array(line), fc.array(point)).map(([lines, points]) => ({
    ...survey,
    sketchLines: lines.map((fields, order) => ({ ...fields, id: `l${order}`, order })),
    sketchPoints: points.map((fields, order) => ({ ...fields, id: `p${order}`, order })),
  }));
}

/** Returns valid surveys whose text, readings and sketches are as awkward as the app allows. */
export function createAwkwardSurveys(count: number, seed = 1): Survey[] {
  const arbitrary = fc
    .tuple(info, fc.uniqueArray(name, { minLength: 2, maxLength: 9 }))
    .chain(([details, names]) =>
      createShotRows(names, details).chain((rows) =>
        addSketch(buildSurvey(rows as ShotRow[], details)),
      ),
    );
  return fc.sample(arbitrary, { seed, numRuns: count });
}
