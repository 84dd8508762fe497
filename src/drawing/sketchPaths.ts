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

/** Builds `lines` as polylines, without the nodes closer than `minStepMetres` to the previous one. */
export function buildSimplifiedPath(
  lines: readonly PositionedLine[],
  viewport: Viewport,
  minStepMetres: number,
): string {
  const path = new PathBuilder(viewport);
  const minSquaredStep = minStepMetres * minStepMetres;
  for (const { line, anchorPosition, bounds } of lines) {
    const extent = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
    if (extent * viewport.scale < 1) continue;

    const { x, y } = anchorPosition;
    const { points } = line;
    const lastIndex = points.length - 1;
    let { dx: penX, dy: penY } = points[0];
    path.moveTo(x + penX, y + penY);
    for (let index = extent < minStepMetres ? lastIndex : 1; index <= lastIndex; index++) {
      const { dx, dy } = points[index];
      const stepX = dx - penX;
      const stepY = dy - penY;
      if (stepX * stepX + stepY * stepY < minSquaredStep && index < lastIndex) continue;
      path.lineTo(x + dx, y + dy);
      penX = dx;
      penY = dy;
    }
    if (line.closed) path.close();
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
