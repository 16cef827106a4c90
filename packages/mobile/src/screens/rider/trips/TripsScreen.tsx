// Trips: the coming week on the rider's route, bookable from the list.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isActive } from '@shiftline/shared/rules/bookings';
import { addDays } from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import { DirectionTabs } from '../../../components/DirectionTabs';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../context/SessionContext';
import { combineQueries } from '../../../helpers/combineQueries';
import { homeOf } from '../../../helpers/stopChoice';
import { dotJoin } from '../../../helpers/text';
import { useBookings } from '../../../hooks/queries/bookings';
import { useMyRoutes } from '../../../hooks/queries/routes';
import { useTrips } from '../../../hooks/queries/trips';
import { useToday } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { TabParams } from '../../../navigation/types';
import { NoRouteState } from '../NoRouteState';
import { DayStrip } from './DayStrip';
import { useSectionScroll } from './useSectionScroll';
import { WeekList } from './WeekList';

type Props = BottomTabScreenProps<TabParams, 'Trips'>;

export function TripsScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const format = useFormat();
  const today = useToday();
  const trips = useTrips(useIsFocused());
  const routes = useMyRoutes();
  const bookings = useBookings();
  const week = combineQueries({ trips, routes, bookings });

  const direction = route.params?.direction ?? 'to_work';
  // Seven days from now reach into an eighth date.
  const dates = Array.from({ length: BOOKING_WINDOW_DAYS + 1 }, (_, days) =>
    addDays(today, days)
  );
  const sections = useSectionScroll(dates);
  const hasRoute = routes.data?.length !== 0;
  const bookedDates = (bookings.data ?? [])
    .filter(booking => isActive(booking) && booking.direction === direction)
    .map(({ departAt }) => format.dateOf(departAt));

  return (
    <Screen
      eyebrow={dotJoin(
        routes.data?.[0]?.name,
        homeOf(account, routes.data ?? []).stop?.name
      )}
      title={t('common.tabs.Trips')}
      pinned={
        hasRoute && (
          <>
            <DirectionTabs
              value={direction}
              onChange={chosen => {
                sections.hold();
                navigation.setParams({ direction: chosen });
              }}
            />
            <DayStrip
              dates={dates}
              bookedDates={bookedDates}
              current={sections.current}
              onChoose={sections.jumpTo}
            />
          </>
        )
      }
      scroll={sections.scroll}
      onRefresh={week.refetch}
      updatedAt={trips.dataUpdatedAt}
    >
      {hasRoute ? (
        <QueryView query={week}>
          {data => (
            <WeekList
              {...data}
              dates={dates}
              direction={direction}
              measureDay={sections.measure}
            />
          )}
        </QueryView>
      ) : (
        <NoRouteState />
      )}
    </Screen>
  );
}
