// One trip as its driver runs it: start, stops, passengers, the code and End.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapIcon from 'lucide-react-native/icons/map';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ClosedStopNotices } from '../../../components/ClosedStopNotices';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDriverRun } from '../../../context/DriverRunContext';
import { dotJoin, plateText } from '../../../helpers/text';
import { useDriverTrip } from '../../../hooks/queries/driverTrip';
import { usePassengers } from '../../../hooks/queries/passengers';
import { useTripRoute } from '../../../hooks/queries/routes';
import { useFormat } from '../../../hooks/useFormat';
import { useIsShortScreen } from '../../../hooks/useLayout';
import type { StackProps } from '../../../navigation/types';
import { space, wrappingRow } from '../../../theme/theme';
import {
  ButtonPair,
  EndButton,
  ProblemButton,
  RunningButtons,
  useIsTimeToEnd,
} from '../DriverButtons';
import { RefusedActions, UnsentNotice } from '../OutboxNotices';
import { ProblemNotice } from '../ProblemSheet';
import { StartButton } from '../StartButton';
import { LiveStatusPill, SharingNotice } from '../TripStatus';
import { FindRiderButton, WalkOnPrompt } from '../WalkOns';
import { useChosenStop } from '../useChosenStop';
import { useEarlyWarning } from '../useEarlyWarning';
import { PassengerLists } from './PassengerLists';
import { StopsCard } from './StopsCard';

const GONE_ICONS = { reassigned: UserRoundX, cancelled: CalendarX };

/** The header doesn't scroll, so a long name is left to the card below it. */
const fitsHeader = (routeName: string) => routeName.length <= 18;

export function DriverTripScreen({
  route,
  navigation,
}: StackProps<'DriverTrip'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDriverTrip(route.params.tripId);
  const trip = query.data;
  const goneReason = query.isReassigned
    ? 'reassigned'
    : trip?.status === 'cancelled' && 'cancelled';

  function titleOf({ routeName, direction, departAt }: Trip) {
    const name = fitsHeader(routeName)
      ? routeName
      : format.direction(direction);
    return dotJoin(name, format.time(departAt));
  }

  const backToToday = {
    label: t('driver.trip.backToToday'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
  };
  const footer =
    trip &&
    {
      scheduled: (
        <ButtonPair side={<ProblemButton trip={trip} />}>
          <StartButton trip={trip} variant="primary" />
        </ButtonPair>
      ),
      started: <RunningFooter trip={trip} />,
      completed: <Button {...backToToday} size="large" variant="tinted" />,
      cancelled: null,
    }[trip.status];

  return (
    <Screen
      back
      title={trip ? titleOf(trip) : t('driver.trip.title')}
      action={
        trip && (
          <IconButton
            icon={MapIcon}
            label={t('driver.map.title')}
            onPress={() => navigation.navigate('DriverMap', route.params)}
          />
        )
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      {goneReason ? (
        <EmptyState
          icon={GONE_ICONS[goneReason]}
          tone="warning"
          title={t(`driver.trip.${goneReason}.title`)}
          message={t(`driver.trip.${goneReason}.message`)}
          action={backToToday}
        />
      ) : (
        <QueryView query={query}>
          {data => <TripManifest key={data.id} trip={data} />}
        </QueryView>
      )}
    </Screen>
  );
}

function RunningFooter({ trip }: { trip: Trip }) {
  const early = useEarlyWarning(trip);
  const isBrief = useIsShortScreen() && !early?.passed;
  return (
    <WalkOnPrompt trip={trip}>
      {early && (
        <Notice
          tone="warning"
          message={isBrief ? early.label : early.message}
        />
      )}
      <RunningButtons trip={trip} variant="primary" />
    </WalkOnPrompt>
  );
}

function TripManifest({ trip }: { trip: Trip }) {
  const run = useDriverRun();
  const isTimeToEnd = useIsTimeToEnd();
  const routeQuery = useTripRoute(trip);
  const passengersQuery = usePassengers(trip.id);
  const route = routeQuery.data;
  const passengers = passengersQuery.data;
  const { progress, chosen, choose } = useChosenStop(
    trip.id,
    route?.stops,
    passengers
  );
  const isRunning = run.running?.id === trip.id;
  // Until the footer offers it, End trip stays away from the other buttons.
  const endButton = isRunning && !isTimeToEnd && (
    <EndButton trip={trip} variant="plain" />
  );

  if (!route || !passengers)
    return (
      <>
        <QueryView<unknown> query={route ? passengersQuery : routeQuery} />
        {endButton}
      </>
    );
  const manifest = { trip, route, passengers };

  return (
    <>
      <HeadcountCard trip={trip} passengers={passengers} />
      <ProblemNotice trip={trip} />
      <ClosedStopNotices closures={Object.values(trip.closedStops ?? {})} />
      {/* Not for no_signal, which comes and goes and would shift the list. */}
      {isRunning && run.sharingStatus !== 'no_signal' && <SharingNotice />}
      {chosen && (
        <>
          <StopsCard
            {...manifest}
            progress={progress}
            chosen={chosen}
            onChoose={choose}
          />
          <PassengerLists {...manifest} chosen={chosen} />
        </>
      )}
      {isRunning && <FindRiderButton trip={trip} />}
      <UnsentNotice />
      <RefusedActions />
      {endButton}
    </>
  );
}

interface HeadcountCardProps {
  trip: Trip;
  passengers: Passenger[];
}

function HeadcountCard({ trip, passengers }: HeadcountCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = trip;
  const facts = dotJoin(
    format.dayOf(trip.departAt),
    trip.routeName,
    format.direction(trip.direction),
    plateText(trip.plate)
  );
  const total = passengers.length;
  const checkedIn = countCheckedIn(passengers);
  const hasRun = status === 'started' || status === 'completed';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading">
          {hasRun ? checkedIn : total}{' '}
          <Text colour="muted">
            {t(`driver.trip.headcount.${hasRun ? status : 'scheduled'}`, {
              total,
            })}
          </Text>
        </Text>
        {trip.cutShort ? (
          <Pill label={t('driver.end.cutShort')} tone="warning" />
        ) : (
          <LiveStatusPill status={status} />
        )}
      </View>
      {hasRun && (
        <ProgressBar
          share={checkedIn / total}
          label={t('driver.trip.boardedShare')}
        />
      )}
      <Text variant="secondary">{facts}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { ...wrappingRow, justifyContent: 'space-between', gap: space.sm },
});
