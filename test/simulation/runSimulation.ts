import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { checkDevice } from './deviceInvariants';
import { injectStateFaults, startFaults, stopFaults } from './faults';
import { checkHistory } from './historyInvariants';
import { runOperation } from './operations';
import { Simulation } from './Simulation';

const OPERATION_COUNT = 100;
const RECOVERY_ROUND_COUNT = 4;

async function runFaultPhase(simulation) {
  const { random, network, clock, devices } = simulation;
  startFaults(simulation);
  while (simulation.operations.length < OPERATION_COUNT) {
    await injectStateFaults(simulation);
    runOperation(simulation, random.pickItem(devices));
    await network.runSteps(random.pickItem([0, 0, 2, 8, 30]));
    // A jump of 31 days makes the owner purge while other devices restore and edit.
    clock.advanceBy(random.isChosen(3) ? 31 * DAY_MS : random.nextInteger(20_000));
  }
}

async function runRecoveryPhase(simulation) {
  const { network, clock } = simulation;
  stopFaults(simulation);
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) {
    await network.drainSteps();
    clock.advanceBy(6 * MINUTE_MS);
  }
  await network.drainSteps();
}

/** Runs one seed and returns its totals. Throws when an invariant fails. */
export async function runSimulation(seed: number) {
  const simulation = new Simulation(seed);
  await simulation.setUp();
  await runFaultPhase(simulation);
  await runRecoveryPhase(simulation);

  for (const device of simulation.devices) {
    try {
      checkDevice(simulation, device);
    } catch (error) {
      throw new Error(`Invariant failed on ${device.name}`, { cause: error });
    }
  }
  checkHistory(simulation);

  const records = simulation.listCloudRecords();
  simulation.devices.forEach((device) => device.close());
  return {
    operationCount: simulation.operations.length,
    saveCount: simulation.saves.length,
    conflictCount: records.filter(({ type }) => type === 'fieldConflict').length,
    purgedRecordCount: records.filter(({ isPurged }) => isPurged).length,
    faultNames: [...simulation.faultNames],
  };
}
