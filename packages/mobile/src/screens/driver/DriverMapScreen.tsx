// A trip's route on a map, with driving directions to a stop in the maps app.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { currentStop } from '@shiftline/shared/rules/progress';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MapSheet } from '../../components/MapSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDriverRun } from '../../context/DriverRunContext';
import { useTheme } from '../../context/ThemeContext';
import { pointOf, routeScene } from '../../helpers/routeScene';
import { dotJoin } from '../../helpers/text';
import { useDriverTrip } from '../../hooks/queries/driverTrip';
import { useTripRoute } from '../../hooks/queries/routes';
import { useFormat } from '../../hooks/useFormat';
import { useOpenInMaps } from '../../hooks/useLinking';
import type { StackProps } from '../../navigation/types';

export function DriverMapScreen({
  route: { params },
}: StackProps<'DriverMap'>) {
  const { t } = useTranslation();
  const tripQuery = useDriverTrip(params.tripId);
  const trip = tripQuery.data;
  const routeQuery = useTripRoute(trip);
  if (trip && routeQuery.data)
    return <RouteMap trip={trip} route={routeQuery.data} />;

  return (
    <Screen back title={t('driver.map.title')}>
      <QueryView<Trip | Route> query={trip ? routeQuery : tripQuery} />
    </Screen>
  );
}

/** The pin is on the next stop, until the driver taps another. */
function RouteMap({ trip, route }: { trip: Trip; route: Route }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const format = useFormat();
  const run = useDriverRun();
  const [tappedId, setTappedId] = useState<string>();
  const [fitsRoute, setFitsRoute] = useState(true);

  const isRunning = run.running?.id === trip.id;
  const progress = isRunning ? run.progress : undefined;
  const nextId = progress && currentStop(progress)?.stopId;
  const stop =
    route.stops.find(({ id }) => id === (tappedId ?? nextId)) ?? route.stops[0];
  if (!stop) return null;

  const { lines, markers, focus } = routeScene(route, colours, {
    pinned: [{ stopId: stop.id, label: stop.name }],
    onPressStop: ({ id }) => setTappedId(id === nextId ? undefined : id),
  });
  const bus = [progress?.position ?? []].flat().map(position => ({
    id: 'bus',
    kind: 'bus' as const,
    point: pointOf(position),
    heading: position.heading,
    name: t('driver.map.bus'),
    colour:
      run.sharingStatus === 'sharing' ? colours.accentFill : colours.faint,
  }));

  return (
    <MapSheet
      scene={{
        lines,
        markers: [...markers, ...bus],
        focus: fitsRoute ? [...focus, ...bus.map(({ point }) => point)] : null,
        onUserPan: () => setFitsRoute(false),
      }}
      mapAction={
        !fitsRoute && (
          <IconButton
            icon={LocateFixed}
            label={t('driver.map.wholeRoute')}
            variant="floating"
            onPress={() => setFitsRoute(true)}
          />
        )
      }
      header={
        <View>
          <Text role="heading" variant="heading">
            {stop.name}
          </Text>
          <Text variant="secondary">
            {dotJoin(
              t(stop.id === nextId ? 'driver.map.next' : 'driver.map.stop', {
                number: route.stops.indexOf(stop) + 1,
                total: route.stops.length,
              }),
              format.time(timeAtStop(trip.departAt, stop)),
              stop.meetingPoint
            )}
          </Text>
        </View>
      }
      footer={
        <DirectionsButton
          stop={stop}
          pausesSharing={isRunning && trip.sharing === 'this_phone'}
        />
      }
    />
  );
}

function DirectionsButton(props: { stop: Stop; pausesSharing: boolean }) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps('driving');
  const [asks, setAsks] = useState(false);

  function open() {
    setAsks(false);
    openInMaps(props.stop);
  }

  return (
    <>
      <Button
        label={t('common.openInMaps')}
        icon={Navigation}
        size="large"
        onPress={props.pausesSharing ? () => setAsks(true) : open}
      />
      <ConfirmSheet
        visible={asks}
        title={t('driver.map.pauseTitle')}
        message={t('driver.map.pauseMessage')}
        confirmLabel={t('driver.map.pauseConfirm')}
        onConfirm={open}
        onClose={() => setAsks(false)}
      />
    </>
  );
}
