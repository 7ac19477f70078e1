import type { CloudScope, CloudZone, DatabaseChanges } from '../../../src/platform/cloud';
import { RequestRejection } from './cloudResults';
import { checkZoneAccount, type CloudState } from './CloudState';
import { FakeZone } from './FakeZone';

export const VALID_NAME_PATTERN = /^(?!_)[\x20-\x7e]{1,255}$/;

export function createZoneHandlers(state: CloudState, accountName: string) {
  const listEntries = (scope: CloudScope) => [...state.getDatabase(accountName, scope).values()];

  return {
    listZones(scope: CloudScope): CloudZone[] {
      return listEntries(scope).flatMap(({ zone, deletionReason }) => (deletionReason ? [] : zone));
    },

    createZone(cloudZone: CloudZone): null {
      checkZoneAccount(accountName, cloudZone);
      const { scope, zoneName } = cloudZone;
      if (scope !== 'private') throw new RequestRejection('permissionFailure');
      if (!VALID_NAME_PATTERN.test(zoneName)) throw new RequestRejection('invalidArguments');
      const zone = new FakeZone(accountName, zoneName, state.generateSequenceNumber());
      if (state.zones.has(zone.key)) return null;
      state.zones.set(zone.key, zone);
      state.publishChange(zone);
      return null;
    },

    deleteZone(cloudZone: CloudZone): null {
      if (cloudZone.scope !== 'private') throw new RequestRejection('permissionFailure');
      state.deleteZone(state.requireZone(accountName, cloudZone), 'deleted');
      return null;
    },

    fetchDatabaseChanges(scope: CloudScope, token: string | null): DatabaseChanges {
      const prefix = `${scope}/${accountName}/${state.databaseTokenEpoch}:`;
      if (token !== null && !token.startsWith(prefix)) {
        throw new RequestRejection('changeTokenExpired');
      }
      const lastSequence = Number(token?.slice(prefix.length) ?? 0);
      const entries = listEntries(scope)
        .filter(({ sequence }) => sequence > lastSequence)
        .sort((first, second) => first.sequence - second.sequence);
      const page = entries.slice(0, state.behavior.pageSize);
      return {
        changedZones: page.flatMap(({ zone, deletionReason }) => (deletionReason ? [] : zone)),
        // A fetch without a token omits deletions.
        deletedZones: page.flatMap(({ zone, deletionReason: reason }) =>
          reason && token !== null ? { zone, reason } : [],
        ),
        token: prefix + (page.at(-1)?.sequence ?? lastSequence),
        hasMore: entries.length > page.length,
      };
    },

    saveSubscription(scope: CloudScope): null {
      state.subscriptions.add(`${scope}/${accountName}`);
      return null;
    },
  };
}
