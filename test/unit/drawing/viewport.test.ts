import { createEmptyBounds } from '../../../src/drawing/bounds';
import { getScaleBar } from '../../../src/drawing/mapScale';
import {
  createUniformPadding,
  fitViewport,
  MAX_SCALE,
  panViewport,
  revealPoint,
  toMapPoint,
  toScreenPoint,
  zoomViewport,
} from '../../../src/drawing/viewport';

const VIEWPORT = { left: -10, top: 20, scale: 4 };
const SIZE = { width: 400, height: 300 };
const PADDING = createUniformPadding(50);

test('draws east to the right and north up', () => {
  expect(toScreenPoint({ x: 0, y: 15 }, VIEWPORT)).toEqual({ x: 40, y: 20 });
});

test('moves the map with the finger', () => {
  expect(toScreenPoint({ x: 0, y: 15 }, panViewport(VIEWPORT, 8, -12))).toEqual({ x: 48, y: 8 });
});

test('keeps the focus in place while zooming', () => {
  const focus = { x: 120, y: 80 };

  expect(toMapPoint(focus, zoomViewport(VIEWPORT, 2, focus))).toEqual(toMapPoint(focus, VIEWPORT));
});

test('limits the zoom', () => {
  expect(zoomViewport(VIEWPORT, 1e6, { x: 0, y: 0 }).scale).toBe(MAX_SCALE);
});

test('fits bounds inside the padding', () => {
  const viewport = fitViewport({ minX: 0, minY: 0, maxX: 100, maxY: 10 }, SIZE, PADDING);

  expect(toScreenPoint({ x: 100, y: 5 }, viewport)).toEqual({
    x: expect.closeTo(350),
    y: expect.closeTo(150),
  });
});

test('centres the origin when there is nothing to fit', () => {
  const viewport = fitViewport(createEmptyBounds(), SIZE, PADDING);

  expect(toScreenPoint({ x: 0, y: 0 }, viewport)).toEqual({ x: 200, y: 150 });
});

test('does not move for a point that is in sight', () => {
  expect(revealPoint(VIEWPORT, SIZE, PADDING, { x: 20, y: 0 })).toBe(VIEWPORT);
});

test('centres a point that is out of sight, at the same scale', () => {
  const viewport = revealPoint(VIEWPORT, SIZE, PADDING, { x: 500, y: 0 });

  expect(viewport).toEqual({ left: 450, top: 37.5, scale: 4 });
});

test('gives the scale bar a round length in the unit of the survey', () => {
  expect(getScaleBar(10, 'ft')).toEqual({ length: 20, widthPoints: expect.closeTo(60.96) });
});
