import type { Point } from '../survey/types';

/** An axis-aligned rectangle in map metres. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns bounds that contain nothing, to be extended with `includePoint`. */
export function createEmptyBounds(): Bounds {
  return { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
}

export function isEmptyBounds(bounds: Bounds): boolean {
  return bounds.minX > bounds.maxX;
}

/** Extends `bounds` in place. */
export function includePoint(bounds: Bounds, x: number, y: number): void {
  if (x < bounds.minX) bounds.minX = x;
  if (x > bounds.maxX) bounds.maxX = x;
  if (y < bounds.minY) bounds.minY = y;
  if (y > bounds.maxY) bounds.maxY = y;
}

/** Extends `bounds` in place. */
export function includeBounds(bounds: Bounds, { minX, minY, maxX, maxY }: Bounds): void {
  if (minX < bounds.minX) bounds.minX = minX;
  if (maxX > bounds.maxX) bounds.maxX = maxX;
  if (minY < bounds.minY) bounds.minY = minY;
  if (maxY > bounds.maxY) bounds.maxY = maxY;
}

export function getPointBounds(points: readonly Point[]): Bounds {
  const bounds = createEmptyBounds();
  for (let index = 0; index < points.length; index++) {
    includePoint(bounds, points[index].x, points[index].y);
  }
  return bounds;
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function containsPoint(bounds: Bounds, x: number, y: number): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}
