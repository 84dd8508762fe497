import type { Point, SketchPointKind } from '../survey/types';
import { expandBounds, getPointBounds } from './bounds';
import { getCircleNodes, sampleCurve } from './curve';
import { findDrawnLines } from './drawnLines';
import { ERASER_RADIUS_POINTS, findErasure } from './erasing';
import { PathBuilder } from './pathBuilder';
import { getSymbolRadiusPoints, type MapContent } from './scene';
import { getHandleIndices, type SelectedElement } from './selection';
import { addSymbol } from './symbols';
import type { Viewport } from './viewport';

/** In `PathBuilder` units. */
export interface SelectionPaths {
  line: string;
  symbol: string;
  handles: string;
  activeHandle: string;
}

/** What a tool shows while the finger is down, in `PathBuilder` units. */
export interface ToolFeedback extends SelectionPaths {
  /** Painted in the background colour, over what the eraser has covered. */
  erased: string;
  rings: string;
}

export const EMPTY_FEEDBACK: ToolFeedback = {
  line: '',
  symbol: '',
  handles: '',
  activeHandle: '',
  erased: '',
  rings: '',
};

const ERASED_SEGMENT_STEP_COUNT = 8;
const MAX_PREVIEWED_LINE_COUNT = 40;

/** Builds a ring as wide as the eraser, and as a fingertip, about each of `centers`. */
export function buildRingsPath(centers: readonly Point[], viewport: Viewport): string {
  const path = new PathBuilder(viewport);
  for (const center of centers) {
    path.addCurve(getCircleNodes(center, ERASER_RADIUS_POINTS / viewport.scale), true);
  }
  return path.build();
}

export function buildSymbolPath(
  kind: SketchPointKind,
  position: Point,
  viewport: Viewport,
): string {
  const path = new PathBuilder(viewport);
  addSymbol(path, kind, position, getSymbolRadiusPoints(viewport.scale) / viewport.scale);
  return path.build();
}

/** Builds what the eraser covers on its way along `sweep`, or nothing in a crowded overview. */
export function buildErasurePath(
  content: MapContent,
  sweep: readonly Point[],
  viewport: Viewport,
): string {
  const area = expandBounds(getPointBounds(sweep), ERASER_RADIUS_POINTS / viewport.scale);
  if (findDrawnLines(content, area).length > MAX_PREVIEWED_LINE_COUNT) return '';

  const { lines, points } = findErasure(content, sweep, viewport.scale);
  const path = new PathBuilder(viewport);
  for (const { curve, intervals } of lines) {
    for (const interval of intervals) {
      const stepCount = Math.ceil((interval.end - interval.start) * ERASED_SEGMENT_STEP_COUNT);
      path.addPolyline(sampleCurve(curve, interval, stepCount));
    }
  }
  const symbols = points.map(({ point, position }) =>
    buildSymbolPath(point.kind, position, viewport),
  );
  return path.build() + symbols.join('');
}

function buildDotsPath(points: readonly Point[], viewport: Viewport): string {
  const path = new PathBuilder(viewport);
  for (const point of points) path.addDot(point);
  return path.build();
}

export function buildSelectionPaths(
  selected: SelectedElement,
  viewport: Viewport,
  hasHandles: boolean,
): SelectionPaths {
  const { element, nodes, nodeIndex } = selected;
  if ('kind' in element) {
    const symbol =
      buildSymbolPath(element.kind, nodes[0], viewport) + buildRingsPath(nodes, viewport);
    return { ...EMPTY_FEEDBACK, symbol };
  }
  const path = new PathBuilder(viewport);
  path.addCurve(nodes, element.closed);
  if (!hasHandles) return { ...EMPTY_FEEDBACK, line: path.build() };

  const handleNodes = getHandleIndices(selected, viewport.scale).map((index) => nodes[index]);
  return {
    ...EMPTY_FEEDBACK,
    line: path.build(),
    handles: buildDotsPath(handleNodes, viewport),
    activeHandle: buildDotsPath([nodes[nodeIndex]], viewport),
  };
}
