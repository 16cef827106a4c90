// Carries out a create call once, however often it is repeated with its key.

import { createHash } from 'node:crypto';
import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import { IdempotencyKeyEntity } from '../db/entities/IdempotencyKey';
import type { Caller, Tx } from './context';

const UUID_DIGITS = 32;

/**
 * Returns the id that `create` gave, now or on the first try. It waits for a
 * first try that is still under way, so call it before taking any lock.
 */
export async function createOnce<Id extends string | null>(
  { db }: Tx,
  { id: callerId, orgId }: Caller,
  input: WithIdempotencyKey<object>,
  create: () => Promise<Id>
): Promise<Id> {
  if (!input.idempotencyKey) return create();
  const hash = createHash('sha256')
    .update(JSON.stringify([callerId, input]))
    .digest('hex')
    .slice(0, UUID_DIGITS);

  const { raw: inserted } = await db
    .createQueryBuilder()
    .insert()
    .into(IdempotencyKeyEntity)
    .values({ hash, orgId })
    .orIgnore()
    .returning('hash')
    .execute();
  if (inserted.length === 0)
    return (await db.findOneByOrFail(IdempotencyKeyEntity, { hash }))
      .resultId as Id;

  const resultId = await create();
  await db.update(IdempotencyKeyEntity, hash, { resultId });
  return resultId;
}
