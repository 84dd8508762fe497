import { resolveReadings } from '../backsights';
import type { Closure, Loop } from '../loops';
import { memoizeWeakly } from '../memoize';
import type { Network } from '../networkTypes';
import { measureRepeatDisagreement } from '../repeats';
import type { ShotValues } from '../types';
import { getMagnitude, type ReductionOptions } from '../vectors';
import { applyCorrection } from './corrections';
import { getLoopsByLeg, offsetClosure } from './loopLegs';
import type { Candidate, Correction } from './types';

// A candidate's score is a product of relative likelihoods. Only ratios between scores have meaning.

/** Ordinary reading error of one leg, as a fraction of its length: about one degree. */
const LEG_ERROR_FRACTION = 0.02;
/** Ordinary error in finding a station with the instruments. */
const STATION_ERROR_METRES = 0.05;

/** A mistake that can turn out in several ways gives each of them a part of its weight. */
const MISTAKE_WEIGHTS: Record<Correction['kind'], number> = {
  backwards: 0.9,
  compassEnd: 0.8,
  inclinationSign: 1,
  backsightIsRight: 0.1,
  swappedDigits: 0.2,
  decimalPoint: 0.2,
  wrongTie: 1,
  wrongReading: 0.1,
};

/** The factor for agreeing with a second reading of the same leg, or for contradicting it. */
const SECOND_READING_FACTOR = 20;

/** The misclosure in metres that ordinary errors add up to around `loop`. */
const getExpectedMisclosure = memoizeWeakly((loop: Loop): number =>
  Math.sqrt(
    loop.legs.reduce(
      (sum, leg) => sum + (LEG_ERROR_FRACTION * leg.lengthMetres) ** 2 + STATION_ERROR_METRES ** 2,
      0,
    ),
  ),
);

/** Student's t density: its long tail allows for a loop that holds a second mistake. */
function scoreClosure({ misTotal }: Closure, loop: Loop): number {
  return (1 + (misTotal / getExpectedMisclosure(loop)) ** 2) ** -3;
}

function scoreMistake({ correction, alternativeCount, legOffset }: Candidate, loop: Loop): number {
  const weight = MISTAKE_WEIGHTS[correction.kind] / alternativeCount;
  if (correction.kind !== 'wrongReading') return weight;
  // A fitted value is chosen to close the loop, and the larger the error, the more values it had.
  return weight / (1 + getMagnitude(legOffset) / getExpectedMisclosure(loop));
}

function scoreBacksight({ shot, correction }: Candidate, options: ReductionOptions): number {
  function countDisagreements(values: ShotValues): number {
    const { comparisons } = resolveReadings(values, options.angleUnit, options);
    return comparisons.filter((comparison) => !comparison.isWithinTolerance).length;
  }
  const resolvedCount =
    countDisagreements(shot) - countDisagreements(applyCorrection(shot, correction));
  return SECOND_READING_FACTOR ** resolvedCount;
}

function scoreRepeats(candidate: Candidate, options: ReductionOptions): number {
  const { shot, correction, correctedShotCount, leg } = candidate;
  if (leg.shots.length === 1 || correction.kind === 'wrongTie') return 1;
  if (correctedShotCount > 1) return 1 / SECOND_READING_FACTOR;
  const shots = leg.shots.map((other) =>
    other === shot ? applyCorrection(shot, correction) : other,
  );
  return measureRepeatDisagreement(leg, options, shots) === null ? SECOND_READING_FACTOR : 1;
}

/** Below 1 if the correction would open other loops through the leg, above 1 if it closes them. */
function scoreOtherLoops({ leg, legOffset }: Candidate, loop: Loop, network: Network): number {
  const others = (getLoopsByLeg(network).get(leg) ?? []).filter((entry) => entry.loop !== loop);
  // Loops that share legs are not independent evidence, so this is their geometric mean.
  return others.reduce((product, { loop: other, direction }) => {
    const ratio =
      scoreClosure(offsetClosure(other, legOffset, direction), other) / scoreClosure(other, other);
    return product * ratio ** (1 / others.length);
  }, 1);
}

export function scoreCandidate(candidate: Candidate, loop: Loop, network: Network): number {
  return (
    scoreClosure(candidate.closure, loop) *
    scoreMistake(candidate, loop) *
    scoreBacksight(candidate, network.options) *
    scoreRepeats(candidate, network.options) *
    scoreOtherLoops(candidate, loop, network)
  );
}
