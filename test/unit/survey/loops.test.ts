import { getLoops, isAboveTolerance } from '../../../src/survey/loops';
import { buildNetwork, SQUARE_LOOP } from '../../support/builders';

test('acceptance 6: measures a loop of 39 m that misses by 1 m', () => {
  expect(getLoops(buildNetwork(SQUARE_LOOP))).toMatchObject([
    {
      length: expect.closeTo(39),
      misX: expect.closeTo(1),
      misY: expect.closeTo(0),
      misZ: expect.closeTo(0),
      misTotal: expect.closeTo(1),
      errorPct: expect.closeTo(2.56),
    },
  ]);
});

test('lists the stations of the loop, without the passage that leads to it', () => {
  const [loop] = getLoops(buildNetwork([['E', 'A1', 50, 0, 0], ...SQUARE_LOOP]));

  expect(loop.stations.map(({ name }) => name)).toEqual(['A0', 'A1', 'A2', 'A3']);
});

test('pairs each station with the leg that leaves it', () => {
  const [loop] = getLoops(buildNetwork([['E', 'A1', 50, 0, 0], ...SQUARE_LOOP]));

  expect(loop.legs.map(({ from }) => from)).toEqual(loop.stations);
});

test('does not count a repeat as a loop', () => {
  expect(getLoops(buildNetwork([...SQUARE_LOOP, ['A0', 'A3', 9, 90, 0]]))).toHaveLength(1);
});

test('leaves out a disconnected loop', () => {
  expect(getLoops(buildNetwork([['E0', 'E1', 5, 0, 0], ...SQUARE_LOOP]))).toEqual([]);
});

test('passes a closure equal to the tolerance', () => {
  expect([isAboveTolerance(0.1 + 0.2, 0.3), isAboveTolerance(0.31, 0.3)]).toEqual([false, true]);
});
