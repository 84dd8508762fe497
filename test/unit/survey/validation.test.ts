import { validateShot } from '../../../src/survey/validation';

const METRIC = { lengthUnit: 'm', angleUnit: 'deg' } as const;
const FEET_AND_GRADS = { lengthUnit: 'ft', angleUnit: 'grad' } as const;
const SHOT = { fromName: 'A0', toName: 'A1', length: 10, azimuth: 90, inclination: 0 };

test.each([
  { length: 500 },
  { azimuth: 0 },
  { azimuth: 359.99 },
  { inclination: -90 },
  { inclination: 90 },
  { toName: null },
  { toName: 'x'.repeat(40) },
])('accepts %j', (fields) => {
  expect(validateShot({ ...SHOT, ...fields }, METRIC)).toEqual({});
});

test.each([
  { length: 0 },
  { length: -1 },
  { length: 500.01 },
  { length: NaN },
  { azimuth: 360 },
  { azimuth: -1 },
  { inclination: 90.1 },
  { backAzimuth: 360 },
  { backInclination: -91 },
  { fromName: '' },
  { toName: '' },
  { toName: 'A0' },
  { toName: 'x'.repeat(41) },
])('rejects %j at that field', (fields) => {
  expect(Object.keys(validateShot({ ...SHOT, ...fields }, METRIC))).toEqual(Object.keys(fields));
});

test('accepts readings up to the physical limits in feet and grads', () => {
  const shot = { ...SHOT, length: 1640.4, azimuth: 399, inclination: -100 };

  expect(validateShot(shot, FEET_AND_GRADS)).toEqual({});
});

test('states the limits in the units of the survey', () => {
  const shot = { ...SHOT, length: 1641, azimuth: 400, inclination: 101 };

  expect(validateShot(shot, FEET_AND_GRADS)).toEqual({
    length: 'Length must be more than 0 and at most 1,640.4 ft',
    azimuth: 'Azimuth must be from 0 to less than 400',
    inclination: 'Inclination must be from −100 to 100',
  });
});
