// Chooses which work a cover takes, and who or what takes it.

import { Checkbox, Group, Radio, Text, TextInput } from '@mantine/core';
import type {
  Cover,
  CoveredWork,
  CoverOptions,
  StandIn,
} from '@shiftline/shared/contracts/admin/covers';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState, type ReactNode } from 'react';
import { StatusPill } from '../../components/StatusPill';
import { formatWeekdays } from '../timetables/WeekdayField';
import classes from './CoverFields.module.css';

interface CoveredWorkFieldProps {
  work: CoveredWork[];
  exceptIds: string[];
  onChange: (exceptIds: string[]) => void;
}

export function CoveredWorkField({
  work,
  exceptIds,
  onChange,
}: CoveredWorkFieldProps) {
  const allBut = (ids: string[]) =>
    work.map(({ id }) => id).filter(id => !ids.includes(id));
  return (
    <Checkbox.Group
      label="Departures to cover"
      description={
        work.length > 1 && 'Untick any that stay, or that get other cover.'
      }
      value={allBut(exceptIds)}
      onChange={ticked => onChange(allBut(ticked))}
    >
      <div className={classes.work}>
        {work.map(
          ({ id, departTime, routeName, direction, date, weekdays }) => (
            <Checkbox
              key={id}
              value={id}
              label={`${departTime} ${routeName}`}
              description={`${DIRECTION_NAMES[direction]} · ${date ? formatDate(date) : formatWeekdays(weekdays)}`}
            />
          )
        )}
      </div>
    </Checkbox.Group>
  );
}

function Availability({
  standIn: { capacity, clashes },
  options: { trips, seatsNeeded },
}: {
  standIn: StandIn;
  options: CoverOptions;
}) {
  if (capacity !== null && capacity < seatsNeeded)
    return <StatusPill tone="bad">Too small for {seatsNeeded}</StatusPill>;
  if (clashes === 0) return <StatusPill tone="good">Free</StatusPill>;
  return (
    <StatusPill tone="warning">
      Busy for {clashes} of {countOf(trips, 'trip')}
    </StatusPill>
  );
}

const SEARCH_FROM = 12;

interface StandInFieldProps {
  kind: Cover['kind'];
  options: CoverOptions;
  value: string;
  error: ReactNode;
  onChange: (id: string) => void;
}

export function StandInField({ kind, options, ...field }: StandInFieldProps) {
  const [search, setSearch] = useState('');
  const shown = options.standIns.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase())
  );
  return (
    <Radio.Group
      label="Covered by"
      description={
        options.searchedUntil &&
        `Checked up to ${formatDate(options.searchedUntil)}. Later trips may still clash.`
      }
      {...field}
    >
      {options.standIns.length >= SEARCH_FROM && (
        <TextInput
          aria-label={`Search ${kind}s`}
          placeholder={`Search ${kind}s`}
          mb="xs"
          value={search}
          onChange={event => setSearch(event.target.value)}
        />
      )}
      <div className={classes.standIns}>
        {shown.map(standIn => (
          <Radio.Card key={standIn.id} value={standIn.id} withBorder={false}>
            <Group gap="sm" mih={44} px="sm" wrap="nowrap">
              <Radio.Indicator />
              <Text size="sm" fw={600} flex={1}>
                {standIn.name}{' '}
                {standIn.capacity !== null && (
                  <Text span inherit fw={400} c="dimmed">
                    {countOf(standIn.capacity, 'seat')}
                  </Text>
                )}
              </Text>
              <Availability standIn={standIn} options={options} />
            </Group>
          </Radio.Card>
        ))}
        {shown.length === 0 && (
          <Text size="sm" c="dimmed" p="sm">
            No other {kind} found. Add one under{' '}
            {kind === 'driver' ? 'Drivers' : 'Vehicles'}.
          </Text>
        )}
      </div>
    </Radio.Group>
  );
}
