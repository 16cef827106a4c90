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
  TIMEZONES,
  type SettingsInput,
} from '@shiftline/shared/contracts/admin/settings';
import { listNames } from '@shiftline/shared/rules/names';
import { localTime } from '@shiftline/shared/rules/time';
import type { ReactNode } from 'react';
import { PageFooter } from '../../components/PageFooter';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { unitSuffix } from '../../components/unitSuffix';
import { formatTimezone } from '../../helpers/format';
import { useApiQuery } from '../../hooks/queries/api';
import { useNow } from '../../hooks/useOrgTime';
import { LanguageSelect } from '../pickers/LanguageSelect';
import { TimeField } from '../pickers/TimeField';
import { useSettingsForm } from './useSettingsForm';

const LABELS: Record<keyof SettingsInput, string> = {
  name: 'Name',
  timezone: 'Timezone',
  language: 'Default language',
  deskPhone: 'Desk’s phone number',
  emergencyPhone: 'Emergency number (optional)',
  dutyEmails: 'Duty email addresses',
  bookingCutoffMin: 'Booking closes',
  cancelCutoffMin: 'Cancelling closes',
  allowWalkOns: 'Drivers can let riders on',
  nightShiftEndsBy: 'Night shifts end before',
  positionRetentionDays: 'Keep bus positions for',
};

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

const ZONE_OPTIONS = TIMEZONES.map(value => ({
  value,
  label: formatTimezone(value),
}));

function SettingsForm({ current }: { current: SettingsInput }) {
  const now = useNow();
  const { form, dialog, changedByOthers } = useSettingsForm(current);
  const theirs = Object.entries(LABELS).flatMap(([name, label]) =>
    changedByOthers.includes(name) ? `“${label}”` : []
  );

  return (
    <form noValidate onSubmit={form.submit}>
      <Stack maw={960}>
        <SettingsGroup
          title="Organisation"
          description="Every time in the app, the portal and the exports is on this clock, wherever the reader is."
        >
          <TextInput label={LABELS.name} {...form.getInputProps('name')} />
          <Select
            label={LABELS.timezone}
            description={`It is ${localTime(now, form.values.timezone)} there now.`}
            searchable
            nothingFoundMessage="Try the nearest large city"
            data={ZONE_OPTIONS}
            {...form.getInputProps('timezone')}
          />
          <LanguageSelect
            label={LABELS.language}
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
            label={LABELS.deskPhone}
            description="Without one, the app has no Call button."
            {...form.getInputProps('deskPhone')}
          />
          <TextInput
            type="tel"
            label={LABELS.emergencyPhone}
            description="Such as site security, or 112."
            {...form.getInputProps('emergencyPhone')}
          />
          <Textarea
            label={LABELS.dutyEmails}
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
            label={LABELS.bookingCutoffMin}
            {...unitSuffix('minutes before')}
            {...form.getInputProps('bookingCutoffMin')}
          />
          <NumberInput
            label={LABELS.cancelCutoffMin}
            {...unitSuffix('minutes before')}
            {...form.getInputProps('cancelCutoffMin')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Walk-ons"
          description="A rider may turn up at a bus that they haven’t booked. Letting them on records the ride, and moves their seat from another bus of that shift."
        >
          <Switch
            label={LABELS.allowWalkOns}
            description="Only while the bus has a free seat."
            {...form.getInputProps('allowWalkOns', { type: 'checkbox' })}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Night shift"
          description="A rider gets one seat each way per shift, so a morning trip home has to count towards the right one."
        >
          <TimeField
            label={LABELS.nightShiftEndsBy}
            description="A trip home that leaves earlier ends the shift of the day before."
            {...form.getInputProps('nightShiftEndsBy')}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Privacy"
          description="Positions come from the driver’s phone during a trip, and never from a rider’s."
        >
          <NumberInput
            label={LABELS.positionRetentionDays}
            description="Older ones are deleted for good. Arrival times at stops stay."
            {...unitSuffix('days')}
            {...form.getInputProps('positionRetentionDays')}
          />
        </SettingsGroup>
        <PageFooter error={form.submitError}>
          <Text role="status" size="xs" c="dimmed" flex={1}>
            {theirs.length > 0 && (
              <Text span inherit fw={600} c="warning">
                A colleague has changed {listNames(theirs)} since you opened
                this page.{' '}
              </Text>
            )}
            {form.isDirty() && 'Your changes aren’t saved yet.'}
          </Text>
          <Button type="submit" loading={form.saving}>
            Save settings
          </Button>
        </PageFooter>
      </Stack>
      {dialog}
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
        {current => <SettingsForm current={current} />}
      </QueryView>
    </>
  );
}
