import type { Task } from './records';
import { compareNames } from './text';
import { MAX_DATE, type LocalDate } from './time';
import { formatRelativeDate, type TimeDisplay } from './timeFormat';

export function isTaskOverdue({ completion, dueDate }: Task, today: LocalDate): boolean {
  return completion === null && dueDate !== null && dueDate < today;
}

/** `Due tomorrow` or `Was due Friday`. */
export function formatDueDate(dueDate: LocalDate, display: TimeDisplay): string {
  return `${dueDate < display.today ? 'Was due' : 'Due'} ${formatRelativeDate(dueDate, display)}`;
}

/** Earliest due date first and undated tasks last, then oldest first. */
export function compareOpenTasks(first: Task, second: Task): number {
  const firstDate = first.dueDate ?? MAX_DATE;
  const secondDate = second.dueDate ?? MAX_DATE;
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  return first.createdAt - second.createdAt || compareNames(first.title, second.title);
}

/** Most recently completed first, then by descending ID, as the store returns them. */
function compareDoneTasks(first: Task, second: Task): number {
  const difference = (second.completion?.doneAt ?? 0) - (first.completion?.doneAt ?? 0);
  return difference || (first.id < second.id ? 1 : -1);
}

/**
 * Positions each task that has a snapshot by that snapshot instead of its current state, so that
 * checking or reopening it does not move its row.
 */
export function applyTaskSnapshots(
  tasks: readonly Task[],
  snapshots: readonly Task[],
  list: 'open' | 'done',
): Task[] {
  const snapshotIds = new Set(snapshots.map(({ id }) => id));
  return [
    ...tasks.filter(({ id }) => !snapshotIds.has(id)),
    ...snapshots.filter(({ completion }) => (completion ? 'done' : 'open') === list),
  ].sort(list === 'open' ? compareOpenTasks : compareDoneTasks);
}
