import { applyChange, composeRowChanges, type SurveyChange, updateRows } from './change';
import { findConnectedStation, getNetwork } from './network';
import type { Network, Station } from './networkTypes';
import { findNearestStation, projectStation } from './projection';
import type {
  AnchoredRow,
  BacksightTolerances,
  MapView,
  Offset,
  Point,
  SketchLine,
  SketchPoint,
  Survey,
} from './types';
import { getDistance } from './vectors';

export type SketchElement = SketchLine | SketchPoint;

export interface Anchor {
  anchorStation: string | null;
  position: Point;
}

const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the point that an element's offsets start from, or null while the element is hidden. */
export function getAnchorPosition(element: AnchoredRow, network: Network): Point | null {
  if (element.anchorStation === null) return ORIGIN;
  const station = findConnectedStation(network, element.anchorStation);
  return station ? projectStation(station, element.view) : null;
}

/** Returns the anchor among `stations` for an element centred on `point`. */
export function findAnchor(stations: readonly Station[], view: MapView, point: Point): Anchor {
  const station = findNearestStation(stations, view, point);
  return station
    ? { anchorStation: station.name, position: projectStation(station, view) }
    : { anchorStation: null, position: ORIGIN };
}

/** Returns the point halfway along a polyline of at least one point. */
export function findMidpoint(points: readonly Point[]): Point {
  const lengths = points.slice(1).map((point, index) => getDistance(points[index], point));
  let remaining = lengths.reduce((sum, length) => sum + length, 0) / 2;
  for (let index = 0; index < lengths.length; index++) {
    if (remaining < lengths[index]) {
      const start = points[index];
      const end = points[index + 1];
      const fraction = remaining / lengths[index];
      return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
    }
    remaining -= lengths[index];
  }
  return points[points.length - 1];
}

/** Returns the nodes of a line, or the one position of a point, given its anchor's position. */
export function getAbsolutePoints(element: SketchElement, anchorPosition: Point): Point[] {
  const offsets = 'points' in element ? element.points : [element];
  return offsets.map(({ dx, dy }) => ({ x: anchorPosition.x + dx, y: anchorPosition.y + dy }));
}

export function mapOffsets<T extends SketchElement>(
  element: T,
  map: (offset: Offset) => Offset,
): T {
  return 'points' in element
    ? { ...element, points: element.points.map(map) }
    : { ...element, ...map(element) };
}

/** Returns the change to both sketch collections made by `update`; see `updateRows`. */
export function updateSketch(
  survey: Survey,
  update: <T extends SketchElement>(element: T) => T,
): Required<Pick<SurveyChange, 'sketchLines' | 'sketchPoints'>> {
  return {
    sketchLines: updateRows(survey.sketchLines, update),
    sketchPoints: updateRows(survey.sketchPoints, update),
  };
}

function removeLastAnchor<T extends SketchElement>(element: T): T {
  if (!element.lastAnchor) return element;
  const copy = { ...element };
  delete copy.lastAnchor;
  return copy;
}

/** Subtracts from 0 rather than negating, because JSON cannot hold -0. */
function mirrorOffset({ dx, dy }: Offset): Offset {
  return { dx: 0 - dx, dy };
}

/** Anchors `element` to the nearest of `stations` without moving it from `oldPosition`. */
function reanchor<T extends SketchElement>(
  element: T,
  oldPosition: Point,
  stations: readonly Station[],
): T {
  const midpoint = findMidpoint(getAbsolutePoints(element, oldPosition));
  const { anchorStation, position } = findAnchor(stations, element.view, midpoint);
  return mapOffsets({ ...removeLastAnchor(element), anchorStation }, ({ dx, dy }) => ({
    dx: dx + oldPosition.x - position.x,
    dy: dy + oldPosition.y - position.y,
  }));
}

/**
 * Returns the sketch changes that take a sketch from network `before` to network `after`:
 * - an element whose anchor is deleted re-anchors to the nearest station drawn in both networks;
 * - one whose anchor is disconnected records how that anchor was drawn, for when it changes next;
 * - one in the elevation is mirrored about its anchor when the passage there changes direction;
 * - one drawn before the first station existed takes an anchor from the first shot.
 */
function followNetwork(
  survey: Survey,
  before: Network,
  after: Network,
): ReturnType<typeof updateSketch> {
  let remainingStations: Station[] | undefined;

  return updateSketch(survey, (element) => {
    if (element.anchorStation === null) {
      const isFirstShot = before.stations.length === 0 && after.stations.length > 0;
      return isFirstShot ? reanchor(element, ORIGIN, after.connectedStations) : element;
    }
    const newStation = after.stationsByName.get(element.anchorStation);
    if (newStation?.isConnected && element.view === 'plan') return removeLastAnchor(element);

    const oldStation = findConnectedStation(before, element.anchorStation);
    const lastAnchor = oldStation
      ? { ...projectStation(oldStation, element.view), extendSign: oldStation.extendSign }
      : element.lastAnchor;
    if (newStation?.isConnected) {
      const isFlipped = lastAnchor?.extendSign === -newStation.extendSign;
      return removeLastAnchor(isFlipped ? mapOffsets(element, mirrorOffset) : element);
    }
    if (newStation) return oldStation ? { ...element, lastAnchor } : element;

    remainingStations ??= before.connectedStations.filter((station) =>
      findConnectedStation(after, station.name),
    );
    return reanchor(element, lastAnchor ?? ORIGIN, remainingStations);
  });
}

/** True if `change` only adds shots to a network that has no disconnected part to bring back. */
function isPlainExtension(change: SurveyChange, before: Network): boolean {
  const { stations, connectedStations } = before;
  const isConnected = stations.length > 0 && stations.length === connectedStations.length;
  return isConnected && change.shots?.before.length === 0;
}

/**
 * Applies `change` and whatever the sketch needs in order to follow it. Returns the new survey and
 * the complete change, which is the one to store and to invert.
 */
export function applyChangeWithAnchoring(
  survey: Survey,
  change: SurveyChange,
  tolerances: BacksightTolerances,
): { survey: Survey; change: SurveyChange } {
  const changed = applyChange(survey, change);
  const before = getNetwork(survey, tolerances);
  if (changed.shots === survey.shots || isPlainExtension(change, before)) {
    return { survey: changed, change };
  }

  const sketchChange = followNetwork(changed, before, getNetwork(changed, tolerances));
  return {
    survey: applyChange(changed, { label: change.label, ...sketchChange }),
    change: {
      ...change,
      sketchLines: composeRowChanges(change.sketchLines, sketchChange.sketchLines),
      sketchPoints: composeRowChanges(change.sketchPoints, sketchChange.sketchPoints),
    },
  };
}
