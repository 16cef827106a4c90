// The columns of a roster's grid: people down, and days across.

import type { RosterRow } from '@shiftline/shared/contracts/admin/roster';
import { datesFrom, formatDate } from '@shiftline/shared/rules/time';
import type { ReactNode } from 'react';
import type { Column } from '../../components/DataTable';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin } from '../../helpers/format';
import { personPath } from '../../helpers/paths';

export const weekFrom = (first: string) => datesFrom(first, 7);

type RenderCell<Row> = (row: Row, date: string) => ReactNode;

export const dayColumns = <Row,>(
  dates: string[],
  renderCell: RenderCell<Row>
): Column<Row, never>[] =>
  dates.map(date => ({
    title: formatDate(date, 'ddd D'),
    width: '11%',
    render: row => renderCell(row, date),
  }));

export const rosterColumns = <Row extends Omit<RosterRow, 'days'>>(
  dates: string[],
  renderCell: RenderCell<Row>
): Column<Row, never>[] => [
  {
    title: 'Person',
    render: ({ id, fullName, staffNumber, routeName }) => (
      <TwoLines
        primary={fullName}
        to={personPath(id)}
        secondary={dotJoin(staffNumber, routeName ?? 'No route')}
      />
    ),
  },
  ...dayColumns(dates, renderCell),
];
