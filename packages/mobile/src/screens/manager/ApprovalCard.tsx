// One request: who, when and why, what approving will do, and the two answers.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '@shiftline/shared/client/apiError';
import {
  MAX_NOTE_LENGTH,
  type ExtraRequest,
  type Outlook,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { Person } from '../../components/Person';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useErrorToast, useToast } from '../../context/ToastContext';
import { dotJoin } from '../../helpers/text';
import { useDecideRequest } from '../../hooks/queries/requests';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { space } from '../../theme/theme';

const TONES = {
  seat: 'good',
  no_trip: 'warning',
  already_rode: 'bad',
  time_passed: 'bad',
} as const;

export function ApprovalCard({ request }: { request: RequestToReview }) {
  const { id, riderName: name, outlook } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const askForNotifications = useNotificationPrompt();
  const approval = useDecideRequest(id, 'approve');
  const [declining, setDeclining] = useState(false);

  const journey = dotJoin(
    format.relativeDay(request.date),
    request.desiredTime,
    format.direction(request.direction)
  );
  const canApprove =
    outlook?.verdict === 'seat' || outlook?.verdict === 'no_trip';

  // Uses toasts, because the card unmounts once the request is decided.
  const showError = useErrorToast();

  function showApproved({ booking }: ExtraRequest) {
    const message = booking
      ? t('requests.approvals.seated', {
          name,
          time: format.time(booking.pickupAt),
        })
      : t('requests.approvals.passedOn', { name });
    toast({ message, tone: 'good' });
    askForNotifications();
  }

  return (
    <Card style={styles.card}>
      <Person name={name} lines={[journey]} />
      <Text>{request.reason}</Text>
      {outlook && <OutlookPills {...outlook} />}
      <ButtonRow>
        <Button
          grow
          variant="neutral"
          label={t('requests.approvals.decline')}
          spokenLabel={t('requests.approvals.declineSpoken', { name })}
          disabled={approval.isPending}
          onPress={() => setDeclining(true)}
        />
        <Button
          grow
          label={t('requests.approvals.approve')}
          spokenLabel={t('requests.approvals.approveSpoken', { name })}
          busy={approval.isPending}
          disabled={!canApprove}
          onPress={() => approval.mutateAsync({}).then(showApproved, showError)}
        />
      </ButtonRow>
      <DeclineSheet
        request={request}
        journey={journey}
        visible={declining}
        onClose={() => setDeclining(false)}
      />
    </Card>
  );
}

function OutlookPills({ verdict, seat }: Outlook) {
  const { t } = useTranslation();
  const { time } = useFormat();
  return (
    <View style={styles.pills}>
      <Pill
        tone={TONES[verdict]}
        label={t(`requests.approvals.verdict.${verdict}`, {
          time: seat ? time(seat.pickupAt) : '',
        })}
      />
      {seat?.replacesPickupAt ? (
        <Pill
          label={t('requests.approvals.replaces', {
            time: time(seat.replacesPickupAt),
          })}
        />
      ) : null}
    </View>
  );
}

interface DeclineSheetProps {
  request: ExtraRequest;
  /** Its day, time and direction in words. */
  journey: string;
  visible: boolean;
  onClose: () => void;
}

function DeclineSheet({
  request,
  journey,
  visible,
  onClose,
}: DeclineSheetProps) {
  const { id, riderName: name } = request;
  const { t } = useTranslation();
  const toast = useToast();
  const showError = useErrorToast();
  const decision = useDecideRequest(id, 'decline');
  const [note, setNote] = useState('');

  // Uses toasts, because the sheet unmounts once the request is decided.
  async function decline() {
    try {
      await decision.mutateAsync({ note });
      toast({ message: t('requests.approvals.declined', { name }) });
    } catch (error) {
      if (hasCode(error, 'already_settled')) showError(error);
    }
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('requests.approvals.declineTitle')}
      message={`${name}\n${journey}`}
      confirmLabel={t('requests.approvals.confirmDecline')}
      busy={decision.isPending}
      error={decision.error}
      onConfirm={decline}
      onClose={() => {
        onClose();
        decision.reset();
      }}
    >
      <Field
        multiline
        label={t('requests.approvals.note')}
        hint={t('requests.approvals.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
