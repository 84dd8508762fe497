import { findConnectedStation } from '../survey/network';
import type { Network, Station } from '../survey/networkTypes';
import type { MapView, SketchLineType, Survey } from '../survey/types';
import { type Bounds, expandBounds, includeBounds, includePoint } from './bounds';
import {
  buildLegsPath,
  buildSplaysPath,
  buildStationsPath,
  buildTreePath,
  findStationsInBounds,
  getCenterlineBounds,
} from './centerline';
import { layOutLabels, type StationLabel } from './labels';
import { buildGridPath } from './mapScale';
import {
  findLinesInBounds,
  findPointsInBounds,
  getPositionedLines,
  UNBOUNDED,
} from './sketchLayout';
import {
  buildCurvesPath,
  buildSimplifiedPath,
  buildSymbolsPath,
  planSimplification,
} from './sketchPaths';
import { type Frame, getFrameBounds, type Size, type Viewport } from './viewport';

/** What a map shows, at any position and zoom. */
export interface MapContent extends Pick<Survey, 'sketchLines' | 'sketchPoints'> {
  network: Network;
  view: MapView;
}

/** One merged path for each line style, in `PathBuilder` units, and the station labels. */
export interface Scene {
  paths: {
    grid: string;
    splays: string;
    genericLines: string;
    walls: string;
    symbols: string;
    water: string;
    centerline: string;
    closingLegs: string;
    stations: string;
  };
  labels: StationLabel[];
}

/** The scene extends beyond each edge of the view by this fraction, so a short pan shows no gap. */
const OVERSCAN = 0.25;
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;

/** The splays of a station this far outside the frame, in metres, can still reach into it. */
const SPLAY_REACH_METRES = 10;

// Levels of detail. Together they hold a scene to about 10,000 vertices at any zoom.
const MIN_DETAIL_SCALE = 1.5;
const MIN_DETAIL_LEG_POINTS = 12;
const MAX_DETAIL_STATION_COUNT = 800;
const MAX_SPLAY_COUNT = 1200;
const MAX_SYMBOL_COUNT = 150;
const LEG_STEP_POINTS = { detail: 0.5, overview: 3 };
const SYMBOL_RADIUS_POINTS = { min: 3, max: 9 };
const SYMBOL_RADIUS_METRES = 0.9;

/** Returns the frame to draw for a view of `size`: the view plus its overscan. */
export function getCanvasFrame(viewport: Viewport, size: Size, pixelRatio: number): Frame {
  const pixelCount = size.width * size.height * pixelRatio ** 2;
  const affordableOverscan = (Math.sqrt(MAX_CANVAS_PIXEL_COUNT / pixelCount) - 1) / 2;
  const overscan = Math.max(0, Math.min(OVERSCAN, affordableOverscan));
  const marginX = Math.floor(size.width * overscan);
  const marginY = Math.floor(size.height * overscan);
  return {
    left: viewport.left - marginX / viewport.scale,
    top: viewport.top + marginY / viewport.scale,
    scale: viewport.scale,
    width: size.width + 2 * marginX,
    height: size.height + 2 * marginY,
  };
}

/** Returns the bounds of the connected stations and of the sketch. */
export function getContentBounds(content: MapContent): Bounds {
  const { network, view, sketchPoints } = content;
  const bounds = { ...getCenterlineBounds(network, view) };
  getPositionedLines(content).forEach((line) => includeBounds(bounds, line.bounds));
  for (const { position } of findPointsInBounds(sketchPoints, network, view, UNBOUNDED)) {
    includePoint(bounds, position.x, position.y);
  }
  return bounds;
}

/** Symbols grow with the zoom between two limits, so that an overview is not covered by them. */
export function getSymbolRadiusPoints(scale: number): number {
  const { min, max } = SYMBOL_RADIUS_POINTS;
  return Math.min(max, Math.max(min, SYMBOL_RADIUS_METRES * scale));
}

function buildSketchPaths(
  content: MapContent,
  frame: Frame,
): Pick<Scene['paths'], 'walls' | 'genericLines' | 'symbols' | 'water'> {
  const { network, view, sketchPoints } = content;
  const area = expandBounds(getFrameBounds(frame), SYMBOL_RADIUS_POINTS.max / frame.scale);
  const lines = findLinesInBounds(content, area);
  const simplification = planSimplification(lines, frame.scale);
  function buildLines(type: SketchLineType): string {
    const subset = (simplification?.lines ?? lines).filter(({ line }) => line.type === type);
    return simplification
      ? buildSimplifiedPath(subset, frame, simplification)
      : buildCurvesPath(subset, frame);
  }

  const pointsInArea = findPointsInBounds(sketchPoints, network, view, area);
  const points = pointsInArea.length <= MAX_SYMBOL_COUNT ? pointsInArea : [];
  const radius = getSymbolRadiusPoints(frame.scale);
  const waterPoints = points.filter(({ point }) => point.kind === 'water');
  const otherPoints = points.filter(({ point }) => point.kind !== 'water');
  return {
    walls: buildLines('wall'),
    genericLines: buildLines('generic'),
    symbols: buildSymbolsPath(otherPoints, frame, radius),
    water: buildSymbolsPath(waterPoints, frame, radius),
  };
}

function buildVisibleSplays({ network, view }: MapContent, frame: Frame): string {
  const area = expandBounds(getFrameBounds(frame), SPLAY_REACH_METRES);
  const stations = findStationsInBounds(network, view, area);
  const splayCount = stations.reduce(
    (sum, { index }) => sum + (network.splaysByStation[index]?.length ?? 0),
    0,
  );
  return splayCount <= MAX_SPLAY_COUNT ? buildSplaysPath(network, stations, view, frame) : '';
}

/** False where station dots and splays would blot out the legs between them. */
function isDetailLegible(stations: readonly Station[], scale: number): boolean {
  if (scale < MIN_DETAIL_SCALE || stations.length > MAX_DETAIL_STATION_COUNT) return false;
  const legs = stations.flatMap(({ incomingLeg }) => incomingLeg ?? []);
  const totalLength = legs.reduce((sum, leg) => sum + leg.lengthMetres, 0);
  return totalLength * scale >= legs.length * MIN_DETAIL_LEG_POINTS;
}

/** Builds what lies within `frame`. The station named `currentStationName` always has a label. */
export function buildScene(content: MapContent, frame: Frame, currentStationName: string): Scene {
  const { network, view } = content;
  const stations = findStationsInBounds(network, view, getFrameBounds(frame));
  const isDetailed = isDetailLegible(stations, frame.scale);
  return {
    paths: {
      grid: buildGridPath(frame, network.options.lengthUnit),
      splays: isDetailed ? buildVisibleSplays(content, frame) : '',
      ...buildSketchPaths(content, frame),
      centerline: buildTreePath(
        network,
        view,
        frame,
        LEG_STEP_POINTS[isDetailed ? 'detail' : 'overview'],
      ),
      closingLegs: buildLegsPath(network.closingLegs, view, frame),
      stations: isDetailed ? buildStationsPath(stations, view, frame) : '',
    },
    labels: layOutLabels(stations, view, frame, findConnectedStation(network, currentStationName)),
  };
}
