import type { Database as SqlJsDatabase, SqlJsStatic, Statement } from 'sql.js';

import type { Database, Databases, SqlValue } from '../../../src/platform/database';
import type { FakeFiles } from '../../../test/fakes/FakeFiles';

const SAVE_DELAY_MS = 50;

/** SQLite compiled to WebAssembly. Each database is copied to `files` shortly after a write. */
export class BrowserDatabases implements Databases {
  private readonly databases = new Map<string, Database>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly getFiles: () => FakeFiles,
  ) {}

  open(fileName: string): Database {
    const files = this.getFiles();
    const uri = `${files.documentDirectoryUri}/SQLite/${fileName}`;
    const database =
      this.databases.get(fileName) ??
      wrapConnection(new this.sqlJs.Database(files.contents.get(uri)), (bytes) =>
        files.setBytes(uri, bytes),
      );
    this.databases.set(fileName, database);
    return database;
  }
}

function wrapConnection(
  connection: SqlJsDatabase,
  saveBytes: (bytes: Uint8Array) => void,
): Database {
  const statements = new Map<string, Statement>();
  let saveTimerId: number | undefined;

  const scheduleSave = () => {
    window.clearTimeout(saveTimerId);
    saveTimerId = window.setTimeout(() => {
      // `export` frees every prepared statement.
      statements.clear();
      saveBytes(connection.export());
    }, SAVE_DELAY_MS);
  };

  const getAll = <Row>(sql: string, parameters: SqlValue[] = []): Row[] => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  };

  return {
    execute: (sql) => void connection.exec(sql),
    run(sql, parameters) {
      getAll(sql, parameters);
      scheduleSave();
      return connection.getRowsModified();
    },
    getAll,
    close: () => undefined,
  };
}
