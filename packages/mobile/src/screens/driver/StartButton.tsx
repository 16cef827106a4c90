// Starts a trip, or says from when it can be. Another that still runs goes first.

import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { startOpensAt } from '@shiftline/shared/rules/trips';
import { Button } from '../../components/Button';
import { useDriverRun } from '../../context/DriverRunContext';
import { useHasReached, useToday } from '../../hooks/useClock';
import { useStartTrip } from '../../hooks/useDriverActions';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  trip: Trip;
  variant: 'primary' | 'inverse';
}

export function StartButton({ trip, variant }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { running, askToEnd } = useDriverRun();
  const start = useStartTrip();
  const opensAt = startOpensAt(trip.departAt);
  const isOpen = useHasReached(opensAt);

  const date = format.dateOf(opensAt);
  const tooEarly = t(
    date === today ? 'driver.start.opensAt' : 'driver.start.opensOn',
    {
      time: format.time(opensAt),
      day: format.day(date),
    }
  );

  function press() {
    if (!running) return start.mutate(trip.id);
    askToEnd({
      tripId: running.id,
      cause: 'starting_another',
      nextTripId: trip.id,
    });
  }

  return (
    <Button
      label={t('driver.start.action')}
      icon={Play}
      size="large"
      variant={variant}
      busy={start.isPending}
      disabledReason={isOpen ? undefined : tooEarly}
      onPress={press}
    />
  );
}
