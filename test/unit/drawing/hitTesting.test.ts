import { addSketch } from '../../../dev/samples/sketchBuilder';
import { findSketchHit, findStationHit } from '../../../src/drawing/hitTesting';
import { buildNetwork, buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';
import { buildContent } from '../../support/sketchShapes';

/** Screen points per metre. */
const SCALE = 10;
const SURVEY = addSketch(buildSurvey(STRAIGHT_PASSAGE), 'plan', [
  ['generic', '0,3 20,3'],
  ['generic', '0,5 20,5'],
  ['boulder', '15,2.5'],
]);
const CONTENT = buildContent(SURVEY);
const NETWORK = buildNetwork(STRAIGHT_PASSAGE);

test('finds a line between its nodes, and the position on it', () => {
  expect(findSketchHit(CONTENT, { x: 5, y: 1 }, SCALE)).toMatchObject({
    id: 'l0',
    position: expect.closeTo(0.25),
  });
});

test('prefers the nearer of two lines', () => {
  expect(findSketchHit(CONTENT, { x: 5, y: 4.2 }, SCALE)?.id).toBe('l1');
});

test('prefers a symbol to the line that runs through it', () => {
  expect(findSketchHit(CONTENT, { x: 15, y: 3 }, SCALE)).toMatchObject({ kind: 'point', id: 'p0' });
});

test('measures the reach of a finger on the screen, not in the cave', () => {
  expect(findSketchHit(CONTENT, { x: 5, y: 1 }, 2 * SCALE)).toBeUndefined();
});

test('ignores the sketch of the other view', () => {
  expect(findSketchHit(buildContent(SURVEY, 'elevation'), { x: 5, y: 3 }, SCALE)).toBeUndefined();
});

test('finds a station in plan', () => {
  expect(findStationHit(NETWORK, 'plan', { x: 11, y: 1 }, SCALE)?.name).toBe('A1');
});

test('finds nothing on a leg in plan', () => {
  expect(findStationHit(NETWORK, 'plan', { x: 15, y: 0 }, SCALE)).toBeUndefined();
});

test('finds the station that a leg leads to in the elevation', () => {
  expect(findStationHit(NETWORK, 'elevation', { x: 12, y: 0 }, SCALE)?.name).toBe('A2');
});
