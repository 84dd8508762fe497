import { getAnchorPosition } from '../survey/anchoring';
import { memoizeWeakly } from '../survey/memoize';
import type { Network } from '../survey/networkTypes';
import type { SketchContext } from '../survey/sketchEdits';
import type { MapView, Offset, Point, SketchLine, SketchPoint } from '../survey/types';
import { type Bounds, containsPoint, intersectsBounds } from './bounds';

/** A line that is drawn, with its current position on the map. */
export interface PositionedLine {
  line: SketchLine;
  anchorPosition: Point;
  /** Bounds of the nodes. */
  bounds: Bounds;
}

export interface PositionedPoint {
  point: SketchPoint;
  position: Point;
}

export const UNBOUNDED: Bounds = {
  minX: -Infinity,
  minY: -Infinity,
  maxX: Infinity,
  maxY: Infinity,
};

/** Offsets do not change when the centerline does, so their bounds are measured once. */
const getOffsetBounds = memoizeWeakly((offsets: readonly Offset[]): Bounds => {
  let { dx: minX, dy: minY } = offsets[0];
  let maxX = minX;
  let maxY = minY;
  for (let index = 1; index < offsets.length; index++) {
    const { dx, dy } = offsets[index];
    if (dx < minX) minX = dx;
    else if (dx > maxX) maxX = dx;
    if (dy < minY) minY = dy;
    else if (dy > maxY) maxY = dy;
  }
  return { minX, minY, maxX, maxY };
});

/** Returns the lines of the content's view that are not hidden. A pan or a zoom reuses the result. */
export const getPositionedLines = memoizeWeakly((content: SketchContext): PositionedLine[] => {
  const { sketchLines, network, view } = content;
  const positioned: PositionedLine[] = [];
  for (let index = 0; index < sketchLines.length; index++) {
    const line = sketchLines[index];
    const anchorPosition = line.view === view && getAnchorPosition(line, network);
    if (!anchorPosition) continue;
    const { x, y } = anchorPosition;
    const { minX, minY, maxX, maxY } = getOffsetBounds(line.points);
    const bounds = { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
    positioned.push({ line, anchorPosition, bounds });
  }
  return positioned;
});

export function findLinesInBounds(content: SketchContext, area: Bounds): PositionedLine[] {
  return getPositionedLines(content).filter((line) => intersectsBounds(line.bounds, area));
}

/** Returns the points of `view` that are not hidden and lie in `area`. */
export function findPointsInBounds(
  points: readonly SketchPoint[],
  network: Network,
  view: MapView,
  area: Bounds,
): PositionedPoint[] {
  const found: PositionedPoint[] = [];
  for (const point of points) {
    const anchorPosition = point.view === view && getAnchorPosition(point, network);
    if (!anchorPosition) continue;
    const position = { x: anchorPosition.x + point.dx, y: anchorPosition.y + point.dy };
    if (containsPoint(area, position.x, position.y)) found.push({ point, position });
  }
  return found;
}
