import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Task } from '../domain/records';
import { setTaskDone } from '../store/tasks';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore } from './BinderContext';
import { useWriteFeedback } from './useWriteFeedback';

interface TaskToggle {
  /** Each toggled task as it was before its first toggle, for `applyTaskSnapshots`. */
  snapshots: Task[];
  toggleTask: (task: Task) => void;
}

/** Completes or reopens tasks. Snapshots last until the screen loses focus. Needs an `observer`. */
export function useTaskToggle(): TaskToggle {
  const binderStore = useBinderStore();
  const { haptics } = usePlatform();
  const reportWrite = useWriteFeedback();
  const [snapshots, setSnapshots] = useState<Task[]>([]);
  useFocusEffect(useCallback(() => () => setSnapshots([]), []));

  const toggleTask = (task: Task) => {
    const isDone = task.completion === null;
    if (!reportWrite(setTaskDone(binderStore, task.id, isDone))) return;
    haptics.play(isDone ? 'success' : 'selection');
    setSnapshots((previous) =>
      previous.some(({ id }) => id === task.id) ? previous : [...previous, task],
    );
  };
  return {
    snapshots: snapshots.filter(({ id }) => binderStore.findRecord('task', id) !== null),
    toggleTask,
  };
}
