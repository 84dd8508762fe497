import { getAbsolutePoints } from '../survey/anchoring';
import { PathBuilder } from './pathBuilder';
import type { PositionedLine, PositionedPoint } from './sketchLayout';
import { addSymbol } from './symbols';
import type { Viewport } from './viewport';

/** Builds `lines` as smooth curves through all of their nodes. */
export function buildCurvesPath(lines: readonly PositionedLine[], viewport: Viewport): string {
  const path = new PathBuilder(viewport);
  for (const { line, anchorPosition } of lines) {
    path.addCurve(getAbsolutePoints(line, anchorPosition), line.closed);
  }
  return path.build();
}

/** How much of the lines in view a scene can afford to draw. */
export interface Simplification {
  /** A node closer than this to the previous one is left out. */
  minStepMetres: number;
  /** Only every so many nodes are considered. */
  nodeStride: number;
}

const MAX_CURVE_NODE_COUNT = 1500;
const MAX_LINE_COUNT = 1800;
const MAX_INNER_VERTEX_COUNT = 3000;
const MAX_CONSIDERED_NODE_COUNT = 12_000;
/** In a crowded overview, a shorter line is lost in the width of the centerline beside it. */
const MIN_EXTENT_POINTS = 6;
const MIN_STEP_POINTS = 1;

function getExtent({ bounds }: PositionedLine): number {
  return bounds.maxX - bounds.minX + bounds.maxY - bounds.minY;
}

/** Returns null if `lines` are few enough to draw as curves. Otherwise the smallest are left out. */
export function planSimplification(
  lines: readonly PositionedLine[],
  scale: number,
): (Simplification & { lines: PositionedLine[] }) | null {
  const extents = new Float64Array(lines.length);
  let nodeCount = 0;
  let totalExtent = 0;
  for (let index = 0; index < lines.length; index++) {
    extents[index] = getExtent(lines[index]);
    totalExtent += extents[index];
    nodeCount += lines[index].line.points.length;
  }
  if (nodeCount <= MAX_CURVE_NODE_COUNT) return null;

  const cutoffExtent = extents.slice().sort()[lines.length - MAX_LINE_COUNT] ?? 0;
  const budgetStep = nodeCount > MAX_INNER_VERTEX_COUNT ? totalExtent / MAX_INNER_VERTEX_COUNT : 0;
  const minExtent = Math.max(MIN_EXTENT_POINTS / scale, cutoffExtent);
  return {
    lines: lines.filter((_, index) => extents[index] >= minExtent),
    minStepMetres: Math.max(MIN_STEP_POINTS / scale, budgetStep),
    nodeStride: Math.ceil(nodeCount / MAX_CONSIDERED_NODE_COUNT),
  };
}

/** Builds `lines` as polylines. A line keeps its first and last node. */
export function buildSimplifiedPath(
  lines: readonly PositionedLine[],
  viewport: Viewport,
  { minStepMetres, nodeStride }: Simplification,
): string {
  const path = new PathBuilder(viewport);
  for (const { line, anchorPosition } of lines) {
    const { x, y } = anchorPosition;
    const { points, closed } = line;
    const lastIndex = points.length - 1;
    let pen = points[0];
    path.moveTo(x + pen.dx, y + pen.dy);
    for (let index = nodeStride; index < lastIndex; index += nodeStride) {
      const node = points[index];
      if (Math.abs(node.dx - pen.dx) + Math.abs(node.dy - pen.dy) < minStepMetres) continue;
      path.lineTo(x + node.dx, y + node.dy);
      pen = node;
    }
    path.lineTo(x + points[lastIndex].dx, y + points[lastIndex].dy);
    if (closed) path.close();
  }
  return path.build();
}

export function buildSymbolsPath(
  points: readonly PositionedPoint[],
  viewport: Viewport,
  radiusPoints: number,
): string {
  const path = new PathBuilder(viewport);
  for (const { point, position } of points) {
    addSymbol(path, point.kind, position, radiusPoints / viewport.scale);
  }
  return path.build();
}
