// Converts between our points and the map library's coordinates.

import type { LatLng, Region } from 'react-native-maps';
import { boundsOf } from '@shiftline/shared/look/mapFocus';
import type { Point } from '@shiftline/shared/rules/geo';

export const coordinateOf = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const pointAt = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export function cornersAround(focus: Point[]): LatLng[] {
  const { north, south, east, west } = boundsOf(focus);
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

export function regionAround(focus: Point[]): Region {
  const { north, south, east, west } = boundsOf(focus);
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
