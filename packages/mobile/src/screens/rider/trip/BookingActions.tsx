// Trip detail's footer for a trip that the rider has no seat on.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import { bookingOpensAt } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { ToggleMark } from '../../../components/ToggleMark';
import { useAccount } from '../../../context/SessionContext';
import { needsDropOff } from '../../../helpers/stopChoice';
import type { TripOutline } from '../../../helpers/tripOutline';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useFinish } from '../../../hooks/useFinish';
import { useFormat } from '../../../hooks/useFormat';
import type { SeatDraft } from '../../../hooks/useSeatDraft';
import { TripButtons } from './TripButtons';
import { TripHomeRow } from './TripHomeRow';

interface Props {
  trip: TripOutline;
  draft: SeatDraft;
}

export function BookingActions({ trip, draft }: Props) {
  const { t } = useTranslation();
  const { organisation } = useAccount();
  const format = useFormat();
  const finish = useFinish();
  const actions = useBookingActions();
  // By id, so that a different suggestion never inherits the tick.
  const [tickedId, setTickedId] = useState<string>();

  const { offer, seat, stops } = draft;
  const home = offer.kind === 'book' && seat ? draft.tripHome : undefined;
  const bothWays =
    home !== undefined && home.trip.id === tickedId && home.trip.seatsLeft > 0;

  function take(chosen: SeatChoice) {
    if (offer.kind === 'switch') return actions.move(offer.held, chosen);
    return bothWays
      ? actions.bookBothWays(chosen, home.seat)
      : actions.book(chosen);
  }

  function label() {
    if (offer.kind === 'switch') return t('booking.switch');
    return bothWays
      ? t('booking.detail.bookTrips', { count: 2 })
      : t('booking.book');
  }

  function note() {
    const opensAt = bookingOpensAt(trip.departAt);
    if (offer.kind === 'none')
      return t(`booking.why.${offer.obstacle}`, {
        minutes: organisation.bookingCutoffMin,
        opens: `${format.day(format.dateOf(opensAt))}, ${format.time(opensAt)}`,
      });
    if (!seat) return t('booking.why.noStop');
    if (offer.kind === 'switch')
      return t('booking.detail.switchNote', {
        time: format.time(offer.held.departAt),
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
          trailing={<ToggleMark on={bothWays} />}
          onPress={() => setTickedId(bothWays ? undefined : home.trip.id)}
        />
      )}
      <TripButtons pickup={stops.pickup} note={note()}>
        <Button
          grow
          label={label()}
          disabled={!seat || offer.kind === 'none'}
          busy={actions.busy}
          onPress={async () => {
            if (seat && (await take(seat))) finish();
          }}
        />
      </TripButtons>
    </>
  );
}
