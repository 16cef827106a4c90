// Trip detail's footer for a full trip: joining and leaving its waiting list.

import { hasCode } from '@shiftline/shared/client/apiError';
import {
  bookingClosesAt,
  hasReached,
  timeAtStop,
} from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAccount } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { errorText, UnconfirmedError } from '../../../helpers/errors';
import { needsDropOff } from '../../../helpers/stopChoice';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useTrip } from '../../../hooks/queries/trips';
import {
  joinedText,
  useJoinWaitlist,
  useLeaveWaitlist,
  useWaitFor,
  usualUntil,
} from '../../../hooks/queries/waitlist';
import { useNow } from '../../../hooks/useClock';
import { placeText } from '../../../helpers/text';
import { TripButtons } from './TripButtons';
import type { SeatDraft } from './useSeatDraft';
import { WaitCard, type WaitLength } from './WaitCard';

interface Props {
  trip: TripSummary;
  draft: SeatDraft;
}

export function FullFooter({ trip, draft }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const now = useNow();
  const closesAt = bookingClosesAt(trip.departAt, useAccount().organisation);
  const inLine = useTrip(trip.id).data?.waiting ?? 0;
  const wait = useWaitFor(trip.id);
  const joining = useJoinWaitlist();
  const [chosen, setChosen] = useState<WaitLength>('rested');

  const { seat, stops } = draft;
  const pickupAt = timeAtStop(trip.departAt, stops.pickup ?? { offsetMin: 0 });
  const ownEnd = wait && !hasReached(wait.until, closesAt) ? wait.until : null;
  const restAt = ownEnd ?? usualUntil(trip.direction, pickupAt, now);
  const saved = ownEnd ? 'rested' : 'closing';
  const length = wait ? saved : chosen;

  async function join(howLong: WaitLength) {
    if (!seat) return;
    try {
      const until = howLong === 'rested' ? restAt : null;
      const joined = await joining.mutateAsync({ ...seat, until });
      draft.revert();
      toast({ tone: 'good', message: joinedText(joined) });
    } catch (error) {
      if (error instanceof UnconfirmedError) return;
      const isGoodNews =
        hasCode(error, 'trip_not_full') || hasCode(error, 'already_seated');
      toast({ tone: isGoodNews ? 'good' : 'bad', message: errorText(error) });
    }
  }

  function note() {
    if (!seat) return t('booking.why.noStop');
    return needsDropOff(trip, stops)
      ? t('booking.detail.noDropOff')
      : undefined;
  }

  return (
    <>
      <WaitCard
        trip={trip}
        title={t(wait ? 'waitlist.youAre' : 'waitlist.wouldBe', {
          place: placeText(wait?.place ?? inLine + 1),
        })}
        length={length}
        restAt={restAt}
        closesAt={closesAt}
        onChoose={wait ? join : setChosen}
      />
      <TripButtons pickup={stops.pickup} note={note()}>
        {wait && !draft.isChanged ? (
          <LeaveButton waitId={wait.id} />
        ) : (
          <Button
            grow
            label={t(wait ? 'booking.detail.changeStop' : 'waitlist.join')}
            disabled={!seat}
            busy={joining.isPending}
            onPress={() => join(length)}
          />
        )}
      </TripButtons>
    </>
  );
}

/** It asks first, since it stands where Join stood and a place can't be won back. */
function LeaveButton({ waitId }: { waitId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const leaving = useLeaveWaitlist();
  const [asking, setAsking] = useState(false);

  // Toasts, because either outcome may replace this button.
  async function leave() {
    try {
      await leaving.mutateAsync(waitId);
      toast({ tone: 'good', message: t('waitlist.left') });
    } catch (error) {
      if (!(error instanceof UnconfirmedError))
        toast({ tone: 'bad', message: errorText(error) });
    }
    setAsking(false);
  }

  return (
    <>
      <Button
        grow
        label={t('waitlist.leave.action')}
        variant="neutral"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('waitlist.leave.title')}
        confirmLabel={t('waitlist.leave.confirm')}
        dismissLabel={t('waitlist.leave.keep')}
        busy={leaving.isPending}
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
