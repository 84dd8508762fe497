import { getPointBounds } from '../../drawing/bounds';
import { buildCurve, type CurveSegment, getCircleNodes } from '../../drawing/curve';
import type { Network, Station } from '../../survey/networkTypes';
import { projectStation } from '../../survey/projection';
import type { MapView, Point } from '../../survey/types';
import { getDistance } from '../../survey/vectors';
import { getOriginName } from './centreline';
import { canDrawLegs, getMaxMisclosure } from './scrapLimits';
import { includeCurve, type SketchPiece } from './sketchPieces';
import { getProxyName, getTherionNames } from './stationNames';
import { formatPoint, writeBlock } from './syntax';

/** A station that positions a scrap. Therion draws all of its legs as part of that scrap. */
export interface ScrapStation {
  station: Station;
  /** True if the legs would not fit, so the scrap names a coincident station that has none. */
  usesProxy: boolean;
}

export interface Scrap {
  id: string;
  view: MapView;
  /** Empty only in a survey with no stations, whose origin positions the scrap. */
  stations: ScrapStation[];
  /** The commands that follow the station points. */
  body: string[];
}

const PROJECTIONS: Record<MapView, string> = { plan: 'plan', elevation: 'extended' };

// Without these options Therion warns of an open outline, or crops what lies outside it.
const LINE_TYPES = { wall: 'wall -outline none -clip off', generic: 'border -clip off' };
const POINT_TYPES = { boulder: 'blocks', water: 'water', entrance: 'entrance' };
const PITCH_RADIUS_METRES = 0.9;
const MIN_STATION_SPREAD_METRES = 2;
const MIN_SPREAD_PER_MISCLOSURE = 4;

function writeLine(options: string, start: Point, segments: readonly CurveSegment[]): string[] {
  const rows = segments.map(
    ({ control1, control2, end }) =>
      `${formatPoint(control1)} ${formatPoint(control2)} ${formatPoint(end)}`,
  );
  return writeBlock('line', options, [formatPoint(start)].concat(rows));
}

/** Therion has no point for a pitch. The ticks of an anticlockwise pit line point inwards. */
function writePitch(center: Point): string[] {
  const nodes = getCircleNodes(center, PITCH_RADIUS_METRES);
  return writeLine('pit -clip off -close on', nodes[0], buildCurve(nodes, true));
}

function writePiece({ element, start, segments, isWhole }: SketchPiece): string[] {
  if ('points' in element) {
    const closeOption = element.closed && isWhole ? ' -close on' : '';
    return writeLine(LINE_TYPES[element.type] + closeOption, start, segments);
  }
  if (element.kind === 'pitch') return writePitch(start);
  return [`point ${formatPoint(start)} ${POINT_TYPES[element.kind]} -clip off`];
}

/**
 * Therion turns and scales a scrap to fit its adjusted stations. That goes wrong if they nearly
 * coincide, or if closing a loop moves them by much of their spread; one station is then safer.
 */
function selectStations(
  pieces: readonly SketchPiece[],
  view: MapView,
  network: Network,
): Station[] {
  const stations = Array.from(new Set(pieces.flatMap(({ station }) => station ?? [])));
  if (stations.length === 0) return [];
  const minSpread = Math.max(
    MIN_STATION_SPREAD_METRES,
    MIN_SPREAD_PER_MISCLOSURE * getMaxMisclosure(network),
  );
  const firstPosition = projectStation(stations[0], view);
  const isSpread = stations.some(
    (station) => getDistance(projectStation(station, view), firstPosition) >= minSpread,
  );
  return isSpread ? stations : [stations[0]];
}

function getScrapStations(
  pieces: readonly SketchPiece[],
  view: MapView,
  network: Network,
): ScrapStation[] {
  const stations = selectStations(pieces, view, network);
  const bounds = getPointBounds(stations.map((station) => projectStation(station, view)));
  for (const { start, segments } of pieces) includeCurve(bounds, start, segments);
  return stations.map((station) => ({
    station,
    usesProxy: !canDrawLegs(station, bounds, view, network),
  }));
}

/** Returns one scrap for each `scrapKey` among the pieces of `view`. */
export function buildSketchScraps(
  pieces: readonly SketchPiece[],
  view: MapView,
  network: Network,
): Scrap[] {
  const piecesByKey = new Map<string, SketchPiece[]>();
  for (const piece of pieces) {
    if (piece.element.view !== view) continue;
    const group = piecesByKey.get(piece.scrapKey);
    if (group) group.push(piece);
    else piecesByKey.set(piece.scrapKey, [piece]);
  }
  // With no leg and no scrap, Therion's elevation has no page size. The origin gives it one.
  if (view === 'elevation' && network.stations.length === 0 && piecesByKey.size === 0) {
    piecesByKey.set('origin', []);
  }
  return Array.from(piecesByKey.values(), (group, index) => ({
    id: `${view}-${index + 1}`,
    view,
    stations: getScrapStations(group, view, network),
    body: group.flatMap(writePiece),
  }));
}

function writeStationPoint(
  { station, usesProxy }: ScrapStation,
  view: MapView,
  network: Network,
): string {
  const { names } = getTherionNames(network);
  const name = usesProxy ? getProxyName(station, network) : names[station.index];
  const point = `point ${formatPoint(projectStation(station, view))} station -name ${name}`;
  if (view === 'plan' || usesProxy) return point;
  // The end of a closing leg has a second position in the elevation. A tree leg selects ours.
  const treeLeg = station.legs.find((leg) => !leg.isClosing);
  if (!treeLeg || !station.legs.some((leg) => leg.isClosing)) return point;
  const neighbor = treeLeg.from === station ? treeLeg.to : treeLeg.from;
  return `${point} -from ${names[neighbor.index]}`;
}

/** Returns the lines of `scrap`, with coordinates in metres. */
export function writeScrap({ id, view, stations, body }: Scrap, network: Network): string[] {
  const stationPoints =
    stations.length === 0
      ? [`point 0 0 station -name ${getOriginName(network)}`]
      : stations.map((station) => writeStationPoint(station, view, network));
  const options = `${id} -projection ${PROJECTIONS[view]} -scale [1 1 m]`;
  return writeBlock('scrap', options, stationPoints.concat(body));
}
