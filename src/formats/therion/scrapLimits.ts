import type { Bounds } from '../../drawing/bounds';
import { getLoops } from '../../survey/loops';
import { memoizeWeakly } from '../../survey/memoize';
import type { Leg, Network, Station } from '../../survey/networkTypes';
import { projectStation } from '../../survey/projection';
import type { MapView, Point } from '../../survey/types';
import { CELL_METRES } from './sketchPieces';

/** At Therion's default scale, MetaPost rejects a coordinate 289 m from the centre of its scrap. */
const MAX_CENTER_OFFSET_METRES = 280;

/** Returns the largest misclosure of any loop, in metres. */
export const getMaxMisclosure = memoizeWeakly((network: Network): number =>
  getLoops(network).reduce((metres, { misTotal }) => Math.max(metres, misTotal), 0),
);

/**
 * Returns how far from `center`, in metres along either axis, the legs at `station` can reach.
 * Splays do not count: Therion draws none in a scrap.
 */
function measureLegOffset(
  station: Station,
  center: Point,
  view: MapView,
  network: Network,
): number {
  function getCenterOffset(end: Station): number {
    const { x, y } = projectStation(end, view);
    return Math.max(Math.abs(x - center.x), Math.abs(y - center.y));
  }

  function getLegOffset({ from, to, lengthMetres, isClosing }: Leg): number {
    // Therion spreads a misclosure along its loop, which can stretch a leg by about its own length.
    const stretchMetres = Math.min(lengthMetres, getMaxMisclosure(network));
    // A closing leg starts from either end, and the elevation unrolls the whole loop between them.
    const overhangMetres = isClosing ? lengthMetres : 0;
    return Math.max(getCenterOffset(from), getCenterOffset(to)) + overhangMetres + stretchMetres;
  }

  return station.legs.reduce((metres, leg) => Math.max(metres, getLegOffset(leg)), 0);
}

/** True if Therion can draw every leg at `station` in a scrap whose points have `bounds`. */
export function canDrawLegs(
  station: Station,
  bounds: Bounds,
  view: MapView,
  network: Network,
): boolean {
  const center = { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
  return measureLegOffset(station, center, view, network) <= MAX_CENTER_OFFSET_METRES;
}

/** True if Therion can draw every leg at `station` in any scrap that lies within its grid cell. */
export function canDrawLegsInCell(station: Station, view: MapView, network: Network): boolean {
  const offsetMetres = measureLegOffset(station, projectStation(station, view), view, network);
  return offsetMetres + CELL_METRES / 2 <= MAX_CENTER_OFFSET_METRES;
}
