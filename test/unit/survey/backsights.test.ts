import { resolveReadings } from '../../../src/survey/backsights';
import { DEFAULT_SETTINGS } from '../../../src/survey/settings';
import type { AngleUnit, Readings } from '../../../src/survey/types';

function resolve(fields: Partial<Readings>, angleUnit: AngleUnit = 'deg') {
  const readings = { length: 10, azimuth: 45, inclination: 5, ...fields };
  return resolveReadings(readings, angleUnit, DEFAULT_SETTINGS);
}

test('acceptance 3: averages a backsight within tolerance', () => {
  expect(resolve({ backAzimuth: 226, backInclination: -5 })).toMatchObject({
    status: 'ok',
    azimuth: 45.5,
    inclination: 5,
  });
});

test('acceptance 4: warns of a backsight beyond tolerance', () => {
  expect(resolve({ backAzimuth: 230 })).toMatchObject({
    status: 'warning',
    warning: 'Back azimuth is 5.0° off (limit 2°)',
  });
});

test('uses both forward readings when only one back reading disagrees', () => {
  expect(resolve({ backAzimuth: 226, backInclination: 5 })).toMatchObject({
    azimuth: 45,
    inclination: 5,
  });
});

test('averages across north', () => {
  expect(resolve({ azimuth: 359, backAzimuth: 181 }).azimuth).toBeCloseTo(0);
});

test('averages a back inclination that has no back azimuth', () => {
  expect(resolve({ backInclination: -6 })).toMatchObject({ azimuth: 45, inclination: 5.5 });
});

test('passes a difference equal to the tolerance despite floating-point noise', () => {
  expect(resolve({ inclination: 2.1, backInclination: -4.1 + -1e-13 }).status).toBe('ok');
});

test('shows a second decimal where one would hide the excess', () => {
  expect(resolve({ backAzimuth: 227.02 }).warning).toContain('2.02°');
});

test('does not compare the azimuths of a vertical shot', () => {
  expect(resolve({ azimuth: 0, inclination: -90, backAzimuth: 77 }).status).toBe('ok');
});

test('reverses by 200 grads and applies the tolerance in degrees', () => {
  const resolved = resolve({ azimuth: 50, backAzimuth: 252.2 }, 'grad');

  expect(resolved.status).toBe('ok');
  expect(resolved.azimuth).toBeCloseTo(51.1);
});

test('follows the tolerances it is given', () => {
  const readings = { length: 10, azimuth: 45, inclination: 0, backAzimuth: 230 };

  expect(resolveReadings(readings, 'deg', { azTol: 5, incTol: 2 }).status).toBe('ok');
});

test('does not tilt a vertical shot whose azimuth was not read', () => {
  expect(resolve({ azimuth: 0, inclination: -90, backInclination: 88 }).inclination).toBe(-90);
});
