// Trip detail: the route on a map, its stops with times, and the rider's seat.

import CalendarX from 'lucide-react-native/icons/calendar-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@shiftline/shared/client/apiError';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { MapSheet } from '../../components/MapSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { allLoaded } from '../../helpers/allLoaded';
import { routeScene } from '../../helpers/routeScene';
import {
  outlineOfBookedTrip,
  type TripOutline,
} from '../../helpers/tripOutline';
import { useBookings } from '../../hooks/useBookings';
import { useIsCramped } from '../../hooks/useIsShortScreen';
import { useBusRoute, useMyRoutes } from '../../hooks/useRoutes';
import { useSeatDraft } from '../../hooks/useSeatDraft';
import { useTrip } from '../../hooks/useTrips';
import type { StackProps } from '../../navigation/types';
import { BookedActions } from './trip/BookedActions';
import { BookingActions } from './trip/BookingActions';
import { StopPicker } from './trip/StopPicker';
import { TripHeading } from './trip/TripHeading';

export function TripDetailScreen({
  route,
  navigation,
}: StackProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const bookings = useBookings();
  const { data, error, refetch } = useTrip(tripId);
  const trip = {
    data: data ?? outlineOfBookedTrip(tripId, bookings.data),
    error,
    refetch,
  };
  const query = allLoaded({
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
        <Loaded<unknown> query={trip.data ? query : trip} />
      )}
    </Screen>
  );
}

interface Props {
  trip: TripOutline;
  route: Route;
  myRoutes: Route[];
  bookings: Booking[];
}

function TripSheet(props: Props) {
  const { trip, route } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const isCramped = useIsCramped();
  const draft = useSeatDraft(props);
  const { offer, stops, here } = draft;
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

  const actions =
    offer.kind === 'booked' ? (
      <BookedActions trip={trip} booking={offer.held} draft={draft} />
    ) : (
      <BookingActions trip={trip} draft={draft} />
    );

  return (
    <MapSheet
      scene={scene}
      header={<TripHeading trip={trip} offer={offer} pickup={stops.pickup} />}
      footer={!isCramped && actions}
    >
      {draft.needsPickup &&
        (here.status && here.status !== 'locating' ? (
          <Notice announced message={t('booking.detail.noLocation')} />
        ) : (
          <Button
            label={t('booking.detail.nearest')}
            icon={LocateFixed}
            variant="tinted"
            size="compact"
            busy={here.status === 'locating'}
            onPress={here.locate}
          />
        ))}
      <StopPicker trip={trip} route={route} draft={draft} />
      {isCramped && actions}
    </MapSheet>
  );
}
