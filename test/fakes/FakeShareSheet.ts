import type { OutputResult, ShareSheet } from '../../src/platform/output';
import type { FakeFiles } from './FakeFiles';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  readonly sharedTexts: string[] = [];
  result: OutputResult = 'completed';

  constructor(private readonly files: FakeFiles) {}

  async shareFile(uri: string): Promise<OutputResult> {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    this.sharedFiles.push({ name, bytes: this.files.getBytes(uri) });
    return this.result;
  }

  async shareText(text: string): Promise<OutputResult> {
    this.sharedTexts.push(text);
    return this.result;
  }
}
