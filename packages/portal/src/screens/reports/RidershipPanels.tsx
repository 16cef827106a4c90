// Where people get on, and who books and stays away.

import { SimpleGrid } from '@mantine/core';
import {
  MAX_NO_SHOW_RIDERS,
  reportsApi,
  type NoShowRider,
  type ReportRange,
  type StopBoardings,
} from '@shiftline/shared/contracts/admin/reports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { QueryView } from '../../components/QueryView';
import { TwoLines } from '../../components/TwoLines';
import { formatPercent, formatStaffNumber } from '../../helpers/format';
import { personPath } from '../../helpers/paths';
import { useReport } from '../../hooks/queries/reports';
import { NothingYet } from '../person/ShortTable';
import { ReportPanel, SortedTable, type SortedColumn } from './ReportPanel';

const perTrip = ({ boardings, trips }: StopBoardings) => boardings / trips;

const STOP_COLUMNS: SortedColumn<StopBoardings>[] = [
  {
    title: 'Stop',
    sortBy: stop => stop.stopName,
    render: ({ stopName, routeName, direction }) => (
      <TwoLines
        primary={stopName}
        secondary={`${routeName} · ${DIRECTION_NAMES[direction]}`}
      />
    ),
  },
  {
    title: 'Boardings',
    sortBy: stop => stop.boardings,
    render: stop => formatNumber(stop.boardings),
  },
  {
    title: 'Per trip',
    sortBy: perTrip,
    render: stop => perTrip(stop).toFixed(1),
  },
];

const missedShare = ({ noShows, attended }: NoShowRider) =>
  (100 * noShows) / (noShows + attended);

const RIDER_COLUMNS: SortedColumn<NoShowRider>[] = [
  {
    title: 'Person',
    sortBy: rider => rider.fullName,
    render: ({ riderId, fullName, staffNumber }) => (
      <TwoLines
        to={personPath(riderId)}
        primary={fullName}
        secondary={staffNumber && formatStaffNumber(staffNumber)}
      />
    ),
  },
  {
    title: 'No-shows',
    sortBy: rider => rider.noShows,
    render: ({ noShows, attended }) => `${noShows} of ${noShows + attended}`,
  },
  {
    title: 'Rate',
    sortBy: missedShare,
    render: rider => formatPercent(missedShare(rider)),
  },
];

export function RidershipPanels({ range }: { range: ReportRange }) {
  const stops = useReport(reportsApi.stops, range);
  const riders = useReport(reportsApi.noShows, range);
  const isCapped = riders.data?.items.length === MAX_NO_SHOW_RIDERS;
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <ReportPanel
        title="Boardings by stop"
        description="Riders who checked in, by the stop that they booked."
      >
        <QueryView query={stops}>
          {({ items }) =>
            items.length === 0 ? (
              <NothingYet>Nobody has checked in.</NothingYet>
            ) : (
              <SortedTable
                label="Boardings by stop"
                rows={items}
                rowKey={({ stopId }) => stopId}
                columns={STOP_COLUMNS}
                highestFirst="Boardings"
              />
            )
          }
        </QueryView>
      </ReportPanel>
      <ReportPanel
        title="Most no-shows"
        description={`Seats booked and not taken. Excused ones are left out.${isCapped ? ` Only the top ${MAX_NO_SHOW_RIDERS} people are listed: the Attendance export has everyone.` : ''}`}
      >
        <QueryView query={riders}>
          {({ items }) =>
            items.length === 0 ? (
              <NothingYet>Nobody has any on these dates.</NothingYet>
            ) : (
              <SortedTable
                label="Most no-shows"
                rows={items}
                rowKey={({ riderId }) => riderId}
                columns={RIDER_COLUMNS}
                highestFirst="No-shows"
              />
            )
          }
        </QueryView>
      </ReportPanel>
    </SimpleGrid>
  );
}
