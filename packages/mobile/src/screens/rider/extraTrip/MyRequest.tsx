// One of the rider's requests, as a row and as a sheet with Withdraw.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { stageOf, type RequestStage } from '@shiftline/shared/rules/requests';
import { hasReached } from '@shiftline/shared/rules/trips';
import BusFront from 'lucide-react-native/icons/bus-front';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { OutlinedRow } from '../../../components/OutlinedRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { dotJoin } from '../../../helpers/text';
import { useWithdrawRequest } from '../../../hooks/queries/requests';
import { useClockValue } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/theme';

const TONES: Record<RequestStage, Tone> = {
  pending: 'warning',
  expired: 'neutral',
  waiting: 'accent',
  unmet: 'neutral',
  booked: 'good',
  taxi: 'good',
  seat_cancelled: 'neutral',
  declined: 'bad',
  withdrawn: 'neutral',
};

function useRequestText(request: ExtraRequest) {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = useClockValue(now => stageOf(request, now));
  const { reason, booking } = request;
  const time = booking ? format.time(booking.pickupAt) : '';
  const approver =
    request.decidedByName ?? request.managerName ?? t('requests.theAdmin');

  return {
    stage,
    tone: TONES[stage],
    when: dotJoin(format.dayOf(request.desiredAt), request.desiredTime),
    direction: format.direction(request.direction),
    status: t(`requests.status.${stage}`),
    summary: t(`requests.summary.${stage}`, { reason, time }),
    details: t(`requests.details.${stage}`, { approver }),
  };
}

interface RequestRowProps {
  request: ExtraRequest;
  onPress: () => void;
}

export function RequestRow({ request, onPress }: RequestRowProps) {
  const { t } = useTranslation();
  const { stage, when, direction, summary, status, tone } =
    useRequestText(request);
  const note = (stage === 'taxi' && request.taxiNote) || request.note;
  return (
    <ListRow
      title={when}
      subtitle={dotJoin(direction, summary)}
      note={note && t('requests.quoted', { text: note })}
      maxLines={2}
      trailing={<Pill label={status} tone={tone} />}
      onPress={onPress}
    />
  );
}

interface RequestSheetProps {
  request: ExtraRequest;
  onOpenTrip: (tripId: string) => void;
  onClose: () => void;
}

function LabelledText({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Text variant="secondary">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

export function RequestSheet({
  request,
  onOpenTrip,
  onClose,
}: RequestSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const withdrawal = useWithdrawRequest();
  const { stage, tone, when, direction, details } = useRequestText(request);
  const { booking, tripId, note, decidedByName } = request;
  const [isConfirming, setConfirming] = useState(false);
  const isAhead = useClockValue(now => !hasReached(now, request.desiredAt));
  const isOpen = stage === 'pending' || stage === 'waiting';

  const withdraw = () =>
    withdrawal.mutate(request.id, {
      onSuccess() {
        onClose();
        toast({ message: t('requests.withdrawn') });
      },
    });

  if (isConfirming)
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('requests.withdrawApproved.title')}
        message={t(
          `requests.withdrawApproved.${request.taxiNote ? 'taxi' : 'waiting'}`
        )}
        confirmLabel={t('requests.withdraw')}
        dismissLabel={t('requests.withdrawApproved.keep')}
        busy={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdraw}
        onClose={onClose}
      />
    );

  return (
    <ModalSheet
      visible
      title={when}
      message={dotJoin(direction, request.stopName)}
      onClose={onClose}
    >
      <Notice
        bare
        tone={tone}
        icon={isOpen ? Hourglass : undefined}
        message={details}
        announced={false}
      />
      {stage === 'booked' && booking && tripId ? (
        <OutlinedRow
          chevron
          icon={BusFront}
          title={t('requests.yourSeat', {
            day: format.dayOf(booking.pickupAt),
            time: format.time(booking.pickupAt),
          })}
          subtitle={booking.stopName}
          note={booking.meetingPoint}
          onPress={() => onOpenTrip(tripId)}
        />
      ) : null}
      {stage === 'taxi' && request.taxiNote ? (
        <LabelledText label={t('requests.yourTaxi')} text={request.taxiNote} />
      ) : null}
      {note ? (
        <LabelledText
          label={t('requests.noteFrom', {
            name: decidedByName ?? t('requests.theAdmin'),
          })}
          text={note}
        />
      ) : null}
      <LabelledText label={t('requests.reason')} text={request.reason} />
      <ErrorNotice bare error={withdrawal.error} />
      {(isOpen || (stage === 'taxi' && isAhead)) && (
        <Button
          label={t('requests.withdraw')}
          variant="danger"
          busy={withdrawal.isPending}
          onPress={stage === 'pending' ? withdraw : () => setConfirming(true)}
        />
      )}
      <Button label={t('common.done')} variant="neutral" onPress={onClose} />
    </ModalSheet>
  );
}
