// A roster's preview: people down, days across, and what changes in each cell.

import { SegmentedControl, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import type {
  PeopleFilter,
  PreviewPerson,
} from '@shiftline/shared/contracts/admin/importQuestions';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { formatDate } from '@shiftline/shared/rules/time';
import { CircleCheck } from 'lucide-react';
import { useRef } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin } from '../../helpers/format';
import { personPath } from '../../helpers/paths';
import { usePagedList } from '../../hooks/queries/lists';
import { useShifts } from '../../hooks/queries/shifts';
import { useDialog } from '../../hooks/useDialog';
import { LEG_STATES } from '../roster/labels';
import classes from './Import.module.css';
import { RejectedRowsButton } from './ImportRows';
import { isRoster } from './labels';
import { byTheirCodes, DayCell, DayDialog, describeDay } from './PreviewDay';

const VIEWS: Record<PeopleFilter, { label: string; empty: string }> = {
  changes: { label: 'What changes', empty: 'Nobody’s days change' },
  attention: { label: 'Need attention', empty: 'Nobody needs attention' },
  left_out: { label: 'Left out', empty: 'No seat is left out' },
  all: { label: 'Everyone', empty: 'The sheet has no coming days' },
};

function viewsOf(job: ImportJob): PeopleFilter[] {
  if (!isRoster(job)) return ['left_out', 'all'];
  return job.leftOut.length > 0
    ? ['changes', 'attention', 'left_out', 'all']
    : ['changes', 'attention', 'all'];
}

const renderPerson = ({
  userId,
  fullName,
  staffNumber,
  routeName,
}: PreviewPerson) => (
  <TwoLines
    primary={fullName || staffNumber}
    to={userId ? personPath(userId) : undefined}
    secondary={
      userId ? (
        dotJoin(staffNumber, routeName ?? 'No route')
      ) : (
        <Text inherit c="bad">
          Not matched to a rider
        </Text>
      )
    }
  />
);

export function ImportGrid({ job }: { job: ImportJob }) {
  const list = usePagedList(importsApi.people, {
    params: { id: job.id },
    defaults: { show: job.changedDays > 0 ? 'changes' : 'all' },
  });
  const known = useShifts();
  const dialog = useDialog();
  const { show, search = '' } = list.query;
  // The buttons above change the view too, perhaps while it is out of sight.
  const views = useRef<HTMLDivElement>(null);
  useDidUpdate(() => {
    views.current?.scrollIntoView({ block: 'nearest' });
  }, [show]);
  const shifts = known.data?.items ?? [];
  // A month fits the page as the sheet has it: with a code in each cell.
  const isCompact = job.dates.length > 7;
  const inCells = isCompact ? byTheirCodes(shifts) : shifts;

  function dayColumn(date: string) {
    const dayName = formatDate(date);
    return {
      title: formatDate(date, isCompact ? 'dd D MMM' : 'ddd D'),
      width: isCompact ? undefined : '11%',
      render({ fullName, days }: PreviewPerson) {
        const day = days.find(one => one.date === date);
        if (!day) return null;
        const title = `${fullName}, ${dayName}`;
        const unbooked = day.legs.flatMap(({ state }) =>
          state === 'booked' ? [] : LEG_STATES[state]
        );
        const text = [describeDay({ day, shifts }), ...new Set(unbooked)].join(
          '. '
        );
        const isApplied = job.status === 'applied';
        return (
          <button
            className={classes.day}
            data-compact={isCompact || undefined}
            aria-label={`${title}: ${text}`}
            title={text}
            onClick={() =>
              dialog.open(DayDialog, { title, day, shifts, isApplied })
            }
          >
            <DayCell day={day} shifts={inCells} />
          </button>
        );
      },
    };
  }

  return (
    <QueryView query={known} fillsPage>
      {() => (
        <>
          <PagedTable
            label="Roster"
            list={list}
            filters={
              <>
                <SegmentedControl
                  ref={views}
                  style={{ scrollMarginBottom: '20rem' }}
                  aria-label="People to show"
                  value={show}
                  onChange={value => list.set({ show: value })}
                  data={viewsOf(job).map(value => ({
                    value,
                    label: VIEWS[value].label,
                  }))}
                />
                <SearchField
                  label="Search people"
                  value={search}
                  onChange={text => list.set({ search: text })}
                />
              </>
            }
            actions={show === 'attention' && <RejectedRowsButton job={job} />}
            columns={[
              { title: 'Person', sort: 'fullName', render: renderPerson },
              ...job.dates.map(dayColumn),
            ]}
            empty={
              <EmptyState
                icon={CircleCheck}
                tone="neutral"
                title={VIEWS[show].empty}
              />
            }
          />
          {dialog.element}
        </>
      )}
    </QueryView>
  );
}
