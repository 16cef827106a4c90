// The check-in code and its countdown, or what to do when there is none.

import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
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
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text, TextScaling } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../context/DeviceContext';
import { useDriverRun } from '../../../context/DriverRunContext';
import { useTheme } from '../../../context/ThemeContext';
import { useBoardingCode } from '../../../hooks/queries/checkIn';
import { useForeground } from '../../../hooks/useForeground';
import { useStore } from '../../../hooks/useStore';
import { flexRow, space, type ColourName } from '../../../theme/theme';

/** A QR code needs a margin of four modules, and ours is about 49 wide. */
const QUIET_ZONE_SHARE = 4 / 45;
const MAX_SIZE = 460;

/** Fixed, so that the rows below hold still whatever the code's state. */
const CAPTION_HEIGHT = 40;

export interface Caption {
  label: string;
  icon: LucideIcon;
  colour: ColourName;
  onPress?: () => void;
}

interface Props {
  tripId: string;
  /** Takes the place of the countdown's text. */
  caption?: Caption;
}

/** Keeps the code bright, and clear of the system's banners. */
function useKeepReadable(hasCode: boolean) {
  const { brightness, tray } = useDevice();
  const isDriving = useStore(useDriverRun().isDriving);
  const isForeground = useForeground();
  const isShown = useIsFocused() && hasCode;
  useEffect(() => {
    if (isShown && isForeground) return tray.holdBanners();
  }, [tray, isShown, isForeground]);
  // Not between stops, where a white screen would dazzle the driver at night.
  useEffect(() => {
    if (isShown && !isDriving) return brightness.raise();
  }, [brightness, isShown, isDriving]);
}

function CaptionLine({ label, icon, colour, onPress }: Caption) {
  const line = (
    <>
      <Icon icon={icon} colour={colour} />
      <Text
        variant="label"
        colour={colour}
        numberOfLines={1}
        style={styles.shrink}
      >
        {label}
      </Text>
    </>
  );
  if (!onPress) return line;
  return (
    <Touchable hitSlop={space.md} style={styles.link} onPress={onPress}>
      {line}
      <Icon icon={ChevronRight} colour={colour} />
    </Touchable>
  );
}

export function CodePanel({ tripId, caption }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const code = useBoardingCode(tripId);
  useKeepReadable('text' in code);
  const size = Math.round(Math.min(width - 2 * space.lg, height / 2, MAX_SIZE));

  if (code.state === 'withdrawn' || code.state === 'refused')
    return (
      <View style={[styles.noCode, { minHeight: size + CAPTION_HEIGHT }]}>
        <EmptyState
          icon={code.state === 'withdrawn' ? WifiOff : QrCodeIcon}
          tone="warning"
          title={t(`driver.qr.${code.state}.title`)}
          message={t(`driver.qr.${code.state}.message`)}
        />
      </View>
    );

  const shown = 'text' in code ? code : null;
  return (
    <View style={[styles.panel, { height: size + CAPTION_HEIGHT }]}>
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
      <View style={{ width: size / (1 + 2 * QUIET_ZONE_SHARE) }}>
        <ProgressBar
          share={(shown?.secondsLeft ?? 0) / QR_ROTATES_AFTER_S}
          label={t('driver.qr.timeLeft')}
        />
      </View>
      <TextScaling value="limited">
        <View style={styles.caption}>
          {caption && code.state !== 'renewing' ? (
            <CaptionLine {...caption} />
          ) : (
            <Text
              variant="secondary"
              colour={code.state === 'renewing' ? 'warning' : 'muted'}
              numberOfLines={1}
              tabular
            >
              {shown
                ? t(`driver.qr.${shown.state}`, { seconds: shown.secondsLeft })
                : t('driver.qr.loading')}
            </Text>
          )}
        </View>
      </TextScaling>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  noCode: { justifyContent: 'center' },
  caption: { flex: 1, ...flexRow, gap: space.sm, maxWidth: '100%' },
  link: { ...flexRow, flexShrink: 1, alignSelf: 'stretch', gap: space.sm },
  shrink: { flexShrink: 1 },
});
