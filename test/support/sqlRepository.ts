import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/standIns/sqlJsConnection';
import { createSqliteRepository } from '../../src/db/sqliteRepository';

/** Returns the app's real repository, not yet opened, on an in-memory SQLite database. */
export async function createSqlRepository(databaseBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(databaseBytes);
  const connection = createSqlJsConnection(database);
  return { database, connection, repository: createSqliteRepository(async () => connection) };
}
