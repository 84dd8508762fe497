import type { Loop } from '../survey/loops';
import type { Shot } from '../survey/types';
import { getPointBounds } from './bounds';
import { buildLegsPath } from './centerline';
import { traceLoop } from './highlight';
import { buildPolylinePath } from './polylinePath';
import { getThumbnailFrame } from './thumbnail';

export interface LoopThumbnailPaths {
  /** The loop as measured, with its gap left open. */
  loop: string;
  /** From where the closing leg ends as measured to the station that it should reach. */
  gap: string;
  /** The first leg of each passage that leaves the loop. */
  branches: string;
  /** The leg of the suspect shot; empty without one. */
  suspect: string;
}

/** Builds a small plan of `loop`. Its cost depends on the loop's size, not on the cave's. */
export function buildLoopThumbnail(loop: Loop, suspectShot?: Shot): LoopThumbnailPaths {
  const points = traceLoop(loop, 'plan');
  const frame = getThumbnailFrame(getPointBounds(points));
  const index = loop.legs.findIndex(({ shots }) => shots.some((shot) => shot === suspectShot));
  const loopLegs = new Set(loop.legs);
  const branches = loop.stations.flatMap(({ legs }) => legs.filter((leg) => !loopLegs.has(leg)));
  return {
    loop: buildPolylinePath(points, frame),
    gap: buildPolylinePath([points[points.length - 1], points[0]], frame),
    branches: buildLegsPath(branches, 'plan', frame),
    suspect: index === -1 ? '' : buildPolylinePath(points.slice(index, index + 2), frame),
  };
}
