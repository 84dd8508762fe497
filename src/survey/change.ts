import type { Row, Shot, SketchLine, SketchPoint, Survey, SurveyInfo } from './types';

/** Rows that leave and enter a collection. An updated row is in both lists, under one id. */
export interface RowChange<T extends Row> {
  before: readonly T[];
  after: readonly T[];
}

/** One user action: one undo step and one transaction. */
export interface SurveyChange {
  /** Completes "Undid: …", for example "add shot A3–A4". */
  label: string;
  info?: { before: SurveyInfo; after: SurveyInfo };
  shots?: RowChange<Shot>;
  sketchLines?: RowChange<SketchLine>;
  sketchPoints?: RowChange<SketchPoint>;
  /** Present if the change renames a station everywhere. */
  rename?: { before: string; after: string };
}

export function getNextOrder(rows: readonly Row[]): number {
  return rows.length === 0 ? 0 : rows[rows.length - 1].order + 1;
}

/** Returns the change made by `update`, which returns the row itself to leave it unchanged. */
export function updateRows<T extends Row>(rows: readonly T[], update: (row: T) => T): RowChange<T> {
  const before: T[] = [];
  const after: T[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    const updated = update(row);
    if (updated !== row) {
      before.push(row);
      after.push(updated);
    }
  }
  return { before, after };
}

/** Returns the index of the first row whose `order` is at least `order`. */
function findOrderIndex(rows: readonly Row[], order: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (rows[middle].order < order) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the rows of `change.before` that `change.after` does not replace. */
export function getRemovedRows<T extends Row>({ before, after }: RowChange<T>): T[] {
  const keptIds = new Set(after.map((row) => row.id));
  return before.filter((row) => !keptIds.has(row.id));
}

function isEmpty(change: RowChange<Row>): boolean {
  return change.before.length === 0 && change.after.length === 0;
}

/** An update must keep the row's `order`. An untouched collection keeps its identity. */
function applyRowChange<T extends Row>(rows: readonly T[], change?: RowChange<T>): readonly T[] {
  if (!change || isEmpty(change)) return rows;
  const result = rows.slice();
  for (const row of getRemovedRows(change)) result.splice(findOrderIndex(result, row.order), 1);
  for (const row of change.after) {
    const index = findOrderIndex(result, row.order);
    if (result[index]?.id === row.id) result[index] = row;
    else result.splice(index, 0, row);
  }
  return result;
}

export function applyChange(survey: Survey, change: SurveyChange): Survey {
  return {
    info: change.info?.after ?? survey.info,
    shots: applyRowChange(survey.shots, change.shots),
    sketchLines: applyRowChange(survey.sketchLines, change.sketchLines),
    sketchPoints: applyRowChange(survey.sketchPoints, change.sketchPoints),
  };
}

function invertPair<T>(pair?: { before: T; after: T }): { before: T; after: T } | undefined {
  return pair && { before: pair.after, after: pair.before };
}

export function invertChange(change: SurveyChange): SurveyChange {
  return {
    label: change.label,
    info: invertPair(change.info),
    shots: invertPair(change.shots),
    sketchLines: invertPair(change.sketchLines),
    sketchPoints: invertPair(change.sketchPoints),
    rename: invertPair(change.rename),
  };
}

/** Returns one change with the effect of `first` followed by `second`. */
export function composeRowChanges<T extends Row>(
  first: RowChange<T> | undefined,
  second: RowChange<T>,
): RowChange<T> {
  if (!first) return second;
  const firstAfterIds = new Set(first.after.map((row) => row.id));
  const secondBeforeIds = new Set(second.before.map((row) => row.id));
  return {
    before: first.before.concat(second.before.filter((row) => !firstAfterIds.has(row.id))),
    after: first.after.filter((row) => !secondBeforeIds.has(row.id)).concat(second.after),
  };
}
