// Opens walking directions to a point in Google Maps.

import type { Point } from '@shiftline/shared/rules/geo';
import { useOpenLink } from './useOpenLink';

export function useOpenInMaps() {
  const openLink = useOpenLink();
  return ({ lat, lng }: Point) =>
    openLink(
      `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`
    );
}
