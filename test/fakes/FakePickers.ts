import type { PickedContact, PickedFile, Pickers, PickResult } from '../../src/platform/media';
import type { FakeFiles } from './FakeFiles';

/** Each picker returns the next queued result, or `canceled` when its queue is empty. */
export class FakePickers implements Pickers {
  readonly fileResults: PickResult<PickedFile>[] = [];
  readonly contactResults: PickResult<PickedContact>[] = [];

  constructor(private readonly files: FakeFiles) {}

  queueFile(name: string, bytes: Uint8Array): void {
    const uri = this.files.createTemporaryFile(bytes, name.slice(name.lastIndexOf('.') + 1));
    this.fileResults.push({ kind: 'picked', value: { uri, name, byteCount: bytes.length } });
  }

  takePhoto(): Promise<PickResult<PickedFile>> {
    return this.pickFile();
  }

  pickPhoto(): Promise<PickResult<PickedFile>> {
    return this.pickFile();
  }

  async pickFile(): Promise<PickResult<PickedFile>> {
    return this.fileResults.shift() ?? { kind: 'canceled' };
  }

  async pickContact(): Promise<PickResult<PickedContact>> {
    return this.contactResults.shift() ?? { kind: 'canceled' };
  }
}
