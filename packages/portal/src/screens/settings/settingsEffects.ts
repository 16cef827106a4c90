// What a change of settings does beyond itself, to be confirmed first.

import type { SettingsInput } from '@shiftline/shared/contracts/admin/settings';
import { countOf } from '@shiftline/shared/rules/counts';

export function effectsOf(
  change: Partial<SettingsInput>,
  current: SettingsInput
): string[] {
  const {
    timezone,
    nightShiftEndsBy,
    positionRetentionDays: days = Infinity,
  } = change;
  const effects = [];
  if (timezone)
    effects.push(
      'Trips from timetables keep their clock time in the new timezone, and their riders and drivers are told. Trips that you added or edited by hand leave at the same moment as before, so their clock time may change.'
    );
  if (nightShiftEndsBy)
    effects.push(
      'Coming trips home from timetables get their shift date anew. Trips that you added or edited by hand keep theirs.'
    );
  if (days < current.positionRetentionDays)
    effects.push(
      `Bus positions older than ${countOf(days, 'day')} are deleted for good.`
    );
  return effects;
}
