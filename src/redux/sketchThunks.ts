import { findErasure, getRemainingPieces } from '../drawing/erasing';
import { shapeStroke } from '../drawing/stroke';
import { planAddLine, planAddPoint, planErase } from '../survey/sketchEdits';
import type { Point, SketchLineType, SketchPointKind } from '../survey/types';
import { commitChange } from './editThunks';
import type { AppThunk } from './rootReducer';
import { selectMapContent } from './selectors';

// A `path` is the finger's positions in map metres, and `scale` is in screen points per metre.
// Each thunk edits the sketch of the current view, in at most one undo step.

export function drawStroke(path: readonly Point[], scale: number, type: SketchLineType): AppThunk {
  return (dispatch, getState, { createId }) => {
    const content = selectMapContent(getState());
    const shape = shapeStroke(content, path, scale);
    if (shape) dispatch(commitChange(planAddLine(content, shape, type, createId())));
  };
}

export function addSketchPoint(position: Point, kind: SketchPointKind): AppThunk {
  return (dispatch, getState, { createId }) => {
    dispatch(commitChange(planAddPoint(selectMapContent(getState()), position, kind, createId())));
  };
}

export function eraseAlongPath(path: readonly Point[], scale: number): AppThunk {
  return (dispatch, getState, { createId }) => {
    const content = selectMapContent(getState());
    const { lines, points } = findErasure(content, path, scale);
    if (lines.length === 0 && points.length === 0) return;
    const splits = lines.map((erased) => ({
      line: erased.line,
      pieces: getRemainingPieces(erased, scale),
    }));
    const erasedPoints = points.map(({ point }) => point);
    dispatch(commitChange(planErase(content, splits, erasedPoints, createId)));
  };
}
