// The organisation's name, clock, cut-offs and how long positions are kept.

import {
  Button,
  NumberInput,
  Select,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import {
  settingsApi,
  settingsInputSchema,
  TIMEZONES,
  type SettingsInput,
} from '@shiftline/shared/contracts/admin/settings';
import { localTime } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PageFooter } from '../../components/PageFooter';
import { PageHeader } from '../../components/PageHeader';
import { unitOf } from '../../components/unitOf';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import { nameZone } from '../../helpers/words';
import { useApiMutation } from '../../hooks/useApi';
import { useNow } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TimeField } from '../pickers/TimeField';
import { effectsOf } from './settingsEffects';
import { SettingsGroup } from './SettingsGroup';

const ZONE_OPTIONS = TIMEZONES.map(value => ({
  value,
  label: nameZone(value),
}));

export function OrganisationScreen() {
  const { id, ...current } = useAccount().organisation;
  const now = useNow();
  const update = useApiMutation(settingsApi.update, { done: 'Settings saved' });
  const [confirming, setConfirming] = useState<Partial<SettingsInput> | null>(
    null
  );

  const form = useSchemaForm({
    schema: settingsInputSchema,
    initialValues: current,
    async onSubmit(settings): Promise<void> {
      const change = changedFields(form.getInitialValues(), settings);
      if (effectsOf(change, current).length > 0) setConfirming(change);
      else await save(change);
    },
  });

  async function save(body: Partial<SettingsInput>) {
    await update.mutateAsync({ body });
    form.resetDirty();
  }

  return (
    <form noValidate onSubmit={form.submit}>
      <Stack maw={960}>
        <PageHeader
          title="Settings"
          subtitle="These apply to everyone in your organisation"
        />
        <SettingsGroup
          title="Organisation"
          about="Every time in the app, the portal and the exports is on this clock, wherever the reader is."
        >
          <TextInput label="Name" {...form.getInputProps('name')} />
          <Select
            label="Timezone"
            description={`It is ${localTime(now, form.values.timezone)} there now.`}
            searchable
            nothingFoundMessage="Try the nearest large city"
            data={ZONE_OPTIONS}
            {...form.getInputProps('timezone')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Cut-offs"
          about="Counted back from a trip’s departure. They bind riders, but not admins, imports or approvals."
        >
          <NumberInput
            label="Booking closes"
            {...unitOf('minutes before')}
            {...form.getInputProps('bookingCutoffMin')}
          />
          <NumberInput
            label="Cancelling closes"
            {...unitOf('minutes before')}
            {...form.getInputProps('cancelCutoffMin')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Night shift"
          about="A rider gets one seat each way per shift, so a morning trip home has to count towards the right one."
        >
          <TimeField
            label="Night shifts end before"
            description="A trip home that leaves earlier ends the shift of the day before."
            {...form.getInputProps('nightShiftEndsBy')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Privacy"
          about="Positions come from the driver’s phone during a trip, and never from a rider’s."
        >
          <NumberInput
            label="Keep bus positions for"
            description="Older ones are deleted for good. Arrival times at stops stay."
            {...unitOf('days')}
            {...form.getInputProps('positionRetentionDays')}
          />
        </SettingsGroup>
        <PageFooter failure={form.refusal}>
          <Text size="xs" c="dimmed" flex={1}>
            {form.isDirty() && 'Your changes aren’t saved yet.'}
          </Text>
          <Button type="submit" loading={form.saving}>
            Save settings
          </Button>
        </PageFooter>
      </Stack>
      {confirming && (
        <ConfirmDialog
          title="Save these settings?"
          confirmLabel="Save and apply"
          onConfirm={() => save(confirming)}
          onClose={() => setConfirming(null)}
        >
          {effectsOf(confirming, current).map(effect => (
            <Text key={effect}>{effect}</Text>
          ))}
        </ConfirmDialog>
      )}
    </form>
  );
}
