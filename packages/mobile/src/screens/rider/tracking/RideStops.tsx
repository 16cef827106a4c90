// The stops from the bus to the rider's drop-off, with the others collapsed.

import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import {
  StopTimeline,
  type TimelineStop,
} from '../../../components/StopTimeline';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import type { Ride } from '../../../hooks/useRideStatus';
import { collapseBetween } from './collapseBetween';

interface Props {
  booking: Booking;
  route: Route;
  ride: Ride;
}

/** Shown until the route has loaded, from the booking's copy of the stop. */
export function PickupStop({ booking }: Pick<Props, 'booking'>) {
  const pickup = {
    id: booking.stopId,
    name: booking.stopName,
    note: booking.meetingPoint,
    highlighted: true,
  };
  return <StopTimeline stops={[pickup]} />;
}

export function RideStops({ booking, route, ride }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShortScreen();
  const reports = ride.progress?.stops ?? [];
  const passedCount = reports.filter(({ passed }) => passed).length;
  const destinationId = booking.dropOffStopId ?? route.stops.at(-1)?.id;
  const onBoard = booking.status === 'attended';
  const targetId = onBoard ? destinationId : booking.stopId;
  const targetNote = onBoard ? t('ride.tracking.getOff') : booking.meetingPoint;
  // A short screen lists fewer stops, to leave room for the map.
  const context = isShort
    ? []
    : [route.stops[passedCount - 1]?.id, destinationId];
  const keyIds = [route.stops[passedCount]?.id, targetId, ...context];
  const reportOf = (stop?: Stop) =>
    reports.find(({ stopId }) => stopId === stop?.id);

  function stopRow(stop: Stop): TimelineStop {
    const report = reportOf(stop);
    const isLive = ride.lastSeenAt === null;
    const isBusHere = isLive && report?.arrivedAt && !report.passed;
    const busNote = isBusHere ? t('ride.tracking.busHere') : null;
    const time = format.time(
      (isLive ? report?.estimatedAt : null) ??
        report?.arrivedAt ??
        timeAtStop(booking.departAt, stop)
    );
    const isEarliest = ride.mayBeLater && !report?.arrivedAt && !report?.passed;
    return {
      id: stop.id,
      name: stop.name,
      note: (stop.id === targetId && targetNote) || busNote,
      value: isEarliest ? t('ride.tracking.earliest', { time }) : time,
      passed: report?.passed,
      highlighted: stop.id === targetId,
    };
  }

  const collapsedRow = (stops: Stop[]): TimelineStop => ({
    id: stops.map(({ id }) => id).join(),
    name: t('ride.tracking.moreStops', { count: stops.length }),
    passed: reportOf(stops.at(-1))?.passed,
  });

  const rows = collapseBetween(route.stops, ({ id }) =>
    keyIds.includes(id)
  ).map(row => (Array.isArray(row) ? collapsedRow(row) : stopRow(row)));
  return <StopTimeline stops={rows} />;
}
