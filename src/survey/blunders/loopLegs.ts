import { type Closure, getLoops, type Loop } from '../loops';
import { memoizeWeakly } from '../memoize';
import type { Leg, Network } from '../networkTypes';
import type { Vector } from '../types';
import type { LoopLeg } from './types';

export function listLoopLegs(loop: Loop): LoopLeg[] {
  return loop.legs.map((leg, index) => ({
    leg,
    direction: leg.from === loop.stations[index] ? 1 : -1,
  }));
}

/** Returns the loops that each leg lies in, with the direction in which they traverse it. */
export const getLoopsByLeg = memoizeWeakly((network: Network) => {
  const loopsByLeg = new Map<Leg, { loop: Loop; direction: number }[]>();
  for (const loop of getLoops(network)) {
    for (const { leg, direction } of listLoopLegs(loop)) {
      const entries = loopsByLeg.get(leg) ?? [];
      entries.push({ loop, direction });
      loopsByLeg.set(leg, entries);
    }
  }
  return loopsByLeg;
});

/** Returns the closure after `legOffset` is added to a leg that the loop traverses in `direction`. */
export function offsetClosure(
  closure: Closure,
  legOffset: Vector,
  direction: number,
  addedLengthMetres = 0,
): Closure {
  const misX = closure.misX + direction * legOffset.x;
  const misY = closure.misY + direction * legOffset.y;
  const misZ = closure.misZ + direction * legOffset.z;
  const misTotal = Math.sqrt(misX * misX + misY * misY + misZ * misZ);
  const length = closure.length + addedLengthMetres;
  return { length, misX, misY, misZ, misTotal, errorPct: (misTotal / length) * 100 };
}

/** Returns the `legOffset` that would close the loop exactly. */
export function getClosingOffset({ misX, misY, misZ }: Closure, direction: number): Vector {
  return { x: -direction * misX, y: -direction * misY, z: -direction * misZ };
}
