// Knows a create that is repeated after a lost reply. Its entry in the activity
// record takes an id made from the call, which a repeat arrives at again.

import { createHash } from 'node:crypto';
import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import { ActivityEntity } from '../db/entities/Activity';
import type { Caller, Tx } from './context';

const UUID_DIGITS = 32;

interface Attempt {
  /** For `recordActivity`. A call without a key has none. */
  activityId?: string;
  /** The entry of an earlier try that went through. */
  earlier?: ActivityEntity | null;
}

/** Waits for a first try that is still under way, so call it before any lock. */
export async function lookForRepeat(
  { db }: Tx,
  caller: Caller,
  input: Repeatable<object>
): Promise<Attempt> {
  if (!input.idempotencyKey) return {};
  const activityId = createHash('sha256')
    .update(JSON.stringify([caller.id, input]))
    .digest('hex')
    .slice(0, UUID_DIGITS);
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    activityId,
  ]);
  const earlier = await db.findOneBy(ActivityEntity, { id: activityId });
  return { activityId, earlier };
}
