// One trip of the week. Its button books or switches at the rider's own stop.

import { useNavigation } from '@react-navigation/native';
import { closuresAt, divertStops } from '@shiftline/shared/rules/closedStops';
import { closureLines } from '@shiftline/shared/words/stopText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import type { BookingOption } from '@shiftline/shared/rules/bookingOptions';
import { partOfDay } from '@shiftline/shared/rules/shifts';
import type { StopChoice } from '@shiftline/shared/rules/stops';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import type { NamedHours } from '@shiftline/shared/rules/workDays';
import { Button } from '../../../components/Button';
import { Text, useTextScale } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { needsDropOff, seatChoiceOf } from '../../../helpers/stopChoice';
import { dateText, plateText } from '../../../helpers/text';
import { withBookedFacts } from '../../../helpers/tripSummary';
import { useMyRoutes } from '../../../hooks/queries/routes';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useFormat } from '../../../hooks/useFormat';
import { useTextFlex } from '../../../hooks/useLayout';
import type { FindTripHome } from '../../../hooks/useTripHome';
import { inWords } from '../../../i18n/i18n';
import { lookOfShift } from '../../../theme/shiftLooks';
import { flexRow, space, tones, wrappingRow } from '../../../theme/theme';
import { BookingOptionPill, isNearlyFull } from '../BookingOptionPill';
import { PlacePill } from '../PlacePill';

const TIME_WIDTH = 52;
/** A longer shift name goes above the pickup, where it has room. */
const LONGEST_NAME_UNDER_TIME = 9;

interface Props {
  trip: Trip;
  option: BookingOption;
  stops: StopChoice;
  shift: NamedHours | undefined;
  /** The rider's place on its waiting list. */
  place: number | undefined;
  /** Another bus leaves at the same time. */
  hasTwin: boolean;
  findTripHome: FindTripHome;
}

export function TripRow({
  trip: listed,
  option,
  stops,
  shift,
  place,
  hasTwin,
  findTripHome,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const actions = useBookingActions();
  const textFlex = useTextFlex(100);
  const timeWidth = TIME_WIDTH * useTextScale();

  const held = option.kind === 'booked' ? option.held : undefined;
  const trip = held ? withBookedFacts(listed, held) : listed;
  const route = useMyRoutes().data?.find(({ id }) => id === trip.routeId);
  const { pickup, dropOff } = route ? divertStops(route, trip, stops) : stops;
  const [closure] = closuresAt(trip, [stops.pickup?.id, stops.dropOff?.id]);
  const { kind } = option;
  const hasButton = kind === 'book' || kind === 'switch';
  const isDecided = kind !== 'book' || !needsDropOff(trip, stops);
  const seat = isDecided && seatChoiceOf(trip.id, stops);
  const time = format.time(trip.departAt);
  const date = format.dateOf(trip.departAt);
  const day = format.day(date);
  const at = (stop: Stop) => ({
    time: format.timeOn(date, timeAtStop(trip.departAt, stop)),
  });
  const isNight = !shift || partOfDay(shift) === 'night';
  const notes = [
    hasTwin && plateText(trip.plate),
    closure && t('booking.stopClosed', { stop: closure.stopName }),
    closure && kind !== 'booked' && inWords(closureLines(closure)[1]),
    held && t('booking.fromStop', { stop: held.stopName }),
    held?.meetingPoint,
    trip.direction === 'to_home' &&
      trip.shiftDate < date &&
      t(isNight ? 'booking.endsNightShift' : 'booking.endsShift', {
        weekday: dateText(trip.shiftDate, 'weekday'),
      }),
  ];
  const fitsUnderTime = shift && shift.name.length <= LONGEST_NAME_UNDER_TIME;
  const shiftName = shift && (
    <Text variant="caption" colour={tones[lookOfShift(shift).tone].foreground}>
      {shift.name}
    </Text>
  );
  const open = () => navigation.navigate('TripDetail', { tripId: trip.id });

  function stopTimes() {
    if (hasButton && !seat) return [t('booking.chooseStop')];
    if (!pickup) return [trip.routeName];
    const on = t('booking.pickupAt', at(pickup));
    if (!dropOff) return [on];
    const off = t('booking.dropOffAt', at(dropOff));
    // At the first stop, pickup is the departure time, which is already shown.
    return pickup.offsetMin === 0 ? [off] : [on, off];
  }
  const [headline, secondTime] = stopTimes();

  function bookOrSwitch() {
    if (!seat) open();
    else if (option.kind === 'switch')
      void actions.switchTo(option.held, seat, trip.departAt);
    else void actions.book(seat, findTripHome(trip, pickup));
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={open} style={styles.body}>
        <View style={{ minWidth: timeWidth }}>
          <Text variant="subheading" tabular>
            {time}
          </Text>
          {fitsUnderTime && shiftName}
        </View>
        <View style={[textFlex, styles.details]}>
          {!fitsUnderTime && shiftName}
          <View style={styles.line}>
            <View style={textFlex}>
              <Text>{headline}</Text>
              {secondTime && <Text variant="secondary">{secondTime}</Text>}
              {trip.status !== 'cancelled' && (
                <Text
                  variant="secondary"
                  colour={isNearlyFull(trip.seatsLeft) ? 'warning' : 'muted'}
                >
                  {t('booking.seatsLeft', { count: trip.seatsLeft })}
                </Text>
              )}
            </View>
            {!hasButton && (
              <BookingOptionPill option={option} seatsLeft={trip.seatsLeft} />
            )}
          </View>
          {place !== undefined && (
            <View style={flexRow}>
              <PlacePill place={place} />
            </View>
          )}
          {notes.filter(Boolean).map((note, index) => (
            <Text key={index} variant="secondary">
              {note}
            </Text>
          ))}
        </View>
      </Touchable>
      {hasButton && (
        <View style={styles.button}>
          <Button
            label={t(`booking.${kind}`)}
            spokenLabel={t(`booking.spoken.${kind}`, {
              time,
              day,
              plate: trip.plate,
              context: hasTwin ? 'bus' : undefined,
            })}
            variant={kind === 'book' ? 'tinted' : 'neutral'}
            size="compact"
            busy={actions.busy}
            onPress={bookOrSwitch}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: flexRow,
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  details: { gap: 2, paddingTop: 2 },
  line: { ...wrappingRow, columnGap: space.md, rowGap: space.xs },
  button: { minWidth: 96, marginLeft: -space.sm, paddingRight: space.lg },
});
