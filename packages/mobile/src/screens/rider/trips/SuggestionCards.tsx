// Quicker ways to book, suggested above the week's trips.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { Button, type Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { dotJoin } from '../../../helpers/text';
import { useUsualWeek } from '../../../hooks/queries/bookings';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme/createStyles';

export function UsualWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const trips = (useUsualWeek().data ?? [])
    .map(({ trip }) => trip)
    .filter(({ seatsLeft }) => seatsLeft > 0);
  if (trips.length === 0) return null;

  // Shows a time only if every trip in that direction has it.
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
      message={dotJoin(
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

export function HomeStopCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SuggestionCard
      icon={MapPin}
      title={t('booking.homeStop.title')}
      message={t('booking.homeStop.message')}
      action={{
        label: t('booking.homeStop.action'),
        onPress: () => navigation.navigate('SetHome'),
      }}
    />
  );
}

interface SuggestionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

function SuggestionCard({ icon, title, message, action }: SuggestionCardProps) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Icon icon={icon} colour="accent" />}
        title={title}
        subtitle={message}
        control={<Button {...action} size="compact" />}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { backgroundColor: colours.accentTint },
}));
