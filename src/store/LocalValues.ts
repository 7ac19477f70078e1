import type { ObservableDatabase } from './ObservableDatabase';

/** Names one device-local value and gives its type and default. */
export interface LocalKey<Value> {
  name: string;
  defaultValue: Value;
}

/** Observable JSON values that stay on this device and never sync. */
export class LocalValues {
  constructor(
    private readonly database: ObservableDatabase,
    private readonly scope: string,
  ) {}

  get<Value>(key: LocalKey<Value>): Value {
    const storedValue = this.database.getCached(this.getTopicName(key.name), '', () => {
      const [row] = this.database.getAll<{ json: string }>(
        'SELECT json FROM local_values WHERE scope = ? AND key = ?',
        [this.scope, key.name],
      );
      return row && (JSON.parse(row.json) as Value);
    });
    return storedValue === undefined ? key.defaultValue : storedValue;
  }

  set<Value>(key: LocalKey<Value>, value: Value): void {
    const changedRowCount = this.database.run(
      `INSERT INTO local_values (scope, key, json) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
      [this.scope, key.name, JSON.stringify(value)],
    );
    if (changedRowCount > 0) this.database.invalidateTopic(this.getTopicName(key.name));
  }

  clear(): void {
    this.database.run('DELETE FROM local_values WHERE scope = ?', [this.scope]);
    this.database.invalidateTopicsWithPrefix(this.getTopicName(''));
  }

  private getTopicName(keyName: string): string {
    return `local/${this.scope}/${keyName}`;
  }
}
