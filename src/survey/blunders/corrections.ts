import type { ShotValues, Units, Vector } from '../types';
import { FULL_TURN, METRES_PER_UNIT, normalizeAzimuth, RADIANS_PER_DEGREE } from '../units';
import type { ReductionOptions } from '../vectors';
import type { Correction, ReadingCorrection, ReadingField } from './types';

export const READING_FIELDS: readonly ReadingField[] = ['length', 'azimuth', 'inclination'];

/** Digits before and after the point as a surveyor writes each reading: 08.50, 045.0 and 09.5. */
export const DIGIT_COUNTS: Record<ReadingField, { whole: number; decimal: number }> = {
  length: { whole: 2, decimal: 2 },
  azimuth: { whole: 3, decimal: 1 },
  inclination: { whole: 2, decimal: 1 },
};

const DECIMAL_POINT_FACTORS = [0.01, 0.1, 10];

export function applyCorrection<T extends ShotValues>(shot: T, correction: Correction): T {
  if (correction.kind === 'backwards') {
    return { ...shot, fromName: shot.toName, toName: shot.fromName };
  }
  const value = correction.kind === 'wrongTie' ? correction.stationName : correction.value;
  return { ...shot, [correction.field]: value };
}

/** Removes floating-point noise and negative zero. */
function roundReading(value: number, decimalCount = 6): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor + 0;
}

/** Returns each value that exchanging two different adjacent digits of `value` gives. */
function listDigitSwaps(value: number, field: ReadingField): number[] {
  const { whole, decimal } = DIGIT_COUNTS[field];
  const factor = 10 ** decimal;
  const digits = String(Math.round(Math.abs(value) * factor)).padStart(whole + decimal, '0');
  const swaps: number[] = [];
  for (let index = 0; index + 1 < digits.length; index++) {
    if (digits[index] === digits[index + 1]) continue;
    const swapped =
      digits.slice(0, index) + digits[index + 1] + digits[index] + digits.slice(index + 2);
    swaps.push((Math.sign(value) * Number(swapped)) / factor);
  }
  return swaps;
}

/** Returns the corrections of one reading for the mistakes that people make. Some may be invalid. */
export function listCommonCorrections(
  shot: ShotValues,
  field: ReadingField,
  { angleUnit }: Units,
): ReadingCorrection[] {
  const fullTurn = FULL_TURN[angleUnit];
  const corrections: ReadingCorrection[] = [];
  function add(kind: ReadingCorrection['kind'], value: number): void {
    corrections.push({ kind, field, value: roundReading(value) });
  }
  function reverseAzimuth(azimuth: number): number {
    return normalizeAzimuth(azimuth + fullTurn / 2, fullTurn);
  }

  if (field === 'azimuth') {
    add('compassEnd', reverseAzimuth(shot.azimuth));
    if (shot.backAzimuth !== undefined) add('backsightIsRight', reverseAzimuth(shot.backAzimuth));
  }
  if (field === 'inclination') {
    add('inclinationSign', -shot.inclination);
    if (shot.backInclination !== undefined) add('backsightIsRight', -shot.backInclination);
  }
  for (const value of listDigitSwaps(shot[field], field)) add('swappedDigits', value);
  for (const factor of DECIMAL_POINT_FACTORS) add('decimalPoint', shot[field] * factor);
  return corrections;
}

/** Returns the value of each reading that alone brings `shot` nearest to `target` (metres). */
export function fitReadings(
  shot: ShotValues,
  target: Vector,
  { lengthUnit, angleUnit, declination }: ReductionOptions,
): Record<ReadingField, number> {
  const fullTurn = FULL_TURN[angleUnit];
  const radiansPerUnit = (2 * Math.PI) / fullTurn;
  const declinationRadians = declination * RADIANS_PER_DEGREE;
  const azimuthRadians = shot.azimuth * radiansPerUnit + declinationRadians;
  const inclinationRadians = shot.inclination * radiansPerUnit;

  const aheadMetres = target.x * Math.sin(azimuthRadians) + target.y * Math.cos(azimuthRadians);
  const lengthMetres =
    aheadMetres * Math.cos(inclinationRadians) + target.z * Math.sin(inclinationRadians);
  const azimuth = (Math.atan2(target.x, target.y) - declinationRadians) / radiansPerUnit;
  const inclination = Math.atan2(target.z, Math.max(0, aheadMetres)) / radiansPerUnit;
  return {
    length: roundReading(lengthMetres / METRES_PER_UNIT[lengthUnit], DIGIT_COUNTS.length.decimal),
    // Rounding can reach the full turn, which is north again.
    azimuth:
      roundReading(normalizeAzimuth(azimuth, fullTurn), DIGIT_COUNTS.azimuth.decimal) % fullTurn,
    inclination: roundReading(inclination, DIGIT_COUNTS.inclination.decimal),
  };
}
