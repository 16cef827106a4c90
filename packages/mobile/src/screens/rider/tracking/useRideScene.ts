// Live tracking's map: the line, dimmed behind the bus, a pin where the rider
// gets on (or off, once on board), the bus, and what the camera keeps in view.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import { splitLine } from '@shiftline/shared/rules/splitLine';
import { useTheme } from '../../../context/ThemeContext';
import { pointOf, routeScene } from '../../../helpers/routeScene';
import { useFormat } from '../../../hooks/useFormat';
import type { Ride } from '../../../hooks/useRideStatus';

function useRouteLayer(route: Route | undefined, travelledShare: number) {
  const { colours } = useTheme();
  return useMemo(() => {
    if (!route) return { lines: [], markers: [], wholeLine: [] };
    const { markers, focus: wholeLine } = routeScene(route, colours);
    const { travelled, ahead } = splitLine(wholeLine, travelledShare);
    const lines = [
      { id: 'travelled', points: travelled, colour: colours.faint },
      { id: 'ahead', points: ahead, colour: colours.accent },
    ].filter(({ points }) => points.length > 1);
    return { lines, markers, wholeLine };
  }, [route, travelledShare, colours]);
}

function useBusMarker({ plate }: Booking, ride: Ride): SceneMarker | null {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const format = useFormat();
  const position = ride.progress?.position;
  if (!position) return null;

  const bus = { id: 'bus', kind: 'bus', point: pointOf(position) } as const;
  if (!ride.lastSeenAt)
    return {
      ...bus,
      name: t('ride.tracking.bus', { plate }),
      colour: ride.hasStopped ? colours.faint : colours.accentFill,
      heading: ride.hasStopped ? null : position.heading,
    };

  const time = format.time(ride.lastSeenAt);
  const isInHeadline = ride.phase === 'last_seen' && !ride.progress?.relief;
  return {
    ...bus,
    name: t('ride.tracking.busLastSeen', { plate, time }),
    colour: colours.faint,
    label: isInHeadline ? undefined : t('ride.pill.last_seen', { time }),
  };
}

interface Options {
  booking: Booking;
  ride: Ride;
  route: Route | undefined;
  onPressPin: () => void;
}

export function useRideScene({ booking, ride, route, onPressPin }: Options) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const layer = useRouteLayer(route, ride.progress?.travelledShare ?? 0);
  const bus = useBusMarker(booking, ride);

  const pickup: SceneMarker = {
    id: booking.stopId,
    kind: 'pin',
    point: { lat: booking.stopLat, lng: booking.stopLng },
    colour: colours.pin,
    name: t('ride.tracking.pickupPin', { stop: booking.stopName }),
    label: t('common.yourStop'),
    onPress: onPressPin,
  };
  const destination =
    layer.markers.find(({ id }) => id === booking.dropOffStopId) ??
    layer.markers.at(-1);
  const target =
    booking.status === 'attended' && destination
      ? {
          ...destination,
          kind: pickup.kind,
          colour: pickup.colour,
          label: pickup.label,
        }
      : pickup;
  const markers = [
    ...layer.markers.filter(({ id }) => id !== target.id),
    { ...target, id: `pin ${target.id}` },
  ];

  return {
    lines: layer.lines,
    markers: bus ? [...markers, bus] : markers,
    focus: [...(bus ? [bus.point] : layer.wholeLine), target.point],
  };
}
