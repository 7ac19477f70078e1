import type { Binder } from './records';
import { DAY_MS } from './time';

export type Tier = 'free' | 'family';

export type TierLimit = 'binders' | 'members' | 'documents' | 'logExport';

/** Owned binders; members of one binder, the owner included; documents in one binder. */
export const FREE_TIER_COUNTS = { binders: 1, members: 2, documents: 5 } as const;

export const ENTITLEMENT_GRACE_PERIOD_MS = 7 * DAY_MS;

/** The owner's tier on other members' devices. The grace period covers an unsynced renewal. */
export function getPublishedTier(entitlement: Binder['entitlement'], nowMs: number): Tier {
  return entitlement && nowMs <= entitlement.expiresAt + ENTITLEMENT_GRACE_PERIOD_MS
    ? entitlement.tier
    : 'free';
}
