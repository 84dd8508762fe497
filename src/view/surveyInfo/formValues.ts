import { formatTrimmedNumber, parseDecimal } from '../../survey/numberText';
import type { SurveyDetails, Units } from '../../survey/types';
import { MAX_DECLINATION_DEGREES } from '../../survey/validation';

/** The date-fns pattern of `SurveyDetails.date`. */
export const DATE_PATTERN = 'yyyy-MM-dd';
const DECLINATION_DECIMAL_COUNT = 4;

export type DeclinationDirection = 'east' | 'west';

/** `SurveyDetails` as the form shows it. */
export interface FormValues extends Units {
  name: string;
  caveName: string;
  date: string;
  /** One member a line. */
  team: string;
  instruments: string;
  /** Degrees, with no sign. */
  declination: string;
  declinationDirection: DeclinationDirection;
  notes: string;
}

export interface FormErrors {
  name?: string;
  declination?: string;
}

function formatDeclination(declination: number): string {
  return formatTrimmedNumber(Math.abs(declination), DECLINATION_DECIMAL_COUNT);
}

export function createFormValues(details: SurveyDetails): FormValues {
  return {
    name: details.name,
    caveName: details.caveName ?? '',
    date: details.date,
    team: details.team.join('\n'),
    instruments: details.instruments ?? '',
    declination: formatDeclination(details.declination),
    declinationDirection: details.declination < 0 ? 'west' : 'east',
    lengthUnit: details.lengthUnit,
    angleUnit: details.angleUnit,
    notes: details.notes ?? '',
  };
}

/** Returns signed degrees, or null if invalid. Unedited text keeps the precision of `initial`. */
function parseDeclination(values: FormValues, initial: number): number | null {
  const magnitude =
    values.declination === formatDeclination(initial)
      ? Math.abs(initial)
      : parseDecimal(values.declination);
  if (magnitude === null || magnitude < 0 || magnitude > MAX_DECLINATION_DEGREES) return null;
  return values.declinationDirection === 'west' && magnitude > 0 ? -magnitude : magnitude;
}

/** `details` is null if there are `errors`. Text is trimmed, and blank optional fields omitted. */
export function parseFormValues(
  values: FormValues,
  initialDeclination: number,
): { details: SurveyDetails | null; errors: FormErrors } {
  const name = values.name.trim();
  const declination = parseDeclination(values, initialDeclination);

  const errors: FormErrors = {};
  if (name === '') errors.name = 'Name is required';
  if (declination === null) {
    errors.declination = `Enter 0 to ${MAX_DECLINATION_DEGREES}, and choose East or West`;
  }
  if (name === '' || declination === null) return { details: null, errors };

  const { date, lengthUnit, angleUnit } = values;
  const team = values.team
    .split('\n')
    .map((member) => member.trim())
    .filter((member) => member !== '');
  const details: SurveyDetails = { name, date, team, declination, lengthUnit, angleUnit };
  for (const field of ['caveName', 'instruments', 'notes'] as const) {
    const text = values[field].trim();
    if (text !== '') details[field] = text;
  }
  return { details, errors };
}
