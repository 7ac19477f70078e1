import type { PlatformServices } from '../../src/platform';
import { AppServices } from '../../src/services/AppServices';
import type { MemberRole } from '../../src/sync/access';
import type { CloudTransport } from '../../test/fakes/cloud/FakeCloudServer';
import { installSampleFamily } from '../sample/installSampleFamily';
import { SAMPLE_VARIANTS } from '../sample/sampleVariants';
import { shareSampleBinder } from '../sample/shareSampleBinder';
import { readResponseBytes, requestServer } from './serverRequest';

/** Writes the sample binder on Anna's device and shares it with David as `memberRole`. */
export async function installOwnerSample(
  platform: PlatformServices,
  transport: CloudTransport,
  memberRole: MemberRole,
  scenario: string | null,
): Promise<void> {
  const binderStore = await installSampleFamily(platform, async (fileName) =>
    readResponseBytes(await requestServer(`/sample/${fileName}`)),
  );
  SAMPLE_VARIANTS[scenario ?? 'sample']?.(binderStore);
  await shareSampleBinder(platform, transport, binderStore, memberRole);
}

/** Signs in on David's device and downloads what is shared with him. */
export async function installMemberSample(platform: PlatformServices): Promise<void> {
  const { account } = new AppServices(platform);
  await account.signIn();
  await account.session?.sync.syncNow();
}
