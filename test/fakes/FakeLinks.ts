import type { Links } from '../../src/platform/output';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  canOpenUrls = true;

  async openUrl(url: string): Promise<boolean> {
    if (this.canOpenUrls) this.openedUrls.push(url);
    return this.canOpenUrls;
  }

  async openAppSettings(): Promise<void> {
    await this.openUrl('app-settings:');
  }
}
