// The route editor's form, and saving it: at once, or after a confirmation when
// it touches riders or the times of coming trips.

import {
  adminRoutesApi,
  routeInputSchema,
  type AdminRoute,
  type RouteInput,
  type RouteReview,
} from '@shiftline/shared/contracts/admin/routes';
import { useRef, useState } from 'react';
import { useNavigate } from 'react-router';
import { changedFields } from '../../helpers/changedFields';
import {
  LONG_TIMEOUT,
  call,
  useApiMutation,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Preview } from '../review/ReviewDialog';
import { isRetimed, toRouteDraft, toRouteInput } from './routeDraft';

export interface PendingSave {
  review: RouteReview;
  refetch: Preview<RouteReview>['refetch'];
  confirm: () => Promise<void>;
  cancel: () => void;
}

export function useRouteForm(route?: AdminRoute) {
  const navigate = useNavigate();
  const create = useIdempotentCall(adminRoutesApi.create, {
    toast: 'Route added',
  });
  const update = useApiMutation(adminRoutesApi.update, {
    ...LONG_TIMEOUT,
    toast: 'Route saved',
  });
  const [pending, setPending] = useState<PendingSave | null>(null);
  const alwaysReviews = useRef(false);
  const [initialValues] = useState(() => toRouteDraft(route));

  const form = useSchemaForm({
    schema: routeInputSchema,
    initialValues,
    toInput: toRouteInput,
    onSubmit: (body): Promise<void> =>
      route ? change(route.id, body) : add(body),
  });

  async function add(body: RouteInput) {
    const { id } = await create(body);
    form.resetDirty();
    await navigate(`/routes/${id}`, { replace: true });
  }

  async function change(id: string, { stops, ...details }: RouteInput) {
    const before = form.getInitialValues();
    const edited = changedFields(before, form.getValues());
    const body = {
      ...changedFields(before, details),
      ...(edited.stops && { stops, stopsVersion: before.stopsVersion }),
    };
    const input = { params: { id }, body };
    async function confirm() {
      form.setInitialValues(toRouteDraft(await update.mutateAsync(input)));
      form.reset();
    }
    const preview = () => call(adminRoutesApi.previewUpdate, input);
    async function refetch() {
      const data = await preview();
      setPending(shown => shown && { ...shown, review: data });
      return { data };
    }
    const review = await preview();
    const needsReview =
      alwaysReviews.current ||
      review.people > 0 ||
      review.withoutReturn.length > 0 ||
      (review.dates && form.getValues().stops.some(isRetimed));
    if (needsReview)
      setPending({ review, refetch, confirm, cancel: () => setPending(null) });
    else await confirm();
  }

  /** For values that the admin didn't type, and so has yet to see. */
  async function submitForReview() {
    alwaysReviews.current = true;
    await form.submit();
    alwaysReviews.current = false;
  }

  return { form, pending, submitForReview };
}

export type RouteForm = ReturnType<typeof useRouteForm>['form'];
