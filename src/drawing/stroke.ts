import simplify from 'simplify-js';

import { getAbsolutePoints } from '../survey/anchoring';
import { getMinNodeCount, type LineShape } from '../survey/sketchEdits';
import type { Point } from '../survey/types';
import { getDistance } from '../survey/vectors';
import { type Bounds, expandBounds, getPointBounds } from './bounds';
import { fitNodes } from './curveFitting';
import { findNearest, getMaxDistanceFromStart } from './polyline';
import type { MapContent } from './scene';
import { findLinesInBounds } from './sketchLayout';

// A `path` is the finger's positions in map metres, and `scale` is in screen points per metre.

/** A gloved finger slides this far during a tap. */
export const TAP_MAX_DISTANCE_POINTS = 12;
const SNAP_RADIUS_POINTS = 16;
/** The first nodes mark only the corners and the large bends; `fitNodes` adds the rest. */
const OUTLINE_TOLERANCE_POINTS = 8;
const FIT_TOLERANCE_POINTS = 1.7;

/** The existing line ends that a stroke joins. A stroke that closes has no `end`. */
export interface StrokeJoins {
  start?: Point;
  end?: Point;
  isClosed: boolean;
}

export function isTap(path: readonly Point[], scale: number): boolean {
  return getMaxDistanceFromStart(path) * scale <= TAP_MAX_DISTANCE_POINTS;
}

/** Returns both ends of each open line that touches `area`. */
export function findLineEnds(content: MapContent, area: Bounds): Point[] {
  return findLinesInBounds(content, area).flatMap(({ line, anchorPosition }) => {
    const ends = line.closed ? [] : [line.points[0], line.points[line.points.length - 1]];
    return getAbsolutePoints({ ...line, points: ends }, anchorPosition);
  });
}

export function findStrokeJoins(
  lineEnds: readonly Point[],
  path: readonly Point[],
  scale: number,
): StrokeJoins {
  const radius = SNAP_RADIUS_POINTS / scale;
  const first = path[0];
  const last = path[path.length - 1];
  const start = findNearest(lineEnds, (point) => getDistance(point, first), radius);

  // A short stroke ends near its start without having come back to it.
  const gap = getDistance(first, last);
  const isClosed =
    gap <= Math.min(radius, getMaxDistanceFromStart(path) / 2) && !isTap(path, scale);
  if (isClosed) return { start, isClosed };

  const otherEnds = lineEnds.filter((point) => !start || getDistance(point, start) > 1 / scale);
  const end = findNearest(otherEnds, (point) => getDistance(point, last), radius);
  return { start, end, isClosed };
}

/** Starts `path` at `target`, without the first samples, which would draw a hook next to it. */
function joinStart(path: readonly Point[], target: Point, scale: number): Point[] {
  const trimRadius = Math.min(SNAP_RADIUS_POINTS / scale, 2 * getDistance(path[0], target));
  const keptIndex = path.findIndex((point) => getDistance(point, target) > trimRadius);
  return [target].concat(path.slice(keptIndex === -1 ? path.length - 1 : keptIndex));
}

function joinEnd(path: readonly Point[], target: Point, scale: number): Point[] {
  return joinStart(path.slice().reverse(), target, scale).reverse();
}

/** Returns few nodes whose drawn curve stays within 2 points of `path`; see `fitNodes`. */
export function smoothPath(path: readonly Point[], isClosed: boolean, scale: number): Point[] {
  const samples = path.map(({ x, y }, index) => ({ x, y, index }));
  // simplify-js returns the objects that it was given, which its types do not say.
  const outline = simplify(samples, OUTLINE_TOLERANCE_POINTS / scale, true) as typeof samples;
  const indices = outline.map(({ index }) => index);
  return fitNodes(path, indices, isClosed, FIT_TOLERANCE_POINTS / scale);
}

/** Returns the line that a stroke draws: snapped, closed and smoothed. A tap returns null. */
export function shapeStroke(
  content: MapContent,
  path: readonly Point[],
  scale: number,
): LineShape | null {
  if (isTap(path, scale)) return null;
  const area = expandBounds(getPointBounds(path), SNAP_RADIUS_POINTS / scale);
  const { start, end, isClosed } = findStrokeJoins(findLineEnds(content, area), path, scale);
  const joined = start ? joinStart(path, start, scale) : path;

  if (isClosed) {
    const nodes = smoothPath(joinEnd(joined, joined[0], scale), true, scale);
    if (nodes.length >= getMinNodeCount(true)) return { nodes, isClosed };
  }
  const nodes = smoothPath(end ? joinEnd(joined, end, scale) : joined, false, scale);
  return { nodes, isClosed: false };
}
