import { createDefaultBehavior } from '../fakes/cloud/cloudBehavior';
import { STATE_FAULTS } from './stateFaults';

function restoreAccount({ platform: { cloud }, accountName }) {
  if (cloud.accountStatus === 'available' && cloud.accountName === accountName) return;
  cloud.setAccount('available', accountName);
}

export function startFaults(simulation) {
  const { random, server } = simulation;
  simulation.areFaultsEnabled = true;
  Object.assign(server.behavior, {
    pageSize: random.pickItem([1, 3, 200]),
    maxItemCount: random.pickItem([100, 400]),
    attachesServerRecord: random.isChosen(50),
    batchFailureShape: random.pickItem(['request', 'items']),
    removedParticipantError: random.pickItem([
      'zoneNotFound',
      'permissionFailure',
      'changeTokenExpired',
    ]),
    orderPage: (items) =>
      simulation.drawFault('shuffledPage', 80) ? random.shuffleItems(items) : items,
    shouldReturnEmptyPage: () => simulation.drawFault('emptyPage', 10),
    getItemError: () => (simulation.drawFault('partialBatch', 4) ? { code: 'zoneBusy' } : null),
  });
}

export async function injectStateFaults(simulation) {
  const { random, devices, network, server } = simulation;
  for (const [name, fault] of Object.entries(STATE_FAULTS)) {
    if (!simulation.drawFault(name, fault.percent)) continue;
    // A restart can end only the work that is already waiting for the network.
    await network.runSteps(0);
    fault.apply(simulation, random.pickItem(devices));
  }
  if (random.isChosen(25)) restoreAccount(random.pickItem(devices));
  if (random.isChosen(10)) server.fullAccountNames.clear();
}

/** Clocks stay wrong, and no device is restarted or told to sync. */
export function stopFaults(simulation) {
  simulation.areFaultsEnabled = false;
  simulation.server.fullAccountNames.clear();
  Object.assign(simulation.server.behavior, createDefaultBehavior());
  for (const device of simulation.devices) {
    restoreAccount(device);
    device.platform.device.setState({ isOnline: true });
  }
}
