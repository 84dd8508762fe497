import type { Leg } from './networkTypes';
import { exceedsLimit } from './settings';
import type { ShotValues, Vector } from './types';
import { RADIANS_PER_DEGREE } from './units';
import {
  addVectors,
  computeShotVector,
  getMagnitude,
  type ReductionOptions,
  scaleVector,
  subtractVectors,
} from './vectors';

const MIN_REPEAT_TOLERANCE_METRES = 0.1;
const MAX_PAIRWISE_COUNT = 20;

function measureGap(first: Vector, second: Vector): number {
  return getMagnitude(subtractVectors(first, second));
}

/** Returns the vector of `shot` in the direction of `leg`, whichever way the shot was read. */
export function computeVectorAlongLeg(
  shot: ShotValues,
  leg: Leg,
  options: ReductionOptions,
): Vector {
  const vector = computeShotVector(shot, options);
  return shot.fromName === leg.from.name ? vector : scaleVector(vector, -1);
}

export function averageRepeats(
  leg: Leg,
  options: ReductionOptions,
): Pick<Leg, 'vector' | 'lengthMetres'> {
  const sum = leg.shots.map((shot) => computeVectorAlongLeg(shot, leg, options)).reduce(addVectors);
  const vector = scaleVector(sum, 1 / leg.shots.length);
  return { vector, lengthMetres: getMagnitude(vector) };
}

/**
 * Returns the largest distance in metres between the ends of two of `shots`, or null if they agree:
 * within 0.1 m, or within what the azimuth tolerance allows at the leg's length.
 */
export function measureRepeatDisagreement(
  leg: Leg,
  options: ReductionOptions,
  shots: readonly ShotValues[] = leg.shots,
): number | null {
  if (shots.length < 2) return null;
  const vectors = shots.map((shot) => computeVectorAlongLeg(shot, leg, options));
  const findFurthest = (origin: Vector): Vector =>
    vectors.reduce((furthest, vector) =>
      measureGap(vector, origin) > measureGap(furthest, origin) ? vector : furthest,
    );
  // Comparing every pair is quadratic, so many repeats are measured from their outlier alone.
  const origins = vectors.length <= MAX_PAIRWISE_COUNT ? vectors : [findFurthest(leg.vector)];
  const spreadMetres = Math.max(
    ...origins.map((origin) => measureGap(findFurthest(origin), origin)),
  );
  const chordMetres = 2 * leg.lengthMetres * Math.sin((options.azTol * RADIANS_PER_DEGREE) / 2);
  const toleranceMetres = Math.max(MIN_REPEAT_TOLERANCE_METRES, chordMetres);
  return exceedsLimit(spreadMetres, toleranceMetres) ? spreadMetres : null;
}
