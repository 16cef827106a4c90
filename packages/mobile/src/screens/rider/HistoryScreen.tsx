// History: a month's past trips with their outcome, and its totals.

import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { EmptyState } from '../../components/EmptyState';
import { Figures } from '../../components/Figures';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Loaded } from '../../components/Loaded';
import { MonthPicker } from '../../components/MonthPicker';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { groupBy } from '../../helpers/groupBy';
import { dotted, monthText } from '../../helpers/words';
import { useFormat } from '../../hooks/useFormat';
import { useHistory, useThisMonth } from '../../hooks/useHistory';

const TOTALLED = ['attended', 'no_show', 'cancelled'] as const;
const TONES = {
  attended: 'good',
  no_show: 'bad',
  cancelled: 'neutral',
} as const;

export function HistoryScreen() {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const [month = thisMonth, setMonth] = useState<string>();
  const query = useHistory(month);

  return (
    <Screen
      title={t('common.tabs.History')}
      pinned={
        <MonthPicker value={month} latest={thisMonth} onChange={setMonth} />
      }
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {bookings =>
          bookings.length > 0 ? (
            <MonthOfTrips bookings={bookings} />
          ) : (
            <EmptyState
              icon={History}
              title={t('history.empty.title', { month: monthText(month) })}
              message={t('history.empty.message')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function MonthOfTrips({ bookings }: { bookings: Booking[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const byDate = groupBy(bookings, ({ pickupAt }) => format.dateOf(pickupAt));

  return (
    <>
      <Figures
        figures={TOTALLED.map(total => ({
          value: bookings.filter(({ status }) => status === total).length,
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
  const { status, checkedInAt } = booking;
  return (
    <ListRow
      accessible
      title={dotted(
        t(`common.direction.${booking.direction}`),
        format.time(booking.pickupAt)
      )}
      subtitle={dotted(
        booking.stopName,
        checkedInAt &&
          t('history.checkedIn', { time: format.time(checkedInAt) }),
        booking.cancelCause === 'trip' && t('history.tripCancelled')
      )}
      note={booking.meetingPoint}
      trailing={
        status === 'booked' ? (
          <Pill tone="warning" label={t('history.neverRan')} />
        ) : (
          <Pill
            tone={TONES[status]}
            label={t(`common.bookingStatus.${status}`)}
          />
        )
      }
    />
  );
}
