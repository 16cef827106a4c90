// One trip as its driver runs it: start, stops, passengers, the code and End.

import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { dotted } from '../../helpers/words';
import { useDriverTrip } from '../../hooks/useDriverTrip';
import { useFormat } from '../../hooks/useFormat';
import type { StackProps } from '../../navigation/types';
import { RunningButtons } from './RunningButtons';
import { StartButton } from './StartButton';
import { TripManifest } from './trip/TripManifest';

const LOSS_ICONS = { reassigned: UserRoundX, cancelled: CalendarX };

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
  const loss = query.isReassigned
    ? 'reassigned'
    : trip?.status === 'cancelled' && 'cancelled';

  function titleOf({ routeName, direction, departAt }: Trip) {
    const name = fitsHeader(routeName)
      ? routeName
      : t(`common.direction.${direction}`);
    return dotted(name, format.time(departAt));
  }

  const backToToday = {
    label: t('driver.trip.backToToday'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
  };
  const footer =
    trip &&
    {
      scheduled: <StartButton trip={trip} variant="primary" />,
      started: <RunningButtons tripId={trip.id} variant="primary" />,
      completed: <Button {...backToToday} size="large" variant="tinted" />,
      cancelled: null,
    }[trip.status];

  return (
    <Screen
      back
      title={trip ? titleOf(trip) : t('driver.trip.title')}
      footer={footer}
      onRefresh={query.refetch}
    >
      {loss ? (
        <EmptyState
          icon={LOSS_ICONS[loss]}
          tone="warning"
          title={t(`driver.trip.${loss}.title`)}
          message={t(`driver.trip.${loss}.message`)}
          action={backToToday}
        />
      ) : (
        <Loaded query={query}>
          {data => <TripManifest key={data.id} trip={data} />}
        </Loaded>
      )}
    </Screen>
  );
}
