import { getExportFileName } from '../../../src/formats/fileNames';
import { formatDecimal, formatRounded, toSingleLine } from '../../../src/formats/text';

test.each([
  [12.5, '12.5'],
  [-0, '0'],
  [1e-7, '0.0000001'],
  [-1.25e-9, '-0.00000000125'],
  [1.5e21, '1500000000000000000000'],
])('formats %d without an exponent', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test('rounds floating-point noise to an unsigned zero', () => {
  expect(formatRounded(-6e-16, 3)).toBe('0');
});

test('turns control characters into a space', () => {
  expect(toSingleLine('one\r\ntwo\u0000three')).toBe('one two three');
});

test('replaces an unpaired surrogate and keeps a pair', () => {
  expect(toSingleLine('\ud83e 🦇')).toBe('\uFFFD 🦇');
});

test.each([
  ['Upper series', 'transfer', 'upper-series.survey.json'],
  ['Upper series', 'svg', 'upper-series-elevation.svg'],
  ['../Żabia: #1?', 'therion', 'żabia-1.th'],
  ['🦇', 'csv', 'survey.csv'],
  ['x'.repeat(300), 'csv', `${'x'.repeat(50)}.csv`],
] as const)('names the file of survey %#', (surveyName, format, expected) => {
  expect(getExportFileName(surveyName, format, 'elevation')).toBe(expected);
});
