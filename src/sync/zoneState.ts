import { runInAction } from 'mobx';

import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';

/** Stored with the binder. */
export interface ZoneState {
  /** `new` is a binder that was made on this device and has no zone yet. */
  status: 'new' | 'present' | 'missing';
  token: string | null;
  needsPull: boolean;
  needsShare: boolean;
  /** Changed records that a page failed to deliver. */
  failedRecordNames: string[];
  /** This account's participant on another owner's share. */
  participantId: string | null;
  /** When this device registered a zone that it has not fetched yet. */
  registeredAt: number | null;
}

const ZONE_STATE_KEY: LocalKey<ZoneState> = {
  name: 'zoneState',
  defaultValue: {
    status: 'new',
    token: null,
    needsPull: false,
    needsShare: false,
    failedRecordNames: [],
    participantId: null,
    registeredAt: null,
  },
};

export function getZoneState({ localValues }: BinderStore): ZoneState {
  return localValues.get(ZONE_STATE_KEY);
}

export function updateZoneState(binderStore: BinderStore, changes: Partial<ZoneState>): void {
  const state = { ...getZoneState(binderStore), ...changes };
  runInAction(() => binderStore.localValues.set(ZONE_STATE_KEY, state));
}
