// Trip detail's footer for the rider's own seat: change stop, or cancel.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { useAccount } from '../../../context/SessionContext';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { CancelSeatButton } from '../CancelSeatButton';
import { TripButtons } from './TripButtons';
import { TripHomeRow } from './TripHomeRow';
import type { SeatDraft } from './useSeatDraft';

interface Props {
  trip: TripSummary;
  booking: Booking;
  draft: SeatDraft;
  hasTrouble: boolean;
}

export function BookedFooter({ trip, booking, draft, hasTrouble }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelCutoffMin: minutes } = useAccount().organisation;
  const closeScreen = useCloseScreen();
  const actions = useBookingActions();
  const { seat, tripHome, editable } = draft;
  const isRunning = trip.status === 'started';
  const lockedReason = booking.status === 'attended' ? 'checkedIn' : 'tooLate';

  if (draft.isChanged && seat)
    return (
      <ButtonRow>
        <Button
          grow
          label={t('booking.detail.changeStop')}
          busy={actions.busy}
          onPress={async () => {
            if (await actions.changeStop(booking, seat)) closeScreen();
          }}
        />
        <Button
          grow
          label={t('booking.detail.keepStop')}
          variant="neutral"
          onPress={draft.revert}
        />
      </ButtonRow>
    );

  return (
    <>
      {(isRunning || hasTrouble) && (
        <Button
          label={t('home.trackBus')}
          icon={Navigation}
          onPress={() =>
            navigation.navigate('LiveTracking', {
              tripId: trip.id,
              bookingId: booking.id,
            })
          }
        />
      )}
      {tripHome && !isRunning && !hasTrouble && (
        <TripHomeRow
          outbound={trip}
          home={tripHome}
          control={
            <Button
              label={t('booking.book')}
              spokenLabel={t('booking.spoken.bookHome')}
              variant="tinted"
              size="compact"
              busy={actions.busy}
              onPress={() => actions.book(tripHome.seat)}
            />
          }
        />
      )}
      <TripButtons
        pickup={{ lat: booking.stopLat, lng: booking.stopLng }}
        note={
          editable ? undefined : t(`booking.why.${lockedReason}`, { minutes })
        }
      >
        <CancelSeatButton
          grow
          booking={booking}
          label={t('booking.cancel.action')}
          variant="danger"
          disabled={!editable}
        />
      </TripButtons>
    </>
  );
}
