import { formatNumber } from './numberText';
import { exceedsLimit } from './settings';
import type { AngleUnit, LengthUnit, ShotValues, Units } from './types';
import { convertLength, FULL_TURN } from './units';

const MAX_LENGTH_METRES = 500;
export const MAX_STATION_NAME_LENGTH = 40;
export const MAX_DECLINATION_DEGREES = 180;
export const MAX_SKETCH_OFFSET_METRES = 1_000_000;

export type ShotField = keyof ShotValues;
export type ShotErrors = Partial<Record<ShotField, string>>;

export const SHOT_FIELD_LABELS: Record<ShotField, string> = {
  fromName: 'From',
  toName: 'To',
  length: 'Length',
  azimuth: 'Azimuth',
  inclination: 'Inclination',
  backAzimuth: 'Back azimuth',
  backInclination: 'Back inclination',
};

// Each rule returns the rest of a sentence that starts with the field's label, or null if valid.

function checkStationName(name: string): string | null {
  if (name === '') return 'is required';
  if (name.length > MAX_STATION_NAME_LENGTH) {
    return `must be at most ${MAX_STATION_NAME_LENGTH} characters`;
  }
  return null;
}

function checkLength(length: number, lengthUnit: LengthUnit): string | null {
  const maxLength = convertLength(MAX_LENGTH_METRES, 'm', lengthUnit);
  if (length > 0 && !exceedsLimit(length, maxLength)) return null;
  const limit = formatNumber(maxLength, Number.isInteger(maxLength) ? 0 : 1);
  return `must be more than 0 and at most ${limit} ${lengthUnit}`;
}

function checkAzimuth(azimuth: number | undefined, angleUnit: AngleUnit): string | null {
  const fullTurn = FULL_TURN[angleUnit];
  if (azimuth === undefined || (azimuth >= 0 && azimuth < fullTurn)) return null;
  return `must be from 0 to less than ${fullTurn}`;
}

function checkInclination(inclination: number | undefined, angleUnit: AngleUnit): string | null {
  const rightAngle = FULL_TURN[angleUnit] / 4;
  if (inclination === undefined || Math.abs(inclination) <= rightAngle) return null;
  return `must be from −${rightAngle} to ${rightAngle}`;
}

function checkToName({ fromName, toName }: ShotValues): string | null {
  if (toName === null) return null;
  return checkStationName(toName) ?? (toName === fromName ? 'must differ from From' : null);
}

function addError(errors: ShotErrors, field: ShotField, problem: string | null): void {
  if (problem !== null) errors[field] = `${SHOT_FIELD_LABELS[field]} ${problem}`;
}

/** Returns a message for each invalid field, in entry order. Names must already be trimmed. */
export function validateShot(shot: ShotValues, { lengthUnit, angleUnit }: Units): ShotErrors {
  const errors: ShotErrors = {};
  addError(errors, 'fromName', checkStationName(shot.fromName));
  addError(errors, 'toName', checkToName(shot));
  addError(errors, 'length', checkLength(shot.length, lengthUnit));
  addError(errors, 'azimuth', checkAzimuth(shot.azimuth, angleUnit));
  addError(errors, 'inclination', checkInclination(shot.inclination, angleUnit));
  addError(errors, 'backAzimuth', checkAzimuth(shot.backAzimuth, angleUnit));
  addError(errors, 'backInclination', checkInclination(shot.backInclination, angleUnit));
  return errors;
}

export function getFirstError(errors: ShotErrors): string | undefined {
  return Object.values(errors)[0];
}
