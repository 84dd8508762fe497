import { expandBounds, getPointBounds } from '../../../../drawing/bounds';
import { findSketchHit } from '../../../../drawing/hitTesting';
import type { MapContent } from '../../../../drawing/scene';
import { findHandleHit, isSelectedElement, moveNodes } from '../../../../drawing/selection';
import { findLineEnds, findStrokeJoins, isTap } from '../../../../drawing/stroke';
import {
  buildErasurePath,
  buildRingsPath,
  buildSelectionPaths,
  buildSymbolPath,
  type ToolFeedback,
} from '../../../../drawing/toolFeedback';
import type { Viewport } from '../../../../drawing/viewport';
import type { AppThunk, RootState } from '../../../../redux/rootReducer';
import {
  moveSelection,
  selectElementAt,
  selectSelectedElement,
} from '../../../../redux/selectionThunks';
import { selectMapContent } from '../../../../redux/selectors';
import { addSketchPoint, drawStroke, eraseAlongPath } from '../../../../redux/sketchThunks';
import type { Point, SketchLineType, SketchPointKind } from '../../../../survey/types';
import { getDistance } from '../../../../survey/vectors';

/** What a tool does with one touch. `path` is the finger's positions so far, in map metres. */
export interface ToolSession {
  /** Called once for each new position. A session without it lets the finger pan the map. */
  buildFeedback?(path: readonly Point[]): Partial<ToolFeedback>;
  planResult(path: readonly Point[]): AppThunk | null;
}

/** About the width of a tablet. */
const MAX_STROKE_EXTENT_POINTS = 1200;
/** The erased path grows once for each move of this length, not for each touch event. */
const ERASER_STEP_POINTS = 6;

function getLastPoint(path: readonly Point[]): Point {
  return path[path.length - 1];
}

function getTotalOffset(path: readonly Point[]): Point {
  const { x, y } = getLastPoint(path);
  return { x: x - path[0].x, y: y - path[0].y };
}

/** The ink is drawn on the UI thread; this adds a ring wherever the stroke would join a line. */
function startLineSession(
  content: MapContent,
  viewport: Viewport,
  origin: Point,
  type: SketchLineType,
): ToolSession {
  const area = expandBounds(getPointBounds([origin]), MAX_STROKE_EXTENT_POINTS / viewport.scale);
  const lineEnds = findLineEnds(content, area);
  return {
    buildFeedback(path) {
      const { start, end, isClosed } = findStrokeJoins(lineEnds, path, viewport.scale);
      const joins = [start ?? (isClosed ? path[0] : undefined), end];
      return {
        rings: buildRingsPath(
          joins.filter((join) => join !== undefined),
          viewport,
        ),
      };
    },
    planResult: (path) => drawStroke(path, viewport.scale, type),
  };
}

/** The symbol follows the finger, and is added where the finger lifts. */
function startPointSession(viewport: Viewport, kind: SketchPointKind): ToolSession {
  return {
    buildFeedback: (path) => ({ symbol: buildSymbolPath(kind, getLastPoint(path), viewport) }),
    planResult: (path) => addSketchPoint(getLastPoint(path), kind),
  };
}

function startEraseSession(content: MapContent, viewport: Viewport, start: Point): ToolSession {
  let erased = buildErasurePath(content, [start], viewport);
  let sweepStart = start;
  return {
    buildFeedback(path) {
      const point = getLastPoint(path);
      if (getDistance(sweepStart, point) * viewport.scale >= ERASER_STEP_POINTS) {
        erased += buildErasurePath(content, [sweepStart, point], viewport);
        sweepStart = point;
      }
      return { erased, rings: buildRingsPath([point], viewport) };
    },
    planResult: (path) => eraseAlongPath(path, viewport.scale),
  };
}

/** A tap selects. A drag moves the handle or the selected element under the finger, or else pans. */
function startSelectSession(state: RootState, viewport: Viewport, start: Point): ToolSession {
  const { scale } = viewport;
  const { isMoveMode } = state.map;
  const selected = selectSelectedElement(state);
  const hasHandles = selected !== null && 'points' in selected.element && !isMoveMode;
  const nodeIndex = hasHandles ? findHandleHit(selected, start, scale) : undefined;
  const isDraggable =
    selected !== null &&
    (isMoveMode ||
      nodeIndex !== undefined ||
      isSelectedElement(selected, findSketchHit(selectMapContent(state), start, scale)));

  if (!isDraggable) {
    return { planResult: (path) => (isTap(path, scale) ? selectElementAt(start, scale) : null) };
  }
  return {
    buildFeedback(path) {
      const offset = isTap(path, scale) ? { x: 0, y: 0 } : getTotalOffset(path);
      const nodes = moveNodes(selected.nodes, offset, nodeIndex);
      const dragged = { ...selected, nodes, nodeIndex: nodeIndex ?? selected.nodeIndex };
      return buildSelectionPaths(dragged, viewport, hasHandles);
    },
    planResult: (path) =>
      isTap(path, scale)
        ? selectElementAt(start, scale)
        : moveSelection(getTotalOffset(path), nodeIndex),
  };
}

export function startToolSession(state: RootState, viewport: Viewport, start: Point): ToolSession {
  const { tool, pointKind } = state.map;
  switch (tool) {
    case 'wall':
    case 'generic':
      return startLineSession(selectMapContent(state), viewport, start, tool);
    case 'point':
      return startPointSession(viewport, pointKind);
    case 'erase':
      return startEraseSession(selectMapContent(state), viewport, start);
    case 'select':
      return startSelectSession(state, viewport, start);
  }
}
