import type { Point } from '../survey/types';
import { type Bounds, isEmptyBounds } from './bounds';

/** Maps metres (y up) to screen points (y down). It is pinned at the top-left corner. */
export interface Viewport {
  /** Map coordinates of the top-left corner, in metres. */
  left: number;
  top: number;
  /** Screen points per metre. */
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A viewport together with the size of the surface that it covers. */
export interface Frame extends Viewport, Size {}

/** Screen points to keep free along each edge. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

// Android ignores a view transform whose determinant is below 1e-5. The map's transforms scale by
// `scale` and by `1 / scale`, so both squares must stay above that.
export const MIN_SCALE = 0.005;
export const MAX_SCALE = 200;

/** The closest that a fit zooms in, so that a survey of one short leg still shows its surroundings. */
const MAX_FIT_SCALE = 16;

export function createUniformPadding(points: number): Padding {
  return { top: points, right: points, bottom: points, left: points };
}

export function toScreenPoint({ x, y }: Point, viewport: Viewport): Point {
  return { x: (x - viewport.left) * viewport.scale, y: (viewport.top - y) * viewport.scale };
}

export function toMapPoint({ x, y }: Point, viewport: Viewport): Point {
  'worklet';
  return { x: viewport.left + x / viewport.scale, y: viewport.top - y / viewport.scale };
}

/** Moves the map by `dx` and `dy` screen points. */
export function panViewport({ left, top, scale }: Viewport, dx: number, dy: number): Viewport {
  'worklet';
  return { left: left - dx / scale, top: top + dy / scale, scale };
}

/** Zooms by `factor`, within the scale limits, about the screen point `focus`. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const { x, y } = toMapPoint(focus, viewport);
  return { left: x - focus.x / scale, top: y + focus.y / scale, scale };
}

export function getFrameBounds({ left, top, scale, width, height }: Frame): Bounds {
  return { minX: left, minY: top - height / scale, maxX: left + width / scale, maxY: top };
}

/** Returns the viewport that centres `bounds` in the padded area. Empty bounds centre the origin. */
export function fitViewport(
  bounds: Bounds,
  size: Size,
  padding: Padding,
  maxScale = MAX_FIT_SCALE,
): Viewport {
  const { minX, minY, maxX, maxY } = isEmptyBounds(bounds)
    ? { minX: 0, minY: 0, maxX: 0, maxY: 0 }
    : bounds;
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const fittedScale = Math.min(maxScale, width / (maxX - minX), height / (maxY - minY));
  const scale = Math.max(MIN_SCALE, fittedScale);
  return {
    left: (minX + maxX) / 2 - (padding.left + width / 2) / scale,
    top: (minY + maxY) / 2 + (padding.top + height / 2) / scale,
    scale,
  };
}

/** Returns `viewport` itself if `point` is inside the padded area, or else one centred on it. */
export function revealPoint(
  viewport: Viewport,
  size: Size,
  padding: Padding,
  point: Point,
): Viewport {
  const { x, y } = toScreenPoint(point, viewport);
  const isInside =
    x >= padding.left &&
    x <= size.width - padding.right &&
    y >= padding.top &&
    y <= size.height - padding.bottom;
  if (isInside) return viewport;
  const bounds = { minX: point.x, minY: point.y, maxX: point.x, maxY: point.y };
  return fitViewport(bounds, size, padding, viewport.scale);
}
