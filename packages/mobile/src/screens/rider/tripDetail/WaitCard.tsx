// The rider's place in a full trip's line, and how long they wait.

import { seatInShift } from '@shiftline/shared/rules/bookingOptions';
import { daysBetween, type Time } from '@shiftline/shared/rules/time';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useBookings } from '../../../hooks/queries/bookings';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme/createStyles';
import { radius } from '../../../theme/theme';

const DAYS_BEFORE = ['sameDay', 'dayBefore'] as const;

interface Props {
  trip: TripSummary;
  title: string;
  endsAt: Time;
  /** Left out when there is no other end to choose. */
  onPress: (() => void) | undefined;
}

export function WaitCard({ trip, title, endsAt, onPress }: Props) {
  const { t } = useTranslation();
  const { dateOf, dayAndTime } = useFormat();
  const styles = useStyles();
  const held = seatInShift(trip, useBookings().data ?? []);
  const days = daysBetween(dateOf(endsAt), dateOf(trip.departAt));

  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon icon={Hourglass} colour="accent" />}
        title={title}
        subtitle={t(
          `waitlist.promise.${DAYS_BEFORE[days] ?? 'earlier'}`,
          dayAndTime(endsAt)
        )}
        note={held && t('waitlist.replaces', dayAndTime(held.departAt))}
        {...(onPress && { chevron: true, onPress })}
      />
    </View>
  );
}

const useStyles = createStyles(colours => ({
  card: { borderRadius: radius.lg, backgroundColor: colours.accentTint },
}));
