import type { RecordFields, Task } from '../domain/records';
import { getChangedFields } from '../domain/records/editRecord';
import { compareOpenTasks } from '../domain/task';
import type { BinderStore } from './BinderStore';
import { DONE_TASK_GROUP, OPEN_TASK_GROUP } from './recordIndex';
import { queryRecordPages } from './recordPages';
import type { WriteResult } from './writeResult';

export function listOpenTasks(binderStore: BinderStore): readonly Task[] {
  return binderStore.store.database.getCached(binderStore.table.getTopicName('task'), 'open', () =>
    binderStore.queryRecords('task', { groupKey: OPEN_TASK_GROUP }).sort(compareOpenTasks),
  );
}

/** The open tasks that are assigned to this device's member. */
export function listOwnOpenTasks(binderStore: BinderStore): Task[] {
  const { memberId } = binderStore.access;
  if (memberId === null) return [];
  return listOpenTasks(binderStore).filter(({ assigneeId }) => assigneeId === memberId);
}

/** Most recently completed first. */
export function listDoneTasks(binderStore: BinderStore, limit: number): Task[] {
  return queryRecordPages(binderStore, 'task', {
    groupKey: DONE_TASK_GROUP,
    order: 'descending',
    limit,
  });
}

export interface DoneTaskCounts {
  totalCount: number;
  /** In joining order. Includes removed members and omits members with a count of 0. */
  memberCounts: { memberId: string; doneCount: number }[];
}

/** Triggers keep the count, so reading it does not depend on the number of tasks. */
function countDoneTasks({ table }: BinderStore, memberId: string): number {
  table.database.observeTopic(table.getTopicName('task', memberId));
  const [row] = table.database.getAll<{ taskCount: number }>(
    'SELECT task_count AS taskCount FROM done_task_counts WHERE binder_key = ? AND member_id = ?',
    [table.binderKey, memberId],
  );
  return row?.taskCount ?? 0;
}

export function getDoneTaskCounts(binderStore: BinderStore): DoneTaskCounts {
  const memberCounts = binderStore
    .queryRecords('member', { deleted: 'include' })
    .map(({ id }) => ({ memberId: id, doneCount: countDoneTasks(binderStore, id) }))
    .filter(({ doneCount }) => doneCount > 0);
  const totalCount = memberCounts.reduce((sum, { doneCount }) => sum + doneCount, 0);
  return { totalCount, memberCounts };
}

/** True for an open task that has no assignee, or whose assignee was removed from the binder. */
export function isTaskClaimable(binderStore: BinderStore, task: Task): boolean {
  const assignee = binderStore.findRecord('member', task.assigneeId);
  return task.completion === null && (assignee === null || assignee.status === 'removed');
}

export function claimTask(binderStore: BinderStore, taskId: string): WriteResult<Task> {
  return binderStore.write((writer) =>
    writer.updateRecord('task', taskId, { assigneeId: writer.memberId }),
  );
}

export function setTaskDone(
  binderStore: BinderStore,
  taskId: string,
  isDone: boolean,
): WriteResult<Task> {
  return binderStore.write((writer) =>
    writer.updateRecord('task', taskId, {
      completion: isDone ? { doneAt: writer.nowMs, doneBy: writer.memberId } : null,
    }),
  );
}

/** `originalTask` is the record as it was when the form opened, or null to create one. */
export function saveTask(
  binderStore: BinderStore,
  originalTask: Task | null,
  fields: Omit<RecordFields<'task'>, 'completion'>,
): WriteResult<Task> {
  return binderStore.write((writer) =>
    originalTask
      ? writer.updateRecord('task', originalTask.id, getChangedFields(originalTask, fields))
      : writer.createRecord('task', { ...fields, completion: null }),
  );
}
