// The two things a driver does to a running trip.

import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useDriverRun } from '../../context/DriverRunContext';

interface Props {
  tripId: string;
  variant: 'primary' | 'inverse';
}

export function RunningButtons({ tripId, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askToEnd } = useDriverRun();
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
          onPress={() => askToEnd({ tripId, cause: 'tapped' })}
        />
      </View>
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 5 },
  end: { flexGrow: 1 },
});
