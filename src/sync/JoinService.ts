import { observable, runInAction } from 'mobx';

import type { Cloud, CloudErrorCode, CloudZone } from '../platform/cloud';
import type { CloudRequest } from './CloudConnection';
import { RequestFailure } from './cloudErrors';
import { registerZone } from './discovery';
import { findInvitationUrl } from './invitationLink';
import { getSharingProblem, type SharingFailure } from './sharingResult';
import type { SyncEngine } from './SyncEngine';
import type { SyncRunner } from './SyncRunner';
import type { SyncScheduler } from './SyncScheduler';

type JoinRefusal = 'linkExpired' | 'linkUsed' | 'needsVerification';

export type JoinResult =
  /** The first download has been requested; the binder opens once it `isReady`. */
  | { kind: 'joined'; binderId: string }
  /** This device already holds the binder, as its owner or as a member. */
  | { kind: 'alreadyJoined'; binderId: string }
  /** `needsVerification` means that the link has to be opened through the system. */
  | { kind: 'invalidLink' | JoinRefusal }
  | SharingFailure;

export interface ReceivedInvitation {
  id: string;
  /** Null while the invitation is being accepted. */
  result: JoinResult | null;
}

const JOIN_REFUSALS: Partial<Record<CloudErrorCode, JoinRefusal>> = {
  participantMayNeedVerification: 'needsVerification',
  permissionFailure: 'linkUsed',
  unknownItem: 'linkExpired',
  zoneNotFound: 'linkExpired',
};

/** Accepts invitations that the user pastes or that the system delivers. */
export class JoinService {
  private readonly invitationsBox = observable.box<ReceivedInvitation[]>([], { deep: false });

  constructor(
    private readonly cloud: Cloud,
    private readonly engine: SyncEngine,
    private readonly runner: SyncRunner,
    private readonly scheduler: SyncScheduler,
  ) {}

  /** Links that the user opened through the system, until they are dismissed. */
  get receivedInvitations(): ReceivedInvitation[] {
    return this.invitationsBox.get();
  }

  /** `pastedText` may hold the whole message around the link. */
  async joinWithLink(pastedText: string): Promise<JoinResult> {
    const url = findInvitationUrl(pastedText);
    if (url === null) return { kind: 'invalidLink' };
    return this.joinZone((cloud) => cloud.acceptInvitationUrl(url));
  }

  async acceptDeliveredInvitations(): Promise<void> {
    for (const id of await this.cloud.takeReceivedInvitationIds()) await this.acceptInvitation(id);
  }

  /** Also retries an invitation whose result is `unavailable`. */
  async acceptInvitation(id: string): Promise<void> {
    this.replaceInvitation(id, { id, result: null });
    const result = await this.joinZone((cloud) => cloud.acceptReceivedInvitation(id));
    this.replaceInvitation(id, { id, result });
  }

  dismissInvitation(id: string): void {
    this.replaceInvitation(id, null);
  }

  private replaceInvitation(id: string, invitation: ReceivedInvitation | null): void {
    const others = this.receivedInvitations.filter((item) => item.id !== id);
    runInAction(() => this.invitationsBox.set(invitation ? [...others, invitation] : others));
  }

  private joinZone(accept: CloudRequest<CloudZone>): Promise<JoinResult> {
    const { connection, store } = this.engine;
    return this.runner.runExclusive(async () => {
      try {
        connection.invalidateAccount();
        const zone = await connection.request(accept);
        const kind = store.findBinder(zone.zoneName)?.isReady ? 'alreadyJoined' : 'joined';
        registerZone(store, zone);
        this.scheduler.requestSync('poll');
        return { kind, binderId: zone.zoneName };
      } catch (error) {
        const kind = error instanceof RequestFailure ? JOIN_REFUSALS[error.error.code] : undefined;
        return kind ? { kind } : { kind: 'unavailable', problem: getSharingProblem(error) };
      }
    });
  }
}
