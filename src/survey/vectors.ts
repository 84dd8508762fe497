import { hasBacksight, resolveReadings } from './backsights';
import type { BacksightTolerances, Point, Readings, SurveyInfo, Units, Vector } from './types';
import { FULL_TURN, METRES_PER_UNIT, RADIANS_PER_DEGREE } from './units';

/** Everything besides the readings that a shot's vector depends on. */
export interface ReductionOptions extends Units, BacksightTolerances {
  declination: number;
}

export function getReductionOptions(
  { lengthUnit, angleUnit, declination }: SurveyInfo,
  { azTol, incTol }: BacksightTolerances,
): ReductionOptions {
  return { lengthUnit, angleUnit, declination, azTol, incTol };
}

/** Returns the From-to-To displacement in metres, with backsights and declination applied. */
export function computeShotVector(readings: Readings, options: ReductionOptions): Vector {
  const { azimuth, inclination } = hasBacksight(readings)
    ? resolveReadings(readings, options.angleUnit, options)
    : readings;
  const radiansPerUnit = (2 * Math.PI) / FULL_TURN[options.angleUnit];
  const azimuthRadians = azimuth * radiansPerUnit + options.declination * RADIANS_PER_DEGREE;
  const inclinationRadians = inclination * radiansPerUnit;
  const lengthMetres = readings.length * METRES_PER_UNIT[options.lengthUnit];
  const horizontalMetres = lengthMetres * Math.cos(inclinationRadians);
  return {
    x: horizontalMetres * Math.sin(azimuthRadians),
    y: horizontalMetres * Math.cos(azimuthRadians),
    z: lengthMetres * Math.sin(inclinationRadians),
  };
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getHorizontalLength({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDistance(first: Point, second: Point): number {
  const dx = first.x - second.x;
  const dy = first.y - second.y;
  return Math.sqrt(dx * dx + dy * dy);
}
