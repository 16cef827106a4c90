// The trip's stops with their times, from which the rider picks theirs.

import { useTranslation } from 'react-i18next';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StopTimeline } from '../../../components/StopTimeline';
import { useAccount } from '../../../context/SessionContext';
import { dotJoin } from '../../../helpers/text';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useFormat } from '../../../hooks/useFormat';
import type { SeatDraft } from './useSeatDraft';

const ENDS = ['pickup', 'dropOff'] as const;

interface Props {
  trip: TripSummary;
  route: Route;
  draft: SeatDraft;
}

export function StopPicker({ trip, route, draft }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeStopId } = useAccount();
  const { pickup, dropOff } = draft.stops;

  // Going to a site with one gate, there is only one place to get off.
  const hasTwoEnds =
    route.direction === 'to_home' ||
    dropOff !== undefined ||
    route.stops.filter(stop => stop.atWorkplace).length > 1;
  const destination = hasTwoEnds ? (dropOff ?? route.stops.at(-1)) : undefined;

  function noteFor({ id, meetingPoint }: Stop) {
    if (id === destination?.id) return t('booking.detail.getOffHere');
    if (id !== pickup?.id) return undefined;
    const role = id === homeStopId && !hasTwoEnds ? 'homeStop' : 'boardHere';
    return dotJoin(t(`booking.detail.${role}`), meetingPoint);
  }

  return (
    <>
      {hasTwoEnds && draft.choosable.length > 0 && (
        <SegmentedControl
          label={t('booking.detail.choosing')}
          options={ENDS.map(value => ({
            value,
            label: t(`booking.detail.${value}`),
          }))}
          value={draft.end}
          onChange={draft.setEnd}
        />
      )}
      <StopTimeline
        stops={route.stops.map(stop => ({
          id: stop.id,
          name: stop.name,
          note: noteFor(stop),
          value: format.time(timeAtStop(trip.departAt, stop)),
          highlighted: stop.id === pickup?.id || stop.id === destination?.id,
          onPress: draft.choosable.includes(stop)
            ? () => draft.choose(stop)
            : undefined,
        }))}
      />
    </>
  );
}
