// Points out the shifts that a bus no longer serves at its new time.

import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { listNames } from '@shiftline/shared/rules/names';
import { shiftsMissed } from '@shiftline/shared/rules/shiftCoverage';
import { nameHours } from '@shiftline/shared/rules/shifts';
import { Banner } from '../../components/Banner';
import { useApiQuery } from '../../hooks/queries/api';
import { useShifts } from '../../hooks/queries/shifts';

interface MissedShiftWarningProps {
  routeId: string;
  /** The old and the new time of departure. */
  from: string;
  to: string;
}

export function MissedShiftWarning({
  routeId,
  from,
  to,
}: MissedShiftWarningProps) {
  const shifts = useShifts().data?.items ?? [];
  const isRetimed = shifts.length > 0 && from !== to;
  const route = useApiQuery(timetablesApi.lines, isRetimed ? undefined : null)
    .data?.items.flatMap(({ routes }) => routes)
    .find(({ id }) => id === routeId);
  if (!route) return null;
  const missed = shiftsMissed(route, shifts, from, to).map(
    shift => `${shift.name} (${nameHours(shift)})`
  );
  if (missed.length === 0) return null;
  return (
    <Banner tone="warning">
      <b>
        At {to} this bus no longer serves {listNames(missed)}.
      </b>{' '}
      The roster books no more seats on it for that shift.
    </Banner>
  );
}
