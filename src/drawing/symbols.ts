import type { Point, SketchPointKind } from '../survey/types';
import { getCircleNodes } from './curve';
import type { PathBuilder } from './pathBuilder';

interface SymbolStroke {
  /** Nodes within a circle of radius 1, with y up. */
  nodes: readonly (readonly [x: number, y: number])[];
  isClosed?: boolean;
  isSmooth?: boolean;
}

function createWave(y: number): SymbolStroke {
  const heights = [0, 0.14, 0.2, 0.14, 0, -0.14, -0.2, -0.14, 0];
  return { nodes: heights.map((height, index) => [index / 4 - 1, y + height]), isSmooth: true };
}

/** The edge of a shaft, with ticks that point down into it. */
function createPitch(): SymbolStroke[] {
  const directions = getCircleNodes({ x: 0, y: 0 }, 1).map(({ x, y }) => [x, y] as const);
  const ticks = directions.map(([x, y]): SymbolStroke => ({
    nodes: [
      [x, y],
      [x * 0.62, y * 0.62],
    ],
  }));
  return [{ nodes: directions, isClosed: true, isSmooth: true }, ...ticks];
}

// prettier-ignore
const SYMBOL_STROKES: Record<SketchPointKind, readonly SymbolStroke[]> = {
  boulder: [
    { nodes: [[-0.85, -0.45], [-0.7, 0.5], [0.15, 0.85], [0.9, 0.15], [0.45, -0.75]], isClosed: true },
  ],
  water: [createWave(0.35), createWave(-0.35)],
  pitch: createPitch(),
  entrance: [{ nodes: [[-0.85, -0.7], [0, 0.95], [0.85, -0.7]], isClosed: true }],
};

/** Adds the outline of a point symbol of `radiusMetres` about `center`. */
export function addSymbol(
  path: PathBuilder,
  kind: SketchPointKind,
  center: Point,
  radiusMetres: number,
): void {
  for (const { nodes, isClosed = false, isSmooth } of SYMBOL_STROKES[kind]) {
    const points = nodes.map(([x, y]) => ({
      x: center.x + x * radiusMetres,
      y: center.y + y * radiusMetres,
    }));
    if (isSmooth) path.addCurve(points, isClosed);
    else path.addPolyline(points, isClosed);
  }
}
