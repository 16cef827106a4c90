// Notes who changed what, in the transaction of the change.

import type { ActivitySubject } from '@shiftline/shared/contracts/admin/activity';
import { ActivityEntity } from '../../db/entities/Activity';
import type { Caller, Tx } from '../context';

export interface ActivityEntry {
  /** From `lookForRepeat`. */
  id?: string;
  subject: ActivitySubject;
  subjectId?: string;
  /** In the past tense, without the actor: "Cancelled North line 05:00". */
  summary: string;
}

export async function recordActivity(
  tx: Tx,
  caller: Caller,
  entry: ActivityEntry
): Promise<void> {
  await tx.db.insert(ActivityEntity, {
    ...entry,
    orgId: caller.orgId,
    actorId: caller.id,
    at: tx.clock.now(),
  });
}

type Facts = Record<string, string | number>;

/** "role from rider to manager, …". Empty when nothing differs. */
export const describeChanges = (before: Facts, after: Facts): string =>
  Object.entries(after)
    .filter(([fact, value]) => value !== before[fact])
    .map(([fact, value]) => `${fact} from ${before[fact]} to ${value}`)
    .join(', ');
