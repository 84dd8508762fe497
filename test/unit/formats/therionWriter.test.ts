import { findTherionDifferences, writeTherion } from '../../../src/formats/therion/therionWriter';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { SketchLine, Survey } from '../../../src/survey/types';
import {
  buildSketchLine,
  buildSketchPoint,
  buildSurvey,
  type ShotRow,
  SQUARE_LOOP,
  STRAIGHT_PASSAGE,
} from '../../support/builders';

function writeLines(survey: Survey) {
  return writeTherion(survey, DEFAULT_SETTINGS)
    .split('\n')
    .map((line) => line.trim());
}

function writeSketch(lineFields: Partial<SketchLine>[], rows = STRAIGHT_PASSAGE) {
  return writeLines({ ...buildSurvey(rows), sketchLines: lineFields.map(buildSketchLine) });
}

function countLines(lines: string[], prefix: string) {
  return lines.filter((line) => line.startsWith(prefix)).length;
}

function getScrapBody(lines: string[], scrapId: string) {
  const startIndex = lines.findIndex((line) => line.startsWith(`scrap ${scrapId} `));
  return lines.slice(startIndex + 1, lines.indexOf('endscrap', startIndex));
}

describe('survey information', () => {
  test('writes the date, declination and units before the data', () => {
    const survey = buildSurvey(STRAIGHT_PASSAGE, {
      declination: -1.5,
      lengthUnit: 'ft',
      angleUnit: 'grad',
    });

    expect(writeLines(survey).slice(0, 10)).toEqual([
      'encoding utf-8',
      'survey upper-series -title "Upper series"',
      'centreline',
      'date 2027.01.09',
      'declination -1.5 degrees',
      'units length feet',
      'units compass clino grads',
      'fix A0 0 0 0',
      'data normal from to length compass clino',
      'A0 A1 10 90 0',
    ]);
  });

  test('makes a legal id and title of any name', () => {
    const lines = writeLines(buildSurvey([], { name: '-Żabia "main"\n🦇' }));

    expect(lines[1]).toBe(`survey zabia-main -title "-Żabia 'main' ?"`);
  });

  test('puts one slash before the last word of each team member', () => {
    const lines = writeLines(
      buildSurvey([], { team: ['First tape/book keeper', ' / ', 'Sketcher'] }),
    );

    expect(lines.filter((line) => line.startsWith('team'))).toEqual([
      'team "First tape book/keeper"',
      'team "/Sketcher"',
    ]);
  });

  test('ends no comment with a backslash', () => {
    expect(writeLines(buildSurvey([], { notes: 'C:\\' }))).toContain('# C:\\.');
  });
});

