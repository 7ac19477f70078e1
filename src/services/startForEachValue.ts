import { reaction } from 'mobx';

import type { Unsubscribe } from '../platform/subscription';

/** Runs `startTask` while the observable `getValue` is not null, and restarts it on a change. */
export function startForEachValue<Value>(
  getValue: () => Value | null,
  startTask: (value: Value) => Unsubscribe,
): Unsubscribe {
  let stopTask: Unsubscribe | null = null;
  const dispose = reaction(
    getValue,
    (value) => {
      stopTask?.();
      stopTask = value === null ? null : startTask(value);
    },
    { fireImmediately: true },
  );
  return () => {
    dispose();
    stopTask?.();
  };
}
