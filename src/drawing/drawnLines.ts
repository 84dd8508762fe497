import { getAbsolutePoints } from '../survey/anchoring';
import { memoizeWeakly } from '../survey/memoize';
import type { Point } from '../survey/types';
import { type Bounds, expandBounds, intersectsBounds } from './bounds';
import { createCurve, type Curve } from './curve';
import type { MapContent } from './scene';
import { getPositionedLines, type PositionedLine } from './sketchLayout';

/** Unlike those of a `PositionedLine`, its `bounds` contain the whole curve. */
export type DrawnLine = PositionedLine;

interface Circle {
  center: Point;
  radius: number;
}

/** A curve leaves the bounds of its nodes by less than this fraction of their width plus height. */
const MAX_BULGE_RATIO = 0.25;

const getDrawnLines = memoizeWeakly((content: MapContent): DrawnLine[] =>
  getPositionedLines(content).map(({ line, anchorPosition, bounds }) => {
    const margin = (bounds.maxX - bounds.minX + bounds.maxY - bounds.minY) * MAX_BULGE_RATIO;
    return { line, anchorPosition, bounds: expandBounds(bounds, margin) };
  }),
);

/** Returns the lines whose curves may enter `area`. */
export function findDrawnLines(content: MapContent, area: Bounds): DrawnLine[] {
  return getDrawnLines(content).filter(({ bounds }) => intersectsBounds(bounds, area));
}

/** Returns the line's curve in map metres. It is built on demand, once for each map content. */
export const getDrawnCurve = memoizeWeakly(({ line, anchorPosition }: DrawnLine): Curve =>
  createCurve(getAbsolutePoints(line, anchorPosition), line.closed),
);

export function getEnclosingCircle({ bounds: { minX, minY, maxX, maxY } }: DrawnLine): Circle {
  return {
    center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    radius: Math.hypot(maxX - minX, maxY - minY) / 2,
  };
}
