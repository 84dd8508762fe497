import type { Station } from '../survey/networkTypes';
import { projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';
import { type Bounds, intersectsBounds } from './bounds';
import { type Viewport, toScreenPoint } from './viewport';

/** A station name and the start of its baseline, in screen points. */
export interface StationLabel extends Point {
  name: string;
}

export const LABEL_FONT_SIZE = 12;
/** The radius of the ring around the current station, in screen points. */
export const STATION_RING_RADIUS = 11;
const MAX_LABEL_COUNT = 90;
const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.64;
const STATION_GAP = 6;
const MIN_CELL_SIZE = 16;
const CELL_GROWTH = Math.SQRT2;

/** Label positions about a station, in order of preference: signs of x and of y (up). */
const QUADRANTS = [
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
];

/**
 * Keeps the first station of each grid cell, enlarging the cells until few enough remain. The grid
 * is fixed to the map, so the same stations keep their labels while the user pans.
 */
export function thinStations(
  stations: readonly Station[],
  view: MapView,
  scale: number,
  maxCount = MAX_LABEL_COUNT,
): Station[] {
  const isPlan = view === 'plan';
  let cellMetres = MIN_CELL_SIZE / scale;
  let kept = stations;
  for (;;) {
    const stationsByCell = new Map<number, Station>();
    for (const station of kept) {
      const column = Math.floor((isPlan ? station.x : station.extendedX) / cellMetres);
      const row = Math.floor((isPlan ? station.y : station.z) / cellMetres);
      // A frame spans far fewer than 1,024 rows, so cells within it have distinct keys.
      const key = column * 1024 + row;
      if (!stationsByCell.has(key)) stationsByCell.set(key, station);
    }
    const remaining = Array.from(stationsByCell.values());
    // Where most stations lose their label, the map is an overview and needs more free space.
    const isCrowded = remaining.length * 3 < stations.length && cellMetres * scale < 60;
    if (remaining.length <= maxCount && !isCrowded) return remaining;
    kept = remaining;
    cellMetres *= CELL_GROWTH;
  }
}

/** Returns the quadrants about `station`, those that no leg runs through first. */
function rankQuadrants(station: Station, view: MapView): Point[] {
  const center = projectStation(station, view);
  const neighbors = station.legs.map((leg) =>
    projectStation(leg.from === station ? leg.to : leg.from, view),
  );
  const isOccupied = (quadrant: Point): boolean =>
    neighbors.some(
      ({ x, y }) => (x - center.x) * quadrant.x > 0 && (y - center.y) * quadrant.y > 0,
    );
  return [
    ...QUADRANTS.filter((quadrant) => !isOccupied(quadrant)),
    ...QUADRANTS.filter(isOccupied),
  ];
}

/** Returns the screen rectangles that the station's label may take, best first. */
export function getLabelBoxes(
  station: Station,
  view: MapView,
  viewport: Viewport,
  gap = STATION_GAP,
): Bounds[] {
  const { x, y } = toScreenPoint(projectStation(station, view), viewport);
  const width = station.name.length * CHARACTER_WIDTH;
  return rankQuadrants(station, view).map((quadrant) => {
    const minX = quadrant.x > 0 ? x + gap : x - gap - width;
    const minY = quadrant.y > 0 ? y - gap / 2 - LABEL_FONT_SIZE : y + gap / 2;
    return { minX, minY, maxX: minX + width, maxY: minY + LABEL_FONT_SIZE };
  });
}

/** Returns how far to either side of the station its label may extend, in screen points. */
export function measureLabelReach(station: Station): number {
  return 2 * STATION_GAP + station.name.length * CHARACTER_WIDTH;
}

export function createLabel(station: Station, box: Bounds): StationLabel {
  return { name: station.name, x: box.minX, y: box.maxY - LABEL_FONT_SIZE * 0.15 };
}

function getRingBox(station: Station, view: MapView, viewport: Viewport): Bounds {
  const { x, y } = toScreenPoint(projectStation(station, view), viewport);
  const radius = STATION_RING_RADIUS;
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

/** Labels as many of `stations` as fit without overlap. `currentStation` is labelled first. */
export function layOutLabels(
  stations: readonly Station[],
  view: MapView,
  viewport: Viewport,
  currentStation?: Station,
): StationLabel[] {
  const others = thinStations(stations, view, viewport.scale).filter(
    (station) => station !== currentStation,
  );
  const labels: StationLabel[] = [];
  // The current station has a ring around it, which every label must clear.
  const usedBoxes = currentStation ? [getRingBox(currentStation, view, viewport)] : [];
  for (const station of currentStation ? [currentStation, ...others] : others) {
    const gap = station === currentStation ? STATION_RING_RADIUS + 2 : STATION_GAP;
    const box = getLabelBoxes(station, view, viewport, gap).find(
      (candidate) => !usedBoxes.some((used) => intersectsBounds(candidate, used)),
    );
    if (!box) continue;
    usedBoxes.push(box);
    labels.push(createLabel(station, box));
  }
  return labels;
}
