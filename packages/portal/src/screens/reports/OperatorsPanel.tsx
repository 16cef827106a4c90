// Each operator's trips by line, to hold against its invoice.

import { Anchor, Box, Button } from '@mantine/core';
import {
  TALLY_NAMES,
  type OperatorLine,
  type Tally,
  type TripChoice,
} from '@shiftline/shared/contracts/admin/reports';
import { sumTallies, TALLY_TITLES } from '@shiftline/shared/rules/figures';
import { useState } from 'react';
import { Link } from 'react-router';
import { DataTable, type Column } from '../../components/DataTable';
import { TwoLines } from '../../components/TwoLines';
import { FigureLink } from './ChosenTrips';
import { ReportPanel } from './ReportPanel';

/** With more, it opens on the operators' totals. */
const MAX_LINES_SHOWN = 12;

interface Row extends Tally {
  name: string;
  /** The only line of an operator, which then has no row of its own. */
  onlyLine?: string;
  choice: TripChoice;
}

function toRows(lines: OperatorLine[], showsLines: boolean): Row[] {
  const operators = [...new Set(lines.map(({ operator }) => operator))];
  const isOnly = operators.length === 1;
  const rows = operators.flatMap((operator): Row[] => {
    const own = lines.filter(line => line.operator === operator);
    const choice: TripChoice = operator
      ? { operator }
      : { withoutOperator: 'true' };
    const name = operator ?? (isOnly ? 'All trips' : 'No operator');
    const total = { ...sumTallies(own), name, choice };
    if (own.length === 1) return [{ ...total, onlyLine: own[0]?.routeName }];
    const parts = own.map(({ routeName, ...line }) => ({
      ...line,
      name: routeName,
      choice: { ...choice, routeName },
    }));
    return showsLines ? [total, ...parts] : [total];
  });
  const all = { ...sumTallies(lines), name: 'All trips', choice: {} };
  return isOnly ? rows : [...rows, all];
}

function renderFigure(row: Row, countedAs: keyof Tally, suffix?: string) {
  const names = new Set([row.choice.operator ?? row.name, row.name]);
  return (
    <FigureLink
      count={row[countedAs]}
      suffix={suffix}
      title={[...names, TALLY_TITLES[countedAs]].join(' · ')}
      choice={{ ...row.choice, countedAs }}
    />
  );
}

const NAME_COLUMN: Column<Row> = {
  title: 'Operator and line',
  render: ({ name, onlyLine, choice }) =>
    choice.routeName ? (
      <Box pl="md">{name}</Box>
    ) : (
      <TwoLines primary={name} secondary={onlyLine} />
    ),
};

const figureColumn = (name: keyof Tally): Column<Row> => ({
  title: TALLY_TITLES[name],
  render: row => (
    <>
      <Box fw={row.choice.routeName ? 400 : 600}>{renderFigure(row, name)}</Box>
      {name === 'extra' && row.extraRun < row.extra && (
        <Box fz="xs" c="dimmed" style={{ whiteSpace: 'nowrap' }}>
          ({renderFigure(row, 'extraRun', 'run')})
        </Box>
      )}
    </>
  ),
});

export function OperatorsPanel({ lines }: { lines: OperatorLine[] }) {
  const [isOpened, setIsOpened] = useState(false);
  const isLong = lines.length > MAX_LINES_SHOWN;
  const hasTripsToRun = lines.some(({ toRun }) => toRun > 0);
  const figures = TALLY_NAMES.filter(
    name => name !== 'extraRun' && (name !== 'toRun' || hasTripsToRun)
  );

  return (
    <ReportPanel
      title="Trips by operator"
      description={
        <>
          Planned trips come from timetables, and extra ones were added by hand.
          Those cut short, late or early are among those run.{' '}
          {lines.every(({ operator }) => !operator) && (
            <Anchor component={Link} to="/vehicles" underline="always" inherit>
              Name your vehicles’ operators
            </Anchor>
          )}
        </>
      }
    >
      <DataTable
        label="Trips by operator"
        rows={toRows(lines, isOpened || !isLong)}
        rowKey={({ choice }) => JSON.stringify(choice)}
        columns={[NAME_COLUMN, ...figures.map(figureColumn)]}
      />
      {isLong && (
        <Button
          variant="subtle"
          size="xs"
          mt="xs"
          onClick={() => setIsOpened(!isOpened)}
        >
          {isOpened ? 'Hide the lines' : 'Show each line'}
        </Button>
      )}
    </ReportPanel>
  );
}
