/** Time for React to commit a navigation action that was dispatched just before a presentation. */
const COMMIT_DELAY_MS = 50;
/** Slightly longer than UIKit's sheet animation. */
const TRANSITION_DURATION_MS = 600;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * UIKit ignores a presentation that starts while a sheet is opening or closing, and the
 * presenting module's promise then never settles. Every presenter waits here first.
 */
export class ModalTransitions {
  private completion: Promise<void> = Promise.resolve();

  recordStart(): void {
    this.completion = waitForDelay(TRANSITION_DURATION_MS);
  }

  async waitUntilIdle(): Promise<void> {
    await waitForDelay(COMMIT_DELAY_MS);
    let awaitedCompletion;
    while (awaitedCompletion !== this.completion) {
      awaitedCompletion = this.completion;
      await awaitedCompletion;
    }
  }
}
