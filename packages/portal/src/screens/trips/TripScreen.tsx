// One trip: its passengers, its details, and its planned and actual stop times.

import { Group, Stack, Table, Text } from '@mantine/core';
import {
  adminTripsApi,
  type AdminTrip,
  type StopTime,
  type TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { routesApi } from '@shiftline/shared/contracts/routes';
import {
  trackingApi,
  type TripProgress,
} from '@shiftline/shared/contracts/tracking';
import { routeOfTrip } from '@shiftline/shared/rules/closedStops';
import { countOf } from '@shiftline/shared/rules/counts';
import {
  hasFreshPosition,
  punctualityOf,
} from '@shiftline/shared/rules/progress';
import { formatDate, formatInZone } from '@shiftline/shared/rules/time';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import { DIRECTION_NAMES, isOpenStatus } from '@shiftline/shared/rules/trips';
import { useParams } from 'react-router';
import { Banner } from '../../components/Banner';
import { DetailList } from '../../components/DetailList';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { PersonLink } from '../../components/PersonLink';
import { QueryView } from '../../components/QueryView';
import { useRecord } from '../../hooks/queries/api';
import { LIVE_POLL, useLiveProgress } from '../../hooks/queries/live';
import { useDialog } from '../../hooks/useDialog';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { PassengersPanel } from '../passengers/PassengersPanel';
import { TripProblemsPanel } from '../problems/ProblemsScreen';
import { ClosedStopBanner } from '../routes/StopClosures';
import { FleetMap } from '../today/FleetMap';
import { WaitsPanel } from '../waitlist/WaitsPanel';
import { BreakdownBanner } from './BreakdownBanner';
import { ConditionPill, CONDITIONS } from './ConditionPill';
import { TripActions } from './TripActions';
import classes from './TripScreen.module.css';

function TripDetailsPanel({ trip }: { trip: AdminTrip }) {
  const { time } = useOrgTime();
  const details = {
    Driver: <PersonLink id={trip.driverId} name={trip.driverName} />,
    Vehicle: trip.plate,
    Booked: `${trip.seatsTaken} of ${countOf(trip.capacity, 'seat')}`,
    'Checked in': trip.startedAt && `${trip.onBoard} of ${trip.seatsTaken}`,
    'Shift date': formatDate(trip.shiftDate),
    Added: trip.timetableId ? 'By a timetable' : 'By hand',
    Started: trip.startedAt && time(trip.startedAt),
    Ended: trip.endedAt && time(trip.endedAt),
  };
  return (
    <Panel title="Details">
      <DetailList details={details} />
    </Panel>
  );
}

interface StopTimesPanelProps {
  trip: TripRecord;
  /** Given only while its position is fresh. */
  progress?: TripProgress;
}

function StopTimesPanel({ trip, progress }: StopTimesPanelProps) {
  const { time } = useOrgTime();

  function actualTime({ stopId, scheduledAt, actualAt }: StopTime) {
    if (!actualAt) {
      const estimatedAt = progress?.stops.find(
        stop => stop.stopId === stopId
      )?.estimatedAt;
      return (
        <Text span size="sm" c="dimmed">
          {estimatedAt ? `Due ${time(estimatedAt)}` : '–'}
        </Text>
      );
    }
    const { kind, minutes } = punctualityOf(scheduledAt, actualAt);
    return (
      <Text span size="sm" fw={600} c={CONDITIONS[kind].tone}>
        {time(actualAt)}
        {kind !== 'on_time' && ` (${kind === 'late' ? '+' : '−'}${minutes})`}
      </Text>
    );
  }

  return (
    <Panel title="Stops">
      <Table
        aria-label="Stop times"
        withRowBorders={false}
        className={classes.stops}
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Stop</Table.Th>
            <Table.Th>Planned</Table.Th>
            {trip.startedAt && <Table.Th>Actual</Table.Th>}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {trip.stops.map(stop => (
            <Table.Tr
              key={stop.stopId}
              mod={{ reached: stop.actualAt !== null }}
            >
              <Table.Td>{stop.name}</Table.Td>
              <Table.Td>{time(stop.scheduledAt)}</Table.Td>
              {trip.startedAt && <Table.Td>{actualTime(stop)}</Table.Td>}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}

function TripPage({ trip }: { trip: TripRecord }) {
  const { timezone } = useOrgTime();
  const { shortName } = useTripNames();
  const now = useNow();
  const dialog = useDialog();
  const running = trip.status === 'started' ? trip : undefined;
  const { data } = useRecord(trackingApi.progress, running?.id, LIVE_POLL);
  const { data: route } = useRecord(routesApi.get, running?.routeId);
  const progress = useLiveProgress(data ? [data] : []).get(trip.id);
  const condition = conditionOf(trip, now, progress);
  const formatDeparture = (pattern: string) =>
    formatInZone(trip.departAt, timezone, pattern);

  return (
    <>
      <PageHeader
        title={shortName(trip)}
        parent={{
          to: `/trips?date=${formatDeparture('YYYY-MM-DD')}`,
          label: 'Trips',
        }}
        subtitle={
          <Group gap="xs" mt={2}>
            {DIRECTION_NAMES[trip.direction]} ·{' '}
            {formatDeparture('dddd D MMMM YYYY')}
            <ConditionPill condition={condition} />
          </Group>
        }
      >
        <TripActions trip={trip} />
      </PageHeader>
      {condition.kind === 'broken_down' && (
        <BreakdownBanner trip={trip} progress={progress} dialog={dialog} />
      )}
      {condition.kind === 'not_started' && (
        <Banner tone="warning">
          <b>Nobody has started this trip.</b> Change its driver, start it for
          them if their phone is dead, or cancel it.
        </Banner>
      )}
      {isOpenStatus(trip.status) && !trip.driverActive && (
        <Banner tone="warning">
          <b>{trip.driverName} has been deactivated.</b> Give this trip another
          driver.
        </Banner>
      )}
      {Object.entries(trip.closedStops ?? {}).map(([stopId, closure]) => (
        <ClosedStopBanner key={stopId} closure={closure} />
      ))}
      <TripProblemsPanel tripId={trip.id} />
      {dialog.element}
      <div className={classes.layout}>
        <Stack gap="1rem">
          <WaitsPanel title="Waiting list" filter={{ tripId: trip.id }} />
          <PassengersPanel trip={trip} />
        </Stack>
        <div className={classes.side}>
          <TripDetailsPanel trip={trip} />
          <StopTimesPanel
            trip={trip}
            progress={
              progress && hasFreshPosition(progress, now) ? progress : undefined
            }
          />
          {route && progress?.position && (
            <div className={classes.map} data-no-print>
              <FleetMap
                rows={[{ trip, progress, condition, colourIndex: 0 }]}
                lines={[route]}
                route={routeOfTrip(route, trip)}
              />
            </div>
          )}
        </div>
      </div>
    </>
  );
}

export function TripScreen() {
  const { id = '' } = useParams();
  const query = useRecord(adminTripsApi.get, id, LIVE_POLL);
  return (
    <>
      {!query.data && (
        <PageHeader title="Trip" parent={{ to: '/trips', label: 'Trips' }} />
      )}
      <QueryView query={query} fillsPage>
        {trip => <TripPage trip={trip} />}
      </QueryView>
    </>
  );
}
