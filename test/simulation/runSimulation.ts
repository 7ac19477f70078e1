import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { checkDevice } from './deviceInvariants';
import { injectStateFaults, startFaults, stopFaults } from './faults';
import { checkHistory } from './historyInvariants';
import { runOperation } from './operations';
import { World } from './World';

const OPERATION_COUNT = 100;
const SETTLING_ROUND_COUNT = 4;

async function runFaultPhase(world) {
  const { random, network, clock, devices } = world;
  startFaults(world);
  while (world.operations.length < OPERATION_COUNT) {
    await injectStateFaults(world);
    runOperation(world, random.pickItem(devices));
    await network.runSteps(random.pickItem([0, 0, 2, 8, 30]));
    // A jump of 31 days makes the owner purge while other devices restore and edit.
    clock.advanceBy(random.isChosen(3) ? 31 * DAY_MS : random.nextInteger(20_000));
  }
}

/** Runs one seed and returns its totals. Throws when an invariant fails. */
export async function runSimulation(seed: number) {
  const world = new World(seed);
  await world.setUp();
  await runFaultPhase(world);

  stopFaults(world);
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
    await world.network.drainSteps();
    world.clock.advanceBy(6 * MINUTE_MS);
  }
  await world.network.drainSteps();

  for (const device of world.devices) {
    try {
      checkDevice(world, device);
    } catch (error) {
      throw new Error(`Invariant failed on ${device.name}`, { cause: error });
    }
  }
  checkHistory(world);

  const records = world.listCloudRecords();
  world.devices.forEach((device) => device.close());
  return {
    operationCount: world.operations.length,
    saveCount: world.saves.length,
    conflictCount: records.filter(({ type }) => type === 'fieldConflict').length,
    purgedRecordCount: records.filter(({ isPurged }) => isPurged).length,
    faultNames: [...world.faultNames],
  };
}
