// The live camera with its controls, or the reason that there is none.

import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CloseButton } from '../../../components/CloseButton';
import { FullScreen } from '../../../components/FullScreen';
import { IconButton } from '../../../components/IconButton';
import { Text, TextGrowth } from '../../../components/Text';
import { useDevice } from '../../../context/DeviceContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useForeground } from '../../../hooks/useForeground';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { heights, radius, space, themes } from '../../../theme/theme';
import { NoCamera } from './NoCamera';
import { Viewfinder } from './Viewfinder';

/** Room for a refusal, so that the viewfinder holds still when one appears. */
const FOOT_HEIGHT = 216;

interface Props extends PropsWithChildren {
  checking: boolean;
  /** The children are a refusal, whose advice takes the hint's place. */
  refused: boolean;
  onCode: (text: string) => void;
}

export function CameraStage({ checking, refused, onCode, children }: Props) {
  const { t } = useTranslation();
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
        <CloseButton />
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
      {isLive ? (
        <>
          <View style={styles.aim}>
            <Viewfinder busy={checking} />
          </View>
          <View style={styles.slack}>
            <View style={styles.foot}>
              <View style={styles.slack}>
                {!refused && <Hint checking={checking} />}
              </View>
              {children}
            </View>
          </View>
        </>
      ) : (
        <>
          <View style={styles.middle}>
            {access === 'denied' && (
              <NoCamera
                cause="denied"
                action={{
                  label: t('common.openSettings'),
                  onPress: openSettings,
                }}
              />
            )}
            {unavailable && (
              <NoCamera
                cause="unavailable"
                action={{
                  label: t('common.retry'),
                  onPress: () => setUnavailable(false),
                }}
              />
            )}
          </View>
          {children}
        </>
      )}
    </FullScreen>
  );
}

function Hint({ checking }: Pick<Props, 'checking'>) {
  const { t } = useTranslation();
  const hint = t(checking ? 'ride.scan.checking' : 'ride.scan.hint');
  useAnnouncement(hint);
  return (
    <TextGrowth value="limited">
      <Text
        role="status"
        variant="strong"
        colour="onFill"
        centred
        style={styles.hint}
      >
        {hint}
      </Text>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  torch: { width: heights.compact },
  middle: { flexGrow: 1, justifyContent: 'center' },
  aim: { flexGrow: 1, justifyContent: 'flex-end' },
  slack: { flexGrow: 1 },
  hint: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: themes.dark.colours.scrim,
    overflow: 'hidden',
  },
  foot: { flexGrow: 1, minHeight: FOOT_HEIGHT, gap: space.sm },
});
