// History: a month's past trips with their outcome, and its totals.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { countsAgainstRider } from '@shiftline/shared/rules/noShows';
import { remarkOn } from '@shiftline/shared/rules/ride';
import { addMonths, MINUTE_MS } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { StatsRow } from '../../../components/StatsRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { groupBy } from '../../../helpers/groupBy';
import { dotJoin, monthText } from '../../../helpers/text';
import { useHistory, useThisMonth } from '../../../hooks/queries/bookings';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { flexRow, space } from '../../../theme/theme';
import { OutcomePill } from './OutcomePill';

const TOTALLED = ['attended', 'no_show', 'cancelled'] as const;

/** A no-show that wasn't the rider's doing is left out. */
const totalOf = (bookings: Booking[], total: (typeof TOTALLED)[number]) =>
  bookings.filter(
    total === 'no_show' ? countsAgainstRider : ({ status }) => status === total
  ).length;

export function HistoryScreen() {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const [month = thisMonth, setMonth] = useState<string>();
  const query = useHistory(month);
  const now = useNow(MINUTE_MS);
  const past = (query.data ?? []).filter(
    ({ status, departAt }) =>
      status !== 'cancelled' || hasReached(now, departAt)
  );

  return (
    <Screen
      title={t('common.tabs.History')}
      pinned={
        <MonthPicker value={month} latest={thisMonth} onChange={setMonth} />
      }
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>
        {() =>
          past.length > 0 ? (
            <MonthOfTrips bookings={past} />
          ) : (
            <EmptyState
              icon={History}
              title={t('history.empty.title', { month: monthText(month) })}
              message={t('history.empty.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function MonthOfTrips({ bookings }: { bookings: Booking[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const byDate = groupBy(bookings, ({ pickupAt }) => format.dateOf(pickupAt));

  return (
    <>
      <StatsRow
        stats={TOTALLED.map(total => ({
          value: totalOf(bookings, total),
          label: t(`common.bookingStatus.${total}`),
        }))}
      />
      {[...byDate].map(([date, ofDay]) => (
        <ListSection key={date} title={format.day(date)}>
          {ofDay.map(booking => (
            <PastTripRow key={booking.id} booking={booking} />
          ))}
        </ListSection>
      ))}
    </>
  );
}

function PastTripRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: bookingId, tripId, pickupAt, checkedInAt } = booking;
  const remark = remarkOn(booking);
  return (
    <ListRow
      chevron
      onPress={() =>
        navigation.navigate('Ride', { tripId, bookingId, pickupAt })
      }
      title={dotJoin(
        format.direction(booking.direction),
        format.time(booking.pickupAt)
      )}
      subtitle={dotJoin(
        booking.stopName,
        checkedInAt &&
          t('history.checkedIn', { time: format.time(checkedInAt) }),
        remark && t(`history.remark.${remark}`)
      )}
      note={booking.meetingPoint}
      trailing={<OutcomePill booking={booking} />}
    />
  );
}

interface MonthPickerProps {
  /** YYYY-MM, like the others. */
  value: string;
  latest: string;
  onChange: (month: string) => void;
}

function MonthPicker({ value, latest, onChange }: MonthPickerProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const year = Array.from({ length: 12 }, (_, back) =>
    addMonths(latest, -back)
  );

  return (
    <Card padded={false} style={styles.bar}>
      <IconButton
        repeats
        icon={ChevronLeft}
        label={t('history.earlier')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Touchable
        accessibilityHint={t('history.chooseMonth')}
        onPress={() => setChoosing(true)}
        style={styles.month}
      >
        <Text variant="strong" centred>
          {monthText(value)}
        </Text>
      </Touchable>
      <IconButton
        repeats
        icon={ChevronRight}
        label={t('history.later')}
        disabled={value >= latest}
        onPress={() => onChange(addMonths(value, 1))}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('history.chooseMonth')}
        options={year.map(month => ({ value: month, label: monthText(month) }))}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { ...flexRow, paddingHorizontal: space.xs },
  month: { flex: 1, paddingVertical: space.md },
});
