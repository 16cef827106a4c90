// Lists, adds, changes and removes a site's shifts.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import {
  MAX_SHIFTS,
  type Shift,
  type ShiftFields,
} from '@shiftline/shared/contracts/shifts';
import {
  endsNextDay,
  nameHours,
  SERVES_WITHIN_MIN,
} from '@shiftline/shared/rules/shifts';
import { clockOf, minuteOfDay } from '@shiftline/shared/rules/time';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import type { Wordable } from '@shiftline/shared/words/phrase';
import { ShiftEntity } from '../../db/entities/Shift';
import { badRequest, conflict, found } from '../../lib/refusal';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Handler, Tenant, Tx } from '../context';
import { createOnce } from '../idempotency';
import { publishToAdmins } from '../notifications/tripEvents';
import { lockSetup } from '../organisations/lockSetup';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';

export const readShifts = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(ShiftEntity, 'shift')
    .select('id, name, codes, "startTime", "endTime"')
    .where({ orgId })
    .orderBy('"startTime"')
    .addOrderBy('name')
    .getRawMany<Shift>();

export async function listShifts(ctx: Context, { orgId }: Tenant) {
  const items = await readShifts(ctx, { orgId });
  const usesRoster =
    items.length > 0 || (await ctx.db.existsBy(RosterDayEntity, { orgId }));
  return { items, usesRoster };
}

async function lockShifts(tx: Tx, tenant: Tenant, id?: string) {
  await lockSetup(tx, tenant);
  const all = await readShifts(tx, tenant);
  return {
    saved: all.find(shift => shift.id === id),
    others: all.filter(shift => shift.id !== id),
  };
}

const isSameWord = (a: string) => (b: string) =>
  a.toLowerCase() === b.toLowerCase();

/** A roster's cell may hold a name or a code, so each has to mean one shift. */
function checkedFields(fields: ShiftFields, others: Shift[]): ShiftFields {
  const { name, codes, startTime, endTime } = fields;
  for (const [index, text] of [name, ...codes].entries()) {
    const owner = others.find(other =>
      [other.name, ...other.codes].some(isSameWord(text))
    );
    if (owner)
      throw conflict('shift_code_taken', { text, shift: owner.name }).at(
        index === 0 ? 'name' : 'codes'
      );
  }
  const distinct = codes.filter(
    (code, index) => codes.findIndex(isSameWord(code)) === index
  );
  return { name, codes: distinct, startTime, endTime };
}

async function recordShift(
  tx: Tx,
  caller: Caller,
  action: 'Added' | 'Changed' | 'Removed',
  shift: Shift,
  changes: Wordable = ''
) {
  await recordActivity(tx, caller, `timetable.shift${action}`, shift.id, {
    name: shift.name,
    hours: nameHours(shift),
    changes,
  });
  publishToAdmins(tx, caller);
}

export const addShift = transactional(
  async (tx, caller, input: WithIdempotencyKey<ShiftFields>) => {
    const id = await createOnce(tx, caller, input, async () => {
      const { others } = await lockShifts(tx, caller);
      if (others.length >= MAX_SHIFTS)
        throw conflict('too_many_shifts', { limit: MAX_SHIFTS });
      const shift = await tx.db.save(ShiftEntity, {
        ...checkedFields(input, others),
        orgId: caller.orgId,
      });
      await recordShift(tx, caller, 'Added', shift);
      return shift.id;
    });
    return found((await lockShifts(tx, caller, id)).saved, 'shift');
  }
);

const factsOf = (shift: Shift) => ({
  name: shift.name,
  hours: nameHours(shift),
  codes: shift.codes.join(' ') || null,
});

export const editShift = transactional(
  async (tx, caller, id: string, input: ShiftFields): Promise<Shift> => {
    const { saved, others } = await lockShifts(tx, caller, id);
    const before = found(saved, 'shift');
    const after = { ...checkedFields(input, others), id };
    await tx.db.update(ShiftEntity, id, after);
    if (nameHours(before) !== nameHours(after))
      tx.record(caller, 'shiftsRetimed', [after]);
    const changes = describeChanges(factsOf(before), factsOf(after));
    if (changes) await recordShift(tx, caller, 'Changed', before, changes);
    return after;
  }
);

export const removeShift = transactional(async (tx, caller, id: string) => {
  const shift = found((await lockShifts(tx, caller, id)).saved, 'shift');
  await tx.db.delete(ShiftEntity, id);
  tx.record(caller, 'shiftsRemoved', [shift]);
  await recordShift(tx, caller, 'Removed', shift);
});

/** Otherwise a closure or an absence would take the bus home from the night before. */
export const refuseSplitNights: Handler<'calendarChanged'> = async (
  tx,
  tenant,
  [change]
) => {
  const { nightShiftEndsBy } = await readOrganisation(tx, tenant);
  if (!change || nightShiftEndsBy >= change.formerNightEnd) return;
  for (const shift of await readShifts(tx, tenant)) {
    const lastBus = minuteOfDay(shift.endTime) + SERVES_WITHIN_MIN;
    if (
      endsNextDay(shift) &&
      shift.endTime < change.formerNightEnd &&
      lastBus >= minuteOfDay(nightShiftEndsBy)
    )
      throw badRequest('invalid.splitsNight', {
        shift: shift.name,
        time: clockOf(lastBus),
      }).at('nightShiftEndsBy');
  }
};
