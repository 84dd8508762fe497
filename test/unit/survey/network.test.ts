import { findReachedStation, getNetwork } from '../../../src/survey/network';
import type { Network } from '../../../src/survey/networkTypes';
import { measureRepeatDisagreement } from '../../../src/survey/repeats';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { buildNetwork, buildSurvey, type ShotRow, SQUARE_LOOP } from '../../support/builders';

function expectPosition(network: Network, name: string, [x, y, z]: number[]) {
  expect(network.stationsByName.get(name)).toMatchObject({
    isConnected: true,
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
    z: expect.closeTo(z, 6),
  });
}

describe('positions', () => {
  test('puts a station east of the origin', () => {
    expectPosition(buildNetwork([['A0', 'A1', 10, 90, 0]]), 'A1', [10, 0, 0]);
  });

  test('adds an east declination to the azimuth', () => {
    expectPosition(buildNetwork([['A0', 'A1', 10, 80, 0]], { declination: 10 }), 'A1', [10, 0, 0]);
  });

  test('reads feet and grads, with the declination in degrees', () => {
    const info = { lengthUnit: 'ft', angleUnit: 'grad', declination: 90 } as const;

    expectPosition(buildNetwork([['A0', 'A1', 100, 100, 0]], info), 'A1', [0, -30.48, 0]);
  });

  test('walks a shot that was read towards the known station', () => {
    const rows: ShotRow[] = [
      ['A0', 'A1', 10, 90, 0],
      ['A2', 'A1', 5, 0, 90],
    ];

    expectPosition(buildNetwork(rows), 'A2', [10, 0, -5]);
  });

  test('does not move a station when a loop closes', () => {
    expectPosition(buildNetwork(SQUARE_LOOP), 'A3', [10, 0, 0]);
  });

  test('connects an earlier shot once a later one reaches it', () => {
    const rows: ShotRow[] = [
      ['A0', 'A1', 10, 90, 0],
      ['B0', 'B1', 3, 0, 0],
      ['A1', 'B0', 2, 0, 0],
    ];

    expectPosition(buildNetwork(rows), 'B1', [10, 5, 0]);
  });

  test('keeps unreachable stations, marked as disconnected', () => {
    const network = buildNetwork([
      ['A0', 'A1', 10, 90, 0],
      ['B0', 'B1', 3, 0, 0],
    ]);

    expect(network.stations.map(({ isConnected }) => isConnected)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('walks a passage far deeper than the call stack', () => {
    const rows = Array.from({ length: 50_000 }, (_, index): ShotRow => [
      `${index}`,
      `${index + 1}`,
      1,
      0,
      0,
    ]);

    expect(buildNetwork(rows).connectedStations).toHaveLength(50_001);
  });
});

describe('repeats', () => {
  function measure(repeat: ShotRow, first: ShotRow = ['A0', 'A1', 10, 90, 0]) {
    const network = buildNetwork([first, repeat]);
    return measureRepeatDisagreement(network.legs[0], network.options);
  }

  test('averages both directions as one leg', () => {
    const network = buildNetwork([
      ['A0', 'A1', 10, 90, 0],
      ['A1', 'A0', 12, 270, 0],
    ]);

    expect(network.legs).toHaveLength(1);
    expectPosition(network, 'A1', [11, 0, 0]);
  });

  test('accepts the spread that the azimuth tolerance allows', () => {
    expect(measure(['A0', 'A1', 10, 91.9, 0])).toBeNull();
  });

  test('accepts 0.1 m on a short leg', () => {
    expect(measure(['A0', 'A1', 1.1, 90, 0], ['A0', 'A1', 1, 90, 0])).toBeNull();
  });

  test('reports the distance between repeats that disagree', () => {
    expect(measure(['A1', 'A0', 11, 270, 0])).toBeCloseTo(1);
  });
});

test('solves again when a tolerance changes', () => {
  const survey = buildSurvey([['A0', 'A1', 10, 86, 0, { backAzimuth: 274 }]]);
  getNetwork(survey, DEFAULT_SETTINGS);

  expectPosition(getNetwork(survey, { azTol: 10, incTol: 2 }), 'A1', [10, 0, 0]);
});

test('finds the new end of a shot read towards the known station', () => {
  const survey = buildSurvey([
    ['A0', 'A1', 10, 90, 0],
    ['A2', 'A1', 5, 0, 0],
  ]);

  const station = findReachedStation(getNetwork(survey, DEFAULT_SETTINGS), survey.shots[1]);

  expect(station?.name).toBe('A2');
});

test('finds the one bad shot among many repeats', () => {
  const rows = Array.from({ length: 100 }, (): ShotRow => ['A0', 'A1', 10, 90, 0]);
  const network = buildNetwork([...rows, ['A0', 'A1', 12, 90, 0]]);

  expect(measureRepeatDisagreement(network.legs[0], network.options)).toBeCloseTo(2);
});
