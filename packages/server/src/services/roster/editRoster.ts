// An admin sets one roster day, and a rider chooses whether theirs are booked.

import type { RosterEntry } from '@shiftline/shared/contracts/admin/roster';
import type { Duty, RosterChoice } from '@shiftline/shared/contracts/roster';
import { isActivePassenger } from '@shiftline/shared/rules/roles';
import { shiftOfDuty } from '@shiftline/shared/rules/roster';
import { phrase } from '@shiftline/shared/words/phrase';
import { UserEntity } from '../../db/entities/User';
import { conflict, found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context } from '../context';
import { changeSetup } from '../organisations/lockSetup';
import { readShifts } from '../shifts/shifts';
import { applyRoster } from './applyRoster';
import { readOwnRoster, toRosterDay } from './readRoster';
import { startRosterNotices } from './rosterNotices';

export const setRosterDay = (
  ctx: Context,
  caller: Caller,
  entry: RosterEntry
) =>
  changeSetup(ctx, caller, async tx => {
    const { userId: id, date } = entry;
    const rider = found(
      await tx.db.findOneBy(UserEntity, { id, orgId: caller.orgId }),
      'rider'
    );
    const shifts = await readShifts(tx, caller);
    const nameDuty = (duty: Duty) =>
      duty.kind === 'off' || duty.kind === 'no_bus'
        ? phrase(`roster.duty.${duty.kind}`)
        : found(shiftOfDuty(duty, shifts), 'shift').name;
    const to = nameDuty(entry.duty);
    if (!isActivePassenger(rider)) throw conflict('not_a_rider');

    const day = found((await applyRoster(tx, caller, [entry]))[0], 'rider');
    if (day.isChanged)
      await recordActivity(tx, caller, 'user.rostered', id, {
        name: rider.fullName,
        date: { date },
        from: day.before ? nameDuty(day.before.duty) : phrase('changes.none'),
        to,
      });
    await startRosterNotices(tx, caller, [id]);
    return toRosterDay(day);
  });

export async function saveRosterChoice(
  ctx: Context,
  caller: Caller,
  choice: RosterChoice
) {
  await inTransaction(ctx, async tx => {
    await tx.db.update(UserEntity, caller.id, choice);
    tx.record(caller, 'ridersChanged', [caller]);
  });
  return readOwnRoster(ctx, caller);
}
