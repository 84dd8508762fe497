import { createCurve, sampleCurve } from '../../src/drawing/curve';
import { getDistanceToPolyline } from '../../src/drawing/polyline';
import type { MapContent } from '../../src/drawing/scene';
import { getNetwork } from '../../src/survey/network';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import type { MapView, Point, Survey } from '../../src/survey/types';

/** Returns points along straight lines through `corners`, `stepCount` steps from each to the next. */
export function buildPolygonPath(corners: [x: number, y: number][], stepCount = 20): Point[] {
  const path = [{ x: corners[0][0], y: corners[0][1] }];
  corners.slice(1).forEach(([endX, endY], index) => {
    const [x, y] = corners[index];
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      path.push({ x: x + (endX - x) * fraction, y: y + (endY - y) * fraction });
    }
  });
  return path;
}

/** Returns points along `turnCount` turns of a circle, from its rightmost point. */
export function buildCirclePath(
  center: Point,
  radius: number,
  turnCount = 1,
  stepCount = 60,
): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const radians = (2 * Math.PI * turnCount * step) / stepCount;
    return { x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians) };
  });
}

export function flattenLine(nodes: readonly Point[], isClosed = false): Point[] {
  const curve = createCurve(nodes, isClosed);
  const segmentCount = curve.segments.length;
  return sampleCurve(curve, { start: 0, end: segmentCount }, 32 * segmentCount);
}

/** Returns how far the furthest of `points` lies from `polyline`. */
export function measureDeviation(points: readonly Point[], polyline: readonly Point[]): number {
  return Math.max(...points.map((point) => getDistanceToPolyline(point, polyline)));
}

export function buildContent(survey: Survey, view: MapView = 'plan'): MapContent {
  const { sketchLines, sketchPoints } = survey;
  return { network: getNetwork(survey, DEFAULT_SETTINGS), view, sketchLines, sketchPoints };
}

export function offsetPoint({ x, y }: Point, dx: number, dy: number): Point {
  return { x: x + dx, y: y + dy };
}

/** Matches a screen position to within half a point. */
export function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}

/** Returns a stroke with one sharp corner, which passes above `point` on the screen. */
export function buildCornerStroke({ x, y }: Point): { path: Point[]; nodes: Point[] } {
  const corners: [number, number][] = [
    [x - 60, y - 30],
    [x, y - 90],
    [x + 60, y - 30],
  ];
  return { path: buildPolygonPath(corners, 8), nodes: buildPolygonPath(corners, 1) };
}
