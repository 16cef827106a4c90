// One request: who, when and why, what approving will do, and the two answers.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '@shiftline/shared/client/apiError';
import {
  MAX_NOTE_LENGTH,
  type ExtraRequest,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { errorText } from '../../helpers/errorText';
import { dotted } from '../../helpers/words';
import { useDecision } from '../../hooks/useApprovals';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { space } from '../../theme/theme';
import { OutlookPills } from './OutlookPills';

export function ApprovalCard({ request }: { request: RequestToReview }) {
  const { id, riderName: name, outlook } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const askForNotifications = useNotificationPrompt();
  const approval = useDecision(id, 'approve');
  const refusal = useDecision(id, 'decline');
  const [declining, setDeclining] = useState(false);
  const [note, setNote] = useState('');

  const journey = dotted(
    format.relativeDay(request.date),
    request.desiredTime,
    t(`common.direction.${request.direction}`)
  );
  const canApprove =
    outlook?.verdict === 'seat' || outlook?.verdict === 'no_trip';

  // Toasts, since the card leaves the list as soon as anyone has decided.
  const showFailure = (error: unknown) =>
    toast({ message: errorText(error), tone: 'bad' });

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

  const decline = () =>
    refusal.mutateAsync({ note }).then(
      () => toast({ message: t('requests.approvals.declined', { name }) }),
      (error: unknown) =>
        hasCode(error, 'already_settled') && showFailure(error)
    );

  return (
    <Card style={styles.card}>
      <View style={styles.rider}>
        <Avatar name={name} size={40} />
        <View style={styles.who}>
          <Text role="heading" variant="strong">
            {name}
          </Text>
          <Text variant="secondary" colour="muted">
            {journey}
          </Text>
        </View>
      </View>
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
          onPress={() =>
            approval.mutateAsync({}).then(showApproved, showFailure)
          }
        />
      </ButtonRow>

      <ConfirmSheet
        destructive
        visible={declining}
        title={t('requests.approvals.declineTitle')}
        message={`${name}\n${journey}`}
        confirmLabel={t('requests.approvals.confirmDecline')}
        busy={refusal.isPending}
        error={refusal.error && errorText(refusal.error)}
        onConfirm={decline}
        onClose={() => {
          setDeclining(false);
          refusal.reset();
        }}
      >
        <Field
          multiline
          label={t('requests.approvals.note')}
          hint={t('requests.approvals.noteHint', { name })}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </ConfirmSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  rider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  who: { flex: 1 },
});
