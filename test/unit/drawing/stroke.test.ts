import * as fc from 'fast-check';

import { addSketch } from '../../../dev/samples/sketchBuilder';
import { createCurve } from '../../../src/drawing/curve';
import { shapeStroke, smoothPath } from '../../../src/drawing/stroke';
import type { Point } from '../../../src/survey/types';
import { buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';
import {
  buildCirclePath,
  buildContent,
  buildPolygonPath,
  flattenLine,
  measureDeviation,
} from '../../support/sketchShapes';

/** Screen points per metre. */
const SCALE = 10;
const SURVEY = buildSurvey(STRAIGHT_PASSAGE);
const EMPTY_CONTENT = buildContent(SURVEY);
const TWO_LINES = addSketch(SURVEY, 'plan', [
  ['generic', '0,3 10,3'],
  ['generic', '20,3 30,3'],
]);
const CENTER = { x: 15, y: 15 };

const closeTo = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** A finger that moves up to 4 points between samples, and turns by up to 50° at each. */
const fingerPaths = fc
  .array(fc.tuple(fc.integer({ min: -50, max: 50 }), fc.integer({ min: 1, max: 4 })), {
    minLength: 10,
    maxLength: 200,
    size: 'max',
  })
  .map((steps) => {
    const path: Point[] = [{ x: 0, y: 0 }];
    let radians = 0;
    for (const [turnDegrees, distance] of steps) {
      radians += (turnDegrees * Math.PI) / 180;
      const { x, y } = path.at(-1)!;
      path.push({ x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) });
    }
    return path;
  });

describe('smoothing', () => {
  test('keeps the drawn curve and the finger within about 2 points of each other', () => {
    fc.assert(
      fc.property(fingerPaths, (path) => {
        const drawn = flattenLine(smoothPath(path, false, 1));

        expect(measureDeviation(path, drawn)).toBeLessThan(2);
        expect(measureDeviation(drawn, path)).toBeLessThan(2.5);
      }),
      { seed: 4, numRuns: 100 },
    );
  });

  test('reduces a shaky straight stroke to its two ends', () => {
    const path = buildPolygonPath(
      [
        [0, 0],
        [30, 0],
      ],
      100,
    ).map(({ x }, index) => ({ x, y: (index % 2) / SCALE }));

    expect(smoothPath(path, false, SCALE)).toEqual([path[0], path[100]]);
  });

  test('draws a large circle with few nodes', () => {
    expect(smoothPath(buildCirclePath(CENTER, 10, 1, 200), true, SCALE).length).toBeLessThanOrEqual(
      12,
    );
  });

  test('keeps a right angle sharp', () => {
    const nodes = smoothPath(
      buildPolygonPath([
        [0, 0],
        [10, 0],
        [10, 10],
      ]),
      false,
      SCALE,
    );

    expect(nodes).toEqual([closeTo(0, 0), closeTo(10, 0), closeTo(10, 10)]);
    expect(createCurve(nodes, false).segments[0].control2.y).toBe(0);
  });
});

describe('taps', () => {
  test('a touch that does not move draws nothing', () => {
    expect(shapeStroke(EMPTY_CONTENT, [CENTER], SCALE)).toBeNull();
  });

  test('a tap that slides a little draws nothing', () => {
    expect(
      shapeStroke(
        EMPTY_CONTENT,
        buildPolygonPath([
          [0, 0],
          [1, 0],
        ]),
        SCALE,
      ),
    ).toBeNull();
  });
});

describe('snapping', () => {
  test('starts at the end of a nearby line', () => {
    const shape = shapeStroke(
      buildContent(TWO_LINES),
      buildPolygonPath([
        [10.5, 3.8],
        [14, 12],
      ]),
      SCALE,
    );

    expect(shape?.nodes[0]).toEqual(closeTo(10, 3));
  });

  test('draws no hook when the stroke starts behind that end', () => {
    const shape = shapeStroke(
      buildContent(TWO_LINES),
      buildPolygonPath([
        [9, 3],
        [16, 3],
      ]),
      SCALE,
    );

    expect(shape?.nodes).toEqual([closeTo(10, 3), closeTo(16, 3)]);
  });

  test('bridges the gap between two lines', () => {
    const shape = shapeStroke(
      buildContent(TWO_LINES),
      buildPolygonPath([
        [10.4, 3],
        [19.3, 3.2],
      ]),
      SCALE,
    );

    expect([shape?.nodes[0], shape?.nodes.at(-1)]).toEqual([closeTo(10, 3), closeTo(20, 3)]);
  });

  test('ignores the middle of a line', () => {
    const shape = shapeStroke(
      buildContent(TWO_LINES),
      buildPolygonPath([
        [5, 3.5],
        [5, 12],
      ]),
      SCALE,
    );

    expect(shape?.nodes[0]).toEqual(closeTo(5, 3.5));
  });

  test('ignores the lines of the other view', () => {
    const path = buildPolygonPath([
      [10.5, 3.8],
      [14, 12],
    ]);

    expect(shapeStroke(buildContent(TWO_LINES, 'elevation'), path, SCALE)?.nodes[0]).toEqual(
      path[0],
    );
  });

  test('does not join both ends of a short stroke to one line end', () => {
    const shape = shapeStroke(
      buildContent(TWO_LINES),
      buildPolygonPath([
        [10.1, 3],
        [11.5, 3],
      ]),
      SCALE,
    );

    expect(shape?.nodes).toEqual([closeTo(10, 3), closeTo(11.5, 3)]);
  });
});

describe('closing', () => {
  test.each([
    ['stops short of', 0.96],
    ['ends at', 1],
    ['overshoots', 1.04],
  ])('a stroke that %s its start becomes a pillar', (_, turnCount) => {
    const shape = shapeStroke(EMPTY_CONTENT, buildCirclePath(CENTER, 4, turnCount), SCALE)!;

    expect(shape.isClosed).toBe(true);
    expect(
      measureDeviation(flattenLine(shape.nodes, true), buildCirclePath(CENTER, 4)) * SCALE,
    ).toBeLessThan(2.5);
  });

  test('an arc stays open', () => {
    expect(shapeStroke(EMPTY_CONTENT, buildCirclePath(CENTER, 4, 0.8), SCALE)?.isClosed).toBe(
      false,
    );
  });

  test('a stroke that retraces itself stays open, since it encloses nothing', () => {
    const path = buildPolygonPath([
      [0, 0],
      [10, 0],
      [0, 0],
    ]);

    expect(shapeStroke(EMPTY_CONTENT, path, SCALE)?.isClosed).toBe(false);
  });
});
