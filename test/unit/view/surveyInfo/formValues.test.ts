import {
  createFormValues,
  type FormValues,
  parseFormValues,
} from '../../../../src/view/surveyInfo/formValues';
import { buildSurvey } from '../../../support/builders';

function parseEdit(fields: Partial<FormValues>, declination = 0) {
  const { info } = buildSurvey([], { declination });
  return parseFormValues({ ...createFormValues(info), ...fields }, declination);
}

test('trims names', () => {
  expect(parseEdit({ name: ' Inlet ', caveName: ' Alder Pot ' }).details).toMatchObject({
    name: 'Inlet',
    caveName: 'Alder Pot',
  });
});

test('refuses a name of spaces', () => {
  expect(parseEdit({ name: '  ' })).toEqual({
    details: null,
    errors: { name: 'Name is required' },
  });
});

test.each(['caveName', 'instruments', 'notes'])('omits a blank %s', (field) => {
  expect(parseEdit({ [field]: ' \n' }).details).not.toHaveProperty(field);
});

test('reads one team member from each line that is not blank', () => {
  expect(parseEdit({ team: 'Book keeper \r\n\n Tape holder\n' }).details?.team).toEqual([
    'Book keeper',
    'Tape holder',
  ]);
});

test.each([
  ['1.5', 'east', 1.5],
  ['1,5', 'west', -1.5],
  ['180', 'west', -180],
  ['0', 'west', 0],
] as const)('reads a declination of %s %s as %d', (declination, declinationDirection, expected) => {
  expect(parseEdit({ declination, declinationDirection }).details?.declination).toBe(expected);
});

test.each(['', '-2', '180.1', '1.5.1', '2E', '1e1'])(
  'refuses a declination of "%s"',
  (declination) => {
    expect(parseEdit({ declination })).toEqual({
      details: null,
      errors: { declination: 'Enter 0 to 180, and choose East or West' },
    });
  },
);

test('keeps the precision of a declination that was not edited', () => {
  expect(parseEdit({ name: 'Inlet' }, -1.23456789).details?.declination).toBe(-1.23456789);
});
