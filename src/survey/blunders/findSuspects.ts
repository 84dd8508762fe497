import { isAboveTolerance, type Loop } from '../loops';
import type { Network } from '../networkTypes';
import { listLoopLegs } from './loopLegs';
import { listReadingCandidates } from './readingCandidates';
import { scoreCandidate } from './scoring';
import { listTieCandidates } from './tieCandidates';
import type { Suspect } from './types';

const MAX_SUSPECT_COUNT = 3;
/** A shot that scores below this fraction of the best one is not worth the user's time. */
const MIN_RELATIVE_SCORE = 0.001;
/** A fitted value always shrinks the gap, so it explains nothing if it leaves more than this. */
const MAX_FITTED_ERROR_PCT = 3;

/** A correction must remove half of the misclosure, or two thirds if it misses the tolerance. */
function explainsMisclosure(suspect: Suspect, loop: Loop, closureTolPct: number): boolean {
  const { errorPct, misTotal } = suspect.closure;
  if (!isAboveTolerance(errorPct, closureTolPct)) return misTotal <= loop.misTotal / 2;
  if (suspect.correction.kind === 'wrongReading' && errorPct > MAX_FITTED_ERROR_PCT) return false;
  return misTotal <= loop.misTotal / 3 && errorPct < loop.errorPct;
}

/**
 * Returns up to three different shots whose correction would close `loop`, most likely first.
 * The result is empty if the loop is within tolerance, or if no single mistake explains it.
 */
export function findSuspects(loop: Loop, network: Network, closureTolPct: number): Suspect[] {
  if (!isAboveTolerance(loop.errorPct, closureTolPct)) return [];

  const ranking = listLoopLegs(loop)
    .flatMap((loopLeg) => [
      ...listReadingCandidates(loop, loopLeg, network.options),
      ...listTieCandidates(loop, loopLeg, network),
    ])
    .filter((candidate) => explainsMisclosure(candidate, loop, closureTolPct))
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, loop, network) }))
    .sort((first, second) => second.score - first.score);

  const suspects: Suspect[] = [];
  for (const { candidate, score } of ranking) {
    if (suspects.length === MAX_SUSPECT_COUNT) break;
    if (score < ranking[0].score * MIN_RELATIVE_SCORE) break;
    const { shot, correction, correctedShotCount, closure } = candidate;
    if (suspects.some((suspect) => suspect.shot === shot)) continue;
    suspects.push({ shot, correction, correctedShotCount, closure });
  }
  return suspects;
}
