import type { BinderStore } from '../../src/store/BinderStore';
import { createBinder } from '../../src/store/createBinder';
import type { Store } from '../../src/store/Store';
import { requireSaved } from '../../src/store/writeResult';
import { addSampleCare } from './sampleCare';
import { addSampleDocuments, type ReadSampleFile } from './sampleDocuments';
import { addSampleMedications } from './sampleMedications';
import { addSamplePeople } from './samplePeople';
import type { SampleTimeline } from './SampleTimeline';

const SAMPLE_NAMES = { name: 'Mom', fullName: 'Margaret Ellis', ownerDisplayName: 'Anna' };

/** Writes a fictional family's binder. `store` must read the time from `timeline.clock`. */
export async function createSampleBinder(
  store: Store,
  timeline: SampleTimeline,
  readFile: ReadSampleFile,
): Promise<BinderStore> {
  const { timeZone } = timeline;
  const binderStore = requireSaved(createBinder(store, { ...SAMPLE_NAMES, timeZone }));
  store.database.runTransaction(() => {
    const people = addSamplePeople(binderStore, timeline);
    addSampleMedications(binderStore, timeline, people);
    addSampleCare(binderStore, timeline, people);
  });
  await addSampleDocuments(binderStore, readFile);
  timeline.restoreRealTime();
  return binderStore;
}
