import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/db/connection';
import { runInTransaction } from './transaction';

/**
 * Presents a sql.js database as expo-sqlite presents its own. `onCommit` runs after each
 * transaction. Closing the connection keeps the data, as closing a file would.
 */
export function createSqlJsConnection(
  database: Database,
  onCommit?: () => Promise<void>,
): SqlConnection {
  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
    },
    async getAllAsync<T>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      const rows: T[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as T);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      await runInTransaction(this, task);
      await onCommit?.();
    },
    async closeAsync() {},
  };
}
