// The code that riders scan. It is on white in both themes, as cameras need.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countCheckedIn,
  latestCheckIn,
} from '@shiftline/shared/rules/passengers';
import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { Card } from '../../../components/Card';
import { FullScreen } from '../../../components/FullScreen';
import { Icon } from '../../../components/Icon';
import { CloseButton } from '../../../components/IconButton';
import { Text, TextScaling } from '../../../components/Text';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { useDriverTrip } from '../../../hooks/queries/driverTrip';
import { usePassengers } from '../../../hooks/queries/passengers';
import { useHasReached } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import type { StackProps } from '../../../navigation/types';
import { flexRow, heights, space, themes } from '../../../theme/theme';
import { CodePanel } from './CodePanel';

const JUST_NOW_MS = 30 * SECOND_MS;

export function ShowQrScreen({ route, navigation }: StackProps<'ShowQr'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { keepAwake } = useDevice();
  const { tripId } = route.params;
  const { data: trip, isReassigned } = useDriverTrip(tripId);
  const isShort = useIsShortScreen();
  const isOver = isReassigned || trip?.status === 'completed';

  useEffect(() => keepAwake.hold(), [keepAwake]);
  useEffect(() => {
    if (isOver) navigation.popTo('DriverTrip', { tripId });
  }, [isOver, navigation, tripId]);

  return (
    <FullScreen theme="light" background={themes.light.colours.card}>
      {/* Limited, so that the whole code fits without scrolling. */}
      <TextScaling value="limited">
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
              {trip && format.tripName(trip)}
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
      </TextScaling>
    </FullScreen>
  );
}

function LatestCheckIn({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const format = useFormat();
  const passengers = usePassengers(tripId).data;
  const latest = passengers && latestCheckIn(passengers);
  const at = millis(latest?.checkedInAt ?? 0);
  const isJustNow = !useHasReached(at + JUST_NOW_MS);
  const when = isJustNow
    ? t('driver.qr.justNow')
    : t('ride.detail.checkedIn', { time: format.time(at) });
  useScreenReaderAlert(
    latest && isJustNow ? `${latest.fullName}. ${when}` : undefined
  );
  if (!passengers) return null;

  return (
    <Card
      role="status"
      style={[
        styles.card,
        { backgroundColor: isJustNow ? colours.goodTint : colours.page },
      ]}
    >
      <Icon
        icon={latest ? CircleCheck : CircleDashed}
        size={32}
        colour={latest ? 'good' : 'muted'}
      />
      <View style={styles.text}>
        <Text variant="subheading">
          {latest?.fullName ?? t('driver.qr.nobodyYet')}
        </Text>
        <Text variant="secondary">
          {latest ? when : t('driver.qr.waiting')}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {`${countCheckedIn(passengers)}/${passengers.length}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: heights.compact, paddingTop: space.xs },
  lowered: { paddingTop: heights.compact + space.lg },
  close: { position: 'absolute' },
  latest: { flexGrow: 1, justifyContent: 'center', marginTop: space.xs },
  card: { ...flexRow, gap: space.md },
  text: { flex: 1 },
});
