import type { SqlConnection } from './connection';
import { NewerDatabaseError } from './repository';

/**
 * `MIGRATIONS[n]` upgrades version n to n + 1. Never edit a released entry: append a new one.
 *
 * Records are stored as JSON text. The app reads a survey whole and never queries by a reading,
 * and JSON text returns every number and string exactly as it was written.
 */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     data TEXT NOT NULL
   );
   CREATE TABLE surveys (
     id TEXT PRIMARY KEY NOT NULL,
     info TEXT NOT NULL,
     draft TEXT NOT NULL,
     summary TEXT NOT NULL,
     exported_version TEXT
   );
   CREATE TABLE shots (
     survey_id TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
     entry_order INTEGER NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (survey_id, entry_order)
   );
   CREATE TABLE sketch_lines (
     survey_id TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
     entry_order INTEGER NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (survey_id, entry_order)
   );
   CREATE TABLE sketch_points (
     survey_id TEXT NOT NULL REFERENCES surveys (id) ON DELETE CASCADE,
     entry_order INTEGER NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (survey_id, entry_order)
   );`,
];

/** Configures a new connection and upgrades its schema. A newer database is left untouched. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);
  }

  // With synchronous = NORMAL, a power loss can undo a committed shot.
  await connection.execAsync(
    `PRAGMA journal_mode = WAL;
     PRAGMA synchronous = FULL;
     PRAGMA fullfsync = ON;
     PRAGMA foreign_keys = ON;`,
  );
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
