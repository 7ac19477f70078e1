import type { CloudError } from '../../../src/platform/cloud';

/** The choices that CloudKit leaves open. Tests change them at any time. */
export interface CloudBehavior {
  pageSize: number;
  maxItemCount: number;
  /** When true, an accepted zone stays absent until `revealDelayedZones` is called. */
  delaysZoneAppearance: boolean;
  dropsPushes: boolean;
  attachesServerRecord: boolean;
  removedParticipantError: 'zoneNotFound' | 'permissionFailure' | 'changeTokenExpired';
  /** Whether a zone or permission error fails the whole save or each of its records. */
  batchFailureShape: 'request' | 'items';
  orderPage: <Item>(items: Item[]) => Item[];
  shouldReturnEmptyPage: () => boolean;
  getItemError: (operation: 'save' | 'fetch', recordName: string) => CloudError | null;
}

export function createDefaultBehavior(): CloudBehavior {
  return {
    pageSize: 200,
    maxItemCount: 400,
    delaysZoneAppearance: false,
    dropsPushes: false,
    attachesServerRecord: true,
    removedParticipantError: 'zoneNotFound',
    batchFailureShape: 'items',
    orderPage: (items) => [...items].reverse(),
    shouldReturnEmptyPage: () => false,
    getItemError: () => null,
  };
}
