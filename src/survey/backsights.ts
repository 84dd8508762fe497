import { formatNumber, formatTrimmedNumber } from './numberText';
import { exceedsLimit } from './settings';
import type { AngleUnit, BacksightTolerances, Readings } from './types';
import { convertAngle, FULL_TURN, isVertical, normalizeAzimuth } from './units';

/** How far a back reading lies from its forward reading. */
export interface BacksightComparison {
  field: 'backAzimuth' | 'backInclination';
  differenceDegrees: number;
  toleranceDegrees: number;
  isWithinTolerance: boolean;
}

/** The angles that the app uses for a shot, in the survey's angle unit. */
export interface ResolvedReadings {
  azimuth: number;
  inclination: number;
  status: 'ok' | 'warning';
  warning?: string;
  /** One entry for each back reading that was compared. */
  comparisons: readonly BacksightComparison[];
}

const NO_COMPARISONS: readonly BacksightComparison[] = [];

export function hasBacksight(readings: Readings): boolean {
  return readings.backAzimuth !== undefined || readings.backInclination !== undefined;
}

/** True for a vertical shot with the azimuth that a blank is stored as. */
export function hasOmittedAzimuth(readings: Readings, angleUnit: AngleUnit): boolean {
  return readings.azimuth === 0 && isVertical(readings.inclination, angleUnit);
}

/** Returns the signed shortest turn from azimuth `from` to azimuth `to`. */
function getAzimuthTurn(from: number, to: number, fullTurn: number): number {
  return normalizeAzimuth(to - from + fullTurn / 2, fullTurn) - fullTurn / 2;
}

/** For example "Back azimuth is 5.0° off". Shows a second decimal where one would hide the excess. */
export function describeBacksightDifference(comparison: BacksightComparison): string {
  const { field, differenceDegrees, toleranceDegrees, isWithinTolerance } = comparison;
  const isMarginal = !isWithinTolerance && differenceDegrees - toleranceDegrees < 0.05;
  const label = field === 'backAzimuth' ? 'Back azimuth' : 'Back inclination';
  return `${label} is ${formatNumber(differenceDegrees, isMarginal ? 2 : 1)}° off`;
}

function describeWarning(comparison: BacksightComparison): string {
  const limit = formatTrimmedNumber(comparison.toleranceDegrees, 2);
  return `${describeBacksightDifference(comparison)} (limit ${limit}°)`;
}

/**
 * Averages forward and back readings that agree. If either pair differs by more than its tolerance,
 * both forward readings are used. This is the only source of a shot's `status` and `warning`.
 */
export function resolveReadings(
  readings: Readings,
  angleUnit: AngleUnit,
  tolerances: BacksightTolerances,
): ResolvedReadings {
  const { azimuth, inclination, backAzimuth, backInclination } = readings;
  if (!hasBacksight(readings)) {
    return { azimuth, inclination, status: 'ok', comparisons: NO_COMPARISONS };
  }

  const fullTurn = FULL_TURN[angleUnit];
  const comparisons: BacksightComparison[] = [];
  function compare(field: BacksightComparison['field'], difference: number, limit: number): void {
    const differenceDegrees = convertAngle(Math.abs(difference), angleUnit, 'deg');
    const isWithinTolerance = !exceedsLimit(differenceDegrees, limit);
    comparisons.push({ field, differenceDegrees, toleranceDegrees: limit, isWithinTolerance });
  }

  let azimuthDifference = 0;
  if (backAzimuth !== undefined && !isVertical(inclination, angleUnit)) {
    azimuthDifference = getAzimuthTurn(azimuth, backAzimuth + fullTurn / 2, fullTurn);
    compare('backAzimuth', azimuthDifference, tolerances.azTol);
  }
  let inclinationDifference = 0;
  if (backInclination !== undefined) {
    inclinationDifference = -backInclination - inclination;
    compare('backInclination', inclinationDifference, tolerances.incTol);
  }

  const failures = comparisons.filter((comparison) => !comparison.isWithinTolerance);
  if (failures.length > 0) {
    const warning = failures.map(describeWarning).join('. ');
    return { azimuth, inclination, status: 'warning', warning, comparisons };
  }
  // Any tilt would send a shot whose azimuth was never read to the north.
  if (hasOmittedAzimuth(readings, angleUnit)) {
    return { azimuth, inclination, status: 'ok', comparisons };
  }
  return {
    azimuth: normalizeAzimuth(azimuth + azimuthDifference / 2, fullTurn),
    inclination: inclination + inclinationDifference / 2,
    status: 'ok',
    comparisons,
  };
}
