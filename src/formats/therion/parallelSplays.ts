import type { Network } from '../../survey/networkTypes';
import { projectSplayEnds } from '../../survey/projection';
import type { Point, Shot } from '../../survey/types';

/** Returns the offset in whole centimetres between two positions, each rounded as Therion does. */
function getRoundedOffset(start: Point, end: Point): Point {
  return {
    x: Math.round(end.x * 100) - Math.round(start.x * 100),
    y: Math.round(end.y * 100) - Math.round(start.y * 100),
  };
}

/** True if the offsets are exactly parallel, but not along an axis, where the arithmetic is exact. */
function areParallel(first: Point, second: Point): boolean {
  const product = first.x * second.y;
  return product !== 0 && product === first.y * second.x;
}

function listNeighbors({ x, y }: Point): Point[] {
  return [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => ({ x: x + dx, y: y + dy })));
}

/** True if moving each offset by up to a centimetre on each axis can make them parallel. */
function areNearlyParallel(first: Point, second: Point): boolean {
  const maxChange =
    Math.abs(first.x) + Math.abs(first.y) + Math.abs(second.x) + Math.abs(second.y) + 2;
  if (Math.abs(first.x * second.y - first.y * second.x) > maxChange) return false;
  const secondNeighbors = listNeighbors(second);
  return listNeighbors(first).some((one) =>
    secondNeighbors.some((other) => areParallel(one, other)),
  );
}

/**
 * Returns the splays that, in plan, lie exactly along a leg of their station. Therion 6.1 can
 * project such a splay to NaN, and its extended elevation then fails, so they are hidden there.
 */
export function findParallelSplays(network: Network): Set<Shot> {
  // Loop adjustment moves the stations, which changes how their positions are rounded.
  const isAtRisk = network.legs.some((leg) => leg.isClosing) ? areNearlyParallel : areParallel;
  const parallelSplays = new Set<Shot>();
  for (const station of network.connectedStations) {
    const splays = network.splaysByStation[station.index];
    if (!splays) continue;
    const legOffsets = station.legs.map((leg) => getRoundedOffset(leg.from, leg.to));
    projectSplayEnds(network, station, 'plan').forEach((end, index) => {
      const offset = getRoundedOffset(station, end);
      if (legOffsets.some((legOffset) => isAtRisk(offset, legOffset)))
        parallelSplays.add(splays[index]);
    });
  }
  return parallelSplays;
}
