// The next bus from the stop of a rider whose own has failed them.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isActive } from '@shiftline/shared/rules/bookings';
import {
  nextBusesFor,
  pickupAfterMidnight,
  pickupOn,
  restOfRide,
} from '@shiftline/shared/rules/stranded';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OutlinedRow } from '../../components/OutlinedRow';
import { useTripRoute } from '../../hooks/queries/routes';
import { useTripProgress } from '../../hooks/queries/tracking';
import { useTrips } from '../../hooks/queries/trips';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

export function NextBusRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const trips = useTrips().data;
  const route = useTripRoute(booking).data;
  const progress = useTripProgress(
    booking.status === 'attended' ? booking.tripId : undefined
  );
  if (progress.isLoading) return null;
  // A seat on somebody else's route: the list says nothing of its buses.
  if (!trips?.some(({ routeId }) => routeId === booking.routeId)) return null;

  const rest = restOfRide(
    booking,
    route?.stops ?? [],
    progress.data?.stops ?? []
  );
  const [next] = nextBusesFor(rest, trips, now);
  const pickupAt = !next && pickupAfterMidnight(rest, trips, now);
  if (pickupAt)
    return (
      <OutlinedRow
        leading={<Icon icon={BusFront} />}
        title={t('trouble.nextBus', { time: format.time(pickupAt) })}
        subtitle={t('trouble.nextDaysBus')}
      />
    );
  // A request can't replace a seat that is checked in.
  if (!next && booking.status === 'attended') return null;
  return next ? (
    <OfferedBus key={next.id} trip={next} booking={booking} rest={rest} />
  ) : (
    <OutlinedRow
      chevron
      leading={<Icon icon={BusFront} colour="muted" />}
      title={t('trouble.noNextBus')}
      subtitle={t('trouble.requestInstead')}
      onPress={() => navigation.navigate('ExtraTrip')}
    />
  );
}

interface OfferedBusProps {
  trip: Trip;
  booking: Booking;
  /** The part of the booking that is still to be ridden. */
  rest: Booking;
}

function OfferedBus({ trip, booking, rest }: OfferedBusProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useBookingActions();
  const { stopId, dropOffStopId, stopName } = rest;
  const seat = { tripId: trip.id, stopId, dropOffStopId };
  const pickupAt = pickupOn(trip, rest);
  const time = format.time(pickupAt);
  const action = isActive(booking) ? 'switch' : 'book';

  return (
    <OutlinedRow
      leading={<Icon icon={BusFront} />}
      title={t('trouble.nextBus', { time })}
      subtitle={t('booking.fromStop', { stop: stopName })}
      note={t('booking.seatsLeft', { count: trip.seatsLeft })}
      control={
        <Button
          label={t(`booking.${action}`)}
          spokenLabel={t(`booking.spoken.${action}`, {
            time,
            day: format.dayOf(pickupAt),
          })}
          variant="tinted"
          size="compact"
          busy={actions.busy}
          onPress={() =>
            action === 'book'
              ? actions.book(seat)
              : actions.switchTo(booking, seat, pickupAt)
          }
        />
      }
    />
  );
}
