// One request: who, when and why, what approving will do, and the two answers.

import { hasCode } from '@shiftline/shared/client/apiError';
import {
  MAX_NOTE_LENGTH,
  type ExtraRequest,
  type RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { Person } from '../../components/Person';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../context/ToastContext';
import { dotJoin } from '../../helpers/text';
import { useDecideRequest } from '../../hooks/queries/requests';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { space } from '../../theme/theme';
import { OutlookPills } from './OutlookPills';

export function ApprovalCard({ request }: { request: RequestToReview }) {
  const { id, riderName: name, outlook } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const askForNotifications = useNotificationPrompt();
  const approval = useDecideRequest(id, 'approved');
  const [declining, setDeclining] = useState(false);

  const journey = dotJoin(
    format.dayOf(request.desiredAt),
    request.desiredTime,
    format.direction(request.direction)
  );
  const canApprove =
    outlook?.verdict === 'seat' || outlook?.verdict === 'no_trip';

  // Uses toasts, because the card unmounts once the request is decided.
  const showError = useErrorToast();

  const approve = () =>
    approval.mutateAsync({}).then(() => askForNotifications(), showError);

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
          onPress={approve}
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
  const showError = useErrorToast();
  const decision = useDecideRequest(id, 'declined');
  const [note, setNote] = useState('');

  // Uses toasts, because the sheet unmounts once the request is decided.
  async function decline() {
    try {
      await decision.mutateAsync({ note });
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
});
