// Trip detail: the route on a map, its stops with times, and the rider's seat.

import { hasCode } from '@shiftline/shared/client/apiError';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { BookingOption } from '@shiftline/shared/rules/bookingOptions';
import { shiftServedBy } from '@shiftline/shared/rules/shifts';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ClosedStopNotices } from '../../../components/ClosedStopNotices';
import { EmptyState } from '../../../components/EmptyState';
import { MapSheet } from '../../../components/MapSheet';
import { Notice } from '../../../components/Notice';
import { combineQueries, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { routeScene } from '../../../helpers/routeScene';
import { dotJoin, plateText } from '../../../helpers/text';
import { tripSummaryOf, type TripSummary } from '../../../helpers/tripSummary';
import { useBookings } from '../../../hooks/queries/bookings';
import { useBusRoute, useMyRoutes } from '../../../hooks/queries/routes';
import { useShifts } from '../../../hooks/queries/shifts';
import { useTrip } from '../../../hooks/queries/trips';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCramped } from '../../../hooks/useLayout';
import { useRideStatus } from '../../../hooks/useRideStatus';
import type { StackProps } from '../../../navigation/types';
import { space, wrappingRow } from '../../../theme/theme';
import { BookingOptionPill } from '../BookingOptionPill';
import { ReportProblemButton } from '../history/ReportProblemButton';
import { BookedFooter } from './BookedFooter';
import { FullFooter } from './FullFooter';
import { NotBookedFooter } from './NotBookedFooter';
import { OtherBuses } from './OtherBuses';
import { StopPicker } from './StopPicker';
import { useSeatDraft, type TripData } from './useSeatDraft';

export function TripDetailScreen({
  route,
  navigation,
}: StackProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const bookings = useBookings();
  const { data, error, refetch } = useTrip(tripId);
  const trip = {
    data: tripSummaryOf(tripId, data, bookings.data),
    error,
    refetch,
  };
  const query = combineQueries({
    trip,
    route: useBusRoute(trip.data?.routeId),
    myRoutes: useMyRoutes(),
    bookings,
  });
  const isGone = hasCode(error, 'not_found');
  const findTrip = () => navigation.popTo('Tabs', { screen: 'Trips' });

  return query.data && !isGone ? (
    <TripSheet key={query.data.trip.id} {...query.data} />
  ) : (
    <Screen back title={t('booking.detail.title')}>
      {isGone ? (
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title={t('booking.gone.title')}
          message={t('booking.gone.message')}
          action={{ label: t('ride.tracking.findTrip'), onPress: findTrip }}
        />
      ) : (
        <QueryView<unknown> query={trip.data ? query : trip} />
      )}
    </Screen>
  );
}

function TripSheet(props: TripData) {
  const { trip } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const isCramped = useIsCramped();
  const draft = useSeatDraft(props);
  const { route, option, stops, myLocation } = draft;
  const booking = option.kind === 'booked' ? option.held : undefined;
  const trouble = useRideStatus(booking)?.trouble;
  const isOnlyStop = trip.direction === 'to_work' && !stops.dropOff;

  const scene = routeScene(route, colours, {
    pinned: [
      {
        stopId: stops.pickup?.id,
        label: t(isOnlyStop ? 'common.yourStop' : 'booking.detail.pickup'),
      },
      { stopId: stops.dropOff?.id, label: t('booking.detail.dropOff') },
    ],
    onPressStop: draft.choosable.length > 0 ? draft.choose : undefined,
  });

  const NoSeatFooter = draft.canWait ? FullFooter : NotBookedFooter;
  const actions = booking ? (
    <BookedFooter
      trip={trip}
      booking={booking}
      draft={draft}
      hasTrouble={Boolean(trouble)}
    />
  ) : (
    <NoSeatFooter trip={trip} draft={draft} />
  );

  return (
    <MapSheet
      scene={scene}
      header={<TripHeading trip={trip} option={option} pickup={stops.pickup} />}
      footer={!isCramped && actions}
    >
      {trouble && (
        <Notice
          announced={false}
          tone={trouble.tone}
          title={trouble.title}
          message={trouble.detail}
        />
      )}
      <ClosedStopNotices closures={draft.closures.own} />
      {draft.needsPickup &&
        (myLocation.status && myLocation.status !== 'locating' ? (
          <Notice announced message={t('booking.detail.noLocation')} />
        ) : (
          <Button
            label={t('booking.detail.nearest')}
            icon={LocateFixed}
            variant="tinted"
            size="compact"
            busy={myLocation.status === 'locating'}
            onPress={myLocation.locate}
          />
        ))}
      {draft.canWait && <OtherBuses trip={trip} draft={draft} />}
      <StopPicker trip={trip} route={route} draft={draft} />
      <ClosedStopNotices closures={draft.closures.others} tone="neutral" />
      {isCramped && actions}
      {booking && <ReportProblemButton booking={booking} />}
    </MapSheet>
  );
}

interface TripHeadingProps {
  trip: TripSummary;
  option: BookingOption;
  pickup: Stop | undefined;
}

function TripHeading({ trip, option, pickup }: TripHeadingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { departAt, routeName, direction, plate } = trip;
  const date = format.dateOf(departAt);
  const { data: shifts = [] } = useShifts();
  const shift = shiftServedBy(trip, shifts, format.timezone)?.shift;
  return (
    <>
      <View style={styles.top}>
        <Text role="heading" variant="heading">
          {dotJoin(format.day(date), format.time(departAt))}
        </Text>
        <BookingOptionPill option={option} seatsLeft={trip.seatsLeft} />
      </View>
      {pickup && (
        <Text>
          {t('booking.detail.summary', {
            time: format.timeOn(date, timeAtStop(departAt, pickup)),
            stop: pickup.name,
          })}
        </Text>
      )}
      <Text variant="secondary">
        {dotJoin(
          routeName,
          format.direction(direction),
          shift && format.shift(shift),
          plateText(plate)
        )}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    ...wrappingRow,
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
    marginBottom: 2,
  },
});
