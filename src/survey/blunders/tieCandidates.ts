import { findTreePath, type Loop } from '../loops';
import { findLeg } from '../solver';
import type { Network, Station } from '../networkTypes';
import type { Vector } from '../types';
import { addVectors, scaleVector, subtractVectors } from '../vectors';
import { getClosingOffset, offsetClosure } from './loopLegs';
import type { Candidate, LoopLeg } from './types';

/** How many legs from a junction the station that a branch really starts at may lie. */
const NEARBY_LEG_COUNT = 3;

function listNearbyStations(center: Station): Station[] {
  const stations = new Set([center]);
  for (let step = 0; step < NEARBY_LEG_COUNT; step++) {
    for (const station of [...stations]) {
      for (const { from, to } of station.legs) stations.add(from).add(to);
    }
  }
  return [...stations];
}

function listStationsWithin(stations: Station[], center: Vector, radiusMetres: number): Station[] {
  const { x, y, z } = center;
  return stations.filter(
    (station) =>
      Math.abs(station.x - x) <= radiusMetres &&
      Math.abs(station.y - y) <= radiusMetres &&
      Math.abs(station.z - z) <= radiusMetres,
  );
}

function listEndCandidates(
  loop: Loop,
  { leg, direction }: LoopLeg,
  end: Station,
  network: Network,
): Candidate[] {
  const [shot] = leg.shots;
  const otherEnd = end === leg.from ? leg.to : leg.from;
  const field = end === leg.from ? 'fromName' : 'toName';
  // For the loop, moving From by an offset adds it to the leg, and moving To subtracts it.
  const sign = end === leg.from ? 1 : -1;
  const idealPosition = addVectors(end, scaleVector(getClosingOffset(loop, direction), sign));
  const stations = leg.isClosing ? network.connectedStations : listNearbyStations(end);
  const loopLegs = new Set(loop.legs);

  return listStationsWithin(stations, idealPosition, loop.misTotal / 2).flatMap((station) => {
    if (station === otherEnd || findLeg(station, otherEnd)) return [];
    const path = findTreePath(end, station).legs;
    if (path.includes(leg)) return [];

    // Legs of `path` that are in the loop drop out of it, and the others join it.
    const addedLengthMetres = path.reduce(
      (sum, pathLeg) => sum + (loopLegs.has(pathLeg) ? -1 : 1) * pathLeg.lengthMetres,
      0,
    );
    const legOffset = scaleVector(subtractVectors(station, end), sign);
    return {
      shot,
      correction: { kind: 'wrongTie', field, stationName: station.name },
      correctedShotCount: leg.shots.length,
      closure: offsetClosure(loop, legOffset, direction, addedLengthMetres),
      leg,
      legOffset,
      // The number of stations this near grows with the distance along the passages.
      alternativeCount: 2 * path.length ** 2,
    } satisfies Candidate;
  });
}

/** Returns other stations for each end of a leg that ties into a station surveyed before it. */
export function listTieCandidates(loop: Loop, loopLeg: LoopLeg, network: Network): Candidate[] {
  const { leg } = loopLeg;
  return [leg.from, leg.to]
    .filter((end) => leg.isClosing || end.legs.indexOf(leg) >= 2)
    .flatMap((end) => listEndCandidates(loop, loopLeg, end, network));
}
