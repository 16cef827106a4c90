// The live camera with its controls, or the reason that there is none.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FullScreen } from '../../../components/FullScreen';
import { IconButton } from '../../../components/IconButton';
import { Text, TextGrowth } from '../../../components/Text';
import { useDevice } from '../../../context/DeviceContext';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useForeground } from '../../../hooks/useForeground';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { heights, radius, space, themes } from '../../../theme/theme';
import { Viewfinder } from './Viewfinder';

/** Room for a refusal, so that the viewfinder holds still when one appears. */
const FOOT_HEIGHT = 176;

interface Props extends PropsWithChildren {
  checking: boolean;
  onCode: (text: string) => void;
}

export function CameraStage({ checking, onCode, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanner } = useDevice();
  const access = useCameraAccess();
  const openSettings = useOpenSettings();
  const inFront = useForeground();
  const isFocused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [unavailable, setUnavailable] = useState(false);
  const isLive = access === 'granted' && !unavailable;

  const camera = isLive && (
    <scanner.View
      active={inFront && isFocused}
      torch={torch}
      onCode={onCode}
      onUnavailable={() => setUnavailable(true)}
    />
  );

  return (
    <FullScreen
      theme="dark"
      ground={themes.dark.colours.page}
      backdrop={camera}
    >
      <View style={styles.bar}>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="inset"
          onPress={navigation.goBack}
        />
        <TextGrowth value="limited">
          <Text
            role="heading"
            variant="subheading"
            centred
            style={styles.title}
          >
            {t('common.scanToBoard')}
          </Text>
        </TextGrowth>
        <View style={styles.torch}>
          {isLive && (
            <IconButton
              icon={torch ? FlashlightOff : Flashlight}
              label={t(torch ? 'ride.scan.torchOff' : 'ride.scan.torchOn')}
              variant="inset"
              onPress={() => setTorch(!torch)}
            />
          )}
        </View>
      </View>
      <View style={styles.middle}>
        {isLive && (
          <>
            <Viewfinder busy={checking} />
            <Text
              aria-live="polite"
              variant="strong"
              colour="onFill"
              centred
              style={styles.hint}
            >
              {t(checking ? 'ride.scan.checking' : 'ride.scan.hint')}
            </Text>
          </>
        )}
        {access === 'denied' && (
          <EmptyState
            icon={CameraOff}
            title={t('ride.scan.deniedTitle')}
            message={t('ride.scan.deniedMessage')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        )}
        {unavailable && (
          <EmptyState
            icon={CameraOff}
            tone="warning"
            title={t('ride.scan.unavailableTitle')}
            message={t('ride.scan.unavailableMessage')}
            action={{
              label: t('common.retry'),
              onPress: () => setUnavailable(false),
            }}
          />
        )}
      </View>
      <View style={[styles.foot, isLive && { minHeight: FOOT_HEIGHT }]}>
        {children}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  torch: { width: heights.compact },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.xxl,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: themes.dark.colours.scrim,
    overflow: 'hidden',
  },
  foot: { justifyContent: 'flex-end', gap: space.sm },
});
