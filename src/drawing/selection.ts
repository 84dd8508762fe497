import { getAbsolutePoints, getAnchorPosition, type SketchElement } from '../survey/anchoring';
import type { Point } from '../survey/types';
import { getDistance } from '../survey/vectors';
import { HIT_RADIUS_POINTS, type SketchHit } from './hitTesting';
import { findNearest } from './polyline';
import type { MapContent } from './scene';

export type MapSelection =
  { kind: 'station'; name: string } | { kind: 'line' | 'point'; id: string; nodeIndex: number };

/** A selected line or point, as it is drawn now. */
export interface SelectedElement {
  element: SketchElement;
  anchorPosition: Point;
  /** In map metres. A point has one node. */
  nodes: Point[];
  /** The node that "Add node" and "Remove node" refer to. */
  nodeIndex: number;
}

export const HANDLE_DIAMETER_POINTS = 15;

/** Returns null for a station, and for an element that is deleted or hidden. */
export function resolveSelection(
  { sketchLines, sketchPoints, network }: MapContent,
  selection: MapSelection | null,
): SelectedElement | null {
  if (!selection || selection.kind === 'station') return null;
  const elements: readonly SketchElement[] = selection.kind === 'line' ? sketchLines : sketchPoints;
  const element = elements.find(({ id }) => id === selection.id);
  const anchorPosition = element && getAnchorPosition(element, network);
  if (!anchorPosition) return null;
  const nodes = getAbsolutePoints(element, anchorPosition);
  // An undo can remove the node.
  const nodeIndex = Math.min(selection.nodeIndex, nodes.length - 1);
  return { element, anchorPosition, nodes, nodeIndex };
}

/** Returns the nodes that have a handle: the active one, and those that would not overlap. */
export function getHandleIndices({ nodes, nodeIndex }: SelectedElement, scale: number): number[] {
  const areApart = (first: number, second: number): boolean =>
    getDistance(nodes[first], nodes[second]) * scale >= HANDLE_DIAMETER_POINTS;
  const indices = [nodeIndex];
  for (let index = 0; index < nodes.length; index++) {
    if (areApart(index, nodeIndex) && areApart(index, indices[indices.length - 1])) {
      indices.push(index);
    }
  }
  return indices;
}

/** Returns the index of the node whose handle is within a finger's reach of `point`. */
export function findHandleHit(
  selected: SelectedElement,
  point: Point,
  scale: number,
): number | undefined {
  return findNearest(
    getHandleIndices(selected, scale),
    (index) => getDistance(selected.nodes[index], point),
    HIT_RADIUS_POINTS / scale,
  );
}

/** Moves the node at `nodeIndex` by `offset`, or every node if there is no `nodeIndex`. */
export function moveNodes(nodes: readonly Point[], offset: Point, nodeIndex?: number): Point[] {
  return nodes.map((node, index) =>
    nodeIndex === undefined || index === nodeIndex
      ? { x: node.x + offset.x, y: node.y + offset.y }
      : node,
  );
}

/** A line and a point may share an id, since each collection has its own. */
export function isSelectedElement(
  { element }: SelectedElement,
  hit: SketchHit | undefined,
): boolean {
  return hit?.id === element.id && hit.kind === ('points' in element ? 'line' : 'point');
}
