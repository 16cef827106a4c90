// Home's coming seats, waits and taxis, by shift, with whatever a day still lacks.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import type { Leg } from '@shiftline/shared/contracts/week';
import { eveningOf, partOfDay } from '@shiftline/shared/rules/shifts';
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

/** A seat, a wait or a taxi. */
interface Line extends Pick<Booking, 'id' | 'direction' | 'pickupAt'> {
  title: string;
  note: string | null | undefined;
  place?: number;
  onPress: () => void;
}

export function UpcomingDays({ days }: { days: ComingDay[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  function lineOfRide(ride: Booking | Wait): Line {
    const { id, tripId, direction, pickupAt, stopName: from } = ride;
    const onPress = () => navigation.navigate('TripDetail', { tripId });
    const line = { id, direction, pickupAt, onPress };
    if ('place' in ride)
      return {
        ...line,
        title: from,
        note: t('waitlist.title'),
        place: ride.place,
      };
    const title = t(`home.journey.${direction}`, {
      from,
      to: ride.destinationName,
    });
    return { ...line, title, note: ride.meetingPoint };
  }

  function linesOf({ rides, taxi }: ComingDay): Line[] {
    const lines = rides.map(lineOfRide);
    if (!taxi) return lines;
    const { id, direction } = taxi;
    const line = {
      id,
      direction,
      pickupAt: taxi.desiredAt,
      title: t('requests.summary.taxi'),
      note: taxi.taxiNote,
      onPress: () => navigation.navigate('ExtraTrip', { requestId: id }),
    };
    return direction === 'to_work' ? [line, ...lines] : [...lines, line];
  }

  /** A shift from midnight is tonight's on the day before. */
  function dateOf({ date, shift, span }: WorkDay<Leg>) {
    const evening = eveningOf(span.startAt, format.timezone);
    return shift && evening <= format.today ? evening : date;
  }

  function nameOf(day: WorkDay<Leg>) {
    const date = dateOf(day);
    const isNight = day.shift && partOfDay(day.shift) === 'night';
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
        .filter(({ rides, taxi, flaw }) => rides.length > 0 || taxi || flaw)
        .map(day => (
          <View
            key={(day.to_work ?? day.to_home ?? day.taxi)?.id}
            style={styles.day}
          >
            <DayHeading day={nameOf(day)} shift={day.shift} />
            {linesOf(day).map(({ id, ...line }) => (
              <RideLine key={id} {...line} date={dateOf(day)} />
            ))}
            {day.flaw && <FlawLine day={day} flaw={day.flaw} />}
          </View>
        ))}
    </ListSection>
  );
}

function RideLine({ date, ...line }: Omit<Line, 'id'> & { date: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { direction, pickupAt, title, note, place } = line;

  return (
    <Touchable
      aria-label={dotJoin(
        format.dayOf(pickupAt),
        format.time(pickupAt),
        format.direction(direction),
        title,
        note,
        place !== undefined && t('waitlist.inLine', { place: placeText(place) })
      )}
      onPress={line.onPress}
      style={styles.line}
    >
      <Icon icon={directionIcons[direction]} size={18} colour="muted" />
      <View style={styles.text}>
        <Text variant="secondary" colour="text">
          <Text variant="strong" tabular>
            {format.timeOn(date, pickupAt)}
          </Text>
          {'  '}
          {title}
        </Text>
        {note && <Text variant="secondary">{note}</Text>}
      </View>
      {place ? (
        <PlacePill place={place} />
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
  text: { flex: 1, paddingVertical: space.xs },
});
