import type { LengthUnit } from './types';
import { convertLength } from './units';

const MINUS_SIGN = '−';
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed decimal with a point or a comma. Returns null for anything else, blank included. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(MINUS_SIGN, '-').replace(',', '.');
  // Adding 0 turns negative zero into zero, which JSON and SQLite would do later.
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) + 0 : null;
}

/** Formats for display: fixed decimals, thousands separators and a typographic minus sign. */
export function formatNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Like `formatNumber`, with a plus sign on positive values. */
export function formatSignedNumber(value: number, decimalCount: number): string {
  const sign = Number(value.toFixed(decimalCount)) > 0 ? '+' : '';
  return sign + formatNumber(value, decimalCount);
}

/** Formats with no separators and no trailing zeros, so that `parseDecimal` reads the result. */
export function formatTrimmedNumber(value: number, maxDecimalCount: number): string {
  return String(Number(value.toFixed(maxDecimalCount))).replace('-', MINUS_SIGN);
}

/** Formats a distance in `lengthUnit`, for example "96.4 m". */
export function formatLength(metres: number, lengthUnit: LengthUnit, decimalCount = 1): string {
  return `${formatNumber(convertLength(metres, 'm', lengthUnit), decimalCount)} ${lengthUnit}`;
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent, 2)}%`;
}

/** Formats a count with a noun that has a regular plural, for example "12 stations". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count, 0)} ${noun}${count === 1 ? '' : 's'}`;
}
