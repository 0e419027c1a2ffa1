import sqlite from 'node-sqlite3-wasm';

/** Creates an empty in-memory SQLite database. Only `close` frees its memory. */
export const createSqliteDatabase = () => new sqlite.Database();

/**
 * Wraps `database` in the methods of expo-sqlite's `SQLiteDatabase` that the app calls.
 * @param {(sql: string) => void | Promise<void>} [beforeStatement] Awaited before each statement;
 *   if it throws, the statement fails without running.
 */
export function createSqliteConnection(database, beforeStatement) {
  const createMethod = (methodName) => async (sql, parameters) => {
    await beforeStatement?.(sql);
    return database[methodName](sql, parameters);
  };
  const execAsync = createMethod('exec');

  return {
    execAsync,
    runAsync: createMethod('run'),
    getAllAsync: createMethod('all'),
    // `database` stands for the file, which outlives a connection.
    closeAsync: async () => {},

    // As in expo-sqlite, nothing isolates overlapping calls, and a failed BEGIN also rolls back.
    withTransactionAsync: (task) =>
      execAsync('BEGIN')
        .then(() => task())
        .then(() => execAsync('COMMIT'))
        .catch(async (error) => {
          await execAsync('ROLLBACK');
          throw error;
        }),
  };
}
