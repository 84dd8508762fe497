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
  let spreadMetres = 0;
  for (let first = 0; first < vectors.length; first++) {
    for (let second = first + 1; second < vectors.length; second++) {
      const distance = getMagnitude(subtractVectors(vectors[first], vectors[second]));
      spreadMetres = Math.max(spreadMetres, distance);
    }
  }
  const chordMetres = 2 * leg.lengthMetres * Math.sin((options.azTol * RADIANS_PER_DEGREE) / 2);
  const toleranceMetres = Math.max(MIN_REPEAT_TOLERANCE_METRES, chordMetres);
  return exceedsLimit(spreadMetres, toleranceMetres) ? spreadMetres : null;
}
