import {
  buildLegsPath,
  buildSplaysPath,
  buildStationsPath,
  buildTreePath,
} from '../../drawing/centerline';
import { thinStations } from '../../drawing/labels';
import { getSymbolRadiusPoints, type MapContent, type Scene } from '../../drawing/scene';
import { getPositionedLines, findPointsInBounds, UNBOUNDED } from '../../drawing/sketchLayout';
import { buildCurvesPath, buildSimplifiedPath, buildSymbolsPath } from '../../drawing/sketchPaths';
import type { Size } from '../../drawing/viewport';
import type { SketchLineType, SurveyInfo } from '../../survey/types';
import { PNG_PIXELS_PER_METRE } from '../pngResolution';
import { layOutSheetLabels } from './sheetLabels';
import { getNextScaleDenominator, layOutSheet, POINTS_PER_METRE, type Sheet } from './sheetLayout';

/** A sheet, and the view that a phone must capture to get it at the PNG's resolution. */
export interface PngLayout {
  sheet: Sheet;
  /** Whole screen points. */
  viewSize: Size;
  /** The area of the sheet that the view shows, in sheet points. It is rounded up with the view. */
  viewBoxSize: Size;
  pixelSize: Size;
  /** The limit that the image would exceed, or null if it fits. */
  exceededLimit: 'side' | 'area' | null;
}

// Beyond these a capture can come back blank on iOS, or exhaust Android's memory.
export const MAX_PNG_SIDE_PIXELS = 4096;
export const MAX_PNG_PIXEL_COUNT = 12_000_000;

const PIXELS_PER_SHEET_POINT = PNG_PIXELS_PER_METRE / POINTS_PER_METRE;
const FIRST_SCALE_DENOMINATOR = 100;
const OFFERED_FITTING_SCALE_COUNT = 3;
const OFFERED_OVERSIZED_SCALE_COUNT = 2;

// Each label is a native view, and Android must paint the whole image within five seconds.
const MAX_LABEL_COUNT = 400;
const MAX_CURVE_NODE_COUNT = 20_000;
/** Below this many points a metre, station dots and splays would only blot out the passages. */
const MIN_DETAIL_SCALE = 1.5;

function layOutPng(sheet: Sheet, pixelRatio: number): PngLayout {
  const mapSize = ({ width, height }: Size, map: (length: number) => number): Size => ({
    width: map(width),
    height: map(height),
  });
  const viewPointsPerSheetPoint = PIXELS_PER_SHEET_POINT / pixelRatio;
  const viewSize = mapSize(sheet.frame, (length) => Math.ceil(length * viewPointsPerSheetPoint));
  const viewBoxSize = mapSize(viewSize, (length) => length / viewPointsPerSheetPoint);
  const pixelSize = mapSize(viewSize, (length) => Math.round(length * pixelRatio));

  let exceededLimit: PngLayout['exceededLimit'] = null;
  if (Math.max(pixelSize.width, pixelSize.height) > MAX_PNG_SIDE_PIXELS) exceededLimit = 'side';
  else if (pixelSize.width * pixelSize.height > MAX_PNG_PIXEL_COUNT) exceededLimit = 'area';
  return { sheet, viewSize, viewBoxSize, pixelSize, exceededLimit };
}

/** Returns the scales to offer, most detailed first: those that fit, after the nearest that do not. */
export function listPngLayouts(
  content: MapContent,
  info: SurveyInfo,
  pixelRatio: number,
): PngLayout[] {
  const oversized: PngLayout[] = [];
  const fitting: PngLayout[] = [];
  let denominator = FIRST_SCALE_DENOMINATOR;
  while (fitting.length < OFFERED_FITTING_SCALE_COUNT) {
    const layout = layOutPng(layOutSheet(content, info, denominator), pixelRatio);
    (layout.exceededLimit ? oversized : fitting).push(layout);
    denominator = getNextScaleDenominator(denominator);
  }
  return [...oversized.slice(-OFFERED_OVERSIZED_SCALE_COUNT), ...fitting];
}

/** Builds the whole sheet as one path for each style, with as many labels as fit without overlap. */
export function buildPngScene(sheet: Sheet): Scene {
  const { frame } = sheet;
  const { network, view, sketchPoints } = sheet.content;
  const stations = network.connectedStations;
  const isDetailed = frame.scale >= MIN_DETAIL_SCALE;
  const pixelPoints = 1 / PIXELS_PER_SHEET_POINT;

  const lines = getPositionedLines(sheet.content);
  const nodeCount = lines.reduce((sum, { line }) => sum + line.points.length, 0);
  const simplification = { minStepMetres: pixelPoints / frame.scale, nodeStride: 1 };
  const buildLines = (type: SketchLineType): string => {
    const subset = lines.filter(({ line }) => line.type === type);
    return nodeCount <= MAX_CURVE_NODE_COUNT
      ? buildCurvesPath(subset, frame)
      : buildSimplifiedPath(subset, frame, simplification);
  };
  const points = findPointsInBounds(sketchPoints, network, view, UNBOUNDED);
  const buildSymbols = (isWater: boolean): string =>
    buildSymbolsPath(
      points.filter(({ point }) => (point.kind === 'water') === isWater),
      frame,
      getSymbolRadiusPoints(frame.scale),
    );
  const labelledStations =
    stations.length <= MAX_LABEL_COUNT
      ? stations
      : thinStations(stations, view, frame.scale, MAX_LABEL_COUNT);

  return {
    paths: {
      grid: '',
      splays: isDetailed ? buildSplaysPath(network, stations, view, frame) : '',
      genericLines: buildLines('generic'),
      walls: buildLines('wall'),
      symbols: buildSymbols(false),
      water: buildSymbols(true),
      centerline: buildTreePath(network, view, frame, pixelPoints),
      closingLegs: buildLegsPath(network.closingLegs, view, frame),
      stations: isDetailed ? buildStationsPath(stations, view, frame) : '',
    },
    labels: layOutSheetLabels(labelledStations, sheet).filter((label) => !label.isOverlapping),
  };
}
