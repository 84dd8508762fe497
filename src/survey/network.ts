import type { Network, Station } from './networkTypes';
import { computeNetwork, extendNetwork } from './solver';
import type { BacksightTolerances, Shot, Survey } from './types';
import { getReductionOptions, type ReductionOptions } from './vectors';

type Centerline = Pick<Survey, 'info' | 'shots'>;

const networksByShots = new WeakMap<readonly Shot[], Network>();

function areOptionsEqual(first: ReductionOptions, second: ReductionOptions): boolean {
  const keys = Object.keys(first) as (keyof ReductionOptions)[];
  return keys.every((key) => first[key] === second[key]);
}

/** Returns the survey's network. It is solved once for each `shots` array and set of options. */
export function getNetwork(survey: Centerline, tolerances: BacksightTolerances): Network {
  const options = getReductionOptions(survey.info, tolerances);
  const cached = networksByShots.get(survey.shots);
  if (cached && areOptionsEqual(cached.options, options)) return cached;

  const network = computeNetwork(survey.shots, options);
  networksByShots.set(survey.shots, network);
  return network;
}

/** Like `getNetwork` for `after`, which must be `before` with one shot appended, but faster. */
export function getNetworkAfterAdd(
  before: Centerline,
  after: Centerline,
  tolerances: BacksightTolerances,
): Network {
  const extended =
    !networksByShots.has(after.shots) &&
    extendNetwork(getNetwork(before, tolerances), after.shots[before.shots.length]);
  if (!extended) return getNetwork(after, tolerances);
  // The extension has taken over the old network's stations.
  networksByShots.delete(before.shots);
  networksByShots.set(after.shots, extended);
  return extended;
}

export function findConnectedStation(network: Network, name: string): Station | undefined {
  const station = network.stationsByName.get(name);
  return station?.isConnected ? station : undefined;
}

/** Returns the connected station where `shot` left the team: its new end, or a splay's own station. */
export function findReachedStation(network: Network, shot: Shot): Station | undefined {
  const from = findConnectedStation(network, shot.fromName);
  const to = shot.toName === null ? from : findConnectedStation(network, shot.toName);
  return from?.parent === to ? from : to;
}
