import { projectSplayEnds } from '../../../src/survey/projection';
import { buildNetwork, type ShotRow } from '../../support/builders';

function getExtendedXs(rows: ShotRow[]) {
  return buildNetwork(rows).stations.map(({ extendedX }) => Number(extendedX.toFixed(6)));
}

function getSplayEnd(rows: ShotRow[], stationName: string) {
  const network = buildNetwork(rows);
  return projectSplayEnds(network, network.stationsByName.get(stationName)!, 'elevation')[0];
}

test('unrolls each leg to the right by its horizontal length', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 270, 60],
    ['A1', 'A2', 4, 0, 0],
  ];

  expect(getExtendedXs(rows)).toEqual([0, 5, 9]);
});

test('does not fold back a shot read towards the known station', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 90, 0],
    ['A2', 'A1', 4, 270, 0],
  ];

  expect(getExtendedXs(rows)).toEqual([0, 10, 14]);
});

test('passes a direction on to the legs beyond', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 90, 0, { extend: 'left' }],
    ['A1', 'A2', 4, 90, 0],
    ['A2', 'A3', 1, 90, 0, { extend: 'right' }],
  ];

  expect(getExtendedXs(rows)).toEqual([0, -10, -14, -13]);
});

test('applies vertical to one leg only', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 90, 0, { extend: 'left' }],
    ['A1', 'A2', 4, 90, -30, { extend: 'vertical' }],
    ['A2', 'A3', 1, 90, 0],
  ];

  expect(getExtendedXs(rows)).toEqual([0, -10, -10, -11]);
});

test('projects a splay on the direction of the incoming leg', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 0, 0],
    ['A1', null, 2, 60, 0],
  ];

  expect(getSplayEnd(rows, 'A1').x).toBeCloseTo(11);
});

test('mirrors a splay in a passage that extends left', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 0, 0, { extend: 'left' }],
    ['A1', null, 2, 0, 0],
  ];

  expect(getSplayEnd(rows, 'A1').x).toBeCloseTo(-12);
});

test('projects a splay at the foot of a pitch on the onward leg', () => {
  const rows: ShotRow[] = [
    ['A0', 'A1', 10, 0, -90],
    ['A1', 'A2', 5, 180, 0],
    ['A1', null, 2, 180, 0],
  ];

  expect(getSplayEnd(rows, 'A1')).toEqual({ x: expect.closeTo(2), y: expect.closeTo(-10) });
});
