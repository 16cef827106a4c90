// Reads what decides, besides a timetable, when its buses leave.

import { ClosureEntity } from '../../db/entities/Closure';
import type { Tenant, Tx } from '../context';
import { lockSetup } from '../setup/lockSetup';
import type { Calendar } from './departures';

/**
 * Edits, closures and the sweep take turns under the set-up lock, so
 * that no trip is made for a date that is being closed.
 */
export async function lockCalendar(
  tx: Tx,
  { orgId }: Tenant
): Promise<Calendar> {
  const { timezone, nightShiftEndsBy } = await lockSetup(tx, { orgId });
  const closures = await tx.db.findBy(ClosureEntity, { orgId });
  return { timezone, nightShiftEndsBy, closures, now: tx.clock.now() };
}
