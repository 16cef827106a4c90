// A driver's home: today's trips, any that still runs, and tomorrow's.

import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { driverDayOf } from '@shiftline/shared/rules/driverDay';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { StatsRow } from '../../../components/StatsRow';
import { Text } from '../../../components/Text';
import { useDriverRun } from '../../../context/DriverRunContext';
import { dotJoin, plateText } from '../../../helpers/text';
import { useDriverPrefetch } from '../../../hooks/queries/prefetch';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { InboxBell } from '../../inbox/InboxBell';
import { RefusedActions, UnsentNotice } from '../OutboxNotices';
import { ProblemNotice } from '../ProblemSheet';
import { SharingNotice, TripStatusPill } from '../TripStatus';
import { FeaturedTripCard } from './FeaturedTripCard';

export function DriverTodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { trips } = useDriverRun();

  return (
    <Screen
      title={t('common.today')}
      eyebrow={format.longDay(format.today)}
      action={<InboxBell />}
      onRefresh={trips.refetch}
      updatedAt={trips.dataUpdatedAt}
    >
      <QueryView query={trips}>{list => <DayPlan trips={list} />}</QueryView>
    </Screen>
  );
}

function DayPlan({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { today, tomorrow, featured } = driverDayOf(
    trips,
    now,
    useFormat().timezone
  );

  useDriverPrefetch([...today, ...tomorrow]);

  const open = (trip: Trip) =>
    navigation.navigate('DriverTrip', { tripId: trip.id });
  const isOther = (trip: Trip) => trip !== featured;
  const isEarlier = (trip: Trip) =>
    trip.status === 'completed' ||
    millis(trip.departAt) < Math.min(now, millis(featured?.departAt ?? now));
  const others = today.filter(isOther);
  const driven = today.filter(({ status }) => status !== 'cancelled');

  return (
    <>
      {driven.length > 0 && <DayStats trips={driven} />}
      {featured ? (
        <FeaturedTripCard trip={featured} onPress={() => open(featured)} />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title={t(
            driven.length > 0
              ? 'driver.today.doneTitle'
              : 'driver.today.emptyTitle'
          )}
          message={t('driver.today.emptyMessage')}
        />
      )}
      <SharingNotice />
      {featured && <ProblemNotice trip={featured} />}
      <UnsentNotice />
      <RefusedActions />
      <TripGroup
        title={t('driver.today.later')}
        trips={others.filter(trip => !isEarlier(trip))}
        onOpen={open}
      />
      <TripGroup
        title={t('common.tomorrow')}
        trips={tomorrow.filter(isOther)}
        onOpen={open}
      />
      <TripGroup
        title={t('driver.today.earlier')}
        trips={others.filter(isEarlier)}
        onOpen={open}
      />
    </>
  );
}

function DayStats({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = trips.length;
  const booked = trips.reduce((sum, trip) => sum + trip.seatsTaken, 0);
  const finishAt = Math.max(...trips.map(trip => millis(trip.finishAt)));
  return (
    <StatsRow
      stats={[
        { value: count, label: t('driver.today.trips', { count }) },
        { value: booked, label: t('driver.today.booked') },
        { value: format.time(finishAt), label: t('driver.today.finish') },
      ]}
    />
  );
}

interface TripGroupProps {
  title: string;
  trips: Trip[];
  onOpen: (trip: Trip) => void;
}

function TripGroup({ title, trips, onOpen }: TripGroupProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);

  return (
    <ListSection title={title}>
      {trips.map(trip => (
        <ListRow
          key={trip.id}
          leading={
            <Text variant="subheading" tabular>
              {format.time(trip.departAt)}
            </Text>
          }
          title={dotJoin(trip.routeName, format.direction(trip.direction))}
          subtitle={dotJoin(
            plateText(trip.plate),
            t('driver.today.bookedCount', { count: trip.seatsTaken })
          )}
          trailing={
            conditionOf(trip, now).kind === 'not_started' ? (
              <Pill label={t('driver.today.missed')} tone="warning" />
            ) : (
              <TripStatusPill status={trip.status} />
            )
          }
          onPress={() => onOpen(trip)}
        />
      ))}
    </ListSection>
  );
}
