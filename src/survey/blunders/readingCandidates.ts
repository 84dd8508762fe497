import type { Loop } from '../loops';
import { computeVectorAlongLeg, measureRepeatDisagreement } from '../repeats';
import type { Shot, ShotValues, Units } from '../types';
import { isVertical } from '../units';
import { getFirstError, validateShot } from '../validation';
import {
  addVectors,
  getMagnitude,
  type ReductionOptions,
  scaleVector,
  subtractVectors,
} from '../vectors';
import { applyCorrection, fitReadings, listCommonCorrections, READING_FIELDS } from './corrections';
import { getClosingOffset, offsetClosure } from './loopLegs';
import type { Candidate, Correction, LoopLeg } from './types';

/** True if the editor would save `corrected` as it stands. */
function isValidCorrection(shot: ShotValues, corrected: ShotValues, units: Units): boolean {
  // A vertical shot with a blank azimuth stores 0, which is no direction to tilt it towards.
  const lacksAzimuth = isVertical(shot.inclination, units.angleUnit) && shot.azimuth === 0;
  if (lacksAzimuth && !isVertical(corrected.inclination, units.angleUnit)) return false;
  return getFirstError(validateShot(corrected, units)) === undefined;
}

function listShotCandidates(
  loop: Loop,
  { leg, direction }: LoopLeg,
  shot: Shot,
  correctedShotCount: number,
  options: ReductionOptions,
): Candidate[] {
  // The leg's vector is the mean of its shots, so the corrected ones move it by their share.
  const share = correctedShotCount / leg.shots.length;
  const vector = share === 1 ? leg.vector : computeVectorAlongLeg(shot, leg, options);

  function buildCandidate(correction: Correction): Candidate {
    const corrected = computeVectorAlongLeg(applyCorrection(shot, correction), leg, options);
    const legOffset = scaleVector(subtractVectors(corrected, vector), share);
    const addedLengthMetres = getMagnitude(addVectors(leg.vector, legOffset)) - leg.lengthMetres;
    const closure = offsetClosure(loop, legOffset, direction, addedLengthMetres);
    return { shot, correction, correctedShotCount, closure, leg, legOffset, alternativeCount: 1 };
  }

  const idealVector = addVectors(vector, scaleVector(getClosingOffset(loop, direction), 1 / share));
  const shotDirection = shot.fromName === leg.from.name ? 1 : -1;
  const fits = fitReadings(shot, scaleVector(idealVector, shotDirection), options);

  const candidates = [buildCandidate({ kind: 'backwards' })];
  for (const field of READING_FIELDS) {
    const fit = buildCandidate({ kind: 'wrongReading', field, value: fits[field] });
    // No other value of this reading closes the loop better than the fitted one.
    if (!halvesMisclosure(fit, loop)) continue;
    candidates.push(fit);
    for (const correction of listCommonCorrections(shot, field, options)) {
      candidates.push(buildCandidate(correction));
    }
  }
  return candidates.filter(
    (candidate) =>
      halvesMisclosure(candidate, loop) &&
      isValidCorrection(shot, applyCorrection(shot, candidate.correction), options),
  );
}

function halvesMisclosure({ closure }: Candidate, loop: Loop): boolean {
  return closure.misTotal <= loop.misTotal / 2;
}

/**
 * Returns the corrections of one leg's readings or direction that at least halve the misclosure.
 * Repeats that agree are right or wrong together, so they are corrected together.
 */
export function listReadingCandidates(
  loop: Loop,
  loopLeg: LoopLeg,
  options: ReductionOptions,
): Candidate[] {
  const { shots } = loopLeg.leg;
  if (measureRepeatDisagreement(loopLeg.leg, options) === null) {
    return listShotCandidates(loop, loopLeg, shots[0], shots.length, options);
  }
  return shots.flatMap((shot) => listShotCandidates(loop, loopLeg, shot, 1, options));
}
