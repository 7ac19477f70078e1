import type { AccountStatus, Cloud, CloudResult } from '../../../src/platform/cloud';

export class FakeCloud implements Pick<Cloud, 'getAccountStatus' | 'getUserRecordName'> {
  accountStatus: AccountStatus = 'available';
  accountName = '_anna';

  async getAccountStatus(): Promise<AccountStatus> {
    return this.accountStatus;
  }

  async getUserRecordName(): Promise<CloudResult<string>> {
    return { kind: 'success', value: this.accountName };
  }
}
