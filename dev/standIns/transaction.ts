import type { SqlConnection } from '../../src/db/connection';

/** Runs `task` with the statements that expo-sqlite's `withTransactionAsync` uses. */
export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN');
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await connection.execAsync('ROLLBACK');
    throw error;
  }
}
