// The tracking sheet's header: the ride's status and the bus's plate.

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { addMinutes } from '@shiftline/shared/rules/time';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useTextFlex } from '../../../hooks/useLayout';
import type { Ride } from '../../../hooks/useRideStatus';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import { createStyles } from '../../../theme/createStyles';
import { radius, space, wrappingRow } from '../../../theme/theme';

/** A longer headline is a sentence, and takes the smaller size. */
const MAX_LARGE_HEADLINE = 20;

interface Props {
  booking: Booking;
  ride: Ride;
}

function useDetail({ booking, ride }: Props): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { phase, estimate, problem } = ride;
  const { checkedInAt, destinationName, stopName, pickupAt, arriveAt } =
    booking;
  const onBoard = booking.status === 'attended';
  const stop = onBoard ? destinationName : stopName;
  const time = format.time(estimate?.at ?? (onBoard ? arriveAt : pickupAt));

  if (estimate && ride.mayBeLater)
    return problem?.minutes
      ? t('ride.detail.between', {
          time,
          until: format.time(addMinutes(pickupAt, problem.minutes)),
          stop,
        })
      : t('ride.detail.orLater', { time, stop });
  if (estimate) return t('ride.detail.expected', { time, stop });
  if (phase === 'cancelled' || phase === 'passed')
    return t(`ride.detail.${phase}`);
  if (phase === 'ended' || phase === 'arrived')
    return checkedInAt
      ? t('ride.detail.checkedIn', { time: format.time(checkedInAt) })
      : t('ride.detail.notCheckedIn');
  if (onBoard) return t('ride.detail.scheduledArrival', { time, stop });
  if (phase === 'locating') return t('ride.detail.locating', { time });

  return format.dateOf(pickupAt) === format.today
    ? t('ride.detail.scheduled', { time })
    : t('ride.detail.scheduledOn', { time, day: format.dayOf(pickupAt) });
}

export function RideHeader({ booking, ride }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const detail = useDetail({ booking, ride });
  const textFlex = useTextFlex(220);
  const { trouble, hasStopped } = ride;
  const heading = trouble?.title ?? ride.headline;
  const punctuality = ride.mayBeLater ? undefined : ride.estimate?.punctuality;
  useScreenReaderAlert(useIsFocused() ? heading : undefined);

  return (
    <View style={styles.header}>
      <View role="status" style={[styles.text, textFlex]}>
        <Text
          role="heading"
          variant="heading"
          style={heading.length <= MAX_LARGE_HEADLINE && styles.large}
        >
          {heading}
        </Text>
        {trouble && (
          <Text colour={hasStopped ? 'muted' : 'warning'} style={styles.detail}>
            {trouble.detail}
          </Text>
        )}
        {trouble && !hasStopped && (
          <Text variant="strong" style={styles.second}>
            {ride.headline}
          </Text>
        )}
        {!hasStopped && (
          <Text colour="muted" style={styles.detail}>
            {detail}
            {punctuality && ' · '}
            {punctuality && (
              <Text
                variant="strong"
                colour={punctuality.kind === 'on_time' ? 'good' : 'warning'}
                style={styles.detail}
              >
                {t(`ride.punctuality.${punctuality.kind}`, {
                  minutes: punctuality.minutes,
                })}
              </Text>
            )}
          </Text>
        )}
      </View>
      {!ride.isOver && !hasStopped && (
        <View style={styles.plate}>
          <Text variant="strong" centred>
            {booking.plate}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  header: { ...wrappingRow, gap: space.sm },
  text: { gap: 2 },
  large: { fontSize: 26, lineHeight: 32 },
  second: { marginTop: space.sm },
  detail: { fontSize: 14, lineHeight: 19 },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.sm,
    backgroundColor: colours.inset,
  },
}));
