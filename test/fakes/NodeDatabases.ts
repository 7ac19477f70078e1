import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { Database, Databases } from '../../src/platform/database';

function wrapConnection(connection: DatabaseSync, close: () => void): Database {
  const statements = new Map<string, StatementSync>();
  const getStatement = (sql: string): StatementSync => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  return {
    execute: (sql) => connection.exec(sql),
    run: (sql, parameters = []) => Number(getStatement(sql).run(...parameters).changes),
    getAll: (sql, parameters = []) => getStatement(sql).all(...parameters) as never[],
    close,
  };
}

/** In-memory SQLite. Data outlives `close`, so a test can relaunch the app. */
export class MemoryDatabases implements Databases {
  readonly connections = new Map<string, DatabaseSync>();

  open(fileName: string): Database {
    const connection = this.connections.get(fileName) ?? new DatabaseSync(':memory:');
    this.connections.set(fileName, connection);
    return wrapConnection(connection, () => undefined);
  }
}

export class FileDatabases implements Databases {
  constructor(private readonly directoryPath: string) {}

  open(fileName: string): Database {
    const connection = new DatabaseSync(join(this.directoryPath, fileName));
    return wrapConnection(connection, () => connection.close());
  }
}
