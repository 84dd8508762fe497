import { filterShots, getShotWarnings } from '../../../src/survey/shotReview';
import { buildNetwork, buildShots, type ShotRow } from '../../support/builders';

const ROWS: ShotRow[] = [
  ['A0', 'A1', 10, 45, 0, { backAzimuth: 226 }],
  ['A1', 'A2', 10, 45, 0, { backAzimuth: 230 }],
  ['A2', 'B1', 10, 0, 0],
  ['B1', 'A2', 11, 180, 0],
  ['A2', null, 2, 0, 0],
  ['C1', 'C2', 5, 0, 0],
  ['C2', null, 1, 0, 0],
];
const network = buildNetwork(ROWS);

test.each([
  ['a backsight that agrees', 's0', undefined],
  ['a backsight that disagrees', 's1', ['Back azimuth is 5.0° off. Forward readings used.']],
  ['the first of two repeats', 's2', ['Repeats disagree by 1.00 m. Average used.']],
  ['the second of two repeats', 's3', ['Repeats disagree by 1.00 m. Average used.']],
  ['a disconnected leg', 's5', ['disconnected']],
  ['a disconnected splay', 's6', ['disconnected']],
])('gives the warnings of %s', (_name, shotId, expectedWarnings) => {
  expect(getShotWarnings(network).get(shotId)).toEqual(expectedWarnings);
});

test.each([
  ['all', ' b1 ', ['s2', 's3']],
  ['legs', 'c', ['s5']],
  ['warnings', 'A1', ['s1']],
] as const)('filters %s by the query "%s"', (filter, query, expectedIds) => {
  const shots = filterShots(buildShots(ROWS), network, query)[filter];

  expect(shots.map((shot) => shot.id)).toEqual(expectedIds);
});
