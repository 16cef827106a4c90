// Opens the trips behind a figure. The choice is kept in the page's history
// entry, so Back from one of the trips returns to their list.

import { Anchor, Group, Text } from '@mantine/core';
import {
  reportsApi,
  tripChoiceSchema,
  type ReportRange,
  type ReportTrip,
  type Tally,
} from '@shiftline/shared/contracts/admin/reports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { TALLY_TITLES } from '@shiftline/shared/rules/figures';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useLocation, useNavigate } from 'react-router';
import { z } from 'zod';
import { DataTable, type Column } from '../../components/DataTable';
import { Dialog } from '../../components/Dialog';
import { Pager } from '../../components/Pager';
import { PersonLink } from '../../components/PersonLink';
import { QueryView } from '../../components/QueryView';
import { SeatMeter } from '../../components/SeatMeter';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useApiQuery } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import type { Tone } from '../../theme/theme';
import { NothingYet } from '../person/ShortTable';
import { PAGE_SIZE } from './ReportPanel';

const chosenSchema = z.object({
  title: z.string(),
  choice: tripChoiceSchema,
  page: z.int().optional(),
});
type Chosen = z.infer<typeof chosenSchema>;

export function useChosenTrips() {
  const { state, search } = useLocation();
  const navigate = useNavigate();
  return {
    chosen: chosenSchema.safeParse(state).data,
    choose: (chosen: Chosen | null) =>
      void navigate(
        { search },
        { state: chosen, replace: true, preventScrollReset: true }
      ),
  };
}

interface FigureLinkProps extends Chosen {
  count: number;
  /** Follows the number. */
  suffix?: string;
}

export function FigureLink({ count, suffix, ...chosen }: FigureLinkProps) {
  const { choose } = useChosenTrips();
  const text = [formatNumber(count), suffix].join(' ').trim();
  if (count === 0)
    return (
      <Text span inherit c="dimmed" fw={400}>
        {text}
      </Text>
    );
  return (
    <Anchor
      component="button"
      type="button"
      inherit
      p="xs"
      m="-xs"
      aria-label={`${chosen.title}: ${text}`}
      onClick={() => choose(chosen)}
    >
      {text}
    </Anchor>
  );
}

const TONES: Partial<Record<keyof Tally, Tone>> = {
  extra: 'accent',
  run: 'good',
  cancelled: 'bad',
  neverStarted: 'bad',
  toRun: 'neutral',
  cutShort: 'warning',
  late: 'warning',
  leftEarly: 'warning',
};

/** To the second, or a bus that is 5:20 behind would seem to be within 5 minutes. */
const formatDelay = (seconds: number) =>
  `${Math.floor(seconds / 60)} min ${seconds % 60} s late`;

function renderOutcome({ countedAs, secondsLate }: ReportTrip) {
  return (
    <Group gap={4}>
      {countedAs.map(
        name =>
          TONES[name] && (
            <StatusPill key={name} tone={TONES[name]}>
              {name === 'late' && secondsLate
                ? formatDelay(secondsLate)
                : TALLY_TITLES[name]}
            </StatusPill>
          )
      )}
    </Group>
  );
}

function useTripColumns(): Column<ReportTrip>[] {
  const { dayAndTime } = useOrgTime();
  return [
    {
      title: 'Trip',
      render: trip => (
        <TwoLines
          to={tripPath(trip.id)}
          primary={dayAndTime(trip.departAt)}
          secondary={`${trip.routeName} · ${DIRECTION_NAMES[trip.direction]}`}
        />
      ),
    },
    {
      title: 'Bus and driver',
      render: ({ plate, driverId, driverName }) => (
        <TwoLines
          plain
          primary={plate}
          secondary={<PersonLink id={driverId} name={driverName} />}
        />
      ),
    },
    {
      title: 'Booked',
      render: ({ booked, seats, leftWaiting }) => (
        <TwoLines
          plain
          primary={seats > 0 ? <SeatMeter count={booked} outOf={seats} /> : '–'}
          secondary={leftWaiting > 0 && `${leftWaiting} left waiting`}
        />
      ),
    },
    { title: 'Counted as', render: renderOutcome },
  ];
}

export function ChosenTripsDialog({ range }: { range: ReportRange }) {
  const { chosen, choose } = useChosenTrips();
  const columns = useTripColumns();
  const paging = { page: chosen?.page ?? 1, pageSize: PAGE_SIZE };
  const trips = useApiQuery(
    reportsApi.trips,
    chosen ? { query: { ...range, ...chosen.choice, ...paging } } : null,
    { keepPrevious: chosen?.page !== undefined }
  );
  if (!chosen) return null;

  return (
    <Dialog title={chosen.title} size={860} onClose={() => choose(null)}>
      <QueryView query={trips}>
        {({ items, total }) =>
          total === 0 ? (
            <NothingYet>
              These trips have changed since the report was read. Reload the
              page.
            </NothingYet>
          ) : (
            <div>
              <DataTable label="Trips" rows={items} columns={columns} />
              <Pager
                {...paging}
                total={total}
                onChange={page => choose({ ...chosen, page })}
              />
            </div>
          )
        }
      </QueryView>
    </Dialog>
  );
}
