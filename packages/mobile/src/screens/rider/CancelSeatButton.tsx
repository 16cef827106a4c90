// Cancels the rider's booking, after asking once.

import { isRefusal } from '@shiftline/shared/client/apiError';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useErrorToast } from '../../context/ToastContext';
import { useCancelBooking } from '../../hooks/queries/bookings';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormat } from '../../hooks/useFormat';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  booking: Booking;
}

export function CancelSeatButton({ booking, ...button }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const closeScreen = useCloseScreen();
  const showError = useErrorToast();
  const cancel = useCancelBooking(() => closeScreen(t('booking.cancel.done')));
  const [asking, setAsking] = useState(false);

  // A toast, because whatever caused the refusal may also remove this button.
  function showRefusal(error: unknown) {
    if (!isRefusal(error)) return;
    setAsking(false);
    showError(error);
  }

  return (
    <>
      <Button
        {...button}
        onPress={() => {
          cancel.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        visible={asking && !button.disabled}
        title={t('booking.cancel.title')}
        message={format.seat(booking)}
        confirmLabel={t('booking.cancel.confirm')}
        dismissLabel={t('booking.cancel.keep')}
        destructive
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutateAsync(booking).catch(showRefusal)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
