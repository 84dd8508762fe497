import type { Point } from '../survey/types';
import { PathBuilder } from './pathBuilder';
import type { Frame } from './viewport';

/** Returns the path data of one open polyline, given in map metres. */
export function buildPolylinePath(points: readonly Point[], frame: Frame): string {
  const path = new PathBuilder(frame);
  path.addPolyline(points);
  return path.build();
}
