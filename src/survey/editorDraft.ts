import { hasOmittedAzimuth } from './backsights';
import { offsetClosure } from './blunders/loopLegs';
import { createDraftFromShot, type DraftResult, parseDraft, type ShotDraft } from './draft';
import { checkRepeat, type DraftCheck } from './draftChecks';
import { getReadingFields } from './draftInput';
import { getLoops, isAboveTolerance, type Loop } from './loops';
import { findLeg } from './solver';
import type { Leg, Network } from './networkTypes';
import { formatPercent } from './numberText';
import { averageRepeats } from './repeats';
import { isReversal, replaceShotValues } from './shotEdits';
import type { AngleUnit, Shot, ShotValues } from './types';
import { subtractVectors } from './vectors';

/** Enough decimals for the text of a reading to parse back to the same number. */
const EXACT_DECIMAL_COUNT = 50;

/** An omitted azimuth is blank again, so that an edit to a non-vertical shot has to supply one. */
export function createEditorDraft(shot: Shot, angleUnit: AngleUnit): ShotDraft {
  const draft = createDraftFromShot(shot);
  return hasOmittedAzimuth(shot, angleUnit) ? { ...draft, azimuth: '' } : draft;
}

/** Like `parseDraft`, but a reading whose rounded text is unchanged keeps its value in `shot`. */
export function parseEditorDraft(draft: ShotDraft, shot: Shot, network: Network): DraftResult {
  const initialDraft = createDraftFromShot(shot);
  const exactDraft = { ...draft };
  for (const field of getReadingFields(true)) {
    const reading = shot[field];
    if (reading !== undefined && draft[field] === initialDraft[field]) {
      exactDraft[field] = reading.toFixed(EXACT_DECIMAL_COUNT);
    }
  }
  return parseDraft(exactDraft, network.options, network);
}

export function areShotValuesEqual(first: ShotValues, second: ShotValues): boolean {
  const fields = ['fromName', 'toName', ...getReadingFields(true)] as const;
  return fields.every((field) => first[field] === second[field]);
}

function findWorstLoop(leg: Leg, network: Network): Loop | undefined {
  return getLoops(network)
    .filter((loop) => loop.legs.includes(leg))
    .sort((first, second) => second.errorPct - first.errorPct)[0];
}

/** Returns the error of `loop`, in percent, if `leg` consisted of `shots`. */
function computeEditedErrorPct(loop: Loop, leg: Leg, shots: Shot[], network: Network): number {
  const edited = averageRepeats({ ...leg, shots }, network.options);
  const direction = loop.stations[loop.legs.indexOf(leg)] === leg.from ? 1 : -1;
  const offset = subtractVectors(edited.vector, leg.vector);
  return offsetClosure(loop, offset, direction, edited.lengthMetres - leg.lengthMetres).errorPct;
}

/** Says how `shot`, with `values`, would agree with its repeats and close the worst of its loops. */
export function checkEditedLeg(
  shot: Shot,
  values: ShotValues,
  network: Network,
  closureTolPct: number,
): DraftCheck[] {
  const from = network.stationsByName.get(shot.fromName);
  const to = shot.toName === null ? undefined : network.stationsByName.get(shot.toName);
  const leg = from && to && findLeg(from, to);
  const hasSameNames = values.fromName === shot.fromName && values.toName === shot.toName;
  if (!leg || !(hasSameNames || isReversal(shot, values))) return [];

  const checks: DraftCheck[] = [];
  const repeats = leg.shots.filter(({ id }) => id !== shot.id);
  if (repeats.length > 0) {
    checks.push(checkRepeat({ ...leg, shots: repeats }, values, network.options));
  }
  const loop = findWorstLoop(leg, network);
  if (loop) {
    const shots = repeats.concat(replaceShotValues(shot, values));
    const errorPct = computeEditedErrorPct(loop, leg, shots, network);
    const [saved, edited] = [loop.errorPct, errorPct].map(formatPercent);
    checks.push({
      level: isAboveTolerance(errorPct, closureTolPct) ? 'warning' : 'passed',
      message:
        saved === edited
          ? `In a loop that closes to ${saved}`
          : `Loop would close to ${edited} (now ${saved})`,
    });
  }
  return checks;
}
