import { createAtom, runInAction, type IAtom } from 'mobx';

import type { Database, SqlValue } from '../platform/database';

interface Topic {
  atom: IAtom;
  cachedValues: Map<string, unknown>;
}

/**
 * Adds transactions and mobx change tracking to a connection. A read observes a topic and a write
 * invalidates it; reactions run once, after the outermost transaction ends.
 */
export class ObservableDatabase {
  private readonly topics = new Map<string, Topic>();
  private transactionTopics: Set<string> | null = null;

  constructor(private readonly connection: Database) {}

  run(sql: string, parameters?: SqlValue[]): number {
    return this.connection.run(sql, parameters);
  }

  getAll<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    return this.connection.getAll<Row>(sql, parameters);
  }

  observeTopic(topicName: string): void {
    this.getTopic(topicName).atom.reportObserved();
  }

  /** Observes `topicName` and reuses the result of `load` until that topic is invalidated. */
  getCached<Value>(topicName: string, cacheKey: string, load: () => Value): Value {
    const { atom, cachedValues } = this.getTopic(topicName);
    atom.reportObserved();
    if (!cachedValues.has(cacheKey)) cachedValues.set(cacheKey, load());
    return cachedValues.get(cacheKey) as Value;
  }

  /** Observes every topic, and reuses the result of `load` until any of them is invalidated. */
  getCachedForTopics<Value>(topicNames: string[], cacheKey: string, load: () => Value): Value {
    const topics = topicNames.map((topicName) => this.getTopic(topicName));
    topics.forEach(({ atom }) => atom.reportObserved());
    if (!topics.every(({ cachedValues }) => cachedValues.has(cacheKey))) {
      const value = load();
      topics.forEach(({ cachedValues }) => cachedValues.set(cacheKey, value));
    }
    return topics[0]?.cachedValues.get(cacheKey) as Value;
  }

  invalidateTopic(topicName: string): void {
    this.transactionTopics?.add(topicName);
    const topic = this.topics.get(topicName);
    topic?.cachedValues.clear();
    topic?.atom.reportChanged();
  }

  invalidateTopicsWithPrefix(prefix: string): void {
    for (const topicName of this.topics.keys()) {
      if (topicName.startsWith(prefix)) this.invalidateTopic(topicName);
    }
  }

  /** Runs `operation` atomically. A nested call is a savepoint that can roll back alone. */
  runTransaction<Value>(operation: () => Value): Value {
    return runInAction(() => {
      const outerTopics = this.transactionTopics;
      const topics = outerTopics ?? new Set<string>();
      this.run('SAVEPOINT write');
      this.transactionTopics = topics;
      try {
        const value = operation();
        this.run('RELEASE write');
        return value;
      } catch (error) {
        this.rollBackSavepoint();
        topics.forEach((topicName) => this.invalidateTopic(topicName));
        throw error;
      } finally {
        this.transactionTopics = outerTopics;
      }
    });
  }

  close(): void {
    this.connection.close();
  }

  private rollBackSavepoint(): void {
    try {
      this.connection.execute('ROLLBACK TO write; RELEASE write');
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back the transaction itself.
      if (!String(error).includes('no such savepoint')) throw error;
    }
  }

  private getTopic(topicName: string): Topic {
    let topic = this.topics.get(topicName);
    if (!topic) {
      topic = { atom: createAtom(topicName), cachedValues: new Map() };
      this.topics.set(topicName, topic);
    }
    return topic;
  }
}
