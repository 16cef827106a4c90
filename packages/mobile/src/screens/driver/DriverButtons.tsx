// A running trip's buttons for its driver.

import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@shiftline/shared/contracts/trips';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { useDriverRun } from '../../context/DriverRunContext';
import { TakeOverButton } from './StartButton';

interface Props {
  trip: Trip;
  variant: 'primary' | 'inverse';
}

export function RunningButtons({ trip, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setEndPrompt } = useDriverRun();
  const tripId = trip.id;
  if (trip.sharing === 'awaits_take_over')
    return <TakeOverButton trip={trip} variant={variant} />;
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
