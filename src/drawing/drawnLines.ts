import { getAbsolutePoints } from '../survey/anchoring';
import { memoizeWeakly } from '../survey/memoize';
import type { SketchLine } from '../survey/types';
import { type Bounds, expandBounds, intersectsBounds } from './bounds';
import { createCurve, type Curve } from './curve';
import type { MapContent } from './scene';
import { findLinesInBounds, type PositionedLine, UNBOUNDED } from './sketchLayout';

export interface DrawnLine {
  line: SketchLine;
  /** In map metres. */
  curve: Curve;
}

/** A curve leaves the bounds of its nodes by less than this fraction of their width plus height. */
const MAX_BULGE_RATIO = 0.25;

const getLineIndex = memoizeWeakly(({ sketchLines, network, view }: MapContent) =>
  findLinesInBounds(sketchLines, network, view, UNBOUNDED).map((positionedLine) => {
    const { minX, minY, maxX, maxY } = positionedLine.bounds;
    const margin = (maxX - minX + maxY - minY) * MAX_BULGE_RATIO;
    return { positionedLine, curveBounds: expandBounds(positionedLine.bounds, margin) };
  }),
);

const getDrawnLine = memoizeWeakly(({ line, anchorPosition }: PositionedLine): DrawnLine => ({
  line,
  curve: createCurve(getAbsolutePoints(line, anchorPosition), line.closed),
}));

/** Returns the lines whose curves may enter `area`. Curves are built on demand, once per content. */
export function findDrawnLines(content: MapContent, area: Bounds): DrawnLine[] {
  return getLineIndex(content)
    .filter(({ curveBounds }) => intersectsBounds(curveBounds, area))
    .map(({ positionedLine }) => getDrawnLine(positionedLine));
}
