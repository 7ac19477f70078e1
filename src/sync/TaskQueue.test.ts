import { TaskQueue } from './TaskQueue';

test('starts a task after the previous one has finished', async () => {
  const queue = new TaskQueue();
  const events = [];

  void queue.runTask(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('first finished');
  });
  await queue.runTask(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('passes a rejection only to the caller of that task', async () => {
  const queue = new TaskQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('Task failed'))),
    queue.runTask(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
