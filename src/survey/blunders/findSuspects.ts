import { type Closure, isAboveTolerance, type Loop } from '../loops';
import type { Network } from '../networkTypes';
import { exceedsLimit } from '../settings';
import { listLoopLegs } from './loopLegs';
import { listReadingCandidates } from './readingCandidates';
import { scoreCandidate } from './scoring';
import { listTieCandidates } from './tieCandidates';
import type { Suspect } from './types';

const MAX_SUSPECT_COUNT = 3;
/** A shot that scores below this fraction of the best one is not worth the user's time. */
const MIN_RELATIVE_SCORE = 0.001;

/** A correction must remove half of the misclosure, or two thirds if it misses the tolerance. */
function explainsMisclosure(closure: Closure, loop: Loop, closureTolPct: number): boolean {
  const divisor = isAboveTolerance(closure.errorPct, closureTolPct) ? 3 : 2;
  return (
    closure.errorPct < loop.errorPct && !exceedsLimit(closure.misTotal, loop.misTotal / divisor)
  );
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
    .filter(({ closure }) => explainsMisclosure(closure, loop, closureTolPct))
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
