import type { Network, Station } from '../survey/networkTypes';
import { findNearestStation, projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';
import { getDistance } from '../survey/vectors';
import { expandBounds, getPointBounds } from './bounds';
import { getStationPositions } from './centerline';
import { type Curve, getMaxCurveSpeed, sampleCurve } from './curve';
import { findDrawnLines, getDrawnCurve, getEnclosingCircle } from './drawnLines';
import { findNearest, getDistanceToSegment, projectOnSegment } from './polyline';
import { getSymbolRadiusPoints, type MapContent } from './scene';
import { findPointsInBounds } from './sketchLayout';

/** Half of a 48 pt target. */
export const HIT_RADIUS_POINTS = 24;
const STATION_HIT_RADIUS_POINTS = 28;
const SEGMENT_STEP_COUNT = 16;

interface CurveHit {
  /** See `Curve`. */
  position: number;
  distance: number;
}

export interface SketchHit extends CurveHit {
  kind: 'line' | 'point';
  id: string;
}

/** Returns the position on `curve` nearest to `point`, if it lies within `radius`. */
function findCurveHit(curve: Curve, point: Point, radius: number): CurveHit | null {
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
  // In an overview a finger covers a thousand lines. Each hit rules out all that lie further off.
  let lineRadius = radius;
  for (const drawnLine of findDrawnLines(content, area)) {
    const circle = getEnclosingCircle(drawnLine);
    if (getDistance(circle.center, point) - circle.radius > lineRadius) continue;
    const curveHit = findCurveHit(getDrawnCurve(drawnLine), point, lineRadius);
    if (!curveHit) continue;
    hits.push({ kind: 'line', id: drawnLine.line.id, ...curveHit });
    lineRadius = curveHit.distance;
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
  const positions = getStationPositions(network, view);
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
