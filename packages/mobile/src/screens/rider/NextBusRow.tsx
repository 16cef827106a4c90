// The next bus from the stop of a rider whose own has failed them.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isActive } from '@shiftline/shared/rules/bookings';
import {
  nextBusesFor,
  pickupAfterMidnight,
  pickupOn,
} from '@shiftline/shared/rules/stranded';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OutlinedRow } from '../../components/OutlinedRow';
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
  // A seat on somebody else's route: the list says nothing of its buses.
  if (!trips?.some(({ routeId }) => routeId === booking.routeId)) return null;

  const [next] = nextBusesFor(booking, trips, now);
  const pickupAt = !next && pickupAfterMidnight(booking, trips, now);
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
    <OfferedBus key={next.id} trip={next} booking={booking} />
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

function OfferedBus({ trip, booking }: { trip: Trip; booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useBookingActions();
  const { stopId, dropOffStopId, stopName } = booking;
  const seat = { tripId: trip.id, stopId, dropOffStopId };
  const pickupAt = pickupOn(trip, booking);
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
