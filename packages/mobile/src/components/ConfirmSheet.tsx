// Asks once before something that is hard to take back.

import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { Notice } from './Notice';

interface Props extends ModalSheetProps {
  confirmLabel: string;
  dismissLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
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
      {error ? <Notice bare tone="bad" message={error} /> : null}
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
