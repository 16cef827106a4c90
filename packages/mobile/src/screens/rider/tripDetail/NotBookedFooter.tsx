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
  const actions = useBookingActions();
  // Stores the trip's id, so that a new suggestion starts switched off.
  const [tickedId, setTickedId] = useState<string>();

  const { option, seat, stops } = draft;
  const home = option.kind === 'book' && seat ? draft.tripHome : undefined;
  const bothWays =
    home !== undefined && home.trip.id === tickedId && home.trip.seatsLeft > 0;

  function bookOrSwitch(chosen: SeatChoice) {
    if (option.kind === 'switch') return actions.move(option.held, chosen);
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
    const opensAt = bookingOpensAt(trip.departAt);
    if (option.kind === 'none')
      return t(`booking.why.${option.obstacle}`, {
        minutes: organisation.bookingCutoffMin,
        opens: `${format.day(format.dateOf(opensAt))}, ${format.time(opensAt)}`,
      });
    if (!seat) return t('booking.why.noStop');
    if (option.kind === 'switch')
      return t('booking.detail.switchNote', {
        time: format.time(option.held.departAt),
      });
    return needsDropOff(trip, stops)
      ? t('booking.detail.noDropOff')
      : undefined;
  }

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
