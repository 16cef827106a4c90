// Offers the rider's usual week, while any of it is left to book.

import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';
import { useUsualWeek } from '../../../hooks/useSeats';
import { createStyles } from '../../../theme/createStyles';

export function UsualWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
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
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Icon icon={Repeat} colour="accent" />}
        title={t('booking.usual.title')}
        subtitle={dotted(
          t('booking.usual.trips', { count: trips.length }),
          habits.join(', ')
        )}
        control={
          <Button
            label={t('booking.usual.review')}
            size="compact"
            onPress={() => navigation.navigate('UsualWeek')}
          />
        }
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { backgroundColor: colours.accentTint },
}));
