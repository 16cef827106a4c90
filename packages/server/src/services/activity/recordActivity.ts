// Notes who changed what, in the transaction of the change.

import { ActivityEntity } from '../../db/entities/Activity';
import type { Caller, Tx } from '../context';

export interface ActivityEntry {
  subject:
    | 'trip'
    | 'booking'
    | 'request'
    | 'route'
    | 'vehicle'
    | 'user'
    | 'timetable'
    | 'import'
    | 'announcement'
    | 'settings';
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
