import { buildCurve, type CurveSegment, getCircleNodes } from '../../drawing/curve';
import { getLoops } from '../../survey/loops';
import { memoizeWeakly } from '../../survey/memoize';
import type { Network, Station } from '../../survey/networkTypes';
import { projectStation } from '../../survey/projection';
import type { MapView, Point } from '../../survey/types';
import { getDistance } from '../../survey/vectors';
import { formatRounded } from '../text';
import { getOriginName } from './centreline';
import type { SketchPiece } from './sketchPieces';
import { getTherionNames } from './stationNames';
import { writeBlock } from './syntax';

const PROJECTIONS: Record<MapView, string> = { plan: 'plan', elevation: 'extended' };

// Without these options Therion warns of an open outline, or crops what lies outside it.
const LINE_TYPES = { wall: 'wall -outline none -clip off', generic: 'border -clip off' };
const POINT_TYPES = { boulder: 'blocks', water: 'water', entrance: 'entrance' };
const PITCH_RADIUS_METRES = 0.9;
const MIN_STATION_SPREAD_METRES = 2;
const MIN_SPREAD_PER_MISCLOSURE = 4;

/**
 * Therion turns and scales a scrap to fit its adjusted stations. That goes wrong if they nearly
 * coincide, or if closing a loop moves them by much of their spread; one station is then safer.
 */
const getMinStationSpread = memoizeWeakly((network: Network): number =>
  getLoops(network).reduce(
    (metres, { misTotal }) => Math.max(metres, MIN_SPREAD_PER_MISCLOSURE * misTotal),
    MIN_STATION_SPREAD_METRES,
  ),
);

function formatPoint({ x, y }: Point): string {
  return `${formatRounded(x, 3)} ${formatRounded(y, 3)}`;
}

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

function writeStationPoint(station: Station, view: MapView, names: readonly string[]): string {
  const point = `point ${formatPoint(projectStation(station, view))} station -name ${names[station.index]}`;
  // The end of a closing leg has a second position in the elevation. A tree leg selects ours.
  const treeLeg = station.legs.find((leg) => !leg.isClosing);
  if (view === 'plan' || !treeLeg || !station.legs.some((leg) => leg.isClosing)) return point;
  const neighbor = treeLeg.from === station ? treeLeg.to : treeLeg.from;
  return `${point} -from ${names[neighbor.index]}`;
}

function writeStationPoints(
  pieces: readonly SketchPiece[],
  view: MapView,
  network: Network,
): string[] {
  const stations = Array.from(new Set(pieces.flatMap(({ station }) => station ?? [])));
  if (stations.length === 0) return [`point 0 0 station -name ${getOriginName(network)}`];
  const firstPosition = projectStation(stations[0], view);
  const isSpread = stations.some(
    (station) =>
      getDistance(projectStation(station, view), firstPosition) >= getMinStationSpread(network),
  );
  const { names } = getTherionNames(network);
  return (isSpread ? stations : [stations[0]]).map((station) =>
    writeStationPoint(station, view, names),
  );
}

/** Returns the lines of one scrap, in metres, for each `scrapKey` among the pieces of `view`. */
export function writeScraps(
  pieces: readonly SketchPiece[],
  view: MapView,
  network: Network,
): string[][] {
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
  return Array.from(piecesByKey.values(), (group, index) => {
    const body = writeStationPoints(group, view, network).concat(group.flatMap(writePiece));
    const options = `${view}-${index + 1} -projection ${PROJECTIONS[view]} -scale [1 1 m]`;
    return writeBlock('scrap', options, body);
  });
}
