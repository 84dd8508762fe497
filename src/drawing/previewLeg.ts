import { parseDraft, type ShotDraft } from '../survey/draft';
import { findConnectedStation } from '../survey/network';
import type { Network } from '../survey/networkTypes';
import { projectDisplacement, projectSplayVector, projectStation } from '../survey/projection';
import type { MapView, Point } from '../survey/types';
import { computeShotVector, scaleVector } from '../survey/vectors';

/** Returns the segment that the draft would add, or null if it is incomplete or not connected. */
export function getPreviewLeg(
  draft: ShotDraft,
  network: Network,
  view: MapView,
): [start: Point, end: Point] | null {
  const result = parseDraft(draft, network.options, network);
  if (!result.isValid) return null;
  const { fromName, toName } = result.values;
  const vector = computeShotVector(result.values, network.options);

  const from = findConnectedStation(network, fromName);
  if (from) {
    const project = toName === null ? projectSplayVector : projectDisplacement;
    return [projectStation(from, view), project(from, vector, view)];
  }
  const to = toName === null ? undefined : findConnectedStation(network, toName);
  if (to) return [projectStation(to, view), projectDisplacement(to, scaleVector(vector, -1), view)];
  if (network.stations.length > 0) return null;

  const end = view === 'plan' ? vector : { x: Math.hypot(vector.x, vector.y), y: vector.z };
  return [{ x: 0, y: 0 }, end];
}
