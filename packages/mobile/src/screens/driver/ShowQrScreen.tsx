// The code that riders scan. It is on white in both themes, as cameras need.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CloseButton } from '../../components/CloseButton';
import { FullScreen } from '../../components/FullScreen';
import { Text, TextGrowth } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { useDriverTrip } from '../../hooks/useDriverTrip';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useTripName } from '../../hooks/useTripName';
import type { StackProps } from '../../navigation/types';
import { heights, space, themes } from '../../theme/theme';
import { CodePanel } from './qr/CodePanel';
import { LatestCheckIn } from './qr/LatestCheckIn';

export function ShowQrScreen({ route, navigation }: StackProps<'ShowQr'>) {
  const { t } = useTranslation();
  const { keepAwake } = useDevice();
  const { tripId } = route.params;
  const { data: trip, isReassigned } = useDriverTrip(tripId);
  const nameOf = useTripName();
  const isShort = useIsShortScreen();
  const isOver = isReassigned || trip?.status === 'completed';

  useEffect(() => keepAwake.hold(), [keepAwake]);
  useEffect(() => {
    if (isOver) navigation.popTo('DriverTrip', { tripId });
  }, [isOver, navigation, tripId]);

  return (
    <FullScreen theme="light" ground={themes.light.colours.card}>
      {/* Held out to a queue, it has to fit without scrolling. */}
      <TextGrowth value="limited">
        <View>
          <View style={[styles.heading, !isShort && styles.lowered]}>
            <Text
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              centred
            >
              {t('common.scanToBoard')}
            </Text>
            <Text colour="muted" centred>
              {trip && nameOf(trip)}
            </Text>
          </View>
          <View style={styles.close}>
            <CloseButton />
          </View>
          <CodePanel
            tripId={tripId}
            onOpenList={() => navigation.popTo('DriverTrip', { tripId })}
          />
        </View>
        <View style={styles.latest}>
          <LatestCheckIn tripId={tripId} />
        </View>
      </TextGrowth>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: heights.compact, paddingTop: space.xs },
  lowered: { paddingTop: heights.compact + space.lg },
  close: { position: 'absolute' },
  latest: { flexGrow: 1, justifyContent: 'center', marginTop: space.xs },
});
