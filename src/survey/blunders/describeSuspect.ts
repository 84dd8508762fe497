import { isAboveTolerance } from '../loops';
import { formatNumber, formatPercent, formatSignedNumber } from '../numberText';
import type { Units } from '../types';
import { ANGLE_SYMBOL } from '../units';
import { DIGIT_COUNTS } from './corrections';
import type { ReadingField, Suspect } from './types';

export interface SuspectDescription {
  /** The shot and the reading in doubt, for example "A5 → A6 · length 8.50 m". */
  title: string;
  /** A conditional sentence: the finder cannot know that the shot is wrong. */
  explanation: string;
}

function formatReading(value: number, field: ReadingField, units: Units): string {
  const decimalCount = DIGIT_COUNTS[field].decimal;
  if (field === 'length') return `${formatNumber(value, decimalCount)} ${units.lengthUnit}`;
  const format = field === 'inclination' ? formatSignedNumber : formatNumber;
  return format(value, decimalCount) + ANGLE_SYMBOL[units.angleUnit];
}

function describeSubject({ shot, correction }: Suspect, units: Units): string {
  if (correction.kind === 'backwards') return 'direction';
  if (correction.kind === 'wrongTie') {
    return correction.field === 'fromName' ? 'From station' : 'To station';
  }
  return `${correction.field} ${formatReading(shot[correction.field], correction.field, units)}`;
}

function describeCondition({ shot, correction }: Suspect, units: Units): string {
  if (correction.kind === 'backwards') {
    return `it was entered backwards and really runs from ${shot.toName} to ${shot.fromName}`;
  }
  if (correction.kind === 'wrongTie') {
    const verb = correction.field === 'fromName' ? 'starts' : 'ends';
    return `it was tied to the wrong station and really ${verb} at ${correction.stationName}`;
  }
  const reading = formatReading(correction.value, correction.field, units);
  const conditions = {
    compassEnd: `the wrong end of the compass was read and it is ${reading}`,
    inclinationSign: `up and down were mixed up and it is ${reading}`,
    swappedDigits: `two digits were swapped and it is ${reading}`,
    decimalPoint: `the decimal point slipped and it is ${reading}`,
    backsightIsRight: `the backsight is the right one and it is ${reading}`,
    wrongReading: `it was misread and is about ${reading}`,
  };
  return conditions[correction.kind];
}

export function describeSuspect(
  suspect: Suspect,
  units: Units,
  closureTolPct: number,
): SuspectDescription {
  const { shot, correctedShotCount, closure } = suspect;
  const condition = describeCondition(suspect, units);
  const caveat = isAboveTolerance(closure.errorPct, closureTolPct) ? ', still above tolerance' : '';
  const repeatNote =
    correctedShotCount > 1 ? ` The leg was shot ${correctedShotCount} times: check each.` : '';
  return {
    title: `${shot.fromName} → ${shot.toName} · ${describeSubject(suspect, units)}`,
    explanation: `If ${condition}, this loop closes to ${formatPercent(closure.errorPct)}${caveat}.${repeatNote}`,
  };
}
