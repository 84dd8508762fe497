import { intersectsBounds } from '../../../src/drawing/bounds';
import { LABEL_FONT_SIZE, layOutLabels, STATION_RING_RADIUS } from '../../../src/drawing/labels';
import { getNetwork } from '../../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import { buildSurvey } from '../../support/builders';

test('keeps every label clear of the ring around the current station', () => {
  // A1 is just north-west of A0, and the preferred position of its label is over the ring.
  const survey = buildSurvey([
    ['A0', 'A2', 10, 0, 0],
    ['A2', 'A1', 9, 192, 0],
  ]);
  const { stations } = getNetwork(survey, DEFAULT_SETTINGS);
  const radius = STATION_RING_RADIUS;
  const ring = { minX: -radius, minY: -radius, maxX: radius, maxY: radius };

  const labels = layOutLabels(stations, 'plan', { left: 0, top: 0, scale: 10 }, stations[0]);

  const overlappingLabels = labels.filter(({ x, y }) =>
    intersectsBounds(ring, {
      minX: x,
      minY: y - LABEL_FONT_SIZE,
      maxX: x + LABEL_FONT_SIZE,
      maxY: y,
    }),
  );
  expect(labels).toHaveLength(3);
  expect(overlappingLabels).toEqual([]);
});
