// One trip: its passengers, its details, and its planned and actual stop times.

import { Group } from '@mantine/core';
import {
  adminTripsApi,
  type TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { hasFreshPosition } from '@shiftline/shared/rules/progress';
import { formatInZone } from '@shiftline/shared/rules/time';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import { DIRECTION_NAMES, isOpenStatus } from '@shiftline/shared/rules/trips';
import { useParams } from 'react-router';
import { Banner } from '../../components/Banner';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { useApiQuery } from '../../hooks/useApi';
import { LIVE_POLL, useLiveProgress } from '../../hooks/useLiveProgress';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { PassengersPanel } from '../passengers/PassengersPanel';
import { FleetMap } from '../today/FleetMap';
import { ConditionPill } from './ConditionPill';
import { StopTimesPanel } from './StopTimesPanel';
import { TripActions } from './TripActions';
import { TripFactsPanel } from './TripFactsPanel';
import classes from './TripScreen.module.css';

function TripPage({ trip }: { trip: TripRecord }) {
  const { timezone } = useOrgTime();
  const { shortName } = useTripNames();
  const now = useNow();
  const enabled = trip.status === 'started';
  const { data: read } = useApiQuery(
    trackingApi.progress,
    { params: { id: trip.id } },
    { enabled, ...LIVE_POLL }
  );
  const { data: route } = useApiQuery(
    routesApi.get,
    { params: { id: trip.routeId } },
    { enabled }
  );
  const progress = useLiveProgress(enabled && read ? [read] : []).get(trip.id);
  const condition = conditionOf(trip, now, progress);
  const dayAs = (pattern: string) =>
    formatInZone(trip.departAt, timezone, pattern);

  return (
    <>
      <PageHeader
        title={shortName(trip)}
        parent={{ to: `/trips?date=${dayAs('YYYY-MM-DD')}`, label: 'Trips' }}
        subtitle={
          <Group gap="xs" mt={2}>
            {DIRECTION_NAMES[trip.direction]} · {dayAs('dddd D MMMM YYYY')}
            <ConditionPill condition={condition} />
          </Group>
        }
      >
        <TripActions trip={trip} />
      </PageHeader>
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
      <div className={classes.layout}>
        <PassengersPanel trip={trip} />
        <div className={classes.side}>
          <TripFactsPanel trip={trip} />
          <StopTimesPanel
            trip={trip}
            progress={
              progress && hasFreshPosition(progress, now) ? progress : undefined
            }
          />
          {route && progress?.position && (
            <div className={classes.map} data-no-print>
              <FleetMap
                rows={[{ trip, progress, condition, hue: 0 }]}
                lines={[route]}
                stops={route.stops}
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
  const query = useApiQuery(adminTripsApi.get, { params: { id } }, LIVE_POLL);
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
