import { addSketch, type SketchRow } from '../../../dev/samples/sketchBuilder';
import {
  ERASER_RADIUS_POINTS,
  findErasure,
  getRemainingPieces,
} from '../../../src/drawing/erasing';
import type { Point } from '../../../src/survey/types';
import { buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';
import { buildContent, flattenLine, measureDeviation } from '../../support/sketchShapes';

/** Screen points per metre. */
const SCALE = 10;
const RADIUS_METRES = ERASER_RADIUS_POINTS / SCALE;
const STRAIGHT_LINE: SketchRow = ['generic', '0,3 30,3'];
const PILLAR: SketchRow = ['generic', '5,0 3.5,3.5 0,5 -3.5,3.5 -5,0 -3.5,-3.5 0,-5 3.5,-3.5 5,0'];

function erase(row: SketchRow, path: Point[], scale = SCALE) {
  const content = buildContent(addSketch(buildSurvey(STRAIGHT_PASSAGE), 'plan', [row]));
  const erasure = findErasure(content, path, scale);
  return { ...erasure, pieces: erasure.lines.flatMap((line) => getRemainingPieces(line, scale)) };
}

const getEndsX = (pieces: Point[][]) => pieces.map((nodes) => [nodes[0].x, nodes.at(-1)!.x]);
const closeTo = (value: number) => expect.closeTo(value, 1);

test('cuts a gap as wide as the eraser between two distant nodes', () => {
  const { pieces } = erase(STRAIGHT_LINE, [{ x: 12, y: 3 }]);

  expect(getEndsX(pieces)).toEqual([
    [closeTo(0), closeTo(12 - RADIUS_METRES)],
    [closeTo(12 + RADIUS_METRES), closeTo(30)],
  ]);
});

test('cuts a line that a fast swipe crosses between two samples', () => {
  expect(
    erase(STRAIGHT_LINE, [
      { x: 12, y: 40 },
      { x: 12, y: -40 },
    ]).pieces,
  ).toHaveLength(2);
});

test('cuts a line each time that one swipe crosses it', () => {
  const path = [
    { x: 8, y: 9 },
    { x: 8, y: -3 },
    { x: 20, y: -3 },
    { x: 20, y: 9 },
  ];

  expect(erase(STRAIGHT_LINE, path).pieces).toHaveLength(3);
});

test('shortens a line that is erased at its end', () => {
  expect(getEndsX(erase(STRAIGHT_LINE, [{ x: 30, y: 3 }]).pieces)).toEqual([
    [closeTo(0), closeTo(30 - RADIUS_METRES)],
  ]);
});

test('removes a line that is covered from end to end', () => {
  const { lines, pieces } = erase(STRAIGHT_LINE, [
    { x: 0, y: 3 },
    { x: 30, y: 3 },
  ]);

  expect([lines.length, pieces.length]).toEqual([1, 0]);
});

test('leaves no speck', () => {
  expect(erase(STRAIGHT_LINE, [{ x: RADIUS_METRES + 0.1, y: 3 }]).pieces).toHaveLength(1);
});

test('leaves a line that is just out of reach', () => {
  expect(erase(STRAIGHT_LINE, [{ x: 12, y: 3.1 + RADIUS_METRES }]).lines).toEqual([]);
});

test('cuts the drawn curve where it bulges beyond its nodes', () => {
  const arch: SketchRow = ['generic', '0,0 30,50 130,50 160,0'];

  expect(erase(arch, [{ x: 80, y: 59 }]).pieces).toHaveLength(2);
});

test.each([
  ['away from its first node', { x: -5, y: 0 }],
  ['at its first node', { x: 5, y: 0 }],
])('opens a closed line %s into one piece', (_, point) => {
  const { pieces } = erase(PILLAR, [point]);

  expect(pieces).toHaveLength(1);
  expect(measureDeviation([pieces[0][0], pieces[0].at(-1)!], [point])).toBeCloseTo(
    RADIUS_METRES,
    1,
  );
});

test('keeps the shape of what remains', () => {
  const { lines, pieces } = erase(PILLAR, [{ x: -4.6, y: 1.9 }], 40);

  const original = flattenLine(lines[0].curve.nodes, true);
  expect(measureDeviation(flattenLine(pieces[0]), original) * 40).toBeLessThan(1);
});

test('cuts a very long line at the closest zoom', () => {
  expect(erase(['generic', '-900000,3 900000,3'], [{ x: 12, y: 3 }], 200).pieces).toHaveLength(2);
});

test('erases only the symbols that the swipe touches', () => {
  const { points } = erase(
    ['boulder', '10,2 10,8'],
    [
      { x: 0, y: 0 },
      { x: 20, y: 0 },
    ],
  );

  expect(points.map(({ point }) => point.id)).toEqual(['p0']);
});
