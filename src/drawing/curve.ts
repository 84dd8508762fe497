import type { Point } from '../survey/types';
import { getDistance } from '../survey/vectors';

/** A cubic Bézier segment that starts where the previous one ends. */
export interface CurveSegment {
  control1: Point;
  control2: Point;
  end: Point;
}

/** A node where the line turns by more than 65° is a corner, and is not rounded. */
const MIN_SMOOTH_TURN_COSINE = Math.cos((65 * Math.PI) / 180);

/** Returns the unit tangent at `node`, or null at a corner and at the ends of an open line. */
function getTangent(
  previous: Point | undefined,
  node: Point,
  next: Point | undefined,
): Point | null {
  if (!previous || !next) return null;
  const dotProduct =
    (node.x - previous.x) * (next.x - node.x) + (node.y - previous.y) * (next.y - node.y);
  const lengthProduct = getDistance(previous, node) * getDistance(node, next);
  if (dotProduct <= lengthProduct * MIN_SMOOTH_TURN_COSINE) return null;
  const span = getDistance(previous, next);
  return { x: (next.x - previous.x) / span, y: (next.y - previous.y) / span };
}

/** Returns the control point next to `node` on the segment that leads to `neighbor`. */
function getControlPoint(node: Point, neighbor: Point, tangent: Point | null, sign: 1 | -1): Point {
  if (!tangent) {
    return { x: node.x + (neighbor.x - node.x) / 3, y: node.y + (neighbor.y - node.y) / 3 };
  }
  const reach = (sign * getDistance(node, neighbor)) / 3;
  return { x: node.x + tangent.x * reach, y: node.y + tangent.y * reach };
}

/** Returns the smooth curve through `nodes`, starting at the first. Every sketch line is drawn so. */
export function buildCurve(nodes: readonly Point[], isClosed: boolean): CurveSegment[] {
  const count = nodes.length;
  const getNode = (index: number): Point | undefined =>
    nodes[isClosed ? (index + count) % count : index];
  const tangents = nodes.map((node, index) =>
    getTangent(getNode(index - 1), node, getNode(index + 1)),
  );

  const segments: CurveSegment[] = [];
  for (let index = 0; index < (isClosed ? count : count - 1); index++) {
    const nextIndex = (index + 1) % count;
    const start = nodes[index];
    const end = nodes[nextIndex];
    segments.push({
      control1: getControlPoint(start, end, tangents[index], 1),
      control2: getControlPoint(end, start, tangents[nextIndex], -1),
      end,
    });
  }
  return segments;
}

/** A drawn line. A position on it runs from 0 to `segments.length`; node `n` is at position `n`. */
export interface Curve {
  nodes: readonly Point[];
  segments: readonly CurveSegment[];
  isClosed: boolean;
}

/** A stretch of a curve, between two positions. */
export interface CurveInterval {
  start: number;
  end: number;
}

export function createCurve(nodes: readonly Point[], isClosed: boolean): Curve {
  return { nodes, segments: buildCurve(nodes, isClosed), isClosed };
}

/** Returns the point at `position`. On a closed curve, positions beyond the end wrap around. */
export function getCurvePoint({ nodes, segments }: Curve, position: number): Point {
  const wholePart = Math.floor(position);
  const start = nodes[wholePart % nodes.length];
  const t = position - wholePart;
  if (t === 0) return start;

  const { control1, control2, end } = segments[wholePart % nodes.length];
  const u = 1 - t;
  const weight0 = u * u * u;
  const weight1 = 3 * u * u * t;
  const weight2 = 3 * u * t * t;
  const weight3 = t * t * t;
  return {
    x: weight0 * start.x + weight1 * control1.x + weight2 * control2.x + weight3 * end.x,
    y: weight0 * start.y + weight1 * control1.y + weight2 * control2.y + weight3 * end.y,
  };
}

/** Returns an upper bound of the distance covered per unit of position within segment `index`. */
export function getMaxCurveSpeed({ nodes, segments }: Curve, index: number): number {
  const { control1, control2, end } = segments[index];
  return Math.max(getDistance(nodes[index], end), 3 * getDistance(control1, control2));
}

/** Returns `stepCount + 1` points at evenly spaced positions, both ends of the interval included. */
export function sampleCurve(
  curve: Curve,
  { start, end }: CurveInterval,
  stepCount: number,
): Point[] {
  const points: Point[] = [];
  for (let step = 0; step < stepCount; step++) {
    points.push(getCurvePoint(curve, start + ((end - start) * step) / stepCount));
  }
  points.push(getCurvePoint(curve, end));
  return points;
}

/** Returns eight nodes whose closed curve is a circle. */
export function getCircleNodes(center: Point, radius: number): Point[] {
  return Array.from({ length: 8 }, (_, index) => ({
    x: center.x + radius * Math.cos((index * Math.PI) / 4),
    y: center.y + radius * Math.sin((index * Math.PI) / 4),
  }));
}
