import * as fc from 'fast-check';

import { applyCorrection } from '../../../../src/survey/blunders/corrections';
import { findSuspects } from '../../../../src/survey/blunders/findSuspects';
import { getLoops } from '../../../../src/survey/loops';
import { computeNetwork } from '../../../../src/survey/solver';
import { validateShot } from '../../../../src/survey/validation';
import { changeRow, CLOSED_LOOP, listSuspects } from '../../../support/blunders';
import { buildNetwork, buildShots, type ShotRow, SQUARE_LOOP } from '../../../support/builders';

const CLOSED_SQUARE = changeRow(SQUARE_LOOP, 3, { length: 10 });

function listSuspectIds(rows: ShotRow[]) {
  return listSuspects(rows).map(({ shot }) => shot.id);
}

describe('the mistakes that people make', () => {
  test.each([
    ['backwards', { fromName: 'A2', toName: 'A1' }, {}],
    ['compassEnd', { azimuth: 263 }, { field: 'azimuth', value: 83 }],
    ['inclinationSign', { inclination: 31 }, { field: 'inclination', value: -31 }],
    ['swappedDigits', { length: 8.5 }, { field: 'length', value: 5.8 }],
    ['swappedDigits', { azimuth: 38 }, { field: 'azimuth', value: 83 }],
    ['swappedDigits', { inclination: -13 }, { field: 'inclination', value: -31 }],
    ['decimalPoint', { length: 58 }, { field: 'length', value: 5.8 }],
    ['decimalPoint', { azimuth: 8.3 }, { field: 'azimuth', value: 83 }],
  ])('finds %s in %j', (kind, mistake, expected) => {
    const [suspect] = listSuspects(changeRow(CLOSED_LOOP, 1, mistake));

    expect(suspect).toMatchObject({ shot: { id: 's1' }, correction: { kind, ...expected } });
  });

  test('finds a tie to the wrong station', () => {
    const rows: ShotRow[] = [
      ['E', 'A0', 3, 100, 40],
      ...changeRow(CLOSED_LOOP, 4, { toName: 'E' }),
    ];

    expect(listSuspects(rows)[0]).toMatchObject({
      shot: { id: 's5' },
      correction: { kind: 'wrongTie', field: 'toName', stationName: 'A0' },
    });
  });

  test('finds a branch that starts at the wrong station', () => {
    const rows: ShotRow[] = [
      ['F', 'E', 6, 10, 0],
      ['E', 'A0', 3, 100, 40],
      ...changeRow(CLOSED_LOOP, 0, { fromName: 'E' }),
    ];

    expect(listSuspects(rows)).toContainEqual(
      expect.objectContaining({
        correction: { kind: 'wrongTie', field: 'fromName', stationName: 'A0' },
      }),
    );
  });
});

describe('any one wrong reading', () => {
  test.each([
    ['length', 19, 14.3],
    ['azimuth', 108, 147],
    ['inclination', 23, 6],
  ])('estimates the %s', (field, mistakenValue, expectedValue) => {
    const [{ correction }] = listSuspects(changeRow(CLOSED_LOOP, 2, { [field]: mistakenValue }));

    expect(correction).toEqual({
      kind: 'wrongReading',
      field,
      value: expect.closeTo(expectedValue, 0),
    });
  });

  test('estimates the azimuth as the compass reads it, without the declination', () => {
    const rows = changeRow(CLOSED_LOOP, 2, { azimuth: 108 });

    expect(listSuspects(rows, { declination: 12 })[0].correction).toMatchObject({
      value: expect.closeTo(147, 0),
    });
  });

  test('estimates the azimuth of a shot that was read against the loop', () => {
    const reversed = { fromName: 'A3', toName: 'A2', azimuth: 288, inclination: -6 };

    expect(listSuspects(changeRow(CLOSED_LOOP, 2, reversed))[0].correction).toMatchObject({
      value: expect.closeTo(327, 0),
    });
  });

  test('estimates the length in feet', () => {
    const rows = changeRow(CLOSED_LOOP, 2, { length: 19 });

    expect(listSuspects(rows, { lengthUnit: 'ft' })[0].correction).toMatchObject({
      value: expect.closeTo(14.3, 1),
    });
  });
});

test('turns the compass by 200 in grads', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 3, 0, 0],
    ['A1', 'A2', 5.66, 300, 50],
    ['A2', 'A0', 6.4, 259, -43],
  ];

  expect(listSuspects(rows, { angleUnit: 'grad' })[0].correction).toEqual({
    kind: 'compassEnd',
    field: 'azimuth',
    value: 100,
  });
});

describe('vertical shots', () => {
  const PITCH_LOOP: ShotRow[] = [
    ['A0', 'A1', 12, 0, -90],
    ['A1', 'A2', 5, 0, 36.9],
    ['A2', 'A0', 9.85, 180, 66],
  ];

  test('finds a pitch entered as a climb', () => {
    const [{ correction }] = listSuspects(changeRow(PITCH_LOOP, 0, { inclination: 90 }));

    expect(correction).toEqual({ kind: 'inclinationSign', field: 'inclination', value: -90 });
  });

  test('does not tilt a pitch that has no azimuth', () => {
    expect(
      listSuspectIds(changeRow(PITCH_LOOP, 1, { length: 4, inclination: 48.6 })),
    ).not.toContain('s0');
  });
});

