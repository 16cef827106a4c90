// The route editor's form, and saving it: at once, or after a confirmation when
// riders would be told.

import type { Reach } from '@shiftline/shared/contracts/admin/reach';
import {
  adminRoutesApi,
  routeInputSchema,
  type AdminRoute,
  type RouteInput,
} from '@shiftline/shared/contracts/admin/routes';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { changedFields } from '../../helpers/changedFields';
import { useApiMutation } from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toRouteDraft, toRouteInput } from './routeDraft';

interface PendingSave extends Reach {
  confirm: () => Promise<void>;
  cancel: () => void;
}

export function useRouteForm(route?: AdminRoute) {
  const navigate = useNavigate();
  const create = useApiMutation(adminRoutesApi.create, {
    toast: 'Route added',
  });
  const update = useApiMutation(adminRoutesApi.update, {
    toast: 'Route saved',
  });
  const preview = useApiMutation(adminRoutesApi.previewUpdate);
  const [pending, setPending] = useState<PendingSave | null>(null);
  const [initialValues] = useState(() => toRouteDraft(route));

  const form = useSchemaForm({
    schema: routeInputSchema,
    initialValues,
    toInput: toRouteInput,
    onSubmit: (body): Promise<void> =>
      route ? change(route.id, body) : add(body),
  });

  async function add(body: RouteInput) {
    const { id } = await create.mutateAsync({ body });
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
    const reach = await preview.mutateAsync(input);
    if (reach.people === 0) await confirm();
    else setPending({ ...reach, confirm, cancel: () => setPending(null) });
  }

  return { form, pending };
}

export type RouteForm = ReturnType<typeof useRouteForm>['form'];
