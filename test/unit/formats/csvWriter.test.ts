import { writeCsv } from '../../../src/formats/csvWriter';
import { buildSurvey, type ShotRow } from '../../support/builders';

function writeRow(row: ShotRow) {
  return writeCsv(buildSurvey([row])).replace(/^.*\r\n|\r\n$/g, '');
}

test('writes only the header for an empty survey', () => {
  expect(writeCsv(buildSurvey())).toBe(
    'from,to,length,azimuth,inclination,backAzimuth,backInclination\r\n',
  );
});

test('writes readings as entered, not averaged', () => {
  const row = writeRow(['A0', 'A1', 10, 45, 5, { backAzimuth: 226, backInclination: -5 }]);

  expect(row).toBe('A0,A1,10,45,5,226,-5');
});

test('leaves absent values blank', () => {
  expect(writeRow(['A0', null, 2.5, 0, 0, { backInclination: 0 }])).toBe('A0,,2.5,0,0,,0');
});

test('quotes names that contain a comma, a quote or a line break', () => {
  expect(writeRow(['a,"b"', 'c\nd', 1, 0, 0])).toBe('"a,""b""","c\nd",1,0,0,,');
});

test.each(['=1+1', '+1', '-1', '@A'])('keeps the name %s as text in a spreadsheet', (name) => {
  expect(writeRow([name, 'A1', 1, 0, -3])).toBe(`'${name},A1,1,0,-3,,`);
});

test('writes a tiny reading without an exponent', () => {
  expect(writeRow(['A0', 'A1', 1, 0, 1e-7])).toBe('A0,A1,1,0,0.0000001,,');
});
