// The check-in code and its countdown, or what to do when there is none.

import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QR_ROTATES_AFTER_S } from '@shiftline/shared/contracts/boarding';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useBoardingCode } from '../../../hooks/queries/checkIn';
import { space } from '../../../theme/theme';

/** A QR code needs a margin of four modules, and ours is about 49 wide. */
const QUIET_ZONE_SHARE = 4 / 45;
const MAX_SIZE = 460;

interface Props {
  tripId: string;
  onOpenList: () => void;
}

export function CodePanel({ tripId, onOpenList }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const code = useBoardingCode(tripId);
  const size = Math.round(Math.min(width - 2 * space.lg, height / 2, MAX_SIZE));

  if (code.state === 'withdrawn' || code.state === 'refused')
    return (
      <View style={[styles.noCode, { minHeight: size }]}>
        <EmptyState
          icon={code.state === 'withdrawn' ? WifiOff : QrCodeIcon}
          tone="warning"
          title={t(`driver.qr.${code.state}.title`)}
          message={t(`driver.qr.${code.state}.message`)}
          action={{ label: t('driver.qr.passengerList'), onPress: onOpenList }}
        />
      </View>
    );

  const shown = 'text' in code ? code : null;
  return (
    <View style={styles.panel}>
      {shown ? (
        <View accessible role="img" aria-label={t('driver.qr.code')}>
          <QRCode
            value={shown.text}
            size={size}
            quietZone={size * QUIET_ZONE_SHARE}
            color={colours.text}
            backgroundColor={colours.card}
          />
        </View>
      ) : (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colours.muted}
          style={{ height: size }}
        />
      )}
      <View
        style={[styles.countdown, { width: size / (1 + 2 * QUIET_ZONE_SHARE) }]}
      >
        <ProgressBar
          share={(shown?.secondsLeft ?? 0) / QR_ROTATES_AFTER_S}
          label={t('driver.qr.timeLeft')}
        />
        <Text
          variant="secondary"
          colour={code.state === 'renewing' ? 'warning' : 'muted'}
          centred
          tabular
        >
          {shown
            ? t(`driver.qr.${shown.state}`, { seconds: shown.secondsLeft })
            : t('driver.qr.loading')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  noCode: { justifyContent: 'center' },
  countdown: { gap: space.sm },
});
