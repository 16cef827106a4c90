// Trip detail's footer for a full trip: joining and leaving its waiting list.

import { hasCode } from '@shiftline/shared/client/apiError';
import type { Time } from '@shiftline/shared/rules/time';
import {
  bookingClosesAt,
  hasReached,
  timeAtStop,
} from '@shiftline/shared/rules/trips';
import { isLateWaitEnd, restedWaitEnd } from '@shiftline/shared/rules/waitlist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useAccount } from '../../../context/SessionContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import { errorText, UnconfirmedError } from '../../../helpers/errors';
import { needsDropOff } from '../../../helpers/stopChoice';
import { placeText } from '../../../helpers/text';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useTrip } from '../../../hooks/queries/trips';
import {
  joinedText,
  useJoinWaitlist,
  useLeaveWaitlist,
  useWaitFor,
} from '../../../hooks/queries/waitlist';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import { TripButtons } from './TripButtons';
import type { SeatDraft } from './useSeatDraft';
import { WaitCard } from './WaitCard';

type WaitLength = 'rested' | 'closing';

interface Props {
  trip: TripSummary;
  draft: SeatDraft;
}

export function FullFooter({ trip, draft }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const format = useFormat();
  const now = useNow();
  const isShort = useIsShortScreen();
  const closesAt = bookingClosesAt(trip.departAt, useAccount().organisation);
  const inLine = useTrip(trip.id).data?.waiting ?? 0;
  const wait = useWaitFor(trip.id);
  const joining = useJoinWaitlist();
  const [chosen, setChosen] = useState<WaitLength>();
  const [asking, setAsking] = useState<'toChoose' | 'toJoin'>();

  const { seat, stops } = draft;
  const pickupAt = timeAtStop(trip.departAt, stops.pickup ?? { offsetMin: 0 });
  const ownEnd = wait && !hasReached(wait.until, closesAt) ? wait.until : null;
  const restAt =
    ownEnd ?? restedWaitEnd(trip.direction, { pickupAt, closesAt, now });
  const saved = ownEnd ? 'rested' : 'closing';
  const length = wait ? saved : chosen;
  // This late, neither a short wait nor one through the night can be assumed.
  const mustChoose =
    !length && restAt && isLateWaitEnd(trip.direction, pickupAt, restAt);

  async function join(howLong: WaitLength = 'rested') {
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

  const option = (value: WaitLength, at: Time) => ({
    value,
    label: t('waitlist.howLong.until', format.dayAndTime(at)),
    note: t(`waitlist.howLong.${value}`),
  });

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
        endsAt={(length !== 'closing' && restAt) || closesAt}
        onPress={restAt ? () => setAsking('toChoose') : undefined}
      />
      {restAt && (
        <ChoiceSheet
          visible={asking !== undefined}
          title={t('waitlist.howLong.title')}
          options={[option('rested', restAt), option('closing', closesAt)]}
          value={mustChoose ? null : (length ?? 'rested')}
          onChoose={wait || asking === 'toJoin' ? join : setChosen}
          onClose={() => setAsking(undefined)}
        />
      )}
      <TripButtons pickup={stops.pickup} note={note()} brief={isShort}>
        {wait && !draft.isChanged ? (
          <LeaveButton waitId={wait.id} />
        ) : (
          <Button
            grow
            label={t(wait ? 'booking.detail.changeStop' : 'waitlist.join')}
            disabled={!seat}
            busy={joining.isPending}
            onPress={() => (mustChoose ? setAsking('toJoin') : join(length))}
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
  const showError = useErrorToast();
  const leaving = useLeaveWaitlist();
  const [asking, setAsking] = useState(false);

  // Toasts, because either outcome may replace this button.
  async function leave() {
    try {
      await leaving.mutateAsync(waitId);
      toast({ tone: 'good', message: t('waitlist.left') });
    } catch (error) {
      showError(error);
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
