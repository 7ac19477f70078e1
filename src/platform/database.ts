export type SqlValue = string | number | null;

/** A synchronous SQLite connection. `run` and `getAll` reuse one prepared statement per `sql`. */
export interface Database {
  /** Executes a script of statements that take no parameters. */
  execute(sql: string): void;
  /** Executes one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): number;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Row[];
  close(): void;
}

export interface Databases {
  /** Opens `fileName`, creating it when it does not exist. */
  open(fileName: string): Database;
}
