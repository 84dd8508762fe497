import { getLoopId, getLoops, type Loop } from '../survey/loops';
import type { Network, Station } from '../survey/networkTypes';
import { projectDisplacement, projectSplayEnds, projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';

/** A loop (see `getLoopId`) or a shot that the map fits and highlights. */
export interface MapHighlight {
  kind: 'loop' | 'shot';
  id: string;
}

export interface HighlightShape {
  /** A polyline in map metres. */
  points: Point[];
  /** Set for a loop. Its polyline then stops where the closing leg ends as measured. */
  loop?: Loop;
}

/** Returns the loop as measured: the distance between its first and last point is the misclosure. */
export function traceLoop(loop: Loop, view: MapView): Point[] {
  const { from, to, vector } = loop.closingLeg;
  const closingStart = projectStation(from, view);
  const closingEnd =
    view === 'plan'
      ? projectDisplacement(from, vector, view)
      : { x: to.extendedX, y: closingStart.y + vector.z };
  return [...loop.stations.map((station) => projectStation(station, view)), closingEnd];
}

function traceSplay(network: Network, station: Station, shotId: string, view: MapView): Point[] {
  const index = network.splaysByStation[station.index]?.findIndex(({ id }) => id === shotId) ?? -1;
  if (index === -1) return [];
  return [projectStation(station, view), projectSplayEnds(network, station, view)[index]];
}

function traceShot(network: Network, shotId: string, view: MapView): Point[] {
  for (const station of network.connectedStations) {
    const leg = station.legs.find(({ shots }) => shots.some(({ id }) => id === shotId));
    if (leg) return [projectStation(leg.from, view), projectStation(leg.to, view)];
    const splay = traceSplay(network, station, shotId, view);
    if (splay.length > 0) return splay;
  }
  return [];
}

/** Returns null if the highlighted loop or shot no longer exists, or is disconnected. */
export function getHighlightShape(
  highlight: MapHighlight,
  network: Network,
  view: MapView,
): HighlightShape | null {
  if (highlight.kind === 'loop') {
    const loop = getLoops(network).find((candidate) => getLoopId(candidate) === highlight.id);
    return loop ? { points: traceLoop(loop, view), loop } : null;
  }
  const points = traceShot(network, highlight.id, view);
  return points.length > 0 ? { points } : null;
}
