import { getAnchorPosition } from '../survey/anchoring';
import { memoizeWeakly } from '../survey/memoize';
import type { Network } from '../survey/networkTypes';
import type { MapView, Offset, Point, SketchLine, SketchPoint } from '../survey/types';
import { type Bounds, containsPoint } from './bounds';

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

/** Returns the lines of `view` that are not hidden and whose bounds touch `area`. */
export function findLinesInBounds(
  lines: readonly SketchLine[],
  network: Network,
  view: MapView,
  area: Bounds,
): PositionedLine[] {
  const found: PositionedLine[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const anchorPosition = line.view === view && getAnchorPosition(line, network);
    if (!anchorPosition) continue;
    const { x, y } = anchorPosition;
    const { minX, minY, maxX, maxY } = getOffsetBounds(line.points);
    if (maxX + x < area.minX || minX + x > area.maxX) continue;
    if (maxY + y < area.minY || minY + y > area.maxY) continue;
    const bounds = { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
    found.push({ line, anchorPosition, bounds });
  }
  return found;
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
