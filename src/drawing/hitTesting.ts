import type { Network, Station } from '../survey/networkTypes';
import { findNearestStation, projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';
import { getDistance } from '../survey/vectors';
import { expandBounds, getPointBounds } from './bounds';
import { getCenterlineLayout } from './centerline';
import { type Curve, getMaxCurveSpeed, sampleCurve } from './curve';
import { findDrawnLines } from './drawnLines';
import { findNearest, getDistanceToSegment, projectOnSegment } from './polyline';
import { getSymbolRadiusPoints, type MapContent } from './scene';
import { findPointsInBounds } from './sketchLayout';

/** Half of a 48 pt target. */
export const HIT_RADIUS_POINTS = 24;
const STATION_HIT_RADIUS_POINTS = 28;
const SEGMENT_STEP_COUNT = 16;

export interface CurveHit {
  /** See `Curve`. */
  position: number;
  distance: number;
}

export interface SketchHit extends CurveHit {
  kind: 'line' | 'point';
  id: string;
}

/** Returns the position on `curve` nearest to `point`, if it lies within `radius`. */
export function findCurveHit(curve: Curve, point: Point, radius: number): CurveHit | null {
  let hit: CurveHit | null = null;
  for (let index = 0; index < curve.segments.length; index++) {
    if (getDistance(curve.nodes[index], point) > getMaxCurveSpeed(curve, index) + radius) continue;
    const samples = sampleCurve(curve, { start: index, end: index + 1 }, SEGMENT_STEP_COUNT);
    for (let step = 0; step < SEGMENT_STEP_COUNT; step++) {
      const distance = getDistanceToSegment(point, samples[step], samples[step + 1]);
      if (distance > (hit?.distance ?? radius)) continue;
      const fraction = projectOnSegment(point, samples[step], samples[step + 1]);
      hit = { position: index + (step + fraction) / SEGMENT_STEP_COUNT, distance };
    }
  }
  return hit;
}

/** Returns the nearest line or symbol within a finger's reach of `point`. */
export function findSketchHit(
  content: MapContent,
  point: Point,
  scale: number,
): SketchHit | undefined {
  const { sketchPoints, network, view } = content;
  const radius = HIT_RADIUS_POINTS / scale;
  const symbolRadius = getSymbolRadiusPoints(scale) / scale;
  const area = expandBounds(getPointBounds([point]), radius + symbolRadius);

  const hits = findPointsInBounds(sketchPoints, network, view, area).map((symbol): SketchHit => ({
    kind: 'point',
    id: symbol.point.id,
    position: 0,
    distance: getDistance(symbol.position, point) - symbolRadius,
  }));
  for (const { line, curve } of findDrawnLines(content, area)) {
    const curveHit = findCurveHit(curve, point, radius);
    if (curveHit) hits.push({ kind: 'line', id: line.id, ...curveHit });
  }
  return findNearest(hits, ({ distance }) => distance, radius);
}

/** Returns the station at `point`. In the elevation, a tree leg stands for the station it leads to. */
export function findStationHit(
  network: Network,
  view: MapView,
  point: Point,
  scale: number,
): Station | undefined {
  const radius = STATION_HIT_RADIUS_POINTS / scale;
  const nearest = findNearestStation(network.connectedStations, view, point);
  if (!nearest) return undefined;
  const distance = getDistance(projectStation(nearest, view), point);
  if (view === 'plan') return distance <= radius ? nearest : undefined;

  // The middle of a short leg is within reach of both its stations, and must still select the leg.
  const { positions } = getCenterlineLayout(network, view);
  const measureLegDistance = (station: Station): number =>
    getDistanceToSegment(
      point,
      positions[(station.parent ?? station).index],
      positions[station.index],
    );
  return distance <= radius / 2
    ? nearest
    : findNearest(network.connectedStations, measureLegDistance, radius);
}
