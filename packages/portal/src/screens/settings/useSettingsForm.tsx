// The settings form. It saves only what was edited, and follows what colleagues
// save meanwhile.

import { Text } from '@mantine/core';
import {
  settingsApi,
  settingsInputSchema,
  type SettingsInput,
} from '@shiftline/shared/contracts/admin/settings';
import { countOf } from '@shiftline/shared/rules/counts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import {
  changedFields,
  fieldsChangedByOthers,
} from '../../helpers/changedFields';
import { toastSuccess } from '../../helpers/toast';
import { LONG_TIMEOUT, useApiMutation } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function changeWarnings(
  change: Partial<SettingsInput>,
  current: SettingsInput
): string[] {
  const {
    timezone,
    nightShiftEndsBy,
    positionRetentionDays: days = Infinity,
  } = change;
  const warnings = [];
  if (timezone)
    warnings.push(
      'Trips from timetables keep their clock time in the new timezone, and their riders and drivers are told. Trips that you added or retimed by hand leave at the same moment as before, so their clock time may change.'
    );
  if (nightShiftEndsBy)
    warnings.push(
      'Coming trips home from timetables get their shift date anew. Trips that you added or retimed by hand keep theirs.'
    );
  if (days < current.positionRetentionDays)
    warnings.push(
      `Bus positions older than ${countOf(days, 'day')} are deleted for good.`
    );
  return warnings;
}

const toValues = (settings: SettingsInput) => ({
  ...settings,
  deskPhone: settings.deskPhone ?? '',
  emergencyPhone: settings.emergencyPhone ?? '',
  dutyEmails: settings.dutyEmails.join('\n'),
});

const toInput = (values: ReturnType<typeof toValues>): SettingsInput => ({
  ...values,
  deskPhone: values.deskPhone.trim() || null,
  emergencyPhone: values.emergencyPhone.trim() || null,
  dutyEmails: values.dutyEmails.split(/[\s,;]+/).filter(Boolean),
});

export function useSettingsForm(current: SettingsInput) {
  const update = useApiMutation(settingsApi.update, LONG_TIMEOUT);
  const dialog = useDialog();
  const [changedByOthers, setChangedByOthers] = useState<string[]>([]);

  /** What was sent and has had no reply, but may be stored. */
  const unanswered = useRef<Partial<SettingsInput>>({});
  const form = useSchemaForm({
    schema: settingsInputSchema,
    initialValues: toValues(current),
    toInput,
    async onSubmit(settings): Promise<void> {
      const change = changedFields(toInput(form.getInitialValues()), settings);
      const warnings = changeWarnings(change, current);
      if (warnings.length === 0) return save(change);
      dialog.open(ConfirmDialog, {
        title: 'Save these settings?',
        confirmLabel: 'Save and apply',
        onConfirm: () => save(change),
        children: warnings.map(text => <Text key={text}>{text}</Text>),
      });
    },
  });

  /** Shows what is stored, but for the fields that were typed in `since`. */
  function follow(
    stored: SettingsInput,
    sent: Partial<SettingsInput> = {},
    since = form.getInitialValues()
  ) {
    const values = toValues(stored);
    const theirs = fieldsChangedByOthers(
      toInput(form.getInitialValues()),
      unanswered.current,
      stored
    );
    const typed = changedFields(since, form.getValues());
    form.setValues({ ...values, ...typed });
    form.resetDirty(values);
    setChangedByOthers(earlier =>
      [...new Set([...earlier, ...theirs])].filter(name => !(name in sent))
    );
  }

  /** With no edits it still asks, since the page may be out of date. */
  async function save(body: Partial<SettingsInput>) {
    const submitted = form.getValues();
    unanswered.current = body;
    follow(await update.mutateAsync({ body }), body, submitted);
    unanswered.current = {};
    const isEdited = Object.keys(body).length > 0;
    toastSuccess(isEdited ? 'Settings saved' : 'You have no changes to save');
  }

  // The admin's own change can be read back before its reply arrives.
  const onRead = useEffectEvent(() => update.isPending || follow(current));
  useEffect(() => void onRead(), [current]);

  return { form, dialog: dialog.element, changedByOthers };
}
