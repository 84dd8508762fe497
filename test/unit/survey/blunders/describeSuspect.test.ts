import { describeSuspect } from '../../../../src/survey/blunders/describeSuspect';
import type { Correction, Suspect } from '../../../../src/survey/blunders/types';
import type { Units } from '../../../../src/survey/types';
import { buildShots } from '../../../support/builders';

const METRIC: Units = { lengthUnit: 'm', angleUnit: 'deg' };
const SWAPPED_LENGTH: Correction = { kind: 'swappedDigits', field: 'length', value: 5.8 };
const COMPASS_END: Correction = { kind: 'compassEnd', field: 'azimuth', value: 7 };
const CLOSURE = { length: 50, misX: 0.15, misY: 0, misZ: 0, misTotal: 0.15, errorPct: 0.3 };

function buildSuspect(correction: Correction, fields?: Partial<Suspect>): Suspect {
  const [shot] = buildShots([['A5', 'A6', 8.5, 187, -3]]);
  return { shot, correction, correctedShotCount: 1, closure: CLOSURE, ...fields };
}

test.each<[Correction, string, string]>([
  [SWAPPED_LENGTH, 'length 8.50 m', 'two digits were swapped and it is 5.80 m'],
  [COMPASS_END, 'azimuth 187.0°', 'the wrong end of the compass was read and it is 7.0°'],
  [
    { kind: 'inclinationSign', field: 'inclination', value: 3 },
    'inclination −3.0°',
    'up and down were mixed up and it is +3.0°',
  ],
  [
    { kind: 'decimalPoint', field: 'length', value: 0.85 },
    'length 8.50 m',
    'the decimal point slipped and it is 0.85 m',
  ],
  [
    { kind: 'backsightIsRight', field: 'azimuth', value: 160 },
    'azimuth 187.0°',
    'the backsight is the right one and it is 160.0°',
  ],
  [
    { kind: 'wrongReading', field: 'length', value: 7.25 },
    'length 8.50 m',
    'it was misread and is about 7.25 m',
  ],
  [{ kind: 'backwards' }, 'direction', 'it was entered backwards and really runs from A6 to A5'],
  [
    { kind: 'wrongTie', field: 'toName', stationName: 'B2' },
    'To station',
    'it was tied to the wrong station and really ends at B2',
  ],
  [
    { kind: 'wrongTie', field: 'fromName', stationName: 'B2' },
    'From station',
    'it was tied to the wrong station and really starts at B2',
  ],
])('describes %j as a possibility', (correction, subject, condition) => {
  expect(describeSuspect(buildSuspect(correction), METRIC, 1)).toEqual({
    title: `A5 → A6 · ${subject}`,
    explanation: `If ${condition}, this loop closes to 0.30%.`,
  });
});

test("gives readings in the survey's units", () => {
  const units: Units = { lengthUnit: 'ft', angleUnit: 'grad' };

  expect(describeSuspect(buildSuspect(SWAPPED_LENGTH), units, 1).title).toContain('8.50 ft');
  expect(describeSuspect(buildSuspect(COMPASS_END), units, 1).title).toContain('187.0g');
});

test('says if the corrected loop would still be above tolerance', () => {
  const { explanation } = describeSuspect(buildSuspect(SWAPPED_LENGTH), METRIC, 0.2);

  expect(explanation).toContain('0.30%, still above tolerance.');
});

test('says if repeats need the same correction', () => {
  const suspect = buildSuspect(SWAPPED_LENGTH, { correctedShotCount: 3 });

  expect(describeSuspect(suspect, METRIC, 1).explanation).toContain('shot 3 times');
});
