import { getElevationAxis } from './elevation';
import type { Network, Station } from './networkTypes';
import type { MapView, Point, Vector } from './types';
import { computeShotVector, getHorizontalLength } from './vectors';

export function projectStation(station: Station, view: MapView): Point {
  return view === 'plan' ? { x: station.x, y: station.y } : { x: station.extendedX, y: station.z };
}

/** Returns where a leg with displacement `vector` from `station` ends. */
export function projectDisplacement(station: Station, vector: Vector, view: MapView): Point {
  if (view === 'plan') return { x: station.x + vector.x, y: station.y + vector.y };
  const x = station.extendedX + station.extendSign * getHorizontalLength(vector);
  return { x, y: station.z + vector.z };
}

/** Returns where a splay ends. The elevation projects it on the direction of the passage. */
export function projectSplayVector(station: Station, vector: Vector, view: MapView): Point {
  if (view === 'plan') return projectDisplacement(station, vector, view);
  const axis = getElevationAxis(station);
  return { x: station.extendedX + vector.x * axis.x + vector.y * axis.y, y: station.z + vector.z };
}

/** Returns the far end of each splay of a connected station. */
export function projectSplayEnds(network: Network, station: Station, view: MapView): Point[] {
  return (network.splaysByStation[station.index] ?? []).map((splay) =>
    projectSplayVector(station, computeShotVector(splay, network.options), view),
  );
}

/** Returns the member of `stations` that lies nearest to `point` in `view`. */
export function findNearestStation(
  stations: readonly Station[],
  view: MapView,
  point: Point,
): Station | undefined {
  const isPlan = view === 'plan';
  let nearest: Station | undefined;
  let nearestSquaredDistance = Infinity;
  for (const station of stations) {
    const dx = (isPlan ? station.x : station.extendedX) - point.x;
    const dy = (isPlan ? station.y : station.z) - point.y;
    const squaredDistance = dx * dx + dy * dy;
    if (squaredDistance < nearestSquaredDistance) {
      nearest = station;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}
