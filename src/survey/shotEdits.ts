import { getNextOrder, type SurveyChange } from './change';
import type { Shot, ShotValues, Survey } from './types';

/** For example "shot A3–A4" or "splay from A3". */
export function describeShot({ fromName, toName }: ShotValues): string {
  return toName === null ? `splay from ${fromName}` : `shot ${fromName}–${toName}`;
}

export function planAddShot(
  survey: Survey,
  values: ShotValues,
  identity: Pick<Shot, 'id' | 'createdAt'>,
): SurveyChange {
  const shot: Shot = { ...identity, ...values, order: getNextOrder(survey.shots) };
  return { label: `add ${describeShot(shot)}`, shots: { before: [], after: [shot] } };
}

/** Returns `shot` with its names and readings replaced. A back reading absent from `values` is removed. */
export function replaceShotValues(shot: Shot, values: ShotValues): Shot {
  const updated = { ...shot };
  delete updated.backAzimuth;
  delete updated.backInclination;
  return { ...updated, ...values };
}

export function planEditShot(shot: Shot, values: ShotValues): SurveyChange {
  return {
    label: `edit ${describeShot(shot)}`,
    shots: { before: [shot], after: [replaceShotValues(shot, values)] },
  };
}

export function planDeleteShot(shot: Shot): SurveyChange {
  return { label: `delete ${describeShot(shot)}`, shots: { before: [shot], after: [] } };
}
