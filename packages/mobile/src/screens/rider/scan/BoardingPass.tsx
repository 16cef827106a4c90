// The check-in confirmation: all green, so that the driver sees it at a glance.

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Button } from '../../../components/Button';
import { FullScreen } from '../../../components/FullScreen';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../context/SessionContext';
import { ThemeScope } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import { space, themes } from '../../../theme/theme';

const { good, card } = themes.light.colours;

interface Props {
  booking: Booking;
  onDone: () => void;
}

export function BoardingPass({ booking, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fullName } = useAccount();
  const isShort = useIsShortScreen();
  const title = t('ride.headline.on_board');
  const trip = format.tripName(booking);
  const stop = booking.destinationName;
  const arriveAt = useRideStatus(booking)?.arriveAt;
  useScreenReaderAlert(`${title}. ${trip}`);

  return (
    <FullScreen
      theme="feature"
      background={good}
      footer={
        <Button label={t('common.done')} variant="inverse" onPress={onDone} />
      }
    >
      <View style={styles.body}>
        <View aria-hidden style={styles.halo}>
          <View style={[styles.disc, isShort && styles.smallDisc]}>
            <Check size={isShort ? 44 : 72} color={good} strokeWidth={2.75} />
          </View>
        </View>
        <View role="alert" style={styles.words}>
          <Text role="heading" variant="title" centred>
            {title}
          </Text>
          <Text variant="subheading" centred>
            {fullName}
          </Text>
          {booking.checkedInAt && (
            <Text centred>
              {t('ride.detail.checkedIn', {
                time: format.time(booking.checkedInAt),
              })}
            </Text>
          )}
        </View>
        <ThemeScope name="light">
          <ListCard>
            <Fact label={t('ride.pass.trip')} value={trip} />
            <Fact label={t('ride.pass.bus')} value={booking.plate} />
            {arriveAt ? (
              <Fact
                label={t('ride.pass.arrives')}
                value={t('ride.detail.expected', {
                  time: format.time(arriveAt),
                  stop,
                })}
              />
            ) : (
              <Fact label={t('ride.pass.to')} value={stop} />
            )}
          </ListCard>
        </ThemeScope>
      </View>
    </FullScreen>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text colour="muted">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  halo: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: 84,
    backgroundColor: themes.feature.colours.inset,
  },
  disc: { padding: 30, borderRadius: 66, backgroundColor: card },
  smallDisc: { padding: space.lg },
  words: { gap: space.xs },
  fact: { flexDirection: 'row', gap: space.lg, padding: space.lg },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
