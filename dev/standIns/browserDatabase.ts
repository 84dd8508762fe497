import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection } from '../../src/db/connection';
import { createSqlJsConnection } from './sqlJsConnection';

/** Opens the sql.js database stored in IndexedDB under `name`, and stores it after each commit. */
export async function openBrowserDatabase(name: string): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(await get<Uint8Array>(name));
  return createSqlJsConnection(database, async () => {
    const bytes = database.export();
    // `export` reopens the database, which resets the connection's pragmas.
    database.exec('PRAGMA foreign_keys = ON');
    await set(name, bytes);
  });
}
