// Changes an organisation's settings, and the timetabled trips that follow them.

import type { SettingsInput } from '@shiftline/shared/contracts/admin/settings';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import { idsOf } from '../../lib/collections';
import { invalid } from '../../lib/refusal';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import type { Caller, Context } from '../context';
import { applyAllTimetables } from '../timetables/applySchedule';
import { changeSetup } from './lockSetup';
import { readOrganisation } from './readOrganisation';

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

export async function refuseUnknownZone(
  { db }: Pick<Context, 'db'>,
  timezone: string
): Promise<void> {
  const known = await queryRows(
    db,
    'SELECT FROM pg_timezone_names WHERE name = $1',
    [timezone]
  );
  if (known.length === 0)
    throw invalid(
      `The name ${timezone} is out of use. Choose another city in the same timezone`,
      'timezone'
    );
}
