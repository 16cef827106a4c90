// The screen that a driver stays on: the stop, the code that riders scan, and
// who is still to board. It is white in both themes, as cameras need.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  countCheckedIn,
  latestCheckIn,
} from '@shiftline/shared/rules/passengers';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { FullScreen } from '../../../components/FullScreen';
import { CloseButton } from '../../../components/IconButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../context/DeviceContext';
import { useDriverTrip } from '../../../hooks/queries/driverTrip';
import { usePassengers } from '../../../hooks/queries/passengers';
import { useTripRoute } from '../../../hooks/queries/routes';
import { useHasReached } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCramped, useIsShortScreen } from '../../../hooks/useLayout';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import type { StackProps } from '../../../navigation/types';
import { dotJoin } from '../../../helpers/text';
import { flexRow, space, themes } from '../../../theme/theme';
import { ButtonPair, ProblemOrEndButton } from '../DriverButtons';
import { RefusedActions, UnsentNotice } from '../OutboxNotices';
import { ProblemNotice } from '../ProblemSheet';
import { LiveStatusPill, SharingNotice, useSharingFault } from '../TripStatus';
import { useChosenStop } from '../useChosenStop';
import { useEarlyWarning } from '../useEarlyWarning';
import { FindRiderButton, WalkOnPrompt } from '../WalkOns';
import { CodePanel, type Caption } from './CodePanel';
import { StillToBoard } from './StillToBoard';

const JUST_NOW_MS = 8 * SECOND_MS;

export function ShowQrScreen({ route, navigation }: StackProps<'ShowQr'>) {
  const { keepAwake } = useDevice();
  const { tripId } = route.params;
  const { data: trip, isReassigned } = useDriverTrip(tripId);
  const isOver =
    isReassigned ||
    trip?.status === 'completed' ||
    trip?.sharing === 'awaits_take_over';

  useEffect(() => keepAwake.hold(), [keepAwake]);
  useEffect(() => {
    if (isOver) navigation.popTo('DriverTrip', { tripId });
  }, [isOver, navigation, tripId]);

  return (
    trip && (
      <AtTheStop
        trip={trip}
        onOpenList={() => navigation.popTo('DriverTrip', { tripId })}
      />
    )
  );
}

function useJustBoarded(passengers: Passenger[] = []): Caption | undefined {
  const { t } = useTranslation();
  const latest = latestCheckIn(passengers);
  const isOld = useHasReached(millis(latest?.checkedInAt ?? 0) + JUST_NOW_MS);
  return latest && !isOld
    ? {
        label: t('driver.qr.justBoarded', { name: latest.fullName }),
        icon: CircleCheck,
        colour: 'good',
      }
    : undefined;
}

function AtTheStop({
  trip,
  onOpenList,
}: {
  trip: Trip;
  onOpenList: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShortScreen();
  const isCodePinned = !useIsCramped() && !isShort;
  const route = useTripRoute(trip).data;
  const passengers = usePassengers(trip.id).data;
  const stop = useChosenStop(trip.id, route?.stops, passengers).chosen;
  const early = useEarlyWarning(trip);
  const isEarlyHere = early && !early.passed && early.stopId === stop?.id;
  const fault = useSharingFault();
  const [explainsFault, setExplainsFault] = useState(false);
  if (explainsFault && !fault) setExplainsFault(false);
  const caption: Caption | undefined =
    useJustBoarded(passengers) ??
    (isEarlyHere
      ? { label: early.label, icon: Hourglass, colour: 'warning' }
      : fault && {
          label: t(`driver.sharing.brief.${fault}`),
          icon: MapPinOff,
          colour: 'warning',
          onPress: () => setExplainsFault(true),
        });
  useScreenReaderAlert(caption?.label);

  const facts = dotJoin(
    stop &&
      !isBrokenDown(trip) &&
      t(
        stop === route?.stops.at(-1) ? 'driver.qr.dueAt' : 'driver.qr.leaveAt',
        {
          time: format.time(timeAtStop(trip.departAt, stop)),
        }
      ),
    passengers &&
      t('driver.qr.headcount', {
        onBoard: countCheckedIn(passengers),
        total: passengers.length,
      })
  );
  const code = <CodePanel tripId={trip.id} caption={caption} />;

  const header = (
    <>
      <View style={styles.row}>
        <CloseButton />
        <View style={styles.fill}>
          <View style={styles.row}>
            <Text
              role="heading"
              variant={isShort ? 'subheading' : 'heading'}
              numberOfLines={1}
              style={styles.fill}
            >
              {stop?.name ?? format.tripName(trip)}
            </Text>
            <LiveStatusPill status={trip.status} brief />
          </View>
          <Text variant={isShort ? 'secondary' : 'body'} colour="muted" tabular>
            {facts}
          </Text>
        </View>
      </View>
      {isCodePinned && code}
    </>
  );
  // What appears by itself stands here or below the rows, so that they hold still.
  const footer = (
    <WalkOnPrompt trip={trip}>
      {early && !isEarlyHere && (
        <Notice
          announced
          bare={isShort}
          tone="warning"
          message={early.message}
        />
      )}
      <ButtonPair side={<ProblemOrEndButton trip={trip} />}>
        <Button
          label={t('driver.qr.stopsAndRiders')}
          icon={isShort ? undefined : List}
          size="large"
          variant="neutral"
          onPress={onOpenList}
        />
      </ButtonPair>
    </WalkOnPrompt>
  );

  return (
    <FullScreen
      theme="light"
      background={themes.light.colours.card}
      header={header}
      footer={footer}
    >
      {!isCodePinned && <View style={styles.flush}>{code}</View>}
      <ProblemNotice trip={trip} />
      {stop && route && passengers && (
        <StillToBoard key={stop.id} {...{ trip, route, passengers, stop }} />
      )}
      <FindRiderButton trip={trip} />
      <UnsentNotice />
      <RefusedActions />
      <ModalSheet
        visible={explainsFault}
        title={t('driver.sharing.off')}
        onClose={() => setExplainsFault(false)}
      >
        <SharingNotice />
        <Button
          label={t('common.close')}
          size="large"
          variant="neutral"
          onPress={() => setExplainsFault(false)}
        />
      </ModalSheet>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  row: { ...flexRow, gap: space.sm },
  fill: { flex: 1 },
  flush: { marginTop: -space.sm },
});
