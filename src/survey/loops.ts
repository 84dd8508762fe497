import { memoizeWeakly } from './memoize';
import type { Leg, Network, Station } from './networkTypes';
import { exceedsLimit } from './settings';
import type { Vector } from './types';
import { getMagnitude, subtractVectors } from './vectors';

/** Distances are metres. The misclosure is the closing leg's vector minus the tree path's. */
export interface Closure {
  length: number;
  misX: number;
  misY: number;
  misZ: number;
  misTotal: number;
  errorPct: number;
}

export interface Loop extends Closure {
  closingLeg: Leg;
  /** The tree path from the closing leg's To to its From. */
  stations: Station[];
  /** `legs[i]` joins `stations[i]` to the next station; the last is the closing leg. */
  legs: Leg[];
}

interface TreePath {
  stations: Station[];
  legs: Leg[];
}

/** Returns the path through the spanning tree between two connected stations. */
export function findTreePath(start: Station, end: Station): TreePath {
  const startSide: Station[] = [];
  const endSide: Station[] = [];
  let first = start;
  let second = end;
  // The deeper of two different connected stations always has a parent.
  while (first !== second) {
    if (first.treeDepth >= second.treeDepth) {
      startSide.push(first);
      first = first.parent as Station;
    } else {
      endSide.push(second);
      second = second.parent as Station;
    }
  }
  endSide.reverse();
  return {
    stations: startSide.concat(first, endSide),
    legs: startSide.concat(endSide).map((station) => station.incomingLeg as Leg),
  };
}

/** Measures the loop that `vector`, read from `from` to `to`, forms with the tree `pathLegs`. */
export function measureClosure(
  from: Station,
  to: Station,
  vector: Vector,
  pathLegs: readonly Leg[],
): Closure {
  const length = pathLegs.reduce((sum, leg) => sum + leg.lengthMetres, getMagnitude(vector));
  const misclosure = subtractVectors(vector, subtractVectors(to, from));
  const misTotal = getMagnitude(misclosure);
  const errorPct = length > 0 ? (misTotal / length) * 100 : 0;
  return { length, misX: misclosure.x, misY: misclosure.y, misZ: misclosure.z, misTotal, errorPct };
}

function buildLoop(closingLeg: Leg): Loop {
  const { from, to, vector } = closingLeg;
  const { stations, legs } = findTreePath(to, from);
  const closure = measureClosure(from, to, vector, legs);
  return { ...closure, closingLeg, stations, legs: legs.concat(closingLeg) };
}

/** Returns one loop for each connected closing leg, in entry order. */
export const getLoops = memoizeWeakly((network: Network): readonly Loop[] =>
  network.closingLegs.map(buildLoop),
);

/** A loop is identified by the first shot of its closing leg, which survives edits of readings. */
export function getLoopId(loop: Loop): string {
  return loop.closingLeg.shots[0].id;
}

export function isAboveTolerance(errorPct: number, closureTolPct: number): boolean {
  return exceedsLimit(errorPct, closureTolPct);
}
