// Points out a driver or a bus that another trip needs at the same time.

import type { Overlap } from '@shiftline/shared/contracts/admin/trips';
import { listNames } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';
import { useOrgTime } from '../../hooks/useOrgTime';

const MAX_SHOWN = 2;

export function OverlapWarning({ overlaps = [] }: { overlaps?: Overlap[] }) {
  const { time, dayAndTime } = useOrgTime();
  if (overlaps.length === 0) return null;
  return (
    <Banner tone="warning">
      {overlaps.slice(0, MAX_SHOWN).map(overlap => {
        const shared = [overlap.driverName, overlap.plate].filter(
          name => name !== null
        );
        return (
          <div key={overlap.tripId}>
            <b>{listNames(shared)}</b> {shared.length === 1 ? 'is' : 'are'} also
            on {overlap.routeName}, {dayAndTime(overlap.departAt)} to{' '}
            {time(overlap.finishAt)}.
          </div>
        );
      })}
      {overlaps.length > MAX_SHOWN && 'More trips overlap after these.'}
    </Banner>
  );
}
