// Asks for confirmation before an action that is hard to undo.

import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { ErrorNotice } from './Notice';

interface Props extends ModalSheetProps {
  confirmLabel: string;
  dismissLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  dismissLabel,
  destructive,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  return (
    <ModalSheet {...sheet}>
      {children}
      <ErrorNotice bare error={error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={dismissLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={sheet.onClose}
      />
    </ModalSheet>
  );
}
