// Seats needed against seats offered, for each shift and day of a week.

import { Text } from '@mantine/core';
import type { RosterSummary } from '@shiftline/shared/contracts/admin/roster';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { DataTable } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { dayColumns } from './rosterColumns';
import { ShiftPill } from './ShiftPill';

type Demand = RosterSummary['demand'][number];
type Row = Shift | { id: null };

function DemandCell({ needed, offered, short }: Demand) {
  return (
    <>
      <Text inherit fw={600}>
        {formatNumber(needed)}{' '}
        {offered !== null && (
          <Text span size="xs" c="dimmed" fw={400}>
            of&nbsp;{formatNumber(offered)}
          </Text>
        )}
      </Text>
      {short > 0 && (
        <Text size="xs" c="bad" fw={600}>
          {formatNumber(short)} short
        </Text>
      )}
    </>
  );
}

interface DemandTableProps {
  demand: Demand[];
  shifts: Shift[];
  dates: string[];
}

export function DemandTable({ demand, shifts, dates }: DemandTableProps) {
  if (demand.length === 0) return null;
  const rows = [...shifts, { id: null }].filter(({ id }) =>
    demand.some(({ shiftId }) => shiftId === id)
  );
  return (
    <Panel py={4}>
      <DataTable<Row>
        label="Seats needed and offered"
        rows={rows}
        columns={[
          {
            title: 'Seats needed of offered',
            render: row =>
              row.id === null ? 'Other hours' : <ShiftPill shift={row} />,
          },
          ...dayColumns<Row>(dates, ({ id }, date) => {
            const cell = demand.find(
              one => one.shiftId === id && one.date === date
            );
            return cell && <DemandCell {...cell} />;
          }),
        ]}
      />
    </Panel>
  );
}
