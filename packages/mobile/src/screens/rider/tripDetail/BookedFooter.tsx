// Trip detail's footer for the rider's own seat: change stop, or cancel.

import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Button, ButtonRow } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAccount } from '../../../context/SessionContext';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useCancelBooking } from '../../../hooks/queries/bookings';
import {
  useBookingActions,
  useSeatText,
} from '../../../hooks/useBookingActions';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { TripButtons } from './TripButtons';
import { TripHomeRow } from './TripHomeRow';
import type { SeatDraft } from './useSeatDraft';

interface Props {
  trip: TripSummary;
  booking: Booking;
  draft: SeatDraft;
}

export function BookedFooter({ trip, booking, draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelCutoffMin: minutes } = useAccount().organisation;
  const seatText = useSeatText();
  const closeScreen = useCloseScreen();
  const actions = useBookingActions();
  const cancel = useCancelBooking(() => closeScreen(t('booking.cancel.done')));
  const [asking, setAsking] = useState(false);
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
            if (await actions.move(booking, seat)) closeScreen();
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
      {isRunning && (
        <Button
          label={t('home.trackBus')}
          icon={Navigation}
          onPress={() =>
            navigation.navigate('LiveTracking', { tripId: trip.id })
          }
        />
      )}
      {tripHome && !isRunning && (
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
        <Button
          grow
          label={t('booking.cancel.action')}
          variant="danger"
          disabled={!editable}
          onPress={() => {
            cancel.reset();
            setAsking(true);
          }}
        />
      </TripButtons>
      <ConfirmSheet
        visible={asking && editable}
        title={t('booking.cancel.title')}
        message={seatText(booking)}
        confirmLabel={t('booking.cancel.confirm')}
        dismissLabel={t('booking.cancel.keep')}
        destructive
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate(booking.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
