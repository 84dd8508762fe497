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
