import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const MAX_DRAIN_STEP_COUNT = 20_000;

const REQUEST_FAULTS = {
  networkFailure: { code: 'networkFailure' },
  throttle: { code: 'requestRateLimited', retryAfterSeconds: 5 },
  zoneBusy: { code: 'zoneBusy' },
  batchFailure: { code: 'batchRequestFailed' },
};

/** Holds each request, response and yield until the simulation chooses to run it. */
export class SimulatedNetwork {
  private steps = [];

  constructor(private readonly simulation) {}

  waitForStep(device) {
    return new Promise((resolve) => this.steps.push({ device, resolve }));
  }

  async sendRequest(device, method, send) {
    const { simulation } = this;
    await this.waitForStep(device);
    const faultName = simulation.random.pickItem(Object.keys(REQUEST_FAULTS));
    if (simulation.drawFault(faultName, 4)) {
      return { kind: 'failure', error: REQUEST_FAULTS[faultName] };
    }
    if (method === 'downloadAsset' && simulation.drawFault('failedAsset', 25)) {
      return { kind: 'failure', error: { code: 'assetNotAvailable' } };
    }
    const result = await send();
    await this.waitForStep(device);
    return simulation.drawFault('responseLost', method === 'saveRecords' ? 12 : 2)
      ? { kind: 'failure', error: { code: 'serverResponseLost' } }
      : result;
  }

  abandonSteps(device) {
    this.steps = this.steps.filter((step) => step.device !== device);
  }

  /** Runs up to `stepCount` waiting steps, in random order. */
  async runSteps(stepCount: number) {
    await flushMicrotasks();
    for (let index = 0; index < stepCount && this.steps.length > 0; index += 1) {
      const [step] = this.steps.splice(this.simulation.random.nextInteger(this.steps.length), 1);
      step.resolve();
      await flushMicrotasks();
    }
  }

  async drainSteps() {
    await this.runSteps(MAX_DRAIN_STEP_COUNT);
    if (this.steps.length > 0) {
      throw new Error(`Sync was still running after ${MAX_DRAIN_STEP_COUNT} steps`);
    }
  }

  async waitForResult(promise) {
    await this.drainSteps();
    return promise;
  }
}
