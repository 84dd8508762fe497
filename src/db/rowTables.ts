import { getRemovedRows, type RowChange } from '../survey/change';
import type { Row, SketchLine } from '../survey/types';
import type { SqlConnection } from './connection';
import { encodeLine } from './lineEncoding';
import type { SurveyRows } from './repository';

export type Collection = keyof SurveyRows;

const TABLE_NAMES: Record<Collection, string> = {
  shots: 'shots',
  sketchLines: 'sketch_lines',
  sketchPoints: 'sketch_points',
};

export const COLLECTIONS = Object.keys(TABLE_NAMES) as Collection[];

/** Reads a collection as one JSON array, which crosses from native code once and parses at once. */
export async function readRows<T extends Row>(
  connection: SqlConnection,
  collection: Collection,
  surveyId: string,
): Promise<T[]> {
  const [{ json }] = await connection.getAllAsync<{ json: string }>(
    `SELECT '[' || coalesce(group_concat(data, ',' ORDER BY entry_order), '') || ']' AS json
     FROM ${TABLE_NAMES[collection]} WHERE survey_id = ?`,
    [surveyId],
  );
  return JSON.parse(json);
}

function encodeRows(collection: Collection, rows: readonly Row[]): readonly Row[] {
  return collection === 'sketchLines' ? (rows as SketchLine[]).map(encodeLine) : rows;
}

/** Writes a change in at most two statements, whatever the number of rows. */
export async function writeRows(
  connection: SqlConnection,
  collection: Collection,
  surveyId: string,
  change: RowChange<Row>,
): Promise<void> {
  const removedOrders = getRemovedRows(change).map((row) => row.order);
  if (removedOrders.length > 0) {
    await connection.runAsync(
      `DELETE FROM ${TABLE_NAMES[collection]}
       WHERE survey_id = ? AND entry_order IN (SELECT value FROM json_each(?))`,
      [surveyId, JSON.stringify(removedOrders)],
    );
  }
  if (change.after.length > 0) {
    // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
    await connection.runAsync(
      `INSERT INTO ${TABLE_NAMES[collection]} (survey_id, entry_order, data)
       SELECT ?, value ->> 'order', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [surveyId, JSON.stringify(encodeRows(collection, change.after))],
    );
  }
}
