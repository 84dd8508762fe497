import type { Point } from '../survey/types';
import { getDistance } from '../survey/vectors';

/** Returns how far along the segment, from 0 to 1, its nearest point to `point` lies. */
export function projectOnSegment(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const dotProduct = (point.x - start.x) * dx + (point.y - start.y) * dy;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (dx * dx + dy * dy));
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const fraction = projectOnSegment(point, start, end);
  const dx = start.x + (end.x - start.x) * fraction - point.x;
  const dy = start.y + (end.y - start.y) * fraction - point.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** `polyline` has at least one point. */
export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  let distance = getDistance(point, polyline[0]);
  for (let index = 1; index < polyline.length; index++) {
    const segmentDistance = getDistanceToSegment(point, polyline[index - 1], polyline[index]);
    if (segmentDistance < distance) distance = segmentDistance;
  }
  return distance;
}

/** Returns the largest distance between the first point of `polyline` and any other. */
export function getMaxDistanceFromStart(polyline: readonly Point[]): number {
  return polyline.reduce((max, point) => Math.max(max, getDistance(polyline[0], point)), 0);
}

/** Returns the item with the smallest distance, if that is at most `maxDistance`. */
export function findNearest<T>(
  items: readonly T[],
  measureDistance: (item: T) => number,
  maxDistance = Infinity,
): T | undefined {
  let nearest: T | undefined;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance <= nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}
