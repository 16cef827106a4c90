// Changes an organisation's settings, and the timetabled trips that follow them.

import type { SettingsInput } from '@shiftline/shared/contracts/admin/settings';
import { nameLanguage } from '@shiftline/shared/words/languages';
import { phrase } from '@shiftline/shared/words/phrase';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { badRequest } from '../../lib/refusal';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import type { Caller, Context } from '../context';
import { changeSetup } from './lockSetup';
import { readAdminSettings } from './readOrganisation';

const factsOf = (settings: SettingsInput) => ({
  name: settings.name,
  timezone: settings.timezone,
  language: nameLanguage(settings.language),
  bookingCutoff: phrase('common.minutes', {
    minutes: settings.bookingCutoffMin,
  }),
  cancelCutoff: phrase('common.minutes', { minutes: settings.cancelCutoffMin }),
  walkOns: phrase(settings.allowWalkOns ? 'changes.on' : 'changes.off'),
  nightShiftEnd: settings.nightShiftEndsBy,
  positionRetention: settings.positionRetentionDays,
  deskPhone: settings.deskPhone,
  emergencyPhone: settings.emergencyPhone,
  dutyEmails: settings.dutyEmails.join('; ') || null,
});

export const editSettings = (
  ctx: Context,
  caller: Caller,
  change: Partial<SettingsInput>
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await readAdminSettings(tx, caller);
    const after = { ...before, ...change };
    const changes = describeChanges(factsOf(before), factsOf(after));
    if (!changes) return readAdminSettings(tx, caller);

    const movesZone = after.timezone !== before.timezone;
    if (movesZone) await refuseUnknownZone(tx, after.timezone);
    await tx.db.update(OrganisationEntity, caller.orgId, change);
    if (movesZone || after.nightShiftEndsBy !== before.nightShiftEndsBy)
      tx.record(caller, 'calendarChanged', [
        { formerNightEnd: before.nightShiftEndsBy },
      ]);

    await recordActivity(tx, caller, 'settings.changed', null, { changes });
    const everyone = await tx.db
      .createQueryBuilder(UserEntity, 'person')
      .select('id')
      .where({ orgId: caller.orgId, active: true })
      .getRawMany();
    tx.publish({ userIds: idsOf(everyone) }, 'account:changed', null);
    return readAdminSettings(tx, caller);
  });

export async function refuseUnknownZone(
  { db }: Pick<Context, 'db'>,
  timezone: string
): Promise<void> {
  const known = await db
    .createQueryBuilder()
    .select('name')
    .from('pg_timezone_names', 'zone')
    .where('name = :timezone', { timezone })
    .getRawOne();
  if (!known)
    throw badRequest('invalid.oldTimezone', { timezone }).at('timezone');
}
