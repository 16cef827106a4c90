// Previews what a change does to trips and seats, and confirms it.

import { isRefusal } from '@shiftline/shared/client/apiError';
import type { Review } from '@shiftline/shared/contracts/admin/review';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView, type Loadable } from '../../components/QueryView';
import { SeatReview } from './SeatReview';

export interface ReviewDialogProps<Effect> {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  size?: number;
  preview: Loadable<Effect>;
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
  children,
  ...dialog
}: ReviewDialogProps<Effect>) {
  const blockedReason = isRefusal(preview.error) && preview.error.message;
  return (
    <ConfirmDialog
      size={548}
      {...dialog}
      danger={danger || Boolean(preview.data?.seats.lost)}
      blocked={blockedReason || !preview.data}
    >
      {children}
      {!blockedReason && <QueryView query={preview}>{show}</QueryView>}
    </ConfirmDialog>
  );
}
