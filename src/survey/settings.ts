import type { Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  nightMode: 'dark',
  azTol: 2,
  incTol: 2,
  closureTolPct: 1,
  defaultLengthUnit: 'm',
  defaultAngleUnit: 'deg',
};

/** Absorbs floating-point noise, so that a value equal to its limit passes. */
const COMPARISON_EPSILON = 1e-9;

export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit + COMPARISON_EPSILON;
}
