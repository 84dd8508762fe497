import simplify from 'simplify-js';

import type { Point, SketchLine } from '../survey/types';
import { expandBounds, getPointBounds } from './bounds';
import {
  type Curve,
  type CurveInterval,
  getCurvePoint,
  getMaxCurveSpeed,
  sampleCurve,
} from './curve';
import { fitNodes } from './curveFitting';
import { type DrawnLine, findDrawnLines, getDrawnCurve, getEnclosingCircle } from './drawnLines';
import { getDistanceToSegment, getMaxDistanceFromStart } from './polyline';
import { getSymbolRadiusPoints, type MapContent } from './scene';
import { findPointsInBounds, type PositionedPoint } from './sketchLayout';

export const ERASER_RADIUS_POINTS = 14;
const PATH_TOLERANCE_POINTS = 1;
const CUT_PRECISION_POINTS = 0.25;
/** A smaller remnant is erased too: it would be hard to see and to select. */
const MIN_PIECE_SIZE_POINTS = 3;
/** How far what remains of a line may shift: the smaller of the two applies. */
const PIECE_TOLERANCE = { points: 0.5, metres: 0.05 };
const PIECE_SEGMENT_STEP_COUNT = 6;

export interface ErasedLine {
  line: SketchLine;
  /** In map metres. */
  curve: Curve;
  /** In ascending order, and apart from each other. */
  intervals: CurveInterval[];
}

export interface Erasure {
  lines: ErasedLine[];
  points: PositionedPoint[];
}

/** One straight move of the eraser. */
type Sweep = readonly [start: Point, end: Point];

function measureDistanceToSweeps(point: Point, sweeps: readonly Sweep[]): number {
  let distance = Infinity;
  for (let index = 0; index < sweeps.length; index++) {
    distance = Math.min(distance, getDistanceToSegment(point, sweeps[index][0], sweeps[index][1]));
  }
  return distance;
}

/** Bisects each segment, so that the work depends on the number of cuts, not on the line's length. */
function findErasedIntervals(
  curve: Curve,
  sweeps: readonly Sweep[],
  scale: number,
): CurveInterval[] {
  const radius = ERASER_RADIUS_POINTS / scale;
  const intervals: CurveInterval[] = [];

  function visitInterval(start: number, end: number, maxSpeed: number): void {
    const middle = (start + end) / 2;
    const clearance = measureDistanceToSweeps(getCurvePoint(curve, middle), sweeps) - radius;
    // No point of the interval is further than this from its middle.
    const reach = (maxSpeed * (end - start)) / 2;
    if (Math.abs(clearance) < reach && reach * scale > CUT_PRECISION_POINTS) {
      visitInterval(start, middle, maxSpeed);
      visitInterval(middle, end, maxSpeed);
    } else if (clearance <= 0) {
      const previous = intervals.at(-1);
      if (previous?.end === start) previous.end = end;
      else intervals.push({ start, end });
    }
  }

  for (let index = 0; index < curve.segments.length; index++) {
    visitInterval(index, index + 1, getMaxCurveSpeed(curve, index));
  }
  return intervals;
}

function findErasedLine(
  drawnLine: DrawnLine,
  sweeps: readonly Sweep[],
  scale: number,
): ErasedLine | null {
  const { center, radius } = getEnclosingCircle(drawnLine);
  const maxDistance = radius + ERASER_RADIUS_POINTS / scale;
  const nearSweeps = sweeps.filter(
    (sweep) => getDistanceToSegment(center, sweep[0], sweep[1]) <= maxDistance,
  );
  if (nearSweeps.length === 0) return null;
  const curve = getDrawnCurve(drawnLine);
  const intervals = findErasedIntervals(curve, nearSweeps, scale);
  return intervals.length > 0 ? { line: drawnLine.line, curve, intervals } : null;
}

/** Returns what the eraser covers as it moves along `fingerPath`, between its samples too. */
export function findErasure(
  content: MapContent,
  fingerPath: readonly Point[],
  scale: number,
): Erasure {
  const path = simplify(fingerPath.slice(), PATH_TOLERANCE_POINTS / scale, true);
  // The first sweep has no length: it is the touch-down.
  const sweeps = path.map((point, index): Sweep => [path[Math.max(0, index - 1)], point]);
  const pointRadius = (ERASER_RADIUS_POINTS + getSymbolRadiusPoints(scale)) / scale;
  const area = expandBounds(getPointBounds(path), pointRadius);
  return {
    lines: findDrawnLines(content, area)
      .map((drawnLine) => findErasedLine(drawnLine, sweeps, scale))
      .filter((erasedLine) => erasedLine !== null),
    points: findPointsInBounds(content.sketchPoints, content.network, content.view, area).filter(
      ({ position }) => measureDistanceToSweeps(position, sweeps) <= pointRadius,
    ),
  };
}

/** On a closed curve, the last kept interval runs through the first node. */
function getKeptIntervals({ curve, intervals }: ErasedLine): CurveInterval[] {
  const firstCut = intervals[0].start;
  const lastEnd = curve.segments.length + (curve.isClosed ? firstCut : 0);
  const kept = intervals.map(({ end }, index) => ({
    start: end,
    end: intervals[index + 1]?.start ?? lastEnd,
  }));
  if (!curve.isClosed) kept.unshift({ start: 0, end: firstCut });
  return kept.filter(({ start, end }) => start < end);
}

/** Samples an interval so that every `PIECE_SEGMENT_STEP_COUNT`th sample is a node or an end. */
function samplePiece(curve: Curve, interval: CurveInterval): Point[] {
  const samples = [getCurvePoint(curve, interval.start)];
  for (let start = interval.start; start < interval.end; start = Math.floor(start) + 1) {
    const end = Math.min(Math.floor(start) + 1, interval.end);
    samples.push(...sampleCurve(curve, { start, end }, PIECE_SEGMENT_STEP_COUNT).slice(1));
  }
  return samples;
}

/**
 * Returns the nodes of each open line that remains. A piece keeps its nodes, and gains those that
 * hold its shape: a curve straightens towards an end.
 */
export function getRemainingPieces(erasedLine: ErasedLine, scale: number): Point[][] {
  const tolerance = Math.min(PIECE_TOLERANCE.points / scale, PIECE_TOLERANCE.metres);
  return getKeptIntervals(erasedLine)
    .map((interval) => samplePiece(erasedLine.curve, interval))
    .filter((samples) => getMaxDistanceFromStart(samples) * scale >= MIN_PIECE_SIZE_POINTS)
    .map((samples) => {
      const nodeIndices = samples
        .map((_, index) => index)
        .filter((index) => index % PIECE_SEGMENT_STEP_COUNT === 0);
      return fitNodes(samples, nodeIndices, false, tolerance);
    });
}
