import { updateSketch } from './anchoring';
import { type SurveyChange, updateRows } from './change';
import { isReversal, replaceShotValues } from './shotEdits';
import type { Shot, ShotValues, Survey } from './types';

export type NameChange = NonNullable<SurveyChange['rename']>;

export type RenamePlan =
  | { outcome: 'rename' | 'merge'; change: SurveyChange }
  /** `blockingShot` joins the two stations, so a merge would make its From equal to its To. */
  | { outcome: 'refused'; blockingShot: Shot };

/** Returns the names of `shot` that `values` replaces. A reversal or a Splay toggle replaces none. */
export function getNameChanges(shot: ShotValues, values: ShotValues): NameChange[] {
  if (isReversal(shot, values)) return [];
  return (['fromName', 'toName'] as const).flatMap((field) => {
    const before = shot[field];
    const after = values[field];
    return before === null || after === null || before === after ? [] : [{ before, after }];
  });
}

export function isShotAtStation(shot: ShotValues, stationName: string): boolean {
  return shot.fromName === stationName || shot.toName === stationName;
}

/** Plans one change that gives `editedShot` its `values`, and applies `rename` to everything else. */
export function planStationRename(
  survey: Survey,
  editedShot: Shot,
  values: ShotValues,
  rename: NameChange,
): RenamePlan {
  const { before, after } = rename;
  const blockingShot = survey.shots.find(
    (shot) =>
      shot.id !== editedShot.id && isShotAtStation(shot, before) && isShotAtStation(shot, after),
  );
  if (blockingShot) return { outcome: 'refused', blockingShot };

  const shots = updateRows(survey.shots, (shot) => {
    if (shot.id === editedShot.id) return replaceShotValues(shot, values);
    if (shot.fromName === before) return { ...shot, fromName: after };
    return shot.toName === before ? { ...shot, toName: after } : shot;
  });
  const sketchChange = updateSketch(survey, (element) =>
    element.anchorStation === before ? { ...element, anchorStation: after } : element,
  );
  const isMerge = survey.shots.some((shot) => isShotAtStation(shot, after));
  const label = isMerge ? `merge ${before} into ${after}` : `rename ${before} to ${after}`;
  return {
    outcome: isMerge ? 'merge' : 'rename',
    change: { label, rename, shots, ...sketchChange },
  };
}
