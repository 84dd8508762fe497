/** Formats the shortest decimal that reads back as `value`, never in exponent form. */
export function formatDecimal(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;
  const [mantissa, exponentText] = Math.abs(value).toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  const magnitude =
    exponent < 0 ? `0.${'0'.repeat(-exponent - 1)}${digits}` : digits.padEnd(exponent + 1, '0');
  return value < 0 ? `-${magnitude}` : magnitude;
}

/** Like `formatDecimal`, after rounding to at most `maxDecimalCount` decimals. */
export function formatRounded(value: number, maxDecimalCount: number): string {
  const factor = 10 ** maxDecimalCount;
  return formatDecimal(Math.round(value * factor) / factor);
}

/**
 * Returns `text` as one line of valid Unicode. Line breaks and other control characters become a
 * space; unpaired surrogates and the two non-characters that XML forbids become U+FFFD.
 */
export function toSingleLine(text: string): string {
  return text
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .replace(/[\p{Cs}\uFFFE\uFFFF]/gu, '\uFFFD')
    .trim();
}

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}
