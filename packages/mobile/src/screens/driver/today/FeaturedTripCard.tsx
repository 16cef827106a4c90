// The trip that is running or comes next, with what to do about it.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import { countdownMinutes } from '@shiftline/shared/rules/progress';
import { dueToStart } from '@shiftline/shared/rules/stranded';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { phrase } from '@shiftline/shared/words/phrase';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import { FeatureCard } from '../../../components/FeatureCard';
import { dotJoin, plateText } from '../../../helpers/text';
import { usePassengers } from '../../../hooks/queries/passengers';
import { useTripRoute } from '../../../hooks/queries/routes';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { inWords } from '../../../i18n/i18n';
import { RunningButtons } from '../DriverButtons';
import { StartButton } from '../StartButton';
import { LiveStatusPill } from '../TripStatus';

const COUNT_DOWN_FROM_MIN = 60;

interface Props {
  trip: Trip;
  onPress: () => void;
}

function useWhen(trip: Trip): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const minutes = countdownMinutes(dueToStart(trip), now);
  const minutesAgo = countdownMinutes(now, dueToStart(trip));

  if (trip.status === 'started') return t('driver.today.running');
  if (minutesAgo > 0) return t('driver.today.overdue', { minutes: minutesAgo });
  if (minutes === 0) return t('driver.today.leavesNow');
  if (minutes <= COUNT_DOWN_FROM_MIN)
    return t('driver.today.leavesIn', { minutes });
  return t('driver.today.next', { day: format.dayOf(trip.departAt) });
}

export function FeaturedTripCard({ trip, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen(trip);
  const stops = useTripRoute(trip).data?.stops;
  const passengers = usePassengers(trip.id).data;
  const isRunning = trip.status === 'started';

  const counts = dotJoin(
    t('driver.today.bookedCount', { count: trip.seatsTaken }),
    isRunning && passengers
      ? t('driver.today.onBoardCount', { count: countCheckedIn(passengers) })
      : stops && t('driver.today.stopCount', { count: stops.length })
  );
  const first = stops?.[0];
  const from =
    first &&
    (first.offsetMin === 0
      ? t('driver.today.from', { stop: first.name })
      : inWords(
          phrase('stops.firstStop', {
            stop: first.name,
            time: format.time(timeAtStop(trip.departAt, first)),
          })
        ));

  return (
    <FeatureCard
      eyebrow={when}
      status={<LiveStatusPill status={trip.status} />}
      time={format.time(trip.departAt)}
      timeNote={counts}
      icon={BusFront}
      title={dotJoin(trip.routeName, format.direction(trip.direction))}
      subtitle={dotJoin(plateText(trip.plate), from)}
      onPress={onPress}
    >
      {isRunning ? (
        <RunningButtons trip={trip} variant="inverse" />
      ) : (
        <StartButton trip={trip} variant="inverse" />
      )}
    </FeatureCard>
  );
}
