import type { OpenConnection, SqlConnection } from './connection';
import { decodeLine, type StoredLine } from './lineEncoding';
import { prepareDatabase } from './migrations';
import type { SurveyHeader, SurveyRepository } from './repository';
import { COLLECTIONS, readRows, writeRows } from './rowTables';

async function writeHeader(connection: SqlConnection, header: SurveyHeader): Promise<void> {
  const { info, draft, summary, exportedVersion } = header;
  // An upsert, because replacing the row would cascade to the survey's shots.
  await connection.runAsync(
    `INSERT INTO surveys (id, info, draft, summary, exported_version) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET info = excluded.info, draft = excluded.draft,
       summary = excluded.summary, exported_version = excluded.exported_version`,
    [
      info.id,
      JSON.stringify(info),
      JSON.stringify(draft),
      JSON.stringify(summary),
      exportedVersion,
    ],
  );
}

async function deleteSurveyRows(connection: SqlConnection, surveyId: string): Promise<void> {
  await connection.runAsync('DELETE FROM surveys WHERE id = ?', [surveyId]);
}

function ignoreOutcome(): void {}

export function createSqliteRepository(openConnection: OpenConnection): SurveyRepository {
  let currentConnection: SqlConnection | null = null;
  let lastTask: Promise<void> = Promise.resolve();

  /** Runs tasks one at a time: an open transaction would absorb any concurrent statement. */
  function serialize<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    // The chain must neither reject nor keep a loaded survey in memory.
    lastTask = result.then(ignoreOutcome, ignoreOutcome);
    return result;
  }

  function runTask<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T> {
    return serialize(() => {
      if (!currentConnection) throw new Error('The database is not open');
      return task(currentConnection);
    });
  }

  function runTransaction(task: (connection: SqlConnection) => Promise<unknown>): Promise<void> {
    return runTask((connection) =>
      connection.withTransactionAsync(async () => {
        await task(connection);
      }),
    );
  }

  return {
    open: () =>
      serialize(async () => {
        // The connection being replaced may be broken, so a failure to close it is expected.
        await currentConnection?.closeAsync().catch(ignoreOutcome);
        currentConnection = null;
        const connection = await openConnection();
        try {
          await prepareDatabase(connection);
        } catch (error) {
          await connection.closeAsync();
          throw error;
        }
        currentConnection = connection;
      }),

    loadSettings: () =>
      runTask(async (connection) => {
        const rows = await connection.getAllAsync<{ data: string }>(
          'SELECT data FROM settings',
          [],
        );
        return rows.length > 0 ? JSON.parse(rows[0].data) : null;
      }),

    saveSettings: (settings) =>
      runTransaction((connection) =>
        connection.runAsync(
          'INSERT INTO settings VALUES (1, ?) ON CONFLICT DO UPDATE SET data = excluded.data',
          [JSON.stringify(settings)],
        ),
      ),

    listSurveys: () =>
      runTask(async (connection) => {
        const rows = await connection.getAllAsync<{
          info: string;
          summary: string;
          exported_version: string | null;
        }>('SELECT info, summary, exported_version FROM surveys', []);
        return rows.map((row) => ({
          info: JSON.parse(row.info),
          summary: JSON.parse(row.summary),
          exportedVersion: row.exported_version,
        }));
      }),

    loadSurvey: (surveyId) =>
      runTask(async (connection) => {
        const rows = await connection.getAllAsync<{ info: string; draft: string }>(
          'SELECT info, draft FROM surveys WHERE id = ?',
          [surveyId],
        );
        if (rows.length === 0) return null;
        return {
          survey: {
            info: JSON.parse(rows[0].info),
            shots: await readRows(connection, 'shots', surveyId),
            sketchLines: (await readRows<StoredLine>(connection, 'sketchLines', surveyId)).map(
              decodeLine,
            ),
            sketchPoints: await readRows(connection, 'sketchPoints', surveyId),
          },
          draft: JSON.parse(rows[0].draft),
        };
      }),

    putSurvey: (header, rows) =>
      runTransaction(async (connection) => {
        await deleteSurveyRows(connection, header.info.id);
        await writeHeader(connection, header);
        for (const collection of COLLECTIONS) {
          const change = { before: [], after: rows[collection] };
          await writeRows(connection, collection, header.info.id, change);
        }
      }),

    saveChange: (header, change) =>
      runTransaction(async (connection) => {
        await writeHeader(connection, header);
        for (const collection of COLLECTIONS) {
          const rowChange = change[collection];
          if (rowChange) await writeRows(connection, collection, header.info.id, rowChange);
        }
      }),

    updateHeader: (surveyId, { draft, summary, exportedVersion }) =>
      runTransaction((connection) =>
        connection.runAsync(
          `UPDATE surveys SET draft = coalesce(?, draft), summary = coalesce(?, summary),
             exported_version = coalesce(?, exported_version) WHERE id = ?`,
          [
            draft ? JSON.stringify(draft) : null,
            summary ? JSON.stringify(summary) : null,
            exportedVersion ?? null,
            surveyId,
          ],
        ),
      ),

    deleteSurvey: (surveyId) =>
      runTransaction((connection) => deleteSurveyRows(connection, surveyId)),
  };
}
