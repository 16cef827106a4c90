// Trip detail's footer for a trip that the rider has no seat on.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import { bookingOpensAt } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { useAccount } from '../../../context/SessionContext';
import { needsDropOff } from '../../../helpers/stopChoice';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenTrips } from '../../../hooks/useOpenTrips';
import { TripButtons } from './TripButtons';
import { TripHomeRow } from './TripHomeRow';
import type { SeatDraft } from './useSeatDraft';

interface Props {
  trip: TripSummary;
  draft: SeatDraft;
}

export function NotBookedFooter({ trip, draft }: Props) {
  const { t } = useTranslation();
  const { organisation } = useAccount();
  const format = useFormat();
  const closeScreen = useCloseScreen();
  const openTrips = useOpenTrips();
  const actions = useBookingActions();
  // Stores the trip's id, so that a new suggestion starts switched off.
  const [tickedId, setTickedId] = useState<string>();

  const { option, seat, stops } = draft;
  const home = option.kind === 'book' && seat ? draft.tripHome : undefined;
  const bothWays =
    home !== undefined && home.trip.id === tickedId && home.trip.seatsLeft > 0;

  function bookOrSwitch(chosen: SeatChoice) {
    if (option.kind === 'switch')
      return actions.switchTo(option.held, chosen, trip.departAt);
    return bothWays
      ? actions.bookBothWays(chosen, home.seat)
      : actions.book(chosen);
  }

  function label() {
    if (option.kind === 'switch') return t('booking.switch');
    return bothWays
      ? t('booking.detail.bookTrips', { count: 2 })
      : t('booking.book');
  }

  function note() {
    if (option.kind === 'none')
      return t(`booking.why.${option.obstacle}`, {
        minutes: organisation.bookingCutoffMin,
        ...format.dayAndTime(bookingOpensAt(trip.departAt)),
      });
    if (!seat) return t('booking.why.noStop');
    if (option.kind === 'switch')
      return t(
        'booking.detail.switchNote',
        format.dayAndTime(option.held.departAt)
      );
    return needsDropOff(trip, stops)
      ? t('booking.detail.noDropOff')
      : undefined;
  }

  const obstacle = option.kind === 'none' && option.obstacle;
  if (obstacle === 'cancelled' || obstacle === 'closed')
    return (
      <TripButtons pickup={stops.pickup} note={note()}>
        <Button
          grow
          label={t('booking.detail.findAnother')}
          onPress={() => openTrips(trip.direction, trip.departAt)}
        />
      </TripButtons>
    );

  return (
    <>
      {home && (
        <TripHomeRow
          outbound={trip}
          home={home}
          role="switch"
          aria-checked={bothWays}
          trailing={<SwitchIndicator on={bothWays} />}
          onPress={() => setTickedId(bothWays ? undefined : home.trip.id)}
        />
      )}
      <TripButtons pickup={stops.pickup} note={note()}>
        <Button
          grow
          label={label()}
          disabled={!seat || option.kind === 'none'}
          busy={actions.busy}
          onPress={async () => {
            if (seat && (await bookOrSwitch(seat))) closeScreen();
          }}
        />
      </TripButtons>
    </>
  );
}
