// A week of the roster: who works what, who lacks a seat, and why.

import { Button, Text, UnstyledButton } from '@mantine/core';
import {
  rosterApi,
  type RosterRow,
} from '@shiftline/shared/contracts/admin/roster';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { dutyKey } from '@shiftline/shared/rules/roster';
import { formatDate, startOfWeek } from '@shiftline/shared/rules/time';
import { FileUp, Table2, UsersRound } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { useApiQuery } from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useShifts } from '../../hooks/queries/shifts';
import { useOrgTime } from '../../hooks/useOrgTime';
import { DateStepper } from '../pickers/DateStepper';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { DemandTable } from './DemandTable';
import { GapList } from './GapList';
import classes from './Roster.module.css';
import { RosterDayDialog } from './RosterDayDialog';
import { DutyPill, nameDuty } from './ShiftPill';
import { gapLookOf, LEG_STATES, nameGaps, shortReasonOf } from './labels';
import { rosterColumns, weekFrom } from './rosterColumns';

type RosterList = ReturnType<typeof usePagedList<typeof rosterApi.list>>;

const REASON_COLOURS = { waiting: 'warning', lacking: 'bad' };

function RosterGrid({ list, shifts }: { list: RosterList; shifts: Shift[] }) {
  const [opened, setOpened] = useState<{ person: RosterRow; date: string }>();
  const { from, routeId, managerId, lacking } = list.query;

  /** It starts afresh when a colleague or an import changes that day. */
  function renderDialog(clicked: RosterRow, date: string) {
    const person =
      list.result.data?.items.find(({ id }) => id === clicked.id) ?? clicked;
    const day = [...person.days, ...clicked.days].find(
      one => one.date === date
    );
    return (
      <RosterDayDialog
        key={day && dutyKey(day.duty)}
        {...{ person, date, day, shifts }}
        onClose={() =>
          setOpened(shown => (shown === opened ? undefined : shown))
        }
      />
    );
  }

  function renderCell(person: RosterRow, date: string) {
    const day = person.days.find(one => one.date === date);
    const gaps = day && nameGaps(day);
    const look = day && gapLookOf(day.legs);
    const reason = day && shortReasonOf(day);
    const name = day ? nameDuty(day.duty, shifts) : 'Not rostered';
    return (
      <UnstyledButton
        className={classes.cell}
        aria-label={[
          `${person.fullName}, ${formatDate(date)}: ${name}`,
          gaps || reason,
        ]
          .filter(Boolean)
          .join('. ')}
        title={gaps || undefined}
        disabled={list.result.isPlaceholderData}
        onClick={() => setOpened({ person, date })}
      >
        {day ? (
          <DutyPill duty={day.duty} shifts={shifts} look={look} />
        ) : (
          <Text span size="xs" c="dimmed">
            –
          </Text>
        )}
        {reason && (
          <Text
            span
            size="xs"
            c={look ? REASON_COLOURS[look] : 'dimmed'}
            className={classes.reason}
          >
            {reason}
          </Text>
        )}
      </UnstyledButton>
    );
  }

  return (
    <>
      <PagedTable
        label="Roster"
        list={list}
        searchLabel="Search people"
        filteredBy={{ routeId, managerId, lacking }}
        filters={
          <>
            <RoutePicker
              direction="to_work"
              aria-label="Line"
              placeholder="Any line"
              w={180}
              clearable
              {...list.bind('routeId')}
            />
            <UserPicker
              userRole="manager"
              aria-label="Manager"
              placeholder="Any manager"
              w={200}
              clearable
              {...list.bind('managerId')}
            />
            <Button
              variant={lacking ? 'filled' : 'default'}
              aria-pressed={Boolean(lacking)}
              onClick={() => list.set({ lacking: lacking ? null : 'any' })}
            >
              {lacking && lacking !== 'any'
                ? LEG_STATES[lacking]
                : 'Without a seat'}
            </Button>
          </>
        }
        columns={rosterColumns(weekFrom(from), renderCell)}
        empty={
          <EmptyState
            icon={UsersRound}
            title="No riders yet"
            action={{ label: 'Add people', to: '/users' }}
          />
        }
      />
      {opened && renderDialog(opened.person, opened.date)}
    </>
  );
}

export function RosterScreen() {
  const { today } = useOrgTime();
  const shifts = useShifts();
  const list = usePagedList(rosterApi.list, {
    defaults: { from: startOfWeek(today) },
  });
  const { from, routeId, managerId } = list.query;
  const { data: summary, error } = useApiQuery(
    rosterApi.summary,
    { query: { from, routeId, managerId } },
    { keepPrevious: true }
  );

  return (
    <>
      <PageHeader
        title="Roster"
        subtitle="Each shift books its seat to work and home"
      >
        <DateStepper
          unit="week"
          date={from}
          onChange={date => list.set({ from: date && startOfWeek(date) })}
        />
        <Button
          component={Link}
          to="/import"
          leftSection={<FileUp size={16} />}
        >
          Import roster
        </Button>
      </PageHeader>
      <QueryView query={shifts} fillsPage>
        {({ items, usesRoster }) =>
          usesRoster ? (
            <>
              {!list.result.error && <ErrorBanner error={error} />}
              <GapList
                gaps={summary?.gaps ?? []}
                onShow={lacking => list.set({ lacking })}
              />
              <DemandTable
                demand={summary?.demand ?? []}
                shifts={items}
                dates={weekFrom(from)}
              />
              <RosterGrid list={list} shifts={items} />
            </>
          ) : (
            <PagePanel>
              <EmptyState
                icon={Table2}
                title="No shifts yet"
                action={{
                  label: 'Set up shifts',
                  to: '/timetables?view=shifts',
                }}
              >
                Name your shifts and import the roster, and the seats follow.
              </EmptyState>
            </PagePanel>
          )
        }
      </QueryView>
    </>
  );
}
