import type { AngleUnit, LengthUnit, Readings, Units } from './types';

export const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };
export const FULL_TURN: Record<AngleUnit, number> = { deg: 360, grad: 400 };
export const ANGLE_SYMBOL: Record<AngleUnit, string> = { deg: '°', grad: 'g' };
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertLength(length: number, from: LengthUnit, to: LengthUnit): number {
  return from === to ? length : (length * METRES_PER_UNIT[from]) / METRES_PER_UNIT[to];
}

/** Multiplies before it divides, so that a right angle converts exactly. */
export function convertAngle(angle: number, from: AngleUnit, to: AngleUnit): number {
  return from === to ? angle : (angle * FULL_TURN[to]) / FULL_TURN[from];
}

/** Returns the equivalent azimuth in [0, fullTurn). */
export function normalizeAzimuth(azimuth: number, fullTurn: number): number {
  return azimuth >= 0 && azimuth < fullTurn
    ? azimuth
    : ((azimuth % fullTurn) + fullTurn) % fullTurn;
}

export function isVertical(inclination: number, angleUnit: AngleUnit): boolean {
  return Math.abs(inclination) === FULL_TURN[angleUnit] / 4;
}

/** Returns a copy of `readings` with every reading converted at full precision. */
export function convertReadings<T extends Readings>(readings: T, from: Units, to: Units): T {
  const convert = (angle: number): number => convertAngle(angle, from.angleUnit, to.angleUnit);
  const convertAzimuth = (azimuth: number): number =>
    normalizeAzimuth(convert(azimuth), FULL_TURN[to.angleUnit]);

  const converted = {
    ...readings,
    length: convertLength(readings.length, from.lengthUnit, to.lengthUnit),
    azimuth: convertAzimuth(readings.azimuth),
    inclination: convert(readings.inclination),
  };
  if (readings.backAzimuth !== undefined) {
    converted.backAzimuth = convertAzimuth(readings.backAzimuth);
  }
  if (readings.backInclination !== undefined) {
    converted.backInclination = convert(readings.backInclination);
  }
  return converted;
}
