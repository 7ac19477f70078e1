import { ModalTransitions } from './ModalTransitions';

jest.useFakeTimers();

test('becomes idle promptly when no sheet is in transition', async () => {
  const onIdle = jest.fn();
  void new ModalTransitions().waitUntilIdle().then(onIdle);

  await jest.advanceTimersByTimeAsync(50);

  expect(onIdle).toHaveBeenCalled();
});

test('waits for a transition that starts just after the call', async () => {
  const transitions = new ModalTransitions();
  const onIdle = jest.fn();
  void transitions.waitUntilIdle().then(onIdle);

  transitions.recordStart();

  await jest.advanceTimersByTimeAsync(599);
  expect(onIdle).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onIdle).toHaveBeenCalled();
});
