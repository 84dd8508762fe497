import { memoizeWeakly } from '../survey/memoize';
import type { Leg, Network, Station } from '../survey/networkTypes';
import { projectSplayEnds, projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';
import { type Bounds, getPointBounds } from './bounds';
import { PathBuilder } from './pathBuilder';
import { type Frame, getFrameBounds, type Viewport } from './viewport';

const getElevationPositions = memoizeWeakly((network: Network): Point[] =>
  network.stations.map((station) => projectStation(station, 'elevation')),
);

/** Returns the positions in `view` by `Station.index`. A disconnected station's is the origin. */
export function getStationPositions(network: Network, view: MapView): readonly Point[] {
  // A station's own x and y are its position in plan.
  return view === 'plan' ? network.stations : getElevationPositions(network);
}

const getPositionBounds = memoizeWeakly(getPointBounds);

export function getCenterlineBounds(network: Network, view: MapView): Readonly<Bounds> {
  return getPositionBounds(getStationPositions(network, view));
}

export function findStationsInBounds(network: Network, view: MapView, bounds: Bounds): Station[] {
  const positions = getStationPositions(network, view);
  const { minX, minY, maxX, maxY } = bounds;
  return network.connectedStations.filter((station) => {
    const { x, y } = positions[station.index];
    return x >= minX && x <= maxX && y >= minY && y <= maxY;
  });
}

function isSegmentOutside(start: Point, end: Point, bounds: Bounds): boolean {
  return (
    (start.x < bounds.minX && end.x < bounds.minX) ||
    (start.x > bounds.maxX && end.x > bounds.maxX) ||
    (start.y < bounds.minY && end.y < bounds.minY) ||
    (start.y > bounds.maxY && end.y > bounds.maxY)
  );
}

/**
 * Builds the path of the tree legs within `frame`. A station closer than `minStepPoints` to the
 * last drawn station on its way from the origin is skipped, so the path stays connected.
 */
export function buildTreePath(
  network: Network,
  view: MapView,
  frame: Frame,
  minStepPoints: number,
): string {
  const positions = getStationPositions(network, view);
  const bounds = getFrameBounds(frame);
  const minStepMetres = minStepPoints / frame.scale;
  const path = new PathBuilder(frame);
  let penPosition: Point | null = null;

  // The stations of a passage are consecutive, so most segments continue the previous one and need no new "move".
  const stations = network.connectedStations;
  const drawnPositions = positions.slice();
  for (let order = 1; order < stations.length; order++) {
    const { index, parent } = stations[order];
    const start = drawnPositions[(parent as Station).index];
    const end = positions[index];
    if (isSegmentOutside(start, end, bounds)) continue;
    if (Math.abs(end.x - start.x) + Math.abs(end.y - start.y) < minStepMetres) {
      drawnPositions[index] = start;
      continue;
    }
    if (penPosition !== start) path.moveTo(start.x, start.y);
    path.lineTo(end.x, end.y);
    penPosition = end;
  }
  return path.build();
}

/** Builds one straight segment between the stations of each of `legs` that lies within `frame`. */
export function buildLegsPath(legs: readonly Leg[], view: MapView, frame: Frame): string {
  const bounds = getFrameBounds(frame);
  const path = new PathBuilder(frame);
  for (const leg of legs) {
    const start = projectStation(leg.from, view);
    const end = projectStation(leg.to, view);
    if (!isSegmentOutside(start, end, bounds)) path.addSegment(start, end);
  }
  return path.build();
}

export function buildStationsPath(
  stations: readonly Station[],
  view: MapView,
  viewport: Viewport,
): string {
  const path = new PathBuilder(viewport);
  for (const station of stations) path.addDot(projectStation(station, view));
  return path.build();
}

export function buildSplaysPath(
  network: Network,
  stations: readonly Station[],
  view: MapView,
  viewport: Viewport,
): string {
  const path = new PathBuilder(viewport);
  for (const station of stations) {
    const start = projectStation(station, view);
    for (const end of projectSplayEnds(network, station, view)) path.addSegment(start, end);
  }
  return path.build();
}
