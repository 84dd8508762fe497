import { type BacksightComparison, resolveReadings } from './backsights';
import { parseDraft, type ShotDraft } from './draft';
import { findTreePath, isAboveTolerance, measureClosure } from './loops';
import { findLeg } from './solver';
import type { Leg, Network, Station } from './networkTypes';
import {
  formatLength,
  formatNumber,
  formatPercent,
  formatTrimmedNumber,
  parseDecimal,
} from './numberText';
import { measureRepeatDisagreement } from './repeats';
import { resolveStationName } from './stationNames';
import type { ShotValues } from './types';
import { convertLength } from './units';
import type { ShotField } from './validation';
import { computeShotVector, type ReductionOptions } from './vectors';

/** A finding about a shot that is being typed. It never blocks the shot. */
export interface DraftCheck {
  level: 'info' | 'passed' | 'warning';
  message: string;
  /** The fields that a warning concerns. */
  fields?: readonly ShotField[];
}

function describeAgreement({ field, differenceDegrees }: BacksightComparison): string {
  const label = field === 'backAzimuth' ? 'azimuth' : 'inclination';
  return `${label} ${formatNumber(differenceDegrees, 1)}°`;
}

/** Compares each pair of forward and back readings that is complete, whatever the other fields hold. */
export function checkBacksight(draft: ShotDraft, options: ReductionOptions): DraftCheck | null {
  if (!draft.hasBacksight) {
    const hasHiddenReadings = draft.backAzimuth !== '' || draft.backInclination !== '';
    const message = 'Back is off, so the back readings will not be saved';
    return hasHiddenReadings ? { level: 'warning', message } : null;
  }

  const azimuth = parseDecimal(draft.azimuth);
  const inclination = parseDecimal(draft.inclination);
  const parseBackReading = (forward: number | null, text: string): number | undefined =>
    forward === null ? undefined : (parseDecimal(text) ?? undefined);
  const readings = {
    length: 0,
    azimuth: azimuth ?? 0,
    inclination: inclination ?? 0,
    backAzimuth: parseBackReading(azimuth, draft.backAzimuth),
    backInclination: parseBackReading(inclination, draft.backInclination),
  };
  const { warning, comparisons } = resolveReadings(readings, options.angleUnit, options);

  if (warning !== undefined) {
    const failures = comparisons.filter((comparison) => !comparison.isWithinTolerance);
    return { level: 'warning', message: warning, fields: failures.map(({ field }) => field) };
  }
  if (comparisons.length === 0) return null;
  const differences = comparisons.map(describeAgreement).join(', ');
  return { level: 'passed', message: `Backsight agrees: ${differences} off` };
}

/** Compares `values`, or only names the leg if it is null, with the shots of `leg`. */
export function checkRepeat(
  leg: Leg,
  values: ShotValues | null,
  options: ReductionOptions,
): DraftCheck {
  const message = `Repeats ${leg.from.name}–${leg.to.name}`;
  if (!values) return { level: 'info', message };
  const spreadMetres = measureRepeatDisagreement(leg, options, [...leg.shots, values]);
  if (spreadMetres === null) return { level: 'passed', message: `${message} and agrees` };
  const spread = formatLength(spreadMetres, options.lengthUnit, 2);
  return { level: 'warning', message: `${message} but ends ${spread} away` };
}

function checkLoop(
  [from, to]: [Station, Station],
  values: ShotValues | null,
  options: ReductionOptions,
  closureTolPct: number,
): DraftCheck {
  if (!values) return { level: 'info', message: `Closes a loop at ${to.name}` };
  const vector = computeShotVector(values, options);
  const { length, errorPct } = measureClosure(from, to, vector, findTreePath(to, from).legs);
  const lengthText = formatTrimmedNumber(convertLength(length, 'm', options.lengthUnit), 1);
  return {
    level: isAboveTolerance(errorPct, closureTolPct) ? 'warning' : 'passed',
    message: `Closes a loop: ${lengthText} ${options.lengthUnit}, ${formatPercent(errorPct)}`,
  };
}

/** Says how the draft would join `network`, unless it simply extends it. Needs only the names. */
export function checkConnection(
  draft: ShotDraft,
  network: Network,
  closureTolPct: number,
): DraftCheck | null {
  const fromName = resolveStationName(draft.fromName, network);
  const from = network.stationsByName.get(fromName);
  const to = draft.isSplay
    ? undefined
    : network.stationsByName.get(resolveStationName(draft.toName, network));
  if (network.stations.length === 0 || fromName === '') return null;

  if (from && to && from !== to) {
    const result = parseDraft(draft, network.options, network);
    const values = result.isValid ? result.values : null;
    const leg = findLeg(from, to);
    if (leg) return checkRepeat(leg, values, network.options);
    if (from.isConnected && to.isConnected) {
      return checkLoop([from, to], values, network.options, closureTolPct);
    }
  }
  if (from?.isConnected || to?.isConnected) return null;
  const message = `${fromName} is not connected to the survey yet`;
  return { level: 'warning', message, fields: ['fromName'] };
}
