import { applyChange, getNextOrder, type SurveyChange } from './change';
import { getNetwork } from './network';
import type { BacksightTolerances, Shot, ShotValues, Survey } from './types';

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

/** True if `values` has the names of `shot` exchanged, which turns its vector round. */
export function isReversal(shot: ShotValues, values: ShotValues): boolean {
  return values.fromName === shot.toName && values.toName === shot.fromName;
}

export function planEditShot(shot: Shot, values: ShotValues): SurveyChange {
  return {
    label: `${isReversal(shot, values) ? 'reverse' : 'edit'} ${describeShot(shot)}`,
    shots: { before: [shot], after: [replaceShotValues(shot, values)] },
  };
}

export function planDeleteShot(shot: Shot): SurveyChange {
  return { label: `delete ${describeShot(shot)}`, shots: { before: [shot], after: [] } };
}

/** Counts the stations that are on the map now, and that `change` would keep but disconnect. */
export function countDisconnectedStations(
  survey: Survey,
  change: SurveyChange,
  tolerances: BacksightTolerances,
): number {
  const { stationsByName } = getNetwork(applyChange(survey, change), tolerances);
  return getNetwork(survey, tolerances).connectedStations.filter(
    ({ name }) => stationsByName.get(name)?.isConnected === false,
  ).length;
}
