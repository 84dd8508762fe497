import { type DisjointSets, joinSets } from './disjointSets';
import { unrollStation } from './elevation';
import type { Leg, Network, Station } from './networkTypes';
import { averageRepeats } from './repeats';
import type { Shot } from './types';
import { METRES_PER_UNIT } from './units';
import { computeShotVector, type ReductionOptions } from './vectors';

/** Shared by new stations; `appendLeg` replaces it and never changes it. */
const NO_LEGS: Leg[] = [];

function addStation(network: Network, name: string): Station {
  const station: Station = {
    name,
    index: network.stations.length,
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
  network.stations.push(station);
  network.stationsByName.set(name, station);
  network.splaysByStation.push(undefined);
  return station;
}

/** Most stations have one leg or two, and `push` would reserve memory for 17 at each of them. */
function appendLeg(legs: Leg[], leg: Leg): Leg[] {
  if (legs.length === 0) return [leg];
  if (legs.length === 1) return [legs[0], leg];
  legs.push(leg);
  return legs;
}

function addLeg(network: Network, shot: Shot, from: Station, to: Station, isClosing: boolean): Leg {
  const shots = [shot];
  const vector = computeShotVector(shot, network.options);
  const lengthMetres = shot.length * METRES_PER_UNIT[network.options.lengthUnit];
  const leg: Leg = { from, to, shots, vector, lengthMetres, isClosing };
  network.legs.push(leg);
  from.legs = appendLeg(from.legs, leg);
  to.legs = appendLeg(to.legs, leg);
  return leg;
}

/** Positions the other end of the tree leg `leg` from the connected station `parent`, and returns it. */
function connectChild(parent: Station, leg: Leg): Station {
  const isForward = leg.from === parent;
  const child = isForward ? leg.to : leg.from;
  const { x, y, z } = leg.vector;
  child.x = isForward ? parent.x + x : parent.x - x;
  child.y = isForward ? parent.y + y : parent.y - y;
  child.z = isForward ? parent.z + z : parent.z - z;
  child.isConnected = true;
  child.incomingLeg = leg;
  child.parent = parent;
  child.treeDepth = parent.treeDepth + 1;
  unrollStation(child, parent, leg);
  return child;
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
      if (!leg.isClosing && leg !== parent.incomingLeg) stack.push(connectChild(parent, leg));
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
  const closingLegs: Leg[] = [];
  const repeatedLegs = new Set<Leg>();
  let from: Station | undefined;

  for (let index = 0; index < shots.length; index++) {
    const shot = shots[index];
    if (from?.name !== shot.fromName) {
      from = stationsByName.get(shot.fromName) ?? addStation(network, shot.fromName);
    }
    if (shot.toName === null) {
      (splaysByStation[from.index] ??= []).push(shot);
      continue;
    }
    const to = stationsByName.get(shot.toName) ?? addStation(network, shot.toName);
    while (components.length < stations.length) components.push(components.length);
    if (joinSets(components, from.index, to.index)) {
      addLeg(network, shot, from, to, false);
      continue;
    }
    const existingLeg = findLeg(from, to);
    if (existingLeg) {
      existingLeg.shots.push(shot);
      repeatedLegs.add(existingLeg);
    } else {
      closingLegs.push(addLeg(network, shot, from, to, true));
    }
  }

  for (const leg of repeatedLegs) Object.assign(leg, averageRepeats(leg, options));
  if (shots.length > 0) network.connectedStations = walkTree(stations[0]);
  network.closingLegs = closingLegs.filter((leg) => leg.from.isConnected);
  return network;
}

/**
 * Returns `network` plus a splay or a leg to a new station, neither of which moves any station.
 * The result shares the stations of `network`, which must not be used again. For any other shot
 * it returns null and changes nothing.
 */
export function extendNetwork(network: Network, shot: Shot): Network | null {
  const from = network.stationsByName.get(shot.fromName);
  const to = shot.toName === null ? undefined : network.stationsByName.get(shot.toName);
  const known = from ?? to;
  if (!known?.isConnected || (from && to)) return null;

  // Derived values are cached by the identity of the network and of its arrays.
  const extended: Network = {
    ...network,
    stations: network.stations.slice(),
    stationsByName: new Map(network.stationsByName),
    connectedStations: network.connectedStations.slice(),
    legs: network.legs.slice(),
    splaysByStation: network.splaysByStation.slice(),
  };
  if (shot.toName === null) {
    extended.splaysByStation[known.index] = [...(network.splaysByStation[known.index] ?? []), shot];
    return extended;
  }
  const start = from ?? addStation(extended, shot.fromName);
  const end = to ?? addStation(extended, shot.toName);
  extended.connectedStations.push(connectChild(known, addLeg(extended, shot, start, end, false)));
  return extended;
}
