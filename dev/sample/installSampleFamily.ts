import type { PlatformServices } from '../../src/platform';
import { AppServices } from '../../src/services/AppServices';
import type { BinderStore } from '../../src/store/BinderStore';
import { createSampleBinder } from './createSampleBinder';
import type { ReadSampleFile } from './sampleDocuments';
import { SampleTimeline } from './SampleTimeline';

/** Signs in and writes the sample binder, with dates relative to the current day. */
export async function installSampleFamily(
  platform: PlatformServices,
  readFile: ReadSampleFile,
): Promise<BinderStore> {
  const timeline = new SampleTimeline(platform.clock, platform.device.getState().timeZone);
  const services = new AppServices({ ...platform, clock: timeline.clock });
  await services.entitlement.refresh();
  const status = await services.account.signIn();
  const store = services.account.session?.store;
  if (!store) throw new Error(`Account status must be available, received ${status}`);
  return createSampleBinder(store, timeline, readFile);
}
