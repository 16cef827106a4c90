// Changes an organisation's settings, and the timetabled trips that follow them.

import type { SettingsInput } from '@shiftline/shared/contracts/admin/settings';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { describeChanges } from '../activity/describeChanges';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { refuseUnknownZone } from '../organisations/timezones';
import { idsOf } from '../records';
import { changeSetup } from '../setup/lockSetup';
import { applyAllTimetables } from './applySchedule';

const factsOf = (settings: SettingsInput) => ({
  name: settings.name,
  timezone: settings.timezone,
  'booking cut-off': `${settings.bookingCutoffMin} min`,
  'cancelling cut-off': `${settings.cancelCutoffMin} min`,
  'end of the night shift': settings.nightShiftEndsBy,
  'days that positions are kept': settings.positionRetentionDays,
});

export const editSettings = (
  ctx: Context,
  caller: Caller,
  change: Partial<SettingsInput>
) =>
  changeSetup(ctx, caller, async (tx, before) => {
    const after = { ...before, ...change };
    const changes = describeChanges(factsOf(before), factsOf(after));
    if (!changes) return readOrganisation(tx, caller);

    const movesZone = after.timezone !== before.timezone;
    if (movesZone) await refuseUnknownZone(tx, after.timezone);
    await tx.db.update(OrganisationEntity, caller.orgId, change);
    if (movesZone || after.nightShiftEndsBy !== before.nightShiftEndsBy)
      await applyAllTimetables(tx, caller);

    await recordActivity(tx, caller, {
      subject: 'settings',
      summary: `Changed the settings: ${changes}`,
    });
    const everyone = await tx.db.find(UserEntity, {
      select: { id: true },
      where: { orgId: caller.orgId, active: true },
    });
    tx.publish({ userIds: idsOf(everyone) }, 'account:changed', null);
    return readOrganisation(tx, caller);
  });
