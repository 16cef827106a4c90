// Sends the transport desk one report about a ride.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_PROBLEM_NOTE_LENGTH,
  type RiderProblemKind,
} from '@shiftline/shared/contracts/problems';
import { Button } from '../../../components/Button';
import { CallButton } from '../../../components/CallButton';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Field } from '../../../components/Field';
import { Footnote } from '../../../components/Footnote';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useApi } from '../../../context/SessionContext';
import { useSendReport } from '../../../hooks/queries/problems';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import type { StackProps } from '../../../navigation/types';

/** The other kinds say enough by themselves. */
const NEED_A_NOTE: RiderProblemKind[] = ['lost_item', 'other'];

export function ReportProblemScreen({ route }: StackProps<'ReportProblem'>) {
  const { tripId, kind, rideName } = route.params;
  const { t } = useTranslation();
  const { clock } = useApi();
  const closeScreen = useCloseScreen();
  const sending = useSendReport(tripId);
  const [typed, setTyped] = useState('');
  const note = typed.trim();

  // In an effect, so that the guard below has let go before the screen closes.
  const onSent = useEffectEvent(() => closeScreen(t('trouble.report.sent')));
  useEffect(() => {
    if (sending.isSuccess) onSent();
  }, [sending.isSuccess]);

  function send() {
    // The first try's time marks a retry as the same report.
    const at = sending.variables?.at ?? new Date(clock.now()).toISOString();
    sending.mutate({ kind, note, at });
  }

  return (
    <Screen
      back
      eyebrow={rideName}
      title={t(`trouble.report.kind.${kind}`)}
      footer={
        <>
          <ErrorNotice bare error={sending.error} />
          <Button
            label={t('trouble.report.send')}
            busy={sending.isPending}
            disabledReason={
              !note && NEED_A_NOTE.includes(kind)
                ? t('trouble.report.needsNote')
                : undefined
            }
            onPress={send}
          />
        </>
      }
    >
      {kind === 'safety' && (
        <>
          <Notice bare tone="warning" message={t('trouble.report.inDanger')} />
          <CallButton line="emergencyPhone" />
        </>
      )}
      <Field
        multiline
        label={t(`trouble.report.question.${kind}`)}
        maxLength={MAX_PROBLEM_NOTE_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <Footnote icon={ShieldCheck} text={t('trouble.report.privacy')} />
      {(kind === 'safety' || sending.isError) && <CallButton />}
      <DiscardGuard
        active={note !== '' && !sending.isSuccess}
        title={t('trouble.report.discard')}
      />
    </Screen>
  );
}
