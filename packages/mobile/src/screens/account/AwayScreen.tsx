// A rider says which days they are away, and sees what becomes of their seats.

import { useNavigation } from '@react-navigation/native';
import type {
  Absence,
  AddedAbsence,
  AwayDates,
} from '@shiftline/shared/contracts/absences';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { seatsDuring } from '@shiftline/shared/rules/absences';
import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { comingSeats } from '@shiftline/shared/rules/bookings';
import { daysPhrase } from '@shiftline/shared/rules/names';
import { partOfDay } from '@shiftline/shared/rules/shifts';
import { addDays } from '@shiftline/shared/rules/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { ListCard, ListSection } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/SessionContext';
import {
  useAbsences,
  useAddAbsence,
  useEndAbsence,
} from '../../hooks/queries/absences';
import { useBookings } from '../../hooks/queries/bookings';
import { useShifts } from '../../hooks/queries/shifts';
import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { inWords } from '../../i18n/i18n';
import { DateTimeField, DateTimeRow } from '../rider/DateTimeField';
import { SeatRow } from '../rider/SeatRow';

const datesText = (dates: AwayDates) => inWords(daysPhrase(dates));

/** The row in Profile that opens this screen. */
export function AwayRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = useAbsences().data?.[0];
  return (
    <ListRow
      plain
      chevron
      icon={CalendarOff}
      title={t('away.title')}
      subtitle={next && datesText(next)}
      onPress={() => navigation.navigate('Away')}
    />
  );
}

export function AwayScreen() {
  const { t } = useTranslation();
  const { today, dateOf } = useFormat();
  const absences = useAbsences();
  const add = useAddAbsence();
  const { data: seats = [] } = useBookings();
  const { data: shifts = [] } = useShifts();
  const hasNights =
    shifts.some(shift => partOfDay(shift) === 'night') ||
    seats.some(({ shiftDate, pickupAt }) => shiftDate !== dateOf(pickupAt));
  // Someone who is at work still needs today's seat home.
  const isAtWork = seats.some(
    ({ status, shiftDate }) => status === 'attended' && shiftDate === today
  );
  const first = isAtWork ? addDays(today, 1) : today;
  const [dates = { fromDate: first, untilDate: first }, setDates] =
    useState<AwayDates>();

  function choose(fromDate: string, untilDate: string) {
    setDates({
      fromDate,
      untilDate: untilDate < fromDate ? fromDate : untilDate,
    });
    add.reset();
  }

  return (
    <Screen
      back
      title={t('away.title')}
      onRefresh={absences.refetch}
      updatedAt={absences.dataUpdatedAt}
      footer={
        !add.data && (
          <>
            <ErrorNotice error={add.error} />
            <Button
              label={t('away.submit')}
              busy={add.isPending}
              onPress={() => add.mutate(dates)}
            />
          </>
        )
      }
    >
      <Text colour="muted">{t('away.intro')}</Text>
      <DateTimeRow>
        <DateTimeField
          mode="date"
          label={t('away.firstDay')}
          minDate={today}
          value={dates.fromDate}
          onChange={date => choose(date, dates.untilDate)}
        />
        <DateTimeField
          mode="date"
          label={t('away.lastDay')}
          minDate={dates.fromDate}
          value={dates.untilDate}
          onChange={date => choose(dates.fromDate, date)}
        />
      </DateTimeRow>
      {hasNights && <Footnote icon={Moon} text={t('away.nightShift')} />}
      {add.data ? <Outcome absence={add.data} /> : <Forecast dates={dates} />}
      <QueryView query={absences}>
        {planned => (
          <ListSection title={t('away.planned')}>
            {planned.map(absence => (
              <AbsenceRow
                key={absence.id}
                absence={absence}
                onEnd={add.reset}
              />
            ))}
          </ListSection>
        )}
      </QueryView>
    </Screen>
  );
}

function Forecast({ dates }: { dates: AwayDates }) {
  const { t } = useTranslation();
  const { organisation } = useAccount();
  const now = useNow();
  const { data: bookings } = useBookings();
  if (!bookings) return null;

  const seats = seatsDuring(dates, comingSeats(bookings, now));
  const kept = seats.filter(seat => !canGiveUp(seat, organisation, now));
  const released = seats.filter(seat => !kept.includes(seat));
  return (
    <>
      {seats.length === 0 && <Notice message={t('away.noSeats')} />}
      {released.length > 0 && (
        <>
          <Notice
            announced
            tone="accent"
            message={t('away.releases', { count: released.length })}
          />
          <SeatList seats={released} />
        </>
      )}
      <KeptSeats seats={kept} />
    </>
  );
}

function Outcome({ absence }: { absence: AddedAbsence }) {
  const { t } = useTranslation();
  const count = absence.released.length;
  return (
    <>
      <Notice
        announced
        tone="good"
        title={t('away.saved', { dates: datesText(absence) })}
        message={
          count > 0 ? t('away.released', { count }) : t('away.noneReleased')
        }
      />
      <KeptSeats seats={absence.kept} />
      {absence.kept.length > 0 && <CallButton />}
    </>
  );
}

function SeatList({ seats }: { seats: Booking[] }) {
  return (
    <ListCard>
      {seats.map(seat => (
        <SeatRow key={seat.id} seat={seat} note={null} />
      ))}
    </ListCard>
  );
}

function KeptSeats({ seats }: { seats: Booking[] }) {
  const { t } = useTranslation();
  const minutes = useAccount().organisation.cancelCutoffMin;
  const count = seats.length;
  if (count === 0) return null;
  return (
    <>
      <Notice
        announced
        tone="warning"
        title={t('away.tooLate', { count })}
        message={t('away.cutOff', { count, minutes })}
      />
      <SeatList seats={seats} />
    </>
  );
}

function AbsenceRow({
  absence,
  onEnd,
}: {
  absence: Absence;
  onEnd: () => void;
}) {
  const { t } = useTranslation();
  const end = useEndAbsence(absence.id);
  const [asking, setAsking] = useState(false);
  const dates = datesText(absence);
  const close = () => setAsking(false);

  return (
    <>
      <ListRow
        title={dates}
        control={
          <Button
            size="compact"
            variant="tinted"
            label={t('away.end.label')}
            spokenLabel={t('away.end.spoken', { dates })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        visible={asking}
        title={t('away.end.title')}
        message={t('away.end.message')}
        confirmLabel={t('away.end.confirm')}
        dismissLabel={t('away.end.keep')}
        busy={end.isPending}
        error={end.error}
        onConfirm={() => {
          onEnd();
          end.mutate(undefined, { onSuccess: close });
        }}
        onClose={close}
      />
    </>
  );
}
