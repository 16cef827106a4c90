// What riders and drivers have reported, to answer and close.

import { Button, SegmentedControl, Text } from '@mantine/core';
import {
  adminProblemsApi,
  type AdminProblem,
  type ProblemListQuery,
} from '@shiftline/shared/contracts/admin/problems';
import { MessageSquareWarning } from 'lucide-react';
import { DataTable, type Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { Panel } from '../../components/Panel';
import { StatusCell } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { personPath, tripPath } from '../../helpers/paths';
import { toOptions } from '../../helpers/toOptions';
import { usePagedList } from '../../hooks/queries/lists';
import { useProblems } from '../../hooks/queries/problems';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { AnswerDialog } from './AnswerDialog';
import { PROBLEM_KINDS, problemName, problemStatus } from './labels';

export function useProblemTable() {
  const { day, dayAndTime } = useOrgTime();
  const { shortName } = useTripNames();
  const dialog = useDialog();
  const columns: Column<AdminProblem, ProblemListQuery['sort']>[] = [
    {
      title: 'Problem',
      sort: 'kind',
      width: '30%',
      render: row => (
        <TwoLines
          primary={problemName(row)}
          secondary={
            row.note && (
              <Text inherit lineClamp={2}>
                {row.note}
              </Text>
            )
          }
        />
      ),
    },
    {
      title: 'Reported',
      sort: 'reportedAt',
      render: row => (
        <TwoLines
          plain
          to={personPath(row.reporterId)}
          primary={row.reporterName}
          secondary={dayAndTime(row.reportedAt)}
        />
      ),
    },
    {
      title: 'Trip',
      sort: 'departAt',
      width: '24%',
      render: row => (
        <TwoLines
          to={tripPath(row.tripId)}
          primary={shortName(row)}
          secondary={`${day(row.departAt)} · ${row.plate}`}
        />
      ),
    },
    {
      title: 'Status',
      render: row => (
        <StatusCell
          {...problemStatus(row)}
          remark={row.answeredByName && `By ${row.answeredByName}`}
        />
      ),
    },
    {
      title: 'Actions',
      hideTitle: true,
      width: 100,
      render(problem) {
        const isOpen = problem.status === 'open';
        const label = isOpen ? 'Answer' : 'View';
        return (
          <Button
            size="xs"
            fullWidth
            variant={isOpen ? 'light' : 'default'}
            aria-label={`${label}: ${problem.reporterName}, ${problemName(problem)}`}
            onClick={() => dialog.open(AnswerDialog, { problem })}
          >
            {label}
          </Button>
        );
      },
    },
  ];
  return { columns, dialog };
}

/** For a trip's page. It shows nothing when there are none. */
export function TripProblemsPanel({ tripId }: { tripId: string }) {
  const { data } = useProblems({ tripId });
  const { columns, dialog } = useProblemTable();
  if (!data?.total) return null;
  return (
    <div data-no-print>
      <Panel title="Problems">
        <DataTable
          label="Problems"
          rows={data.items}
          columns={columns.filter(({ title }) => title !== 'Trip')}
        />
      </Panel>
      {dialog.element}
    </div>
  );
}

const EMPTY_TITLES = {
  to_answer: 'Nothing to answer',
  all: 'No problems reported',
};

export function ProblemsScreen() {
  const list = usePagedList(adminProblemsApi.list, {
    defaults: { view: 'to_answer' },
  });
  const { columns, dialog } = useProblemTable();
  const { view, kind } = list.query;

  return (
    <>
      <PageHeader
        title="Problems"
        subtitle="What riders and drivers have reported. Drivers never see a rider’s report"
      />
      <SegmentedControl<typeof view>
        aria-label="Show"
        mr="auto"
        data={toOptions({ to_answer: 'To answer', all: 'All' })}
        value={view}
        onChange={chosen => list.set({ view: chosen, kind: null })}
      />
      <PagedTable
        label="Problems"
        list={list}
        columns={columns}
        searchLabel="Search by name, route, plate or note"
        filters={
          view === 'all' && (
            <FilterSelect
              label="Problem"
              options={PROBLEM_KINDS}
              {...list.bind('kind')}
            />
          )
        }
        filteredBy={{ kind }}
        empty={
          <EmptyState icon={MessageSquareWarning} title={EMPTY_TITLES[view]}>
            Riders report a missed pickup, a lost item or feeling unsafe from
            that ride in the app.
          </EmptyState>
        }
      />
      {dialog.element}
    </>
  );
}
