import { getLoops } from './loops';
import { memoizeWeakly } from './memoize';
import type { Network } from './networkTypes';

/** Distances are metres. Disconnected shots count towards the length and the counts only. */
export interface Statistics {
  totalLength: number;
  /** Includes splays and repeats. */
  shotCount: number;
  splayCount: number;
  stationCount: number;
  loopCount: number;
  depthRange: number;
  extentEastWest: number;
  extentNorthSouth: number;
  /** Null when there is no loop. */
  meanClosurePct: number | null;
  worstClosurePct: number | null;
}

export const getTotalLength = memoizeWeakly((network: Network): number =>
  network.legs.reduce((sum, leg) => sum + leg.lengthMetres, 0),
);

/** Returns the extremes of one coordinate. The origin is a station, so both start at 0. */
export function measureRange(
  network: Network,
  axis: 'x' | 'y' | 'z',
): { min: number; max: number } {
  let min = 0;
  let max = 0;
  for (const station of network.connectedStations) {
    if (station[axis] < min) min = station[axis];
    if (station[axis] > max) max = station[axis];
  }
  return { min, max };
}

function measureExtent(network: Network, axis: 'x' | 'y' | 'z'): number {
  const { min, max } = measureRange(network, axis);
  return max - min;
}

export const getStatistics = memoizeWeakly((network: Network): Statistics => {
  const errorPcts = getLoops(network).map((loop) => loop.errorPct);
  const loopCount = errorPcts.length;
  const splayCount = network.splaysByStation.reduce((sum, list) => sum + (list?.length ?? 0), 0);
  return {
    totalLength: getTotalLength(network),
    shotCount: network.legs.reduce((sum, leg) => sum + leg.shots.length, splayCount),
    splayCount,
    stationCount: network.stations.length,
    loopCount,
    depthRange: measureExtent(network, 'z'),
    extentEastWest: measureExtent(network, 'x'),
    extentNorthSouth: measureExtent(network, 'y'),
    meanClosurePct: loopCount > 0 ? errorPcts.reduce((sum, pct) => sum + pct) / loopCount : null,
    worstClosurePct: loopCount > 0 ? errorPcts.reduce((max, pct) => Math.max(max, pct)) : null,
  };
});
