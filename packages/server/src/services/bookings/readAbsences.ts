// Who is away when, for whatever plans seats.

import type { Absence } from '@shiftline/shared/contracts/absences';
import { isAwayOn } from '@shiftline/shared/rules/absences';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { LessThanOrEqual, MoreThanOrEqual } from 'typeorm';
import { AbsenceEntity } from '../../db/entities/Absence';
import { groupBy } from '../../lib/collections';
import type { Caller, Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';

const selectAbsences = ({ db }: Context, { orgId }: Tenant, from: string) =>
  db
    .createQueryBuilder(AbsenceEntity, 'absence')
    .select('id, "userId", "fromDate", "untilDate"')
    .where({ orgId, untilDate: MoreThanOrEqual(from) });

/** One that ended yesterday is listed until that day's night shift is over. */
export async function listAbsences(
  ctx: Context,
  person: Pick<Caller, 'id' | 'orgId'>
): Promise<Absence[]> {
  const settings = await readOrganisation(ctx, person);
  const shiftDate = defaultShiftDate(ctx.clock.now(), 'to_home', settings);
  return selectAbsences(ctx, person, shiftDate)
    .andWhere({ userId: person.id })
    .orderBy('"fromDate", "untilDate"')
    .getRawMany();
}

/** Returns a look-up that holds for the shift dates `from` to `to`. */
export async function readAwayDays(
  ctx: Context,
  tenant: Tenant,
  { from, to }: { from: string; to: string }
) {
  const absences = await selectAbsences(ctx, tenant, from)
    .andWhere({ fromDate: LessThanOrEqual(to) })
    .getRawMany<Absence>();
  const byUser = groupBy(absences, ({ userId }) => userId);
  return (userId: string, shiftDate: string) =>
    isAwayOn(shiftDate, byUser.get(userId) ?? []);
}
