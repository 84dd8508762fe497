import type { Leg, Station } from './networkTypes';
import type { ExtendDirection, Vector } from './types';
import { getHorizontalLength } from './vectors';

/** A leg with less horizontal length than this, in metres, has no direction in plan. */
const MIN_HORIZONTAL_METRES = 1e-6;

/** Returns the direction set on the leg itself, or undefined if the leg inherits its direction. */
export function getLegExtend({ shots }: Leg): ExtendDirection | undefined {
  for (let index = 0; index < shots.length; index++) {
    if (shots[index].extend !== undefined) return shots[index].extend;
  }
  return undefined;
}

/** Positions `child` in the extended elevation. Directions run away from the origin. */
export function unrollStation(child: Station, parent: Station, leg: Leg): void {
  const extend = getLegExtend(leg);
  if (extend === 'left') child.extendSign = -1;
  else if (extend === 'right') child.extendSign = 1;
  else child.extendSign = parent.extendSign;

  const horizontalMetres = extend === 'vertical' ? 0 : getHorizontalLength(leg.vector);
  child.extendedX = parent.extendedX + child.extendSign * horizontalMetres;
}

/**
 * Returns the horizontal unit vector that points right in the elevation at `station`: the direction
 * of its incoming leg, or of the first outgoing leg at the origin and at the foot of a vertical.
 */
export function getElevationAxis(station: Station): Vector {
  const candidates = station.incomingLeg ? [station.incomingLeg, ...station.legs] : station.legs;
  for (const leg of candidates) {
    const horizontalMetres = getHorizontalLength(leg.vector);
    if (leg.isClosing || horizontalMetres < MIN_HORIZONTAL_METRES) continue;
    const child = getFarStation(leg);
    const factor = ((child === leg.to ? 1 : -1) * child.extendSign) / horizontalMetres;
    return { x: leg.vector.x * factor, y: leg.vector.y * factor, z: 0 };
  }
  return { x: 1, y: 0, z: 0 };
}

/** Returns the end of a tree leg that lies further from the origin. */
export function getFarStation(leg: Leg): Station {
  return leg.to.incomingLeg === leg ? leg.to : leg.from;
}
