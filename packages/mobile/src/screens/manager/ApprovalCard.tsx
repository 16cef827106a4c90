// One request: who, when and why, what approving will do, and the two answers.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  ExtraRequest,
  RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Person } from '../../components/Person';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { errorText } from '../../helpers/errorText';
import { dotted } from '../../helpers/words';
import { useDecision } from '../../hooks/useApprovals';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { space } from '../../theme/theme';
import { DeclineSheet } from './DeclineSheet';
import { OutlookPills } from './OutlookPills';

export function ApprovalCard({ request }: { request: RequestToReview }) {
  const { id, riderName: name, outlook } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const askForNotifications = useNotificationPrompt();
  const approval = useDecision(id, 'approve');
  const [declining, setDeclining] = useState(false);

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
          onPress={() =>
            approval.mutateAsync({}).then(showApproved, showFailure)
          }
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

const styles = StyleSheet.create({
  card: { gap: space.md },
});
