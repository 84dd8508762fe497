import type { Point } from '../survey/types';
import { createCurve, sampleCurve } from './curve';
import { getDistanceToPolyline } from './polyline';

/** A curve segment is measured as a polyline of this many steps. */
const SEGMENT_STEP_COUNT = 8;

/** Returns the index of the sample between two nodes that lies furthest outside `tolerance`. */
function findWorstSample(
  samples: readonly Point[],
  [startIndex, endIndex]: readonly number[],
  drawnSegment: readonly Point[],
  tolerance: number,
): number | null {
  let worstIndex: number | null = null;
  let worstDistance = tolerance;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const distance = getDistanceToPolyline(samples[index], drawnSegment);
    if (distance > worstDistance) {
      worstIndex = index;
      worstDistance = distance;
    }
  }
  return worstIndex;
}

/**
 * Returns nodes whose drawn curve passes within `tolerance` of every sample. They are the samples
 * at `initialIndices`, which include the first and the last, and as many others as that takes.
 * The samples of a closed line end with their first point, which the result does not repeat.
 */
export function fitNodes(
  samples: readonly Point[],
  initialIndices: readonly number[],
  isClosed: boolean,
  tolerance: number,
): Point[] {
  let indices = initialIndices;
  for (;;) {
    const nodes = (isClosed ? indices.slice(0, -1) : indices).map((index) => samples[index]);
    const curve = createCurve(nodes, isClosed);
    const refinedIndices = [indices[0]];
    for (let start = 0; start < curve.segments.length; start++) {
      const span = indices.slice(start, start + 2);
      const drawnSegment = sampleCurve(curve, { start, end: start + 1 }, SEGMENT_STEP_COUNT);
      const worstIndex = findWorstSample(samples, span, drawnSegment, tolerance);
      if (worstIndex !== null) refinedIndices.push(worstIndex);
      refinedIndices.push(span[1]);
    }
    if (refinedIndices.length === indices.length) return nodes;
    indices = refinedIndices;
  }
}
