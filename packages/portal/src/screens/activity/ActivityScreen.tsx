// Who changed what, and when.

import { Anchor } from '@mantine/core';
import {
  activityApi,
  type Activity,
  type ActivitySubject,
} from '@shiftline/shared/contracts/admin/activity';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { personPath } from '../../helpers/paths';
import { usePagedList } from '../../hooks/queries/lists';
import { useOrgTime } from '../../hooks/useOrgTime';
import { DateField } from '../pickers/DateField';

const SUBJECTS: Record<ActivitySubject, string> = withFallback(
  {
    trip: 'Trips',
    booking: 'Bookings',
    request: 'Requests',
    announcement: 'Announcements',
    import: 'Imports',
    route: 'Routes',
    timetable: 'Timetables',
    vehicle: 'Vehicles',
    user: 'Users',
    settings: 'Settings',
  },
  String
);

/** The base path of each subject that has a detail page. */
const PAGES: Partial<Record<ActivitySubject, string>> = {
  trip: '/trips',
  booking: '/trips',
  announcement: '/trips',
  import: '/import',
  route: '/routes',
  user: '/users',
};

function Summary({ subject, subjectId, summary }: Activity) {
  const page = PAGES[subject];
  return (
    <>
      {summary}{' '}
      {page && subjectId && (
        <Anchor
          component={Link}
          to={`${page}/${subjectId}`}
          aria-label={`Open: ${summary}`}
          size="xs"
          fw={600}
          ml={4}
        >
          Open
        </Anchor>
      )}
    </>
  );
}

export function ActivityScreen() {
  const { time, day } = useOrgTime();
  const list = usePagedList(activityApi.list);
  const { subject, from, to } = list.query;
  const dateFilter = (field: 'from' | 'to', label: string) => (
    <DateField
      aria-label={label}
      placeholder={label}
      valueFormat="D MMM"
      miw={132}
      minDate={field === 'to' ? from : undefined}
      maxDate={field === 'from' ? to : undefined}
      clearable
      value={list.query[field] ?? null}
      onChange={date => list.set({ [field]: date })}
    />
  );

  return (
    <>
      <PageHeader title="Activity" subtitle="Who changed what, and when" />
      <PagedTable
        label="Activity"
        list={list}
        searchLabel="Search by change or person"
        filters={
          <>
            <FilterSelect
              label="Subject"
              options={SUBJECTS}
              {...list.bind('subject')}
            />
            {dateFilter('from', 'From')}
            {dateFilter('to', 'Until')}
          </>
        }
        columns={[
          {
            title: 'When',
            sort: 'at',
            width: 128,
            render: ({ at }) => (
              <TwoLines primary={time(at)} secondary={day(at)} />
            ),
          },
          {
            title: 'Who',
            sort: 'actorName',
            width: 160,
            render: ({ actorId, actorName }) => (
              <TwoLines
                plain
                primary={actorName}
                to={actorId && personPath(actorId)}
              />
            ),
          },
          {
            title: 'What',
            render: row => <TwoLines plain primary={<Summary {...row} />} />,
          },
          {
            title: 'Subject',
            sort: 'subject',
            width: 136,
            render: row => (
              <StatusPill tone="neutral">{SUBJECTS[row.subject]}</StatusPill>
            ),
          },
        ]}
        filteredBy={{ subject, from, to }}
        empty={
          <EmptyState icon={ScrollText} title="Nothing has changed yet">
            Every change that an admin makes is listed here.
          </EmptyState>
        }
      />
    </>
  );
}
