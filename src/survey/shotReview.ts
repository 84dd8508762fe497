import { describeBacksightDifference, hasBacksight, resolveReadings } from './backsights';
import { memoizeWeakly } from './memoize';
import type { Network, Station } from './networkTypes';
import { formatLength } from './numberText';
import { measureRepeatDisagreement } from './repeats';
import type { Shot } from './types';
import type { ReductionOptions } from './vectors';

export type ShotFilter = 'all' | 'legs' | 'warnings';

function describeBacksightWarning(shot: Shot, options: ReductionOptions): string | null {
  if (!hasBacksight(shot)) return null;
  const { status, comparisons } = resolveReadings(shot, options.angleUnit, options);
  if (status === 'ok') return null;
  const failures = comparisons.filter((comparison) => !comparison.isWithinTolerance);
  return `${failures.map(describeBacksightDifference).join('. ')}. Forward readings used.`;
}

/** Returns the reasons to highlight a shot, by shot id. A shot with none has no entry. */
export const getShotWarnings = memoizeWeakly((network: Network): Map<string, string[]> => {
  const { options } = network;
  const warningsById = new Map<string, string[]>();

  function addWarning({ id }: Shot, warning: string | null): void {
    if (warning !== null) warningsById.set(id, [...(warningsById.get(id) ?? []), warning]);
  }

  function reviewShots(shots: readonly Shot[], from: Station): void {
    for (const shot of shots) {
      addWarning(shot, describeBacksightWarning(shot, options));
      if (!from.isConnected) addWarning(shot, 'disconnected');
    }
  }

  for (const leg of network.legs) {
    reviewShots(leg.shots, leg.from);
    const spreadMetres = measureRepeatDisagreement(leg, options);
    if (spreadMetres === null) continue;
    const spread = formatLength(spreadMetres, options.lengthUnit, 2);
    for (const shot of leg.shots) addWarning(shot, `Repeats disagree by ${spread}. Average used.`);
  }
  for (const station of network.stations) {
    const splays = network.splaysByStation[station.index];
    if (splays) reviewShots(splays, station);
  }
  return warningsById;
});

function findShotsByName(shots: readonly Shot[], network: Network, query: string): readonly Shot[] {
  const text = query.trim().toLowerCase();
  if (text === '') return shots;
  const names = new Set<string | null>();
  for (const { name } of network.stations) if (name.toLowerCase().includes(text)) names.add(name);
  return shots.filter((shot) => names.has(shot.fromName) || names.has(shot.toName));
}

/** Returns, for each filter, the shots that have a station whose name contains `query`. */
export function filterShots(
  shots: readonly Shot[],
  network: Network,
  query: string,
): Record<ShotFilter, readonly Shot[]> {
  const all = findShotsByName(shots, network, query);
  const warningsById = getShotWarnings(network);
  return {
    all,
    legs: all.filter((shot) => shot.toName !== null),
    warnings: all.filter((shot) => warningsById.has(shot.id)),
  };
}
