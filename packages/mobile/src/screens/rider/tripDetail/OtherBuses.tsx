// Buses with free seats that serve the same shift as a full one.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { bookingOptionFor } from '@shiftline/shared/rules/bookingOptions';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { otherBusesFor } from '@shiftline/shared/rules/waitlist';
import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { OutlinedRow } from '../../../components/OutlinedRow';
import { useAccount } from '../../../context/SessionContext';
import { dotJoin } from '../../../helpers/text';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useBookings } from '../../../hooks/queries/bookings';
import { useShifts } from '../../../hooks/queries/shifts';
import { useTrips } from '../../../hooks/queries/trips';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { SeatDraft } from './useSeatDraft';

const MAX_OFFERED = 2;

interface Props {
  trip: TripSummary;
  draft: SeatDraft;
}

export function OtherBuses({ trip, draft: { seat, stops } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organisation } = useAccount();
  const format = useFormat();
  const now = useNow();
  const actions = useBookingActions();
  const { data: trips = [] } = useTrips();
  const { data: shifts = [] } = useShifts();
  const { data: bookings = [] } = useBookings();
  const { pickup, dropOff } = stops;
  if (!seat || !pickup) return null;

  const optionOn = (other: Trip) =>
    bookingOptionFor(other, bookings, organisation, now).kind;
  const offered = otherBusesFor(trip, trips, shifts, format.timezone)
    .filter(other => ['book', 'switch'].includes(optionOn(other)))
    .slice(0, MAX_OFFERED);

  return offered.map(other => {
    const { id: tripId, departAt, finishAt, seatsLeft } = other;
    const time = format.time(timeAtStop(departAt, pickup));
    const arriveAt = dropOff ? timeAtStop(departAt, dropOff) : finishAt;
    const book = (
      <Button
        label={t('booking.book')}
        spokenLabel={t('booking.spoken.book', {
          time,
          day: format.dayOf(departAt),
        })}
        variant="tinted"
        size="compact"
        busy={actions.busy}
        onPress={() => actions.book({ ...seat, tripId })}
      />
    );
    // A switch gives up a seat, which that trip's own screen explains.
    const open = () => navigation.navigate('TripDetail', { tripId });
    return (
      <OutlinedRow
        key={tripId}
        leading={<Icon icon={BusFront} />}
        title={t(`waitlist.otherBus.${trip.direction}`, { time })}
        subtitle={dotJoin(
          t('waitlist.otherBus.arrives', { time: format.time(arriveAt) }),
          t('booking.seatsLeft', { count: seatsLeft })
        )}
        {...(optionOn(other) === 'book'
          ? { control: book }
          : { chevron: true, onPress: open })}
      />
    );
  });
}
