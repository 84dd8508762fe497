import {
  findExtendableLeg,
  getDrawnDirection,
  planExtendLeg,
} from '../../../src/survey/elevationEdits';
import { buildNetwork, STRAIGHT_PASSAGE } from '../../support/builders';

test('offers the leg that leads to a station', () => {
  const { stations, legs } = buildNetwork(STRAIGHT_PASSAGE);

  expect(findExtendableLeg(stations[2])).toBe(legs[1]);
});

test('offers the first leg at the origin', () => {
  const { stations, legs } = buildNetwork(STRAIGHT_PASSAGE);

  expect(findExtendableLeg(stations[0])).toBe(legs[0]);
});

test('reports the direction that a leg inherits', () => {
  const { legs } = buildNetwork([
    ['A0', 'A1', 10, 90, 0, { extend: 'left' }],
    ['A1', 'A2', 10, 90, 0, { extend: 'vertical' }],
    ['A3', 'A2', 10, 270, 0],
  ]);

  expect(legs.map(getDrawnDirection)).toEqual(['left', 'vertical', 'left']);
});

test('sets the direction on every repeat of a leg', () => {
  const { legs } = buildNetwork([
    ['A0', 'A1', 10, 90, 0],
    ['A1', 'A0', 10, 270, 0, { extend: 'vertical' }],
  ]);

  expect(planExtendLeg(legs[0], 'left').shots?.after).toMatchObject([
    { extend: 'left' },
    { extend: 'left' },
  ]);
});
