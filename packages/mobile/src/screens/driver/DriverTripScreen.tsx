// One trip as its driver runs it: start, stops, passengers, the code and End.

import UserRoundX from 'lucide-react-native/icons/user-round-x';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useDriverTrip } from '../../hooks/useDriverTrip';
import { useFormat } from '../../hooks/useFormat';
import type { StackProps } from '../../navigation/types';
import { RunningButtons } from './RunningButtons';
import { StartButton } from './StartButton';
import { TripManifest } from './trip/TripManifest';

const LOSS_ICONS = { reassigned: UserRoundX, cancelled: CalendarX };

export function DriverTripScreen({
  route,
  navigation,
}: StackProps<'DriverTrip'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDriverTrip(route.params.tripId);
  const trip = query.data;
  const loss = query.isReassigned
    ? 'reassigned'
    : trip?.status === 'cancelled' && 'cancelled';

  const footer =
    trip?.status === 'started' ? (
      <RunningButtons tripId={trip.id} variant="primary" />
    ) : (
      trip?.status === 'scheduled' && (
        <StartButton trip={trip} variant="primary" />
      )
    );

  return (
    <Screen
      back
      title={
        trip
          ? `${trip.routeName} · ${format.time(trip.departAt)}`
          : t('driver.trip.title')
      }
      eyebrow={
        trip &&
        [
          format.relativeDay(format.dateOf(trip.departAt)),
          t(`common.direction.${trip.direction}`),
          trip.plate,
        ].join(' · ')
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      {loss ? (
        <EmptyState
          icon={LOSS_ICONS[loss]}
          tone="warning"
          title={t(`driver.trip.${loss}.title`)}
          message={t(`driver.trip.${loss}.message`)}
          action={{
            label: t('driver.trip.backToToday'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
          }}
        />
      ) : (
        <Loaded query={query}>
          {data => <TripManifest key={data.id} trip={data} />}
        </Loaded>
      )}
    </Screen>
  );
}
