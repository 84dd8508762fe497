import type { Network } from '../survey/networkTypes';
import type { Bounds } from './bounds';
import { buildLegsPath, buildTreePath } from './centerline';
import { createUniformPadding, fitViewport, type Frame, MAX_SCALE } from './viewport';

/** Side of a thumbnail, in screen points. */
export const THUMBNAIL_SIZE = 80;
const PADDING = createUniformPadding(10);
const MIN_STEP_POINTS = 1.5;

export function getThumbnailFrame(bounds: Bounds): Frame {
  const size = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
  return { ...fitViewport(bounds, size, PADDING, MAX_SCALE), ...size };
}

/** Builds the plan of the centerline within `frame`, closing legs included. */
export function buildThumbnailPath(network: Network, frame: Frame): string {
  return (
    buildTreePath(network, 'plan', frame, MIN_STEP_POINTS) +
    buildLegsPath(network.closingLegs, 'plan', frame)
  );
}
