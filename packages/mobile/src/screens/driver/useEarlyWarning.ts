// Warns a driver who is ahead of the timetable while riders are missing.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { earlyStopOf } from '@shiftline/shared/rules/passengers';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { useDevice } from '../../context/DeviceContext';
import { useDriverRun } from '../../context/DriverRunContext';
import { usePassengers } from '../../hooks/queries/passengers';
import { useBusRoute } from '../../hooks/queries/routes';
import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

export function useEarlyWarning(trip: Trip) {
  const { t } = useTranslation();
  const format = useFormat();
  const { haptics } = useDevice();
  const { progress } = useDriverRun();
  const stops = useBusRoute(trip.routeId).data?.stops;
  const passengers = usePassengers(trip.id).data ?? [];
  const now = useNow(5 * SECOND_MS);
  const isUnderWay = !isBrokenDown(trip) && !progress?.relief;
  const early = isUnderWay ? earlyStopOf(progress, passengers, now) : undefined;
  const leftStopId = useIsFocused() && early?.passed && early.stopId;

  useEffect(() => {
    if (leftStopId) haptics.buzz('warning');
  }, [haptics, leftStopId]);

  if (!early) return undefined;
  const values = {
    count: early.missing,
    minutes: early.minutes,
    time: format.time(early.scheduledAt),
    stop: stops?.find(({ id }) => id === early.stopId)?.name ?? '',
  };
  return {
    ...early,
    label: t('driver.early.label', values),
    message: t(
      early.passed ? 'driver.early.left' : 'driver.early.wait',
      values
    ),
  };
}
