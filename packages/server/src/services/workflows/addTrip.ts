// An admin adds one trip by hand.

import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import type { NewTrip } from '@shiftline/shared/contracts/admin/trips';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { recordActivity } from '../activity/recordActivity';
import { lookForRepeat } from '../activity/repeats';
import { inTransaction, type Caller, type Context } from '../context';
import { readAdminTrip } from '../dispatch/adminTrips';
import { holdCrew } from '../dispatch/crew';
import { insertTrips } from '../dispatch/insertTrips';
import { checkShiftDate } from '../dispatch/shiftDates';
import { readOrganisation } from '../organisations/readOrganisation';
import { found } from '../refusal';
import { tellDrivers } from '../seats/tellOfTrips';
import { nameTrips } from '../trips/nameTrips';

export const addTrip = (
  ctx: Context,
  caller: Caller,
  input: Repeatable<NewTrip>
) =>
  inTransaction(ctx, async tx => {
    const { activityId, earlier } = await lookForRepeat(tx, caller, input);
    if (earlier?.subjectId) return readAdminTrip(tx, caller, earlier.subjectId);

    const { route } = await holdCrew(tx, caller, input);
    const organisation = await readOrganisation(tx, caller);
    const departAt = new Date(input.departAt);
    const shiftDate =
      input.shiftDate ??
      defaultShiftDate(departAt, route.direction, organisation);
    const draft = { ...input, departAt, shiftDate };
    checkShiftDate(draft, organisation);

    const [added] = await insertTrips(tx, caller, [draft]);
    const trip = await readAdminTrip(tx, caller, found(added, 'Route').id);
    await tellDrivers(tx, caller, [trip], { kind: 'trip_assigned' });
    tx.publish({ adminsOf: caller.orgId }, 'trips:changed', null);
    await recordActivity(tx, caller, {
      id: activityId,
      subject: 'trip',
      subjectId: trip.id,
      summary: `Added ${await nameTrips(tx, caller, [trip.id])}`,
    });
    return trip;
  });
