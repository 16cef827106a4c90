// The live camera with its controls, or the reason that there is none.

import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import { EmptyState } from './EmptyState';
import { FullScreen } from './FullScreen';
import { CloseButton, IconButton } from './IconButton';
import { Text, TextScaling } from './Text';
import { useDevice } from '../context/DeviceContext';
import { useForeground } from '../hooks/useForeground';
import { useOpenSettings } from '../hooks/useLinking';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import { flexRow, heights, radius, space, themes } from '../theme/theme';
import { Viewfinder } from './Viewfinder';

/** Room for a refusal, so that the viewfinder holds still when one appears. */
const FOOTER_HEIGHT = 216;

interface Props extends PropsWithChildren {
  title: string;
  /** Where the hints and the reason for needing the camera are worded. */
  texts: 'ride.scan' | 'auth.slip';
  checking: boolean;
  /** Hides the hint, since the children show a refusal with its own advice. */
  refused: boolean;
  onCode: (text: string) => void;
}

export function ScanCamera(props: Props) {
  const { title, texts, checking, refused, onCode, children } = props;
  const { t } = useTranslation();
  const { scanner } = useDevice();
  const access = useCameraAccess();
  const openSettings = useOpenSettings();
  const isForeground = useForeground();
  const isFocused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [unavailable, setUnavailable] = useState(false);
  const isLive = access === 'granted' && !unavailable;

  const camera = isLive && (
    <scanner.View
      active={isForeground && isFocused}
      torch={torch}
      onCode={onCode}
      onUnavailable={() => setUnavailable(true)}
    />
  );

  return (
    <FullScreen
      theme="dark"
      background={themes.dark.colours.page}
      backdrop={camera}
    >
      <View style={styles.bar}>
        <CloseButton />
        <TextScaling value="limited">
          <Text
            role="heading"
            variant="subheading"
            centred
            style={styles.title}
          >
            {title}
          </Text>
        </TextScaling>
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
          <View style={styles.viewfinder}>
            <Viewfinder busy={checking} />
          </View>
          <View style={styles.spacer}>
            <View style={styles.footer}>
              <View style={styles.spacer}>
                {!refused && <Hint texts={texts} checking={checking} />}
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
                texts={texts}
                cause="denied"
                action={{
                  label: t('common.openSettings'),
                  onPress: openSettings,
                }}
              />
            )}
            {unavailable && (
              <NoCamera
                texts={texts}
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

function Hint({ texts, checking }: Pick<Props, 'texts' | 'checking'>) {
  const { t } = useTranslation();
  const hint = t(`${texts}.${checking ? 'checking' : 'hint'}`);
  useScreenReaderAlert(hint);
  return (
    <TextScaling value="limited">
      <Text
        role="status"
        variant="strong"
        colour="onFill"
        centred
        style={styles.hint}
      >
        {hint}
      </Text>
    </TextScaling>
  );
}

interface NoCameraProps extends Pick<Props, 'texts'> {
  cause: 'denied' | 'unavailable';
  action: Action;
}

function NoCamera({ texts, cause, action }: NoCameraProps) {
  const { t } = useTranslation();
  const title = t(`ride.scan.${cause}Title`);
  const message = t(`${texts}.${cause}Message`);
  useScreenReaderAlert(`${title}. ${message}`);
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={title}
      message={message}
      action={action}
    />
  );
}

type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks once, and checks again on each return from Settings. */
function useCameraAccess(): CameraAccess {
  const { scanner } = useDevice();
  const isForeground = useForeground();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    void scanner
      .hasPermission()
      .then(granted => granted || scanner.requestPermission())
      .catch(() => false)
      .then(granted => setAccess(granted ? 'granted' : 'denied'));
  }, [scanner]);

  useEffect(() => {
    if (!isForeground || access !== 'denied') return;
    void scanner
      .hasPermission()
      .then(granted => granted && setAccess('granted'));
  }, [scanner, isForeground, access]);

  return access;
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, ...flexRow },
  title: { flex: 1 },
  torch: { width: heights.compact },
  middle: { flexGrow: 1, justifyContent: 'center' },
  viewfinder: { flexGrow: 1, justifyContent: 'flex-end' },
  spacer: { flexGrow: 1 },
  hint: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: themes.dark.colours.scrim,
    overflow: 'hidden',
  },
  footer: { flexGrow: 1, minHeight: FOOTER_HEIGHT, gap: space.sm },
});
