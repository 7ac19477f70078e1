import type { PlatformServices } from '../../src/platform';
import { FakeCalendar } from './FakeCalendar';
import { FakeDevice } from './FakeDevice';
import { FakeDialogs } from './FakeDialogs';
import { FakeFiles } from './FakeFiles';
import { FakeImages } from './FakeImages';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakePickers } from './FakePickers';
import { FakePrinter } from './FakePrinter';
import { FakePurchases } from './FakePurchases';
import { FakeQuickActions } from './FakeQuickActions';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeToasts } from './FakeToasts';
import { fakeViews } from './fakeViews';
import { FakeCloud } from './cloud/FakeCloud';
import { FakeCloudServer, type CloudTransport } from './cloud/FakeCloudServer';

/** The services that differ between Node and the browser. */
type HostServices = Pick<PlatformServices, 'clock' | 'databases' | 'generateId'>;

export function createFakePlatform<Host extends HostServices>(
  host: Host,
  cloudTransport: CloudTransport = new FakeCloudServer(host.clock),
) {
  const device = new FakeDevice();
  const files = new FakeFiles();
  const toasts = new FakeToasts();
  return {
    ...host,
    calendar: new FakeCalendar(),
    cloud: new FakeCloud(cloudTransport, device, files),
    device,
    dialogs: new FakeDialogs(),
    files,
    haptics: { play: () => undefined },
    images: new FakeImages(files),
    links: new FakeLinks(),
    notifications: new FakeNotifications(host.clock),
    pickers: new FakePickers(files),
    printer: new FakePrinter(files),
    purchases: new FakePurchases(host.clock),
    quickActions: new FakeQuickActions(),
    shareSheet: new FakeShareSheet(files),
    toasts,
    views: { ...fakeViews, ToastHost: toasts.Host },
  } satisfies PlatformServices;
}

export type FakePlatform = ReturnType<typeof createFakePlatform<HostServices>>;
