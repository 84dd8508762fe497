import type { SurveyChange } from './change';
import { findReachedStation } from './network';
import type { Network } from './networkTypes';
import { formatTrimmedNumber, parseDecimal } from './numberText';
import { resolveStationName, suggestStationName } from './stationNames';
import type { Readings, Shot, ShotValues, Units } from './types';
import { isVertical } from './units';
import {
  getFirstError,
  SHOT_FIELD_LABELS,
  type ShotErrors,
  type ShotField,
  validateShot,
} from './validation';

/** A shot as it is being typed. */
export interface ShotDraft extends Record<ShotField, string> {
  /** While true, `toName` is kept for the next leg and is not part of the shot. */
  isSplay: boolean;
  /** While false, the back readings are not part of the shot. */
  hasBacksight: boolean;
  /** True if the shot is read from the new station back to the known one. */
  isSwapped: boolean;
}

export type DraftResult =
  { isValid: true; values: ShotValues } | { isValid: false; errors: ShotErrors };

const BLANK_READINGS: Record<keyof Readings, string> = {
  length: '',
  azimuth: '',
  inclination: '',
  backAzimuth: '',
  backInclination: '',
};

const FIRST_DRAFT: ShotDraft = {
  ...BLANK_READINGS,
  fromName: 'A0',
  toName: 'A1',
  isSplay: false,
  hasBacksight: false,
  isSwapped: false,
};

/** Enough for any instrument; hides the long fractions that a unit conversion leaves. */
const DRAFT_DECIMAL_COUNT = 4;

/** Returns the names for a new leg that starts at `stationName`. */
export function getNamesFrom(
  stationName: string,
  network: Network,
): Pick<ShotDraft, 'fromName' | 'toName' | 'isSwapped'> {
  const toName = suggestStationName(stationName, network);
  return { fromName: stationName, toName, isSwapped: false };
}

/** Returns a blank draft that continues from the last shot. */
export function createDraft(shots: readonly Shot[], network: Network): ShotDraft {
  const lastShot = shots.at(-1);
  if (!lastShot) return FIRST_DRAFT;
  const stationName =
    findReachedStation(network, lastShot)?.name ?? lastShot.toName ?? lastShot.fromName;
  return { ...FIRST_DRAFT, ...getNamesFrom(stationName, network) };
}

export function createDraftFromShot(shot: ShotValues): ShotDraft {
  const format = (reading?: number): string =>
    reading === undefined ? '' : formatTrimmedNumber(reading, DRAFT_DECIMAL_COUNT);
  return {
    fromName: shot.fromName,
    toName: shot.toName ?? '',
    length: format(shot.length),
    azimuth: format(shot.azimuth),
    inclination: format(shot.inclination),
    backAzimuth: format(shot.backAzimuth),
    backInclination: format(shot.backInclination),
    isSplay: shot.toName === null,
    hasBacksight: shot.backAzimuth !== undefined || shot.backInclination !== undefined,
    isSwapped: false,
  };
}

export function swapDraftNames(draft: ShotDraft): ShotDraft {
  return { ...draft, fromName: draft.toName, toName: draft.fromName, isSwapped: !draft.isSwapped };
}

/** Returns the draft that follows `draft` once `values` is added. `network` includes that shot. */
export function advanceDraft(draft: ShotDraft, values: ShotValues, network: Network): ShotDraft {
  if (values.toName === null) return { ...draft, ...BLANK_READINGS };
  const stationName = draft.isSwapped ? values.fromName : values.toName;
  return { ...draft, ...BLANK_READINGS, ...getNamesFrom(stationName, network) };
}

/** Returns the name that an edit gave to the removed station, or the other end of its deleted shot. */
function findSubstituteName(removedName: string, { shots }: SurveyChange): string | undefined {
  const shot = shots?.before.find((row) => [row.fromName, row.toName].includes(removedName));
  if (!shot) return undefined;
  const isAtStart = shot.fromName === removedName;
  const edited = shots?.after.find(({ id }) => id === shot.id);
  if (edited) return isAtStart ? edited.fromName : (edited.toName ?? edited.fromName);
  return isAtStart ? (shot.toName ?? undefined) : shot.fromName;
}

/** Updates the draft's names if `change` renamed one of its stations or removed its known station. */
export function followStationChanges(
  draft: ShotDraft,
  change: SurveyChange,
  before: Network,
  after: { shots: readonly Shot[]; network: Network },
): ShotDraft {
  const { rename } = change;
  const isInAfter = (name: string): boolean => after.network.stationsByName.has(name);
  // Undoing a merge renames only some shots of a station, which therefore keeps its name.
  const getNewName = (name: string): string =>
    name === rename?.before && !isInAfter(name) ? rename.after : name;
  const fromName = getNewName(draft.fromName);
  const toName = getNewName(draft.toName);
  const knownName = draft.isSwapped ? toName : fromName;
  const newName = draft.isSwapped ? fromName : toName;
  const isInBefore = (name: string): boolean => before.stationsByName.has(name);

  if (isInBefore(knownName) && !isInAfter(knownName)) {
    const substitute = findSubstituteName(knownName, change);
    const names =
      substitute !== undefined && isInAfter(substitute)
        ? getNamesFrom(substitute, after.network)
        : createDraft(after.shots, after.network);
    return { ...draft, fromName: names.fromName, toName: names.toName, isSwapped: false };
  }
  // A pending name that the change has just used would turn the next shot into a repeat or a tie.
  const wasNamePending = !isInBefore(draft.isSwapped ? draft.fromName : draft.toName);
  if (wasNamePending && isInAfter(newName)) {
    return { ...draft, ...getNamesFrom(knownName, after.network) };
  }
  const isUnchanged = fromName === draft.fromName && toName === draft.toName;
  return isUnchanged ? draft : { ...draft, fromName, toName };
}

/** Parses and validates a draft. A blank is never zero, except the azimuth of a vertical shot. */
export function parseDraft(draft: ShotDraft, units: Units, network: Network): DraftResult {
  const textErrors: ShotErrors = {};
  const isBlank = (field: keyof Readings): boolean => draft[field].trim() === '';
  function parseReading(field: keyof Readings): number {
    const reading = parseDecimal(draft[field]);
    if (reading !== null) return reading;
    const problem = isBlank(field) ? 'is required' : 'is not a number';
    textErrors[field] = `${SHOT_FIELD_LABELS[field]} ${problem}`;
    return NaN;
  }

  const inclination = parseReading('inclination');
  const isAzimuthOmitted = isBlank('azimuth') && isVertical(inclination, units.angleUnit);
  const values: ShotValues = {
    fromName: resolveStationName(draft.fromName, network),
    toName: draft.isSplay ? null : resolveStationName(draft.toName, network),
    length: parseReading('length'),
    azimuth: isAzimuthOmitted ? 0 : parseReading('azimuth'),
    inclination,
  };
  for (const field of ['backAzimuth', 'backInclination'] as const) {
    if (draft.hasBacksight && !isBlank(field)) values[field] = parseReading(field);
  }

  const errors = { ...validateShot(values, units), ...textErrors };
  return getFirstError(errors) === undefined
    ? { isValid: true, values }
    : { isValid: false, errors };
}
