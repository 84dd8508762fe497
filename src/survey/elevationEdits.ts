import type { SurveyChange } from './change';
import { getFarStation, getLegExtend } from './elevation';
import type { Leg, Station } from './networkTypes';
import type { ExtendDirection } from './types';

/** Returns the leg that leads to `station`, or the first leg if `station` is the origin. */
export function findExtendableLeg(station: Station): Leg | undefined {
  return station.incomingLeg ?? station.legs.at(0);
}

/** Returns the direction that a tree leg is drawn in, whether it is set or inherited. */
export function getDrawnDirection(leg: Leg): ExtendDirection {
  return getLegExtend(leg) ?? (getFarStation(leg).extendSign === 1 ? 'right' : 'left');
}

/** Sets the direction on every shot of `leg`, so that it survives the deletion of a repeat. */
export function planExtendLeg(leg: Leg, extend: ExtendDirection): SurveyChange {
  return {
    label: `draw ${leg.from.name}–${leg.to.name} ${extend}`,
    shots: { before: leg.shots, after: leg.shots.map((shot) => ({ ...shot, extend })) },
  };
}
