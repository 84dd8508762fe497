import { findSuspects } from '../../src/survey/blunders/findSuspects';
import { getLoopId, getLoops, isAboveTolerance, type Loop } from '../../src/survey/loops';
import { getNetwork } from '../../src/survey/network';
import { computeNetwork } from '../../src/survey/solver';
import type { Network } from '../../src/survey/networkTypes';
import { DEFAULT_SETTINGS } from '../../src/survey/settings';
import type { Shot } from '../../src/survey/types';
import { getFirstError, validateShot } from '../../src/survey/validation';
import { createRandom } from '../samples/random';
import {
  COMMON_MISTAKES,
  type Injection,
  type InjectMistake,
  OTHER_MISTAKES,
} from './injectMistake';
import type { Cave } from './loadCaves';

const DEFAULT_SEED = 1;
const INJECTIONS_PER_LOOP = 10;
const MAX_ERROR_PCT = 2;
const MAX_LEG_COUNT = 40;
const MIN_FIRST_PCT = 85;
const MIN_TOP_THREE_PCT = 97;

/** A real loop that closes well enough to have a mistake injected. */
interface Target {
  loop: Loop;
  network: Network;
  /** The cave's shots without its splays, which have no bearing on loops. */
  shots: Shot[];
}

function listTargets({ survey }: Cave): Target[] {
  const network = getNetwork(survey, DEFAULT_SETTINGS);
  const shots = survey.shots.filter((shot) => shot.toName !== null);
  return getLoops(network)
    .filter((loop) => loop.errorPct <= MAX_ERROR_PCT && loop.legs.length <= MAX_LEG_COUNT)
    .map((loop) => ({ loop, network, shots }));
}

/** Returns the mistaken shot's index among the suspects, -1 if absent, or null for a mild mistake. */
function rankInjection(target: Target, { original, mistaken }: Injection): number | null {
  const { options } = target.network;
  if (getFirstError(validateShot(mistaken, options)) !== undefined) return null;
  const shots = target.shots.map((shot) => (shot === original ? mistaken : shot));
  const network = computeNetwork(shots, options);
  const loop = getLoops(network).find((other) => getLoopId(other) === getLoopId(target.loop));
  const { closureTolPct } = DEFAULT_SETTINGS;
  if (!loop || !isAboveTolerance(loop.errorPct, closureTolPct)) return null;
  if (loop.misTotal < 3 * target.loop.misTotal) return null;
  return findSuspects(loop, network, closureTolPct).findIndex(({ shot }) => shot === mistaken);
}

function collectRanks(targets: Target[], inject: InjectMistake, getRandom: () => number): number[] {
  return targets.flatMap((target) => {
    const context = { loop: target.loop, units: target.network.options, getRandom };
    const injections = Array.from({ length: INJECTIONS_PER_LOOP }, () => inject(context));
    return injections.flatMap((injection) => rankInjection(target, injection) ?? []);
  });
}

function reportRates(label: string, ranks: number[]): { firstPct: number; topThreePct: number } {
  const firstPct = (100 * ranks.filter((rank) => rank === 0).length) / ranks.length;
  const topThreePct = (100 * ranks.filter((rank) => rank >= 0).length) / ranks.length;
  console.log(
    `Blunder finder, ${label}: ${firstPct.toFixed(1)}% first, ` +
      `${topThreePct.toFixed(1)}% in the top three, of ${ranks.length}`,
  );
  return { firstPct, topThreePct };
}

/**
 * Injects seeded mistakes into the caves' good loops, and prints how often the finder names the
 * mistaken shot. Only mistakes that exceed the tolerance and triple the misclosure count.
 */
export function checkBlunderRates(caves: Cave[], seed = DEFAULT_SEED): string[] {
  const targets = caves.flatMap(listTargets);
  const getRandom = createRandom(seed);
  function measureMistakes(mistakes: Record<string, InjectMistake>): number[] {
    return Object.entries(mistakes).flatMap(([label, inject]) => {
      const ranks = collectRanks(targets, inject, getRandom);
      reportRates(label, ranks);
      return ranks;
    });
  }

  const { firstPct, topThreePct } = reportRates('all five kinds', measureMistakes(COMMON_MISTAKES));
  measureMistakes(OTHER_MISTAKES);

  if (firstPct >= MIN_FIRST_PCT && topThreePct >= MIN_TOP_THREE_PCT) return [];
  return [
    `Blunder finder: ${firstPct.toFixed(1)}% first and ${topThreePct.toFixed(1)}% in the top three, ` +
      `expected at least ${MIN_FIRST_PCT}% and ${MIN_TOP_THREE_PCT}%`,
  ];
}