describe('shots', () => {
  test('writes the average of a good backsight, and the raw readings as a comment', () => {
    const survey = buildSurvey([
      ['A0', 'A1', 10, 45, 5, { backAzimuth: 226, backInclination: -5 }],
    ]);

    expect(writeLines(survey)).toContain('A0 A1 10 45.5 5 # read 10 45 5, back 226 -5');
  });

  test('writes the forward readings of a bad backsight', () => {
    const survey = buildSurvey([['A0', 'A1', 10, 45, 5, { backAzimuth: 230 }]]);

    expect(countLines(writeLines(survey), 'A0 A1 10 45 5 #')).toBe(1);
  });

  test('writes repeats as one leg, without the declination', () => {
    const lines = writeLines(
      buildSurvey(
        [
          ['A0', 'A1', 10, 30, 0],
          ['A1', 'A0', 10.2, 210, 0],
        ],
        { declination: 4 },
      ),
    );

    expect(countLines(lines, 'A0 A1 10.1 30 0 #')).toBe(1);
    expect(lines).toContain('# repeat: A1 A0 10.2 210 0');
  });

  test('writes a hyphen for the end of a splay', () => {
    expect(writeLines(buildSurvey([['A0', null, 2, 0, 90]]))).toContain('A0 - 2 0 90');
  });

  test('hides from the elevation only the splays that lie along a leg', () => {
    const lines = writeLines(
      buildSurvey([
        ['A0', null, 2, 45, 0],
        ['A0', null, 2, 50, 0],
        ['A0', 'A1', 9, 45, 0],
      ]),
    );

    expect(lines.slice(lines.indexOf('group'), lines.indexOf('endgroup'))).toEqual([
      'group',
      'extend hide',
      'A0 - 2 45 0',
    ]);
  });

  test('escapes a From that could be a command', () => {
    expect(writeLines(buildSurvey([['date', 'fix', 5, 0, 0]]))).toContain('!date fix 5 0 0');
  });

  test('writes a disconnected shot as a comment', () => {
    const survey = buildSurvey([...STRAIGHT_PASSAGE, ['B1', 'B2', 4, 10, 0]]);

    expect(writeLines(survey)).toContain('# disconnected: B1 B2 4 10 0');
  });

  test('maps illegal names to names that no other station has', () => {
    const survey = buildSurvey([
      ['é1', 'è1', 5, 0, 0],
      ['è1', 'e1', 5, 0, 0],
      ['e1', '-', 5, 0, 0],
    ]);

    expect(writeLines(survey).filter((line) => line.startsWith('# renamed'))).toEqual([
      '# renamed: "é1" to e1_2',
      '# renamed: "è1" to e1_3',
      '# renamed: "-" to _-',
    ]);
  });
});

describe('extend', () => {
  test('sets a direction on the far station of a reversed shot', () => {
    const survey = buildSurvey([
      ['A0', 'A1', 5, 0, 0],
      ['A2', 'A1', 5, 0, 0, { extend: 'left' }],
    ]);

    expect(writeLines(survey)).toContain('extend left A2');
  });

  test('names a vertical leg away from the origin', () => {
    const survey = buildSurvey([
      ['A0', 'A1', 5, 0, 0],
      ['A2', 'A1', 5, 0, 80, { extend: 'vertical' }],
    ]);

    expect(writeLines(survey)).toContain('extend vertical A1 A2');
  });

  test('breaks a loop at its closing leg', () => {
    expect(writeLines(buildSurvey(SQUARE_LOOP))).toEqual(
      expect.arrayContaining(['extend ignore A3 A0', 'extend ignore A0 A3']),
    );
  });
});

