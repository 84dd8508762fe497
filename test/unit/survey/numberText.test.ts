import {
  formatCount,
  formatLength,
  formatNumber,
  formatSignedNumber,
  formatTrimmedNumber,
  parseDecimal,
} from '../../../src/survey/numberText';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 7 ', 7],
  ['.5', 0.5],
  ['5.', 5],
  ['−7.5', -7.5],
  ['+3', 3],
  ['-0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '-', '.', '12.5.1', '1,234.5', '1e3', '0x10', '12 m', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('groups thousands', () => {
  expect(formatNumber(1234567.891, 1)).toBe('1,234,567.9');
});

test('drops the sign of a value that rounds to zero', () => {
  expect(formatSignedNumber(-0.001, 2)).toBe('0.00');
});

test('signs both directions', () => {
  expect([formatSignedNumber(6, 1), formatSignedNumber(-4, 1)]).toEqual(['+6.0', '−4.0']);
});

test('trims trailing zeros to text that parses again', () => {
  expect(parseDecimal(formatTrimmedNumber(-1200.5, 4))).toBe(-1200.5);
});

test('shows a length in feet', () => {
  expect(formatLength(500, 'ft')).toBe('1,640.4 ft');
});

test('uses the singular for one', () => {
  expect([formatCount(1, 'loop'), formatCount(0, 'loop')]).toEqual(['1 loop', '0 loops']);
});
