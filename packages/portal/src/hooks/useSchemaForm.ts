// A form that is checked by its contract's schema, and shows the server's
// errors on the same fields.

import { useForm } from '@mantine/form';
import { ApiError } from '@shiftline/shared/client/apiError';
import { useState, type SyntheticEvent } from 'react';
import { flushSync } from 'react-dom';
import type { z } from 'zod';
import { useUnsavedChanges } from './useUnsavedChanges';

interface SchemaFormOptions<Schema extends z.ZodType, Values> {
  schema: Schema;
  initialValues: Values;
  /** For fields that don't have the schema's shape. */
  toInput?: (values: Values) => unknown;
  onSubmit: (input: z.output<Schema>) => unknown;
}

export function useSchemaForm<Schema extends z.ZodType, Values extends object>({
  schema,
  initialValues,
  toInput = values => values,
  onSubmit,
}: SchemaFormOptions<Schema, Values>) {
  const [saving, setSaving] = useState(false);
  /** An error that belongs to no visible field. */
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm<Values>({
    initialValues,
    // It was about the values that were sent.
    onValuesChange: () => setSubmitError(null),
  });
  useUnsavedChanges(form.isDirty);

  async function send() {
    const input = toInput(form.getValues());
    const checked = schema.safeParse(input);
    if (checked.success) return onSubmit(checked.data);
    throw new ApiError(400, {
      code: 'invalid',
      message: checked.error.issues[0]?.message ?? '',
      fields: Object.fromEntries(
        checked.error.issues
          .toReversed()
          .map(({ path, message }) => [path.join('.'), message])
      ),
    });
  }

  async function submit(event?: SyntheticEvent) {
    event?.preventDefault();
    // React bubbles through portals, from a dialog's form to the page's.
    event?.stopPropagation();
    if (saving) return;
    const element = event?.currentTarget.closest('form') ?? document;
    form.clearErrors();
    setSubmitError(null);
    setSaving(true);
    try {
      await send();
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : {};
      flushSync(() => form.setErrors(fields));
      const field = element.querySelector<HTMLElement>('[aria-invalid=true]');
      if (field) field.focus();
      else setSubmitError(error);
    } finally {
      setSaving(false);
    }
  }

  return { ...form, submit, saving, submitError };
}