describe('sketch', () => {
  test('writes a wall as the curve that the map draws, in a scrap with its anchor', () => {
    const lines = writeSketch([
      {
        points: [
          { dx: 0, dy: 2 },
          { dx: 3, dy: 2 },
        ],
      },
    ]);

    expect(lines.slice(lines.indexOf('endcentreline') + 2, lines.indexOf('endscrap'))).toEqual([
      'scrap plan-1 -projection plan -scale [1 1 m]',
      'point 10 0 station -name A1',
      'line wall -outline none -clip off',
      '10 2',
      '11 2 12 2 13 2',
      'endline',
    ]);
  });

  test('writes no scrap for a view without a sketch', () => {
    const lines = writeSketch([{ view: 'elevation' }]);

    expect(lines).toContain('scrap elevation-1 -projection extended -scale [1 1 m]');
    expect(countLines(lines, 'scrap plan')).toBe(0);
  });

  test('ends a closed line at its first point', () => {
    const points = [
      { dx: 0, dy: 0 },
      { dx: 3, dy: 0 },
      { dx: 0, dy: 3 },
    ];

    const lines = writeSketch([{ type: 'generic', closed: true, points }]);

    expect(lines).toContain('line border -clip off -close on');
    expect(lines[lines.indexOf('endline') - 1]).toMatch(/ 10 0$/);
  });

  test.each([
    ['boulder', 'point 10.5 -1 blocks -clip off'],
    ['water', 'point 10.5 -1 water -clip off'],
    ['entrance', 'point 10.5 -1 entrance -clip off'],
    ['pitch', 'line pit -clip off -close on'],
  ] as const)('writes a %s', (kind, expectedLine) => {
    const survey = { ...buildSurvey(STRAIGHT_PASSAGE), sketchPoints: [buildSketchPoint({ kind })] };

    expect(writeLines(survey)).toContain(expectedLine);
  });

  test('positions a line with no anchor by the origin', () => {
    expect(writeSketch([{ anchorStation: null }])).toEqual(
      expect.arrayContaining(['point 0 0 station -name A0', '-1 2']),
    );
  });

  test('puts distant anchors in separate scraps', () => {
    const rows: ShotRow[] = [['A0', 'A1', 300, 90, 0]];

    expect(writeSketch([{ anchorStation: 'A0' }, {}], rows)).toContain(
      'scrap plan-2 -projection plan -scale [1 1 m]',
    );
  });

  test('gives a scrap one station if its anchors coincide', () => {
    const rows: ShotRow[] = [['A0', 'A1', 20, 0, -90]];

    const lines = writeSketch([{ anchorStation: 'A0' }, {}], rows);

    expect(countLines(getScrapBody(lines, 'plan-1'), 'point')).toBe(1);
  });

  test('names the stations without a sketch in a centreline scrap', () => {
    const rows: ShotRow[] = [
      ['A0', 'A1', 10, 90, 0],
      ['A1', 'A2', 10, 90, 0],
      ['B1', 'B2', 4, 0, 0],
    ];

    expect(getScrapBody(writeSketch([{}], rows), 'plan-centreline-1')).toEqual([
      'point 0 0 station -name A0',
      'point 20 0 station -name A2',
    ]);
  });
});

describe('a leg that does not fit in a scrap', () => {
  const PITCH: ShotRow[] = [['A0', 'A1', 300, 0, -90]];

  test('keeps its one data line', () => {
    expect(writeSketch([{ view: 'elevation' }], PITCH)).toContain('A0 A1 300 0 -90');
  });

  test('positions the scrap by a proxy station on a zero-length duplicate leg', () => {
    const lines = writeSketch([{ view: 'elevation' }], PITCH);

    expect(getScrapBody(lines, 'elevation-1')).toContain('point 0 -300 station -name A1_proxy');
    expect(lines[lines.indexOf('A1 A1_proxy 0 0 0') - 1]).toBe('flags duplicate');
  });

  test('is a survey line in a scrap of its own', () => {
    const lines = writeSketch([{ view: 'elevation' }], PITCH);

    expect(getScrapBody(lines, 'elevation-centreline-1')).toEqual([
      'point 0 0 station -name A0_proxy',
      'line survey -clip off',
      '0 0',
      '0 -300',
      'endline',
    ]);
  });

  test('needs no proxy station in a view where it is short', () => {
    expect(writeSketch([{ view: 'plan' }], PITCH).join()).not.toContain('proxy');
  });

  test('gives the proxy station a name that no station has', () => {
    const rows: ShotRow[] = [...PITCH, ['A1', 'A1_proxy', 5, 0, 0]];

    expect(writeSketch([{ view: 'elevation' }], rows)).toContain('A1 A1_proxy_ 0 0 0');
  });
});

test('counts what the file leaves out or changes', () => {
  const survey = {
    ...buildSurvey([
      ['A 0', 'A1', 5, 0, 0],
      ['B1', 'B2', 4, 0, 0],
      ['B2', null, 1, 0, 0],
    ]),
    sketchLines: [buildSketchLine(), buildSketchLine({ anchorStation: 'B1' })],
    sketchPoints: [buildSketchPoint({ dx: 5000 })],
  };

  expect(findTherionDifferences(survey, DEFAULT_SETTINGS)).toEqual({
    disconnectedShotCount: 2,
    nameChanges: [{ oldName: 'A 0', newName: 'A_0' }],
    omittedElementCount: 2,
  });
});
