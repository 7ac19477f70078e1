import type { PlatformServices } from '../../src/platform';
import { AppServices } from '../../src/services/AppServices';
import type { BinderStore } from '../../src/store/BinderStore';
import { createBinder } from '../../src/store/createBinder';
import { requireSaved } from '../../src/store/writeResult';
import { addSampleCare } from './sampleCare';
import { addSampleDocuments, type ReadSampleFile } from './sampleDocuments';
import { addSampleMedications } from './sampleMedications';
import { addSamplePeople } from './samplePeople';
import { SampleTimeline } from './SampleTimeline';

/** Signs in and writes a fictional family's binder, with dates relative to the current day. */
export async function installSampleFamily(
  platform: PlatformServices,
  readFile: ReadSampleFile,
): Promise<BinderStore> {
  const { timeZone } = platform.device.getState();
  const timeline = new SampleTimeline(platform.clock, timeZone);
  const services = new AppServices({ ...platform, clock: timeline.clock });
  await services.entitlement.refresh();
  const status = await services.account.signIn();
  const store = services.account.session?.store;
  if (!store) throw new Error(`Account status must be available, received ${status}`);

  const newBinder = { name: 'Mom', fullName: 'Margaret Ellis', ownerDisplayName: 'Anna', timeZone };
  const binderStore = requireSaved(createBinder(store, newBinder));
  store.database.runTransaction(() => {
    const people = addSamplePeople(binderStore, timeline);
    addSampleMedications(binderStore, timeline, people);
    addSampleCare(binderStore, timeline, people);
  });
  await addSampleDocuments(binderStore, readFile);
  timeline.finish();
  return binderStore;
}
