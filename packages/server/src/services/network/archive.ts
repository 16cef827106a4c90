// Removes a route or vehicle, by archiving it if history still needs its name.

import type { Removal } from '@shiftline/shared/contracts/admin/archive';
import { IsNull, Not } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Tx } from '../context';

const ENTITIES = { route: RouteEntity, vehicle: VehicleEntity };

interface Removable {
  subject: keyof typeof ENTITIES;
  id: string;
  name: string;
  used: boolean;
}

export const onShelf = (status: 'active' | 'archived') => ({
  archivedAt: status === 'active' ? IsNull() : Not(IsNull()),
});

export async function archiveOrDelete(
  tx: Tx,
  caller: Caller,
  { subject, id, name, used }: Removable
): Promise<Removal> {
  const entity = ENTITIES[subject];
  if (used) await tx.db.update(entity, id, { archivedAt: tx.clock.now() });
  else await tx.db.delete(entity, id);
  await recordActivity(tx, caller, {
    subject,
    subjectId: used ? id : undefined,
    summary: `${used ? 'Archived' : 'Deleted'} ${subject} ${name}`,
  });
  return { outcome: used ? 'archived' : 'deleted' };
}
