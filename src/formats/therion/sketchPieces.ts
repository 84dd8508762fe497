import {
  type Bounds,
  containsPoint,
  expandBounds,
  getPointBounds,
  includePoint,
} from '../../drawing/bounds';
import { findStationsInBounds, getCenterlineBounds } from '../../drawing/centerline';
import { buildCurve, type CurveSegment } from '../../drawing/curve';
import { getAbsolutePoints, getAnchorPosition, type SketchElement } from '../../survey/anchoring';
import { findConnectedStation } from '../../survey/network';
import type { Network, Station } from '../../survey/networkTypes';
import { findNearestStation, projectStation } from '../../survey/projection';
import type { MapView, Point } from '../../survey/types';

/** A sketch element, or a part of a long line, and the station that positions it in Therion. */
export interface SketchPiece {
  element: SketchElement;
  start: Point;
  /** Empty for a point element. */
  segments: CurveSegment[];
  isWhole: boolean;
  /** Undefined only in a survey with no stations, whose origin positions the piece. */
  station: Station | undefined;
  /** Pieces with the same key are close enough to share a scrap. */
  scrapKey: string;
}

// MetaPost cannot draw a scrap wider than 578 m at Therion's default scale. A scrap holds the
// stations of one grid cell, so these limits keep it within 500 m.
export const CELL_METRES = 100;
const MAX_ANCHOR_REACH_METRES = 200;
const MAX_PIECE_METRES = 60;
const MAX_STATION_REACH_METRES = 350;

const ORIGIN: Point = { x: 0, y: 0 };

/** One cell is centred on the origin, so that a small cave is one scrap. */
export function getCellKey({ x, y }: Point): string {
  return `${Math.round(x / CELL_METRES)},${Math.round(y / CELL_METRES)}`;
}

function getStationPosition(station: Station | undefined, view: MapView): Point {
  return station ? projectStation(station, view) : ORIGIN;
}

/** Returns the greatest distance along either axis from `center` to a point of `bounds`. */
function measureReach(bounds: Bounds, { x, y }: Point): number {
  return Math.max(x - bounds.minX, bounds.maxX - x, y - bounds.minY, bounds.maxY - y);
}

/** Grows `bounds` to contain the nodes and control points of a curve. */
export function includeCurve(
  bounds: Bounds,
  start: Point,
  segments: readonly CurveSegment[],
): void {
  includePoint(bounds, start.x, start.y);
  for (const { control1, control2, end } of segments) {
    includePoint(bounds, control1.x, control1.y);
    includePoint(bounds, control2.x, control2.y);
    includePoint(bounds, end.x, end.y);
  }
}

function getCurveBounds(start: Point, segments: readonly CurveSegment[]): Bounds {
  const bounds = getPointBounds([start]);
  includeCurve(bounds, start, segments);
  return bounds;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Halves a segment, by de Casteljau's construction, until each part fits in a piece. */
function subdivideSegment(start: Point, segment: CurveSegment): CurveSegment[] {
  if (measureReach(getCurveBounds(start, [segment]), start) <= MAX_PIECE_METRES) return [segment];
  const first = getMidpoint(start, segment.control1);
  const middle = getMidpoint(segment.control1, segment.control2);
  const last = getMidpoint(segment.control2, segment.end);
  const before = getMidpoint(first, middle);
  const after = getMidpoint(middle, last);
  const center = getMidpoint(before, after);
  return [
    ...subdivideSegment(start, { control1: first, control2: before, end: center }),
    ...subdivideSegment(center, { control1: after, control2: last, end: segment.end }),
  ];
}

type CurvePart = Pick<SketchPiece, 'start' | 'segments'>;

/** Cuts a curve into consecutive curves that each stay near their own start. */
function splitCurve({ start, segments }: CurvePart): CurvePart[] {
  const curves: CurvePart[] = [{ start, segments: [] }];
  const shortSegments = segments.flatMap((segment, index) =>
    subdivideSegment(segments[index - 1]?.end ?? start, segment),
  );
  shortSegments.forEach((segment, index) => {
    const curve = curves[curves.length - 1];
    if (
      index === 0 ||
      measureReach(getCurveBounds(curve.start, [segment]), curve.start) <= MAX_PIECE_METRES
    ) {
      curve.segments.push(segment);
    } else {
      curves.push({ start: shortSegments[index - 1].end, segments: [segment] });
    }
  });
  return curves;
}

/** Positions each part of a far-reaching element by the station nearest to that part. */
function splitElement(element: SketchElement, whole: CurvePart, network: Network): SketchPiece[] {
  const { view } = element;
  const curves = splitCurve(whole);
  const area = expandBounds(getCurveBounds(whole.start, whole.segments), MAX_STATION_REACH_METRES);
  const nearStations = findStationsInBounds(network, view, area);
  const pieces: SketchPiece[] = [];
  for (const { start, segments } of curves) {
    const station = findNearestStation(nearStations, view, start);
    const position = getStationPosition(station, view);
    if (measureReach(getCurveBounds(start, segments), position) > MAX_STATION_REACH_METRES)
      return [];
    const scrapKey = `${getCellKey(position)} ${getCellKey(start)}`;
    pieces.push({ element, start, segments, isWhole: curves.length === 1, station, scrapKey });
  }
  return pieces;
}

/** Returns no piece if the element's anchor is disconnected, or a part is far from every station. */
export function getSketchPieces(element: SketchElement, network: Network): SketchPiece[] {
  const anchorPosition = getAnchorPosition(element, network);
  if (!anchorPosition) return [];
  const nodes = getAbsolutePoints(element, anchorPosition);
  const start = nodes[0];
  const segments = 'points' in element ? buildCurve(nodes, element.closed) : [];

  if (measureReach(getCurveBounds(start, segments), anchorPosition) <= MAX_ANCHOR_REACH_METRES) {
    // The offsets of an element with no anchor start from the origin, which is the first station.
    const station =
      element.anchorStation === null
        ? network.connectedStations[0]
        : findConnectedStation(network, element.anchorStation);
    const scrapKey = getCellKey(anchorPosition);
    return [{ element, start, segments, isWhole: true, station, scrapKey }];
  }

  // This check spares a line of many kilometres from being cut up, only to be refused.
  const caveBounds = { ...getCenterlineBounds(network, element.view) };
  includePoint(caveBounds, ORIGIN.x, ORIGIN.y);
  const area = expandBounds(caveBounds, MAX_STATION_REACH_METRES);
  const isNearCave = nodes.every(({ x, y }) => containsPoint(area, x, y));
  return isNearCave ? splitElement(element, { start, segments }, network) : [];
}
