import { createSelector } from '@reduxjs/toolkit';

import { createCurve, getCurvePoint } from '../drawing/curve';
import { findSketchHit, findStationHit } from '../drawing/hitTesting';
import {
  findHandleHit,
  isSelectedElement,
  moveNodes,
  resolveSelection,
} from '../drawing/selection';
import {
  canRemoveNode,
  describeElement,
  planDeleteElement,
  planReplaceNodes,
} from '../survey/sketchEdits';
import type { Point } from '../survey/types';
import { commitChange } from './editThunks';
import { selectionChanged } from './mapSlice';
import { noticeShown } from './noticeSlice';
import type { AppThunk, RootState } from './rootReducer';
import { selectMapContent } from './selectors';

// Points are in map metres, and `scale` is in screen points per metre.

export const selectSelectedElement = createSelector(
  [selectMapContent, (state: RootState) => state.map.selection],
  resolveSelection,
);

/** Selects the station at `point`, or nothing if there is none. */
export function selectStationAt(point: Point, scale: number): AppThunk {
  return (dispatch, getState) => {
    const { network, view } = selectMapContent(getState());
    const station = findStationHit(network, view, point, scale);
    dispatch(selectionChanged(station ? { kind: 'station', name: station.name } : null));
  };
}

/**
 * Handles a tap with the Select tool. On the selected line it activates a node or adds one.
 * Elsewhere it selects a line or a point, or else a leg of the elevation.
 */
export function selectElementAt(point: Point, scale: number): AppThunk {
  return (dispatch, getState) => {
    const content = selectMapContent(getState());
    const hit = findSketchHit(content, point, scale);
    if (!hit) {
      dispatch(
        content.view === 'elevation' ? selectStationAt(point, scale) : selectionChanged(null),
      );
      return;
    }

    const { kind, id, position } = hit;
    const selected = selectSelectedElement(getState());
    const isOnSelectedLine = kind === 'line' && selected && isSelectedElement(selected, hit);
    if (isOnSelectedLine && getState().map.isMoveMode) return;
    const nodeIndex = isOnSelectedLine
      ? findHandleHit(selected, point, scale)
      : Math.round(position);
    dispatch(
      nodeIndex === undefined ? addNode(position) : selectionChanged({ kind, id, nodeIndex }),
    );
  };
}

/** Gives the selected element new nodes. With `nodeIndex`, that node becomes the active one. */
function replaceSelectedNodes(
  nodes: readonly Point[],
  label: string,
  nodeIndex?: number,
): AppThunk {
  return (dispatch, getState) => {
    const element = selectSelectedElement(getState())?.element;
    if (!element) return;
    dispatch(commitChange(planReplaceNodes(selectMapContent(getState()), element, nodes, label)));
    if (nodeIndex !== undefined)
      dispatch(selectionChanged({ kind: 'line', id: element.id, nodeIndex }));
  };
}

/** Moves one node of the selected line by `offset`, or with no `nodeIndex` the whole element. */
export function moveSelection(offset: Point, nodeIndex?: number): AppThunk {
  return (dispatch, getState) => {
    const selected = selectSelectedElement(getState());
    if (!selected) return;
    const label = `move ${nodeIndex === undefined ? describeElement(selected.element) : 'node'}`;
    dispatch(replaceSelectedNodes(moveNodes(selected.nodes, offset, nodeIndex), label, nodeIndex));
  };
}

/** Adds a node to the selected line at a curve position: by default, next to the active node. */
export function addNode(position?: number): AppThunk {
  return (dispatch, getState) => {
    const selected = selectSelectedElement(getState());
    if (!selected || !('points' in selected.element)) return;
    const curve = createCurve(selected.nodes, selected.element.closed);
    const lastSegmentIndex = curve.segments.length - 1;
    const nodePosition = position ?? Math.min(selected.nodeIndex, lastSegmentIndex) + 0.5;
    const nodeIndex = Math.min(Math.floor(nodePosition), lastSegmentIndex) + 1;
    const nodes = selected.nodes.slice();
    nodes.splice(nodeIndex, 0, getCurvePoint(curve, nodePosition));
    dispatch(replaceSelectedNodes(nodes, 'add node', nodeIndex));
  };
}

export function removeActiveNode(): AppThunk {
  return (dispatch, getState) => {
    const selected = selectSelectedElement(getState());
    if (!selected || !('points' in selected.element) || !canRemoveNode(selected.element)) return;
    const nodes = selected.nodes.filter((_, index) => index !== selected.nodeIndex);
    dispatch(replaceSelectedNodes(nodes, 'remove node'));
  };
}

export function deleteSelection(): AppThunk {
  return (dispatch, getState) => {
    const element = selectSelectedElement(getState())?.element;
    if (!element) return;
    dispatch(commitChange(planDeleteElement(element)));
    dispatch(selectionChanged(null));
    dispatch(noticeShown({ message: `Deleted ${describeElement(element)}`, action: 'undo' }));
  };
}
