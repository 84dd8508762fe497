import Database from 'libsql';

import type { SqlConnection, SqlValue } from '../../src/db/connection';
import { runInTransaction } from './transaction';

/** Opens a native, file-backed SQLite database in Node, with its real journal and disk syncs. */
export async function openFileConnection(filePath: string): Promise<SqlConnection> {
  const database = new Database(filePath);
  const connection: SqlConnection = {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.prepare(source).run(parameters);
    },
    async getAllAsync<T>(source: string, parameters: SqlValue[]) {
      return database.prepare(source).all(parameters) as T[];
    },
    withTransactionAsync: (task) => runInTransaction(connection, task),
    async closeAsync() {
      database.close();
    },
  };
  return connection;
}
