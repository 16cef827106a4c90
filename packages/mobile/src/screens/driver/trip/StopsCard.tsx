// The route's stops in order, with who gets on or off at each. While the bus
// runs, a long route shows only the stops around the chosen one.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import {
  boardingAt,
  countCheckedIn,
  leavingAt,
} from '@shiftline/shared/rules/passengers';
import {
  currentStop,
  hasFreshPosition,
} from '@shiftline/shared/rules/progress';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StopTimeline } from '../../../components/StopTimeline';
import { useDriverRun } from '../../../context/DriverRunContext';
import { dotJoin } from '../../../helpers/text';
import { useClockValue } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import type { Manifest } from './PassengerLists';

interface Props extends Manifest {
  progress: TripProgress | undefined;
  chosen: Stop;
  onChoose: (stop: Stop) => void;
}

function stopsAround(chosen: Stop, stops: Stop[], count: number): Stop[] {
  const first = Math.min(
    Math.max(stops.indexOf(chosen) - 1, 0),
    stops.length - count
  );
  return stops.slice(first, first + count);
}

export function StopsCard({
  trip,
  route,
  passengers,
  progress,
  chosen,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const nearbyCount = useIsShortScreen() ? 3 : 5;
  const [showsAll, setShowsAll] = useState(false);
  // Offline, the phone tracks the stops from its own fixes.
  const tracksOffline = useDriverRun().sharingStatus === 'no_signal';
  const isLive = useClockValue(
    now => progress !== undefined && hasFreshPosition(progress, now)
  );
  const current =
    progress && (isLive || tracksOffline) ? currentStop(progress) : undefined;
  const busNote = t(
    current?.arrivedAt ? 'driver.trip.atStop' : 'driver.trip.nextStop'
  );
  const isCollapsible =
    trip.status === 'started' && route.stops.length > nearbyCount + 1;
  const shown =
    isCollapsible && !showsAll
      ? stopsAround(chosen, route.stops, nearbyCount)
      : route.stops;

  function countAt({ id }: Stop) {
    const boarding = boardingAt(id, passengers);
    const count = leavingAt(id, passengers, route).length;
    if (boarding.length === 0)
      return count > 0
        ? t('driver.trip.gettingOffCount', { count })
        : undefined;
    return trip.status === 'scheduled'
      ? String(boarding.length)
      : `${countCheckedIn(boarding)}/${boarding.length}`;
  }

  const rows = shown.map(stop => ({
    id: stop.id,
    name: dotJoin(stop.name, format.time(timeAtStop(trip.departAt, stop))),
    note: dotJoin(
      stop.id === current?.stopId && busNote,
      stop === chosen && stop.meetingPoint
    ),
    value: countAt(stop),
    passed: progress?.stops.find(({ stopId }) => stopId === stop.id)?.passed,
    highlighted: stop === chosen,
    onPress: () => onChoose(stop),
  }));

  return (
    <Card padded={false} style={styles.card}>
      <StopTimeline stops={rows} />
      {isCollapsible && (
        <Button
          label={
            showsAll
              ? t('driver.trip.fewerStops')
              : t('driver.trip.allStops', { count: route.stops.length })
          }
          variant="plain"
          size="compact"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
});
