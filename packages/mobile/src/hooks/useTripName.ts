// Names a trip the same way to its rider and its driver.

import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { useFormat } from './useFormat';

/** "North line · 05:00 to work" */
export function useTripName() {
  const { t } = useTranslation();
  const format = useFormat();
  return (trip: Pick<Trip, 'routeName' | 'departAt' | 'direction'>): string =>
    t(`ride.tripName.${trip.direction}`, {
      route: trip.routeName,
      time: format.time(trip.departAt),
    });
}
