// Notes who changed what, in the transaction of the change.

import { isDeepStrictEqual } from 'node:util';
import type { ActivitySubject } from '@shiftline/shared/contracts/admin/activity';
import {
  joined,
  phrase,
  type KeyUnder,
  type ValuesOf,
  type Wordable,
} from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { ActivityEntity } from '../../db/entities/Activity';
import type { Tenant, Tx } from '../context';

/** Without an id, it is one of the server's own jobs. */
export type Actor = Tenant & { id?: string };

/** The first part of the key is the line's subject. */
export async function recordActivity<
  Key extends Extract<KeyUnder<'activity'>, `${ActivitySubject}.${string}`>,
>(
  tx: Tx,
  actor: Actor,
  key: Key,
  subjectId: string | null | undefined,
  values: ValuesOf<`activity.${Key}`>
): Promise<void> {
  await tx.db.insert(ActivityEntity, {
    orgId: actor.orgId,
    actorId: actor.id,
    at: tx.clock.now(),
    subject: key.split('.')[0],
    subjectId,
    // Stored in words, since admins search these lines.
    summary: word({ key: `activity.${key}`, values }),
  });
}

type Field = KeyUnder<'changes.field'>;
type FieldValues = Partial<Record<Field, Wordable | null>>;

/** "role from rider to manager, …". Null when nothing differs. */
export function describeChanges(
  before: FieldValues,
  after: FieldValues
): Wordable | null {
  const none = phrase('changes.none');
  const changes = (Object.keys(after) as Field[])
    .filter(field => !isDeepStrictEqual(before[field], after[field]))
    .map(field =>
      phrase('changes.fromTo', {
        field: phrase(`changes.field.${field}`),
        from: before[field] ?? none,
        to: after[field] ?? none,
      })
    );
  return changes.length > 0 ? joined(changes, ', ') : null;
}
