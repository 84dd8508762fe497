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
    ...buildSurvey([
      ['A0', 'A1', 400, 90, 0],
      ['A1', 'A2', 400, 90, 0],
    ]),
    sketchLines: [buildSketchLine({ anchorStation: 'A1', points })],
  };

  expect(writeTherion(survey, DEFAULT_SETTINGS)).toContain('scrap plan-3');
  expect(compareWithTherion(survey, PDF_LAYOUT)).toEqual([]);
});

test.each<[string, ShotRow[]]>([
  [
    'a 300 m pitch',
    [
      ['A0', 'A1', 300, 0, -90],
      ['A1', null, 3, 20, 10],
    ],
  ],
  ['a 275 m leg', [['A0', 'A1', 275, 90, 0]]],
  [
    'two 500 m legs',
    [
      ['A0', 'A1', 500, 90, 0],
      ['A1', 'A2', 500, 0, -60],
    ],
  ],
  [
    'a 500 m splay',
    [
      ['A0', 'A1', 5, 0, 0],
      ['A1', null, 500, 10, -40],
    ],
  ],
  [
    'a 400 m closing leg',
    [
      ['A0', 'A1', 200, 90, 0],
      ['A1', 'A2', 200, 90, 0],
      ['A2', 'A0', 400, 270, 0],
    ],
  ],
  [
    'a 500 m blunder in a small loop',
    [
      ['A0', 'A1', 10, 90, 0],
      ['A1', 'A2', 10, 0, 0],
      ['A2', 'A0', 500, 225, 0],
    ],
  ],
  [
    'the closing leg of a 400 m loop of short legs',
    Array.from({ length: 20 }, (_, index) => [
      `A${index}`,
      `A${(index + 1) % 20}`,
      20,
      index * 18,
      0,
    ]),
  ],
])('compiles a sketch beside %s', (_, rows) => {
  const sketchLines = ['A0', 'A1'].flatMap((anchorStation) => [
    buildSketchLine({ anchorStation }),
    buildSketchLine({ anchorStation, view: 'elevation' }),
  ]);

  expect(compareWithTherion({ ...buildSurvey(rows), sketchLines }, PDF_LAYOUT)).toEqual([]);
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
