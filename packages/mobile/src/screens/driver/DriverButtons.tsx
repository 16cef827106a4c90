// A trip's buttons for its driver: Start, then Show QR and End.

import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { startOpensAt } from '@shiftline/shared/rules/trips';
import { Button, ButtonRow } from '../../components/Button';
import { useDriverRun } from '../../context/DriverRunContext';
import { useStartTrip } from '../../hooks/queries/driverTrip';
import { useHasReached } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  trip: Trip;
  variant: 'primary' | 'inverse';
}

export function StartButton({ trip, variant }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { running, setEndPrompt } = useDriverRun();
  const start = useStartTrip();
  const opensAt = startOpensAt(trip.departAt);
  const isOpen = useHasReached(opensAt);

  const date = format.dateOf(opensAt);
  const tooEarly = t(
    date === format.today ? 'driver.start.opensAt' : 'driver.start.opensOn',
    { time: format.time(opensAt), day: format.day(date) }
  );

  function press() {
    if (!running) return start.mutate(trip.id);
    setEndPrompt({
      tripId: running.id,
      cause: 'starting_another',
      nextTripId: trip.id,
    });
  }

  return (
    <Button
      label={t('driver.start.action')}
      icon={Play}
      size="large"
      variant={variant}
      busy={start.isPending}
      disabledReason={isOpen ? undefined : tooEarly}
      onPress={press}
    />
  );
}

export function RunningButtons({ trip: { id: tripId }, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setEndPrompt } = useDriverRun();
  return (
    <ButtonRow>
      <View style={styles.main}>
        <Button
          label={t('driver.trip.showQr')}
          icon={QrCode}
          size="large"
          variant={variant}
          onPress={() => navigation.navigate('ShowQr', { tripId })}
        />
      </View>
      <View style={styles.end}>
        <Button
          label={t('driver.end.action')}
          size="large"
          variant="neutral"
          onPress={() => setEndPrompt({ tripId, cause: 'tapped' })}
        />
      </View>
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 5 },
  end: { flexGrow: 1 },
});
