// The week's dates in a row, with a dot on each that has a booking.

import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { dateText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme/createStyles';
import { heights, radius, space } from '../../../theme/theme';

const HALF_GAP = 2;

interface Props {
  dates: string[];
  bookedDates: string[];
  current: string | undefined;
  onChoose: (date: string) => void;
}

export function DayStrip({ dates, bookedDates, current, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  // On a narrow phone the margins shrink first, so that all dates fit.
  const spare = useWindowDimensions().width - dates.length * heights.compact;
  const margin = Math.max(0, Math.min(spare / 2, space.lg - HALF_GAP));

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t('booking.dayLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.days, { paddingHorizontal: margin }]}
    >
      {dates.map(date => {
        const chosen = date === current;
        const booked = bookedDates.includes(date);
        const day = format.longDay(date);
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={chosen}
            aria-label={booked ? t('booking.spoken.bookedDay', { day }) : day}
            onPress={() => onChoose(date)}
            style={styles.target}
          >
            <View style={[styles.day, chosen && styles.chosenDay]}>
              <Text variant="caption" colour={chosen ? 'onFill' : 'muted'}>
                {dateText(date, 'shortWeekday')}
              </Text>
              <Text variant="subheading" colour={chosen ? 'onFill' : 'text'}>
                {dateText(date, 'dayOfMonth')}
              </Text>
              <View
                style={[
                  styles.dot,
                  booked && (chosen ? styles.chosenDot : styles.bookedDot),
                ]}
              />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(colours => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  days: { flexGrow: 1 },
  target: {
    flex: 1,
    minWidth: heights.compact,
    paddingHorizontal: HALF_GAP,
  },
  day: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  chosenDay: { backgroundColor: colours.accentFill },
  dot: { width: 6, height: 6, borderRadius: 3 },
  bookedDot: { backgroundColor: colours.good },
  chosenDot: { backgroundColor: colours.onFill },
}));
