import { type } from 'arktype';

import { isValidTimeZone } from '../time';
import {
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pixelSizeSchema,
  shortTextSchema,
} from './primitives';

/** A binder has exactly one `binder` record and one `profile` record, under these IDs. */
export const BINDER_RECORD_ID = 'binder';
export const PROFILE_RECORD_ID = 'profile';

export const binderSchema = type({
  name: nameSchema,
  photoId: idSchema.or('null'),
  timeZone: shortTextSchema.narrow((timeZone) => isValidTimeZone(timeZone)),
  ownerMemberId: idSchema,
  /** Written by the owner's device, because StoreKit reports only the local account. */
  entitlement: type({ tier: "'family'", expiresAt: instantSchema }).or('null'),
  archivedAt: instantSchema.or('null'),
});

const roleSchema = type("'owner' | 'editor' | 'viewer'");
export type Role = typeof roleSchema.infer;

export const memberSchema = type({
  displayName: nameSchema,
  /** Display only. The share's permission decides what a device may write. */
  role: roleSchema,
  isCaredFor: 'boolean',
  status: "'invited' | 'active' | 'removed'",
  participantId: 'string | null',
  userRecordName: 'string | null',
});

/** Has a JPEG asset. */
export const photoSchema = pixelSizeSchema;

/** A hospital stay or trip. Doses inside it have no reminder and are never missed. */
export const awayPeriodSchema = type({
  startsAt: instantSchema,
  endsAt: instantSchema.or('null'),
  /** Unarchiving writes an `archived` period, which no screen lists as a stay. */
  reason: "'hospital' | 'away' | 'archived'",
  note: noteSchema,
});

/** The value that lost a concurrent edit. Settling the conflict sets `deletedAt`. */
export const fieldConflictSchema = type({
  targetType: 'string',
  targetId: idSchema,
  fieldName: 'string',
  losingValue: 'unknown',
  losingMemberId: idSchema,
  losingUpdatedAt: instantSchema,
});
