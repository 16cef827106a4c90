// One trip as its driver runs it: start, stops, passengers, the code and End.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import { currentStop } from '@shiftline/shared/rules/progress';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapIcon from 'lucide-react-native/icons/map';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDriverRun } from '../../../context/DriverRunContext';
import { dotJoin, plateText } from '../../../helpers/text';
import { useDriverTrip } from '../../../hooks/queries/driverTrip';
import { usePassengers } from '../../../hooks/queries/passengers';
import { useBusRoute } from '../../../hooks/queries/routes';
import { useFormat } from '../../../hooks/useFormat';
import type { StackProps } from '../../../navigation/types';
import { space, wrappingRow } from '../../../theme/theme';
import { RunningButtons } from '../DriverButtons';
import { StartButton } from '../StartButton';
import { LiveStatusPill, SharingNotice, UnsentNotice } from '../TripStatus';
import { PassengerLists } from './PassengerLists';
import { StopsCard } from './StopsCard';

const GONE_ICONS = { reassigned: UserRoundX, cancelled: CalendarX };

/** The header doesn't scroll, so a long name is left to the card below it. */
const fitsHeader = (routeName: string) => routeName.length <= 18;

export function DriverTripScreen({
  route,
  navigation,
}: StackProps<'DriverTrip'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDriverTrip(route.params.tripId);
  const trip = query.data;
  const goneReason = query.isReassigned
    ? 'reassigned'
    : trip?.status === 'cancelled' && 'cancelled';

  function titleOf({ routeName, direction, departAt }: Trip) {
    const name = fitsHeader(routeName)
      ? routeName
      : format.direction(direction);
    return dotJoin(name, format.time(departAt));
  }

  const backToToday = {
    label: t('driver.trip.backToToday'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
  };
  const footer =
    trip &&
    {
      scheduled: <StartButton trip={trip} variant="primary" />,
      started: <RunningButtons trip={trip} variant="primary" />,
      completed: <Button {...backToToday} size="large" variant="tinted" />,
      cancelled: null,
    }[trip.status];

  return (
    <Screen
      back
      title={trip ? titleOf(trip) : t('driver.trip.title')}
      action={
        trip && (
          <IconButton
            icon={MapIcon}
            label={t('driver.map.title')}
            onPress={() => navigation.navigate('DriverMap', route.params)}
          />
        )
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      {goneReason ? (
        <EmptyState
          icon={GONE_ICONS[goneReason]}
          tone="warning"
          title={t(`driver.trip.${goneReason}.title`)}
          message={t(`driver.trip.${goneReason}.message`)}
          action={backToToday}
        />
      ) : (
        <QueryView query={query}>
          {data => <TripManifest key={data.id} trip={data} />}
        </QueryView>
      )}
    </Screen>
  );
}

const hasBeenSeen = ({ position, stops }: TripProgress) =>
  position !== null || stops.some(({ arrivedAt }) => arrivedAt);

/** The chosen stop follows the bus. A tapped one stays until the bus moves. */
function TripManifest({ trip }: { trip: Trip }) {
  const run = useDriverRun();
  const routeQuery = useBusRoute(trip.routeId);
  const passengersQuery = usePassengers(trip.id);
  const [tap, setTap] = useState<{ stopId: string; busStopId?: string }>();

  const route = routeQuery.data;
  const passengers = passengersQuery.data;
  if (!route) return <QueryView query={routeQuery} />;
  if (!passengers) return <QueryView query={passengersQuery} />;

  const isRunning = run.running?.id === trip.id;
  const progress = isRunning ? run.progress : undefined;
  const busStopId =
    progress && hasBeenSeen(progress)
      ? currentStop(progress)?.stopId
      : undefined;
  const chosenId =
    tap && (!busStopId || tap.busStopId === busStopId) ? tap.stopId : busStopId;
  const chosen =
    route.stops.find(({ id }) => id === chosenId) ??
    route.stops.find(({ id }) =>
      passengers.some(({ stopId }) => stopId === id)
    ) ??
    route.stops[0];
  const manifest = { trip, route, passengers };

  return (
    <>
      <HeadcountCard trip={trip} passengers={passengers} />
      {/* Not for no_signal, which comes and goes and would shift the list. */}
      {isRunning && run.sharingStatus !== 'no_signal' && <SharingNotice />}
      {chosen && (
        <>
          <StopsCard
            {...manifest}
            progress={progress}
            chosen={chosen}
            onChoose={stop => setTap({ stopId: stop.id, busStopId })}
          />
          <PassengerLists {...manifest} chosen={chosen} />
        </>
      )}
      <UnsentNotice />
    </>
  );
}

interface HeadcountCardProps {
  trip: Trip;
  passengers: Passenger[];
}

function HeadcountCard({ trip, passengers }: HeadcountCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = trip;
  const facts = dotJoin(
    format.dayOf(trip.departAt),
    trip.routeName,
    format.direction(trip.direction),
    plateText(trip.plate)
  );
  const total = passengers.length;
  const checkedIn = countCheckedIn(passengers);
  const hasRun = status === 'started' || status === 'completed';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading">
          {hasRun ? checkedIn : total}{' '}
          <Text colour="muted">
            {t(`driver.trip.headcount.${hasRun ? status : 'scheduled'}`, {
              total,
            })}
          </Text>
        </Text>
        <LiveStatusPill status={status} />
      </View>
      {hasRun && (
        <ProgressBar
          share={checkedIn / total}
          label={t('driver.trip.boardedShare')}
        />
      )}
      <Text variant="secondary">{facts}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { ...wrappingRow, justifyContent: 'space-between', gap: space.sm },
});
