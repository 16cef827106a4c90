// The rider's place in a full trip's line, and the choice of how long to wait.

import { seatInShift } from '@shiftline/shared/rules/bookingOptions';
import { daysBetween, type Time } from '@shiftline/shared/rules/time';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useBookings } from '../../../hooks/queries/bookings';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme/createStyles';
import { radius } from '../../../theme/theme';

const DAYS_BEFORE = ['sameDay', 'dayBefore'] as const;

export type WaitLength = 'rested' | 'closing';

interface Props {
  trip: TripSummary;
  title: string;
  length: WaitLength;
  /** Null when waiting until booking closes is the only choice. */
  restAt: Time | null;
  closesAt: Time;
  onChoose: (length: WaitLength) => void;
}

export function WaitCard({
  trip,
  title,
  length,
  restAt,
  closesAt,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const held = seatInShift(trip, useBookings().data ?? []);
  const [choosing, setChoosing] = useState(false);

  const when = (at: Time) => ({
    time: format.time(at),
    day: format.day(format.dateOf(at)),
  });
  const option = (value: WaitLength, at: Time) => ({
    value,
    label: t('waitlist.howLong.until', when(at)),
    note: t(`waitlist.howLong.${value}`),
  });
  const endsAt = (length === 'rested' && restAt) || closesAt;
  const days = daysBetween(format.dateOf(endsAt), format.dateOf(trip.departAt));

  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon icon={Hourglass} colour="accent" />}
        title={title}
        subtitle={t(
          `waitlist.promise.${DAYS_BEFORE[days] ?? 'earlier'}`,
          when(endsAt)
        )}
        note={held && t('waitlist.replaces', when(held.departAt))}
        {...(restAt && { chevron: true, onPress: () => setChoosing(true) })}
      />
      {restAt && (
        <ChoiceSheet
          visible={choosing}
          title={t('waitlist.howLong.title')}
          options={[option('rested', restAt), option('closing', closesAt)]}
          value={length}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  card: { borderRadius: radius.lg, backgroundColor: colours.accentTint },
}));
