// The organisation's name, clock, transport desk, cut-offs and privacy.

import {
  Button,
  NumberInput,
  Paper,
  Select,
  SimpleGrid,
  Stack,
  Switch,
  Text,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';
import {
  settingsApi,
  settingsInputSchema,
  TIMEZONES,
  type SettingsInput,
} from '@shiftline/shared/contracts/admin/settings';
import { countOf } from '@shiftline/shared/rules/counts';
import { localTime } from '@shiftline/shared/rules/time';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PageFooter } from '../../components/PageFooter';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { unitSuffix } from '../../components/unitSuffix';
import { changedFields } from '../../helpers/changedFields';
import { formatTimezone } from '../../helpers/format';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
} from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useNow } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LanguageSelect } from '../pickers/LanguageSelect';
import { TimeField } from '../pickers/TimeField';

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
      'Trips from timetables keep their clock time in the new timezone, and their riders and drivers are told. Trips that you added or edited by hand leave at the same moment as before, so their clock time may change.'
    );
  if (nightShiftEndsBy)
    warnings.push(
      'Coming trips home from timetables get their shift date anew. Trips that you added or edited by hand keep theirs.'
    );
  if (days < current.positionRetentionDays)
    warnings.push(
      `Bus positions older than ${countOf(days, 'day')} are deleted for good.`
    );
  return warnings;
}

interface SettingsGroupProps {
  title: string;
  description: string;
  children: ReactNode;
}

function SettingsGroup({ title, description, children }: SettingsGroupProps) {
  return (
    <Paper component="section" p="lg">
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" verticalSpacing="md">
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed" mt={4} maw={340}>
            {description}
          </Text>
        </div>
        <Stack>{children}</Stack>
      </SimpleGrid>
    </Paper>
  );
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

const ZONE_OPTIONS = TIMEZONES.map(value => ({
  value,
  label: formatTimezone(value),
}));

function SettingsForm({ current }: { current: SettingsInput }) {
  const now = useNow();
  const update = useApiMutation(settingsApi.update, {
    ...LONG_TIMEOUT,
    toast: 'Settings saved',
  });
  const dialog = useDialog();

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

  async function save(body: Partial<SettingsInput>) {
    await update.mutateAsync({ body });
    form.resetDirty();
  }

  return (
    <form noValidate onSubmit={form.submit}>
      <Stack maw={960}>
        <SettingsGroup
          title="Organisation"
          description="Every time in the app, the portal and the exports is on this clock, wherever the reader is."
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
          <LanguageSelect
            label="Default language"
            description="For the app, mail and slips of people who have none of their own. The portal stays in English."
            {...form.getInputProps('language')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Transport desk"
          description="Riders and drivers can call these numbers from the app, also without mobile data."
        >
          <TextInput
            type="tel"
            label="Desk’s phone number"
            description="Without one, the app has no Call button."
            {...form.getInputProps('deskPhone')}
          />
          <TextInput
            type="tel"
            label="Emergency number (optional)"
            description="Such as site security, or 112."
            {...form.getInputProps('emergencyPhone')}
          />
          <Textarea
            label="Duty email addresses"
            description="Breakdowns, safety reports and overdue starts are mailed here at once. One address on each line."
            placeholder="All admins"
            minRows={2}
            {...form.getInputProps('dutyEmails')}
            error={
              Object.entries(form.errors).find(([path]) =>
                path.startsWith('dutyEmails')
              )?.[1]
            }
          />
        </SettingsGroup>
        <SettingsGroup
          title="Cut-offs"
          description="Counted back from a trip’s departure. They bind riders, but not admins, imports or approvals."
        >
          <NumberInput
            label="Booking closes"
            {...unitSuffix('minutes before')}
            {...form.getInputProps('bookingCutoffMin')}
          />
          <NumberInput
            label="Cancelling closes"
            {...unitSuffix('minutes before')}
            {...form.getInputProps('cancelCutoffMin')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Walk-ons"
          description="A rider may turn up at a bus that they haven’t booked. Letting them on records the ride, and moves their seat from another bus of that shift."
        >
          <Switch
            label="Drivers can let riders on"
            description="Only while the bus has a free seat."
            {...form.getInputProps('allowWalkOns', { type: 'checkbox' })}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Night shift"
          description="A rider gets one seat each way per shift, so a morning trip home has to count towards the right one."
        >
          <TimeField
            label="Night shifts end before"
            description="A trip home that leaves earlier ends the shift of the day before."
            {...form.getInputProps('nightShiftEndsBy')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Privacy"
          description="Positions come from the driver’s phone during a trip, and never from a rider’s."
        >
          <NumberInput
            label="Keep bus positions for"
            description="Older ones are deleted for good. Arrival times at stops stay."
            {...unitSuffix('days')}
            {...form.getInputProps('positionRetentionDays')}
          />
        </SettingsGroup>
        <PageFooter error={form.submitError}>
          <Text size="xs" c="dimmed" flex={1}>
            {form.isDirty() && 'Your changes aren’t saved yet.'}
          </Text>
          <Button type="submit" loading={form.saving}>
            Save settings
          </Button>
        </PageFooter>
      </Stack>
      {dialog.element}
    </form>
  );
}

export function OrganisationScreen() {
  const query = useApiQuery(settingsApi.get, undefined, { gcTime: 0 });
  return (
    <>
      <PageHeader
        title="Settings"
        subtitle="These apply to everyone in your organisation"
      />
      <QueryView query={query} fillsPage>
        {({ id, ...current }) => <SettingsForm current={current} />}
      </QueryView>
    </>
  );
}