describe('evidence from other readings', () => {
  // Without other evidence, the lengths of s1 and s3 explain the gap of `SQUARE_LOOP` equally well.
  const EAST_LEG = 's1';
  const WEST_LEG = 's3';

  test('ranks a length that a repeat confirms below one that was read once', () => {
    expect(listSuspectIds([...SQUARE_LOOP, ['A2', 'A1', 10, 270, 0]])[0]).toBe(WEST_LEG);
    expect(listSuspectIds([...SQUARE_LOOP, ['A3', 'A0', 9, 270, 0]])[0]).toBe(EAST_LEG);
  });

  test('ranks a leg that lies in a good loop below one that does not', () => {
    const goodLoop: ShotRow[] = [
      ['A1', 'B1', 7.07, 45, 0],
      ['B1', 'A2', 7.07, 135, 0],
    ];

    expect(listSuspectIds(SQUARE_LOOP)[0]).toBe(EAST_LEG);
    expect(listSuspectIds([...SQUARE_LOOP, ...goodLoop])[0]).toBe(WEST_LEG);
  });

  test('ranks an inclination that its backsight confirms below the others', () => {
    const rows = changeRow(CLOSED_SQUARE, 2, { inclination: 7 });
    const [{ shot }] = listSuspects(rows);
    const confirmedRows = changeRow(rows, shot.order, { backInclination: -shot.inclination });

    expect(listSuspectIds(confirmedRows)[0]).not.toBe(shot.id);
  });

  test('offers the backsight where the forward reading is wrong', () => {
    const rows = changeRow(CLOSED_LOOP, 2, { azimuth: 108, backAzimuth: 327 });

    expect(listSuspects(rows)[0].correction).toEqual({
      kind: 'backsightIsRight',
      field: 'azimuth',
      value: 147,
    });
  });

  test('names the repeat that disagrees with the others', () => {
    expect(listSuspectIds([...CLOSED_LOOP, ['A2', 'A1', 8.5, 263, 31]])[0]).toBe('s5');
  });

  test('corrects repeats together if they share the mistake', () => {
    const rows = changeRow(CLOSED_LOOP, 1, { azimuth: 263 });

    expect(listSuspects([...rows, rows[1]])[0]).toMatchObject({
      correction: { kind: 'compassEnd' },
      correctedShotCount: 2,
    });
  });
});

test('names no suspect within tolerance', () => {
  const network = buildNetwork(SQUARE_LOOP);

  expect(findSuspects(getLoops(network)[0], network, 3)).toEqual([]);
});

test('names no suspect if no single mistake explains the gap', () => {
  const mistakes = { length: 24, azimuth: 215, inclination: 40 };

  expect(listSuspects(changeRow(SQUARE_LOOP, 3, mistakes))).toEqual([]);
});

test('offers no fitted value that leaves the loop far from closing', () => {
  const mistakes = { length: 25, azimuth: 280 };

  expect(listSuspects(changeRow(SQUARE_LOOP, 3, mistakes))).toEqual([]);
});

test('names at most three shots, each once', () => {
  const ids = listSuspectIds(SQUARE_LOOP);

  expect(ids).toHaveLength(3);
  expect(new Set(ids).size).toBe(3);
});

describe('with one shot replaced at random', () => {
  const BRANCHED_LOOP: ShotRow[] = [['F', 'E', 6, 10, 0], ['E', 'A0', 3, 100, 40], ...CLOSED_LOOP];
  const mistakeArbitrary = fc.oneof(
    fc.record({ length: fc.integer({ min: 1, max: 500 }) }),
    fc.record({ azimuth: fc.integer({ min: 0, max: 359 }) }),
    fc.record({ inclination: fc.integer({ min: -90, max: 90 }) }),
  );
  const rowsArbitrary = fc.oneof(
    fc
      .tuple(fc.integer({ min: 2, max: 6 }), mistakeArbitrary)
      .map(([index, mistake]) => changeRow(BRANCHED_LOOP, index, mistake)),
    fc.constantFrom('E', 'F', 'A1').map((toName) => changeRow(BRANCHED_LOOP, 6, { toName })),
    fc.constant(changeRow(BRANCHED_LOOP, 2, { fromName: 'E' })),
  );

  test('every corrected shot is valid', () => {
    const property = fc.property(rowsArbitrary, (rows) => {
      for (const { shot, correction } of listSuspects(rows)) {
        const corrected = applyCorrection(shot, correction);
        expect(validateShot(corrected, { lengthUnit: 'm', angleUnit: 'deg' })).toEqual({});
      }
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('making a correction gives the predicted closure', () => {
    const property = fc.property(rowsArbitrary, (rows) => {
      for (const { shot, correction, closure } of listSuspects(rows)) {
        const shots = buildShots(rows);
        shots[shot.order] = applyCorrection(shot, correction);
        const [loop] = getLoops(computeNetwork(shots, buildNetwork(rows).options));
        expect(loop.errorPct).toBeCloseTo(closure.errorPct, 6);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
