import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { applyTaskSnapshots } from '../domain/task';
import { getDoneTaskCounts, listDoneTasks, listOpenTasks, saveTask, setTaskDone } from './tasks';

const listTitles = (tasks) => tasks.map(({ title }) => title);

function addDoneTask(binderStore, doneBy, doneAt = 1, title = 'Done task') {
  return addRecord(binderStore, 'task', { title, completion: { doneAt, doneBy } });
}

test('sorts open tasks by due date with undated tasks last', () => {
  const { binderStore } = createBinderFixture();
  addRecord(binderStore, 'task', { title: 'Undated' });
  addRecord(binderStore, 'task', { title: 'Later', dueDate: '2027-02-01' });
  addRecord(binderStore, 'task', { title: 'Overdue', dueDate: '2027-01-08' });

  expect(listTitles(listOpenTasks(binderStore))).toEqual(['Overdue', 'Later', 'Undated']);
});

test('keeps a reopened task at its index among done tasks', () => {
  const { binderStore } = createBinderFixture();
  const { memberId } = binderStore.access;
  addDoneTask(binderStore, memberId, 3, 'Newest');
  const task = addDoneTask(binderStore, memberId, 2, 'Reopened');
  addDoneTask(binderStore, memberId, 1, 'Oldest');
  setTaskDone(binderStore, task.id, false);

  const doneTasks = applyTaskSnapshots(listDoneTasks(binderStore, 40), [task], 'done');

  expect(listTitles(doneTasks)).toEqual(['Newest', 'Reopened', 'Oldest']);
});

test('keeps a completion that arrived while the form was open', () => {
  const { binderStore } = createBinderFixture();
  const task = addRecord(binderStore, 'task');
  setTaskDone(binderStore, task.id, true);

  const result = saveTask(binderStore, task, { title: 'New', assigneeId: null, dueDate: null });

  expect(result.value.completion).not.toBeNull();
});

describe('counts of done tasks', () => {
  test('credits the member who completed the task rather than its assignee', () => {
    const { binderStore } = createBinderFixture();
    const task = addRecord(binderStore, 'task', {
      assigneeId: addRecord(binderStore, 'member').id,
    });

    setTaskDone(binderStore, task.id, true);

    expect(getDoneTaskCounts(binderStore).memberCounts).toEqual([
      { memberId: binderStore.access.memberId, doneCount: 1 },
    ]);
  });

  test('includes a removed member in the total', () => {
    const { binderStore } = createBinderFixture();
    const member = addRecord(binderStore, 'member');
    addDoneTask(binderStore, member.id);
    addDoneTask(binderStore, binderStore.access.memberId);

    updateRecord(binderStore, 'member', member.id, { status: 'removed' });

    expect(getDoneTaskCounts(binderStore).totalCount).toBe(2);
  });

  test.each([
    ['reopened', (binderStore, id) => setTaskDone(binderStore, id, false)],
    [
      'deleted',
      (binderStore, id) => binderStore.write((writer) => writer.deleteRecord('task', id)),
    ],
  ])('decreases when a done task is %s', (_change, changeTask) => {
    const { binderStore } = createBinderFixture();
    const task = addDoneTask(binderStore, binderStore.access.memberId);
    getDoneTaskCounts(binderStore);

    changeTask(binderStore, task.id);

    expect(getDoneTaskCounts(binderStore).totalCount).toBe(0);
  });

  test('counts a done task once after it is edited', () => {
    const { binderStore } = createBinderFixture();
    const task = addDoneTask(binderStore, binderStore.access.memberId);

    updateRecord(binderStore, 'task', task.id, { title: 'Renamed' });

    expect(getDoneTaskCounts(binderStore).totalCount).toBe(1);
  });
});
