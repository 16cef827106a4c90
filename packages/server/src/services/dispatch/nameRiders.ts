// Names the riders of some seats in refusals and in the activity record.

import { listNames } from '@shiftline/shared/rules/names';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import type { Context } from '../context';

export async function nameRiders(
  { db }: Context,
  seats: readonly { riderId: string }[]
): Promise<string> {
  const riders = await db.find(UserEntity, {
    where: { id: Any(seats.map(({ riderId }) => riderId)) },
    order: { fullName: 'ASC' },
  });
  return listNames(riders.map(({ fullName }) => fullName));
}
