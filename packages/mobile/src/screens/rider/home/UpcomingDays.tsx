// Home's coming seats and waits, by shift, with whatever a day still lacks.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import type { Leg } from '@shiftline/shared/contracts/week';
import { partOfDay } from '@shiftline/shared/rules/shifts';
import type { DayFlaw, WorkDay } from '@shiftline/shared/rules/workDays';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { dateText, dotJoin, placeText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenTrips } from '../../../hooks/useOpenTrips';
import { directionIcons } from '../../../theme/directionIcons';
import { flexRow, heights, space } from '../../../theme/theme';
import { DayHeading } from '../DayHeading';
import { PlacePill } from '../PlacePill';
import type { ComingDay } from './useComingDays';

export function UpcomingDays({ days }: { days: ComingDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  function nameOf({ date, shift }: WorkDay<Leg>) {
    const isNight = shift && partOfDay(shift) === 'night';
    if (date < format.today) return t('home.thisShift');
    if (date === format.today && isNight) return t('home.tonight');
    const name = format.relativeDay(date);
    return name === format.day(date) &&
      date.startsWith(format.today.slice(0, 7))
      ? dateText(date, 'shortDay')
      : name;
  }

  return (
    <ListSection title={t('home.upcoming')}>
      {days
        .filter(({ rides, flaw }) => rides.length > 0 || flaw)
        .map(day => (
          <View key={(day.to_work ?? day.to_home)?.id} style={styles.day}>
            <DayHeading day={nameOf(day)} shift={day.shift} />
            {day.rides.map(ride => (
              <RideLine key={ride.id} ride={ride} date={day.date} />
            ))}
            {day.flaw && <FlawLine day={day} flaw={day.flaw} />}
          </View>
        ))}
    </ListSection>
  );
}

function RideLine({ ride, date }: { ride: Booking | Wait; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { tripId, direction, pickupAt, stopName } = ride;
  const isWait = 'place' in ride;
  const stops = isWait
    ? stopName
    : t(`home.journey.${direction}`, {
        from: stopName,
        to: ride.destinationName,
      });
  const note = isWait ? t('waitlist.title') : ride.meetingPoint;

  return (
    <Touchable
      aria-label={dotJoin(
        format.dayOf(pickupAt),
        format.time(pickupAt),
        format.direction(direction),
        stops,
        note,
        isWait && t('waitlist.inLine', { place: placeText(ride.place) })
      )}
      onPress={() => navigation.navigate('TripDetail', { tripId })}
      style={styles.line}
    >
      <Icon icon={directionIcons[direction]} size={18} colour="muted" />
      <View style={styles.text}>
        <Text variant="secondary" colour="text">
          <Text variant="strong" tabular>
            {format.timeOn(date, pickupAt)}
          </Text>
          {'  '}
          {stops}
        </Text>
        {note && <Text variant="secondary">{note}</Text>}
      </View>
      {isWait ? (
        <PlacePill place={ride.place} />
      ) : (
        <Icon icon={ChevronRight} size={18} colour="faint" />
      )}
    </Touchable>
  );
}

function FlawLine({ day, flaw }: { day: ComingDay; flaw: DayFlaw }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openTrips = useOpenTrips();
  const direction: Direction = day.to_work ? 'to_home' : 'to_work';
  const action = day.to_work && day.to_home ? 'switch' : 'book';
  // A shift that starts at midnight is reached the day before.
  const neededAt = day.to_work ? day.span.endAt : day.span.startAt - 1;

  return (
    <View style={[styles.line, styles.flaw]}>
      <Icon icon={TriangleAlert} size={18} colour="warning" />
      <Text colour="warning" style={styles.text}>
        {t(`home.flaw.${flaw}`)}
      </Text>
      <Button
        label={t(`booking.${action}`)}
        spokenLabel={t(`home.mend.${direction}`, { day: format.day(day.date) })}
        variant="tinted"
        size="compact"
        onPress={() => openTrips(direction, neededAt)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  line: { ...flexRow, gap: 10, minHeight: heights.compact },
  flaw: { marginVertical: space.xs },
  text: { flex: 1, paddingVertical: 2 },
});
