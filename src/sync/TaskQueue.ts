/** Runs tasks one at a time, in order. A task must not wait for a later task of its queue. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejection reaches the caller, and does not affect later tasks. */
  runTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
