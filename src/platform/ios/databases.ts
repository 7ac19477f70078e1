import { openDatabaseSync, type SQLiteExecuteSyncResult, type SQLiteStatement } from 'expo-sqlite';

import type { Database, Databases, SqlValue } from '../database';

function finalizeFailedStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats the error that the caller is about to receive.
  }
}

function openDatabase(fileName: string): Database {
  const connection = openDatabaseSync(fileName, { useNewConnection: true });
  const statements = new Map<string, SQLiteStatement>();

  function executeStatement<Row, Value>(
    sql: string,
    parameters: SqlValue[],
    readResult: (result: SQLiteExecuteSyncResult<Row>) => Value,
  ): Value {
    const statement = statements.get(sql) ?? connection.prepareSync(sql);
    statements.set(sql, statement);
    try {
      const result = statement.executeSync<Row>(parameters);
      const value = readResult(result);
      // A statement with unread rows holds its lock, which makes the next COMMIT fail.
      result.resetSync();
      return value;
    } catch (error) {
      // A failed statement keeps its error, and would throw it again from `close`.
      statements.delete(sql);
      finalizeFailedStatement(statement);
      throw error;
    }
  }

  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => executeStatement(sql, parameters, (result) => result.changes),
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      executeStatement<Row, Row[]>(sql, parameters, (result) => result.getAllSync()),
    close() {
      statements.forEach((statement) => statement.finalizeSync());
      statements.clear();
      connection.closeSync();
    },
  };
}

export const databases: Databases = { open: openDatabase };
