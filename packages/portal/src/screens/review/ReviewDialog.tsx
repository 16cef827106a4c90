// Previews what a change does to trips and seats, and confirms it.

import { ApiError, isRefusal } from '@shiftline/shared/client/apiError';
import type { Review } from '@shiftline/shared/contracts/admin/review';
import { useRef, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView, type Loadable } from '../../components/QueryView';
import { goesFurther } from './goesFurther';
import { SeatReview } from './SeatReview';

export interface Preview<Effect> extends Loadable<Effect> {
  refetch: () => Promise<{ data: Effect | undefined; error?: unknown }>;
}

const OUTDATED = new ApiError(409, {
  code: 'invalid',
  message:
    'Nothing was saved, because this now affects more seats or riders. Check it again, then confirm.',
});

export interface ReviewDialogProps<Effect> {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  size?: number;
  preview: Preview<Effect>;
  /** For a change that has more to say than SeatReview does. */
  show?: (effect: Effect) => ReactNode;
  /** It is shown as one anyway when seats are lost. */
  danger?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Comes before the effects. */
  children?: ReactNode;
}

export function ReviewDialog<Effect extends Review>({
  preview,
  show = review => <SeatReview review={review} />,
  danger,
  onConfirm,
  children,
  ...dialog
}: ReviewDialogProps<Effect>) {
  const blockedReason = isRefusal(preview.error) && preview.error.message;
  const mayBeSaved = useRef(false);

  /** Riders go on booking while the review is open, so it is read once more. */
  async function confirm() {
    // After a lost reply the change may be made, and its preview refused.
    if (!mayBeSaved.current) {
      const { data: latest, error } = await preview.refetch();
      if (error) throw error;
      if (latest && preview.data && goesFurther(latest, preview.data))
        throw OUTDATED;
    }
    try {
      await onConfirm();
    } catch (error) {
      mayBeSaved.current = !isRefusal(error);
      throw error;
    }
  }

  return (
    <ConfirmDialog
      size={548}
      {...dialog}
      danger={danger || Boolean(preview.data?.seats.lost)}
      blocked={blockedReason || !preview.data}
      onConfirm={confirm}
    >
      {children}
      {!blockedReason && <QueryView query={preview}>{show}</QueryView>}
    </ConfirmDialog>
  );
}
