import { getCenterlineBounds } from '../drawing/centerline';
import { buildThumbnailPath, getThumbnailFrame } from '../drawing/thumbnail';
import { hasBacksight } from '../survey/backsights';
import { getLoops } from '../survey/loops';
import { memoizeWeakly } from '../survey/memoize';
import type { Network } from '../survey/networkTypes';
import { getStatistics } from '../survey/statistics';
import type { BacksightTolerances } from '../survey/types';

/** What the survey list shows of a survey's shots: a cache that `getSummary` can rebuild. */
export interface SurveySummary {
  stationCount: number;
  shotCount: number;
  totalLengthMetres: number;
  loopErrorPcts: readonly number[];
  thumbnailPath: string;
  /** Set by an edit. The list rebuilds the summary when it is next shown, so an edit need not. */
  isOutdated: boolean;
  /** The tolerances that the figures depend on; null if no leg has a backsight. */
  tolerances: BacksightTolerances | null;
}

export const getSummary = memoizeWeakly((network: Network): SurveySummary => {
  const { stationCount, shotCount, totalLength } = getStatistics(network);
  const { azTol, incTol } = network.options;
  const frame = getThumbnailFrame(getCenterlineBounds(network, 'plan'));
  const dependsOnTolerances = network.legs.some((leg) => leg.shots.some(hasBacksight));
  return {
    stationCount,
    shotCount,
    totalLengthMetres: totalLength,
    loopErrorPcts: getLoops(network).map((loop) => loop.errorPct),
    thumbnailPath: buildThumbnailPath(network, frame),
    isOutdated: false,
    tolerances: dependsOnTolerances ? { azTol, incTol } : null,
  };
});

export function isSummaryStale(summary: SurveySummary, current: BacksightTolerances): boolean {
  const { azTol, incTol } = summary.tolerances ?? current;
  return summary.isOutdated || azTol !== current.azTol || incTol !== current.incTol;
}
