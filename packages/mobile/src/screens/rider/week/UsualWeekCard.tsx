// Offers the rider's usual week, while any of it is left to book.

import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';
import { useUsualWeek } from '../../../hooks/useSeats';
import { SuggestionCard } from './SuggestionCard';

export function UsualWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const trips = (useUsualWeek().data ?? [])
    .map(({ trip }) => trip)
    .filter(({ seatsLeft }) => seatsLeft > 0);
  if (trips.length === 0) return null;

  // A time is named only when it holds for the whole week.
  const habits = directionSchema.options.flatMap(direction => {
    const [time, other] = new Set(
      trips
        .filter(trip => trip.direction === direction)
        .map(({ departAt }) => format.time(departAt))
    );
    return time && !other ? t(`booking.usual.${direction}`, { time }) : [];
  });

  return (
    <SuggestionCard
      icon={Repeat}
      title={t('booking.usual.offer')}
      message={dotted(
        t('booking.usual.trips', { count: trips.length }),
        habits.join(', ')
      )}
      action={{
        label: t('booking.usual.review'),
        onPress: () => navigation.navigate('UsualWeek'),
      }}
    />
  );
}
