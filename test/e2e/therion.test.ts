import { compareWithTherion } from '../../dev/caves/checkWithTherion';
import { runTherion } from '../../dev/caves/runTherion';
import { createSampleSurvey } from '../../dev/samples/sampleSurvey';
import { writeTherion } from '../../src/formats/therion/therionWriter';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import { createAwkwardSurveys } from '../support/awkwardSurveys';
import { buildSketchLine, buildSurvey, type ShotRow, STRAIGHT_PASSAGE } from '../support/builders';

/** Therion's default. */
const PDF_LAYOUT = 'scale 1 200';

test('compiles the sample survey to a plan and an elevation', () => {
  expect(compareWithTherion(createSampleSurvey(), PDF_LAYOUT)).toEqual([]);
});

test.each(createAwkwardSurveys(30))('compiles awkward survey %#', (survey) => {
  expect(compareWithTherion(survey, PDF_LAYOUT)).toEqual([]);
});

test.each([
  ['no sketch', []],
  [
    'a sketch',
    [
      buildSketchLine({ anchorStation: null }),
      buildSketchLine({ anchorStation: null, view: 'elevation' }),
    ],
  ],
])('compiles a survey with no shots and %s, warning only of the fixed point', (_, sketchLines) => {
  const { problems } = runTherion(
    writeTherion({ ...buildSurvey(), sketchLines }, DEFAULT_SETTINGS),
    PDF_LAYOUT,
  );

  expect(problems.filter((problem) => !/unused fixed point/i.test(problem))).toEqual([]);
});

test('compiles a wall that is longer than a scrap can be', () => {
  const points = [
    { dx: -400, dy: 3 },
    { dx: 0, dy: 5 },
    { dx: 400, dy: 3 },
  ];
  const survey = {
    ...buildSurvey(
      Array.from({ length: 16 }, (_, index): ShotRow => [`A${index}`, `A${index + 1}`, 50, 90, 0]),
    ),
    sketchLines: [buildSketchLine({ anchorStation: 'A8', points })],
  };

  expect(writeTherion(survey, DEFAULT_SETTINGS)).toContain('scrap plan-3');
  expect(compareWithTherion(survey, PDF_LAYOUT)).toEqual([]);
});

test('compiles splays that repeat their legs', () => {
  const rows = Array.from({ length: 40 }, (_, index): ShotRow[] => [
    [`A${index}`, null, 3, index * 9, 0],
    [`A${index}`, `A${index + 1}`, 3, index * 9, 0],
  ]);

  expect(compareWithTherion(buildSurvey(rows.flat()), PDF_LAYOUT)).toEqual([]);
});

test('compiles repeats that cancel each other', () => {
  expect(
    compareWithTherion(buildSurvey([...STRAIGHT_PASSAGE, ['A1', 'A0', 10, 90, 0]]), PDF_LAYOUT),
  ).toEqual([]);
});

test('compiles text of any length', () => {
  const text = 'Żabia '.repeat(20_000);
  const survey = buildSurvey(STRAIGHT_PASSAGE, {
    name: text,
    notes: text,
    instruments: text,
    team: [text],
  });

  expect(compareWithTherion(survey, PDF_LAYOUT)).toEqual([]);
});
