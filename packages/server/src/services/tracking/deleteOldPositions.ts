// Deletes raw positions older than their organisation keeps them.

import type { Context } from '../context';
import { deleteExpiredPositions } from './tracking.sql';

export async function deleteOldPositions({ db, clock }: Context) {
  const batch = { now: clock.now(), limit: 20_000 };
  while ((await deleteExpiredPositions(db, batch)).length === batch.limit);
}
