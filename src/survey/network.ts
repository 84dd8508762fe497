import { type DisjointSets, joinSets } from './disjointSets';
import { unrollStation } from './elevation';
import type { Leg, Network, Station } from './networkTypes';
import { averageRepeats } from './repeats';
import type { BacksightTolerances, Shot, Survey } from './types';
import { METRES_PER_UNIT } from './units';
import { computeShotVector, getReductionOptions, type ReductionOptions } from './vectors';

/** Shared by new stations; `appendLeg` replaces it and never changes it. */
const NO_LEGS: Leg[] = [];

const networksByShots = new WeakMap<readonly Shot[], Network>();

/** Returns the survey's network. It is solved once for each `shots` array and set of options. */
export function getNetwork(
  survey: Pick<Survey, 'info' | 'shots'>,
  tolerances: BacksightTolerances,
): Network {
  const options = getReductionOptions(survey.info, tolerances);
  const cached = networksByShots.get(survey.shots);
  if (cached && areOptionsEqual(cached.options, options)) return cached;

  const network = computeNetwork(survey.shots, options);
  networksByShots.set(survey.shots, network);
  return network;
}

function areOptionsEqual(first: ReductionOptions, second: ReductionOptions): boolean {
  const keys = Object.keys(first) as (keyof ReductionOptions)[];
  return keys.every((key) => first[key] === second[key]);
}

/**
 * Builds the spanning tree from the legs in entry order, then positions the stations by walking it
 * from the first shot's From. A closing leg is outside the tree, so it never moves a station.
 */
export function computeNetwork(shots: readonly Shot[], options: ReductionOptions): Network {
  const network: Network = {
    options,
    stations: [],
    stationsByName: new Map(),
    connectedStations: [],
    legs: [],
    closingLegs: [],
    splaysByStation: [],
  };
  const { stations, stationsByName, splaysByStation } = network;
  const components: DisjointSets = [];
  const repeatedLegs = new Set<Leg>();
  const metresPerUnit = METRES_PER_UNIT[options.lengthUnit];

  function addStation(name: string): Station {
    const station = createStation(name, stations.length);
    stations.push(station);
    stationsByName.set(name, station);
    splaysByStation.push(undefined);
    components.push(station.index);
    return station;
  }

  for (let index = 0; index < shots.length; index++) {
    const shot = shots[index];
    const from = stationsByName.get(shot.fromName) ?? addStation(shot.fromName);
    if (shot.toName === null) {
      (splaysByStation[from.index] ??= []).push(shot);
      continue;
    }
    const to = stationsByName.get(shot.toName) ?? addStation(shot.toName);
    const isClosing = !joinSets(components, from.index, to.index);
    const existingLeg = isClosing ? findLeg(from, to) : undefined;
    if (existingLeg) {
      existingLeg.shots.push(shot);
      repeatedLegs.add(existingLeg);
      continue;
    }
    const vector = computeShotVector(shot, options);
    const lengthMetres = shot.length * metresPerUnit;
    // An interpreter builds a nested literal more slowly than two flat ones.
    const legShots = [shot];
    const leg: Leg = { from, to, shots: legShots, vector, lengthMetres, isClosing };
    network.legs.push(leg);
    if (isClosing) network.closingLegs.push(leg);
    from.legs = appendLeg(from.legs, leg);
    to.legs = appendLeg(to.legs, leg);
  }

  for (const leg of repeatedLegs) Object.assign(leg, averageRepeats(leg, options));
  if (shots.length > 0) network.connectedStations = walkTree(stations[0]);
  network.closingLegs = network.closingLegs.filter((leg) => leg.from.isConnected);
  return network;
}

/** Most stations have one leg or two, and `push` would reserve memory for 17 at each of them. */
function appendLeg(legs: Leg[], leg: Leg): Leg[] {
  if (legs.length === 0) return [leg];
  if (legs.length === 1) return [legs[0], leg];
  legs.push(leg);
  return legs;
}

function createStation(name: string, index: number): Station {
  return {
    name,
    index,
    isConnected: false,
    x: 0,
    y: 0,
    z: 0,
    legs: NO_LEGS,
    incomingLeg: null,
    parent: null,
    treeDepth: 0,
    extendedX: 0,
    extendSign: 1,
  };
}

/**
 * Positions every station that tree legs reach from `origin`, and returns them in walk order. A tree
 * has one path to each station, so a depth-first walk gives the positions of a breadth-first one,
 * and it keeps the stations of a passage together for drawing.
 */
function walkTree(origin: Station): Station[] {
  origin.isConnected = true;
  const visited: Station[] = [];
  const stack = [origin];
  for (let parent = stack.pop(); parent; parent = stack.pop()) {
    visited.push(parent);
    for (let index = parent.legs.length - 1; index >= 0; index--) {
      const leg = parent.legs[index];
      if (leg.isClosing || leg === parent.incomingLeg) continue;
      const isForward = leg.from === parent;
      const child = isForward ? leg.to : leg.from;
      const sign = isForward ? 1 : -1;
      child.x = parent.x + sign * leg.vector.x;
      child.y = parent.y + sign * leg.vector.y;
      child.z = parent.z + sign * leg.vector.z;
      child.isConnected = true;
      child.incomingLeg = leg;
      child.parent = parent;
      child.treeDepth = parent.treeDepth + 1;
      unrollStation(child, parent, leg);
      stack.push(child);
    }
  }
  return visited;
}

/** Returns the leg between two stations, in either direction. */
export function findLeg(first: Station, second: Station): Leg | undefined {
  const legs = first.legs.length < second.legs.length ? first.legs : second.legs;
  return legs.find(
    ({ from, to }) => (from === first && to === second) || (from === second && to === first),
  );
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
