// Declines a request, with an optional note that outlasts closing the sheet.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@shiftline/shared/client/apiError';
import {
  MAX_NOTE_LENGTH,
  type ExtraRequest,
} from '@shiftline/shared/contracts/requests';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { useToast } from '../../context/ToastContext';
import { errorText } from '../../helpers/errorText';
import { useDecision } from '../../hooks/useApprovals';

interface Props {
  request: ExtraRequest;
  /** Its day, time and direction in words. */
  journey: string;
  visible: boolean;
  onClose: () => void;
}

export function DeclineSheet({ request, journey, visible, onClose }: Props) {
  const { id, riderName: name } = request;
  const { t } = useTranslation();
  const toast = useToast();
  const decision = useDecision(id, 'decline');
  const [note, setNote] = useState('');

  // Toasts, since the sheet goes with its card as soon as anyone has decided.
  async function decline() {
    try {
      await decision.mutateAsync({ note });
      toast({ message: t('requests.approvals.declined', { name }) });
    } catch (error) {
      if (hasCode(error, 'already_settled'))
        toast({ message: errorText(error), tone: 'bad' });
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
      error={decision.error && errorText(decision.error)}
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
