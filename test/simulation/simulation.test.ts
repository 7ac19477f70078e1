import { runSimulation } from './runSimulation';

test.each([1, 2, 3, 4, 5, 6, 7, 8])('keeps every invariant with seed %i', async (seed) => {
  const { operationCount } = await runSimulation(seed);

  expect(operationCount).toBeGreaterThanOrEqual(100);
});

test('repeats a seed exactly', async () => {
  expect(await runSimulation(9)).toEqual(await runSimulation(9));
});
