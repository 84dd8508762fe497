import { getStatistics } from '../../../src/survey/statistics';
import { buildNetwork, SQUARE_LOOP, STRAIGHT_PASSAGE } from '../../support/builders';

test('acceptance 8: totals the square loop', () => {
  expect(getStatistics(buildNetwork(SQUARE_LOOP))).toMatchObject({
    totalLength: 39,
    stationCount: 4,
    depthRange: 0,
    loopCount: 1,
    worstClosurePct: expect.closeTo(2.56),
  });
});

test('counts a splay as a shot and as nothing else', () => {
  const withoutSplay = getStatistics(buildNetwork(STRAIGHT_PASSAGE));

  const withSplay = getStatistics(buildNetwork([...STRAIGHT_PASSAGE, ['A1', null, 40, 0, -45]]));

  expect(withSplay).toEqual({ ...withoutSplay, shotCount: 4, splayCount: 1 });
});

test('counts a disconnected shot in length, shots and stations only', () => {
  const connected = getStatistics(buildNetwork(STRAIGHT_PASSAGE));

  const statistics = getStatistics(buildNetwork([...STRAIGHT_PASSAGE, ['B0', 'B1', 70, 0, -45]]));

  expect(statistics).toEqual({ ...connected, totalLength: 100, shotCount: 4, stationCount: 6 });
});

test('counts a repeated leg once in the length', () => {
  const network = buildNetwork([...STRAIGHT_PASSAGE, ['A1', 'A0', 10, 270, 0]]);

  expect(getStatistics(network).totalLength).toBeCloseTo(30);
});

test('has no closure figures without a loop', () => {
  expect(getStatistics(buildNetwork([]))).toMatchObject({
    meanClosurePct: null,
    worstClosurePct: null,
    depthRange: 0,
  });
});
