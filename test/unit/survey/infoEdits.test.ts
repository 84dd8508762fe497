import * as fc from 'fast-check';

import { applyChange } from '../../../src/survey/change';
import { canKeepNumbers, planEditInfo, type UnitChangeMode } from '../../../src/survey/infoEdits';
import type { Survey, SurveyDetails } from '../../../src/survey/types';
import { validateShot } from '../../../src/survey/validation';
import { buildSketchPoint, buildSurvey, STRAIGHT_PASSAGE } from '../../support/builders';

const FEET_AND_GRADS = { lengthUnit: 'ft', angleUnit: 'grad' } as const;

function editInfo(
  survey: Survey,
  fields: Partial<SurveyDetails>,
  mode: UnitChangeMode = 'convert',
) {
  return applyChange(survey, planEditInfo(survey, { ...survey.info, ...fields }, mode));
}

function buildSketchedSurvey(view: 'plan' | 'elevation') {
  return {
    ...buildSurvey(STRAIGHT_PASSAGE),
    sketchPoints: [buildSketchPoint({ view, dx: 0, dy: 2 })],
  };
}

test('converts every reading, back readings included', () => {
  const survey = buildSurvey([
    ['A0', 'A1', 3.048, 90, -90, { backAzimuth: 270, backInclination: 45 }],
  ]);

  expect(editInfo(survey, FEET_AND_GRADS).shots[0]).toMatchObject({
    length: expect.closeTo(10, 12),
    azimuth: 100,
    inclination: -100,
    backAzimuth: 300,
    backInclination: 50,
  });
});

test('converts any valid shot to a valid one, there and back', () => {
  const readings = fc.tuple(
    fc.double({ min: 0.001, max: 500, noNaN: true }),
    fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true }),
    fc.double({ min: -90, max: 90, noNaN: true }),
  );
  fc.assert(
    fc.property(readings, (values) => {
      const converted = editInfo(buildSurvey([['A0', 'A1', ...values]]), FEET_AND_GRADS);
      const restored = editInfo(converted, { lengthUnit: 'm', angleUnit: 'deg' });

      expect(validateShot(converted.shots[0], converted.info)).toEqual({});
      expect(validateShot(restored.shots[0], restored.info)).toEqual({});
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('keeps the numbers on request', () => {
  const survey = buildSurvey(STRAIGHT_PASSAGE);

  expect(editInfo(survey, FEET_AND_GRADS, 'keepNumbers').shots).toBe(survey.shots);
});

test('cannot keep numbers that are invalid in the new unit', () => {
  const survey = buildSurvey([['A0', 'A1', 10, 380, 0]], { angleUnit: 'grad' });

  expect(canKeepNumbers(survey, { lengthUnit: 'm', angleUnit: 'deg' })).toBe(false);
});

test('leaves the sketch alone on a conversion', () => {
  const survey = buildSketchedSurvey('plan');

  expect(editInfo(survey, FEET_AND_GRADS).sketchPoints).toBe(survey.sketchPoints);
});

test('scales the sketch with a cave whose numbers turn out to be feet', () => {
  const survey = editInfo(buildSketchedSurvey('elevation'), { lengthUnit: 'ft' }, 'keepNumbers');

  expect(survey.sketchPoints[0].dy).toBeCloseTo(0.6096);
});

test('turns the plan sketch with the declination', () => {
  expect(editInfo(buildSketchedSurvey('plan'), { declination: 90 }).sketchPoints[0]).toMatchObject({
    dx: expect.closeTo(2),
    dy: expect.closeTo(0),
  });
});

test('leaves the elevation sketch alone on a change of declination', () => {
  const survey = buildSketchedSurvey('elevation');

  expect(editInfo(survey, { declination: 90 }).sketchPoints).toBe(survey.sketchPoints);
});

test('cannot keep numbers that would tilt a vertical shot with no azimuth', () => {
  const survey = buildSurvey([['A0', 'A1', 50, 0, -90]]);

  expect(canKeepNumbers(survey, { lengthUnit: 'm', angleUnit: 'grad' })).toBe(false);
});
