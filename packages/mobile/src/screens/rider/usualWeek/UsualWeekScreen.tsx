// Lists the usual week for the rider to untick, and books the rest.

import { divertStops } from '@shiftline/shared/rules/closedStops';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  SeatOutcome,
  UsualTrip,
} from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListCard, ListSection } from '../../../components/ListCard';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { combineQueries, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { stopWithId } from '../../../helpers/stopChoice';
import { useBookSeats, useUsualWeek } from '../../../hooks/queries/bookings';
import { useMyRoutes } from '../../../hooks/queries/routes';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { SeatRow, type ListedSeat } from '../SeatRow';

export function UsualWeekScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const usual = useUsualWeek();
  const query = combineQueries({ usual, routes: useMyRoutes() });
  const bookSeats = useBookSeats();
  const [unticked, setUnticked] = useState<string[]>([]);
  // Booked trips drop out of the query, but the results still list them.
  const [sent, setSent] = useState<UsualTrip[]>([]);

  const isSent = bookSeats.isPending || bookSeats.isSuccess;
  const listed = isSent ? sent : (usual.data ?? []);
  const ticked = listed.filter(
    ({ trip }) => trip.seatsLeft > 0 && !unticked.includes(trip.id)
  );
  const count = ticked.length;

  const toggle = (id: string) =>
    setUnticked(ids =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]
    );

  function submit() {
    setSent(listed);
    bookSeats.mutate(
      ticked.map(({ trip, ...stops }) => ({ tripId: trip.id, ...stops })),
      {
        onSuccess(results) {
          if (results.every(({ booking }) => booking))
            closeScreen(t('booking.usual.booked', { count }));
        },
      }
    );
  }

  if (bookSeats.data?.some(({ refusal }) => refusal) && query.data)
    return (
      <BookingResults
        proposals={sent}
        outcomes={bookSeats.data}
        routes={query.data.routes}
      />
    );

  const footer = (
    <>
      <ErrorNotice error={bookSeats.error} />
      <Button
        label={
          count ? t('booking.detail.bookTrips', { count }) : t('booking.book')
        }
        disabledReason={count ? undefined : t('booking.usual.noneTicked')}
        busy={bookSeats.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      back
      title={t('booking.usual.title')}
      footer={listed.length > 0 && footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ routes }) =>
          listed.length === 0 ? (
            <EmptyState
              icon={CalendarCheck}
              title={t('booking.usual.empty.title')}
              message={t('booking.usual.empty.message')}
            />
          ) : (
            <>
              <Text colour="muted">{t('booking.usual.intro')}</Text>
              <ListCard>
                {listed.map(proposal => (
                  <ProposalRow
                    key={proposal.trip.id}
                    proposal={proposal}
                    routes={routes}
                    ticked={ticked.includes(proposal)}
                    locked={isSent}
                    onToggle={() => toggle(proposal.trip.id)}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

interface ProposalRowProps {
  proposal: UsualTrip;
  routes: Route[];
  ticked: boolean;
  locked: boolean;
  onToggle: () => void;
}

function ProposalRow({
  proposal,
  routes,
  ticked,
  locked,
  onToggle,
}: ProposalRowProps) {
  const { t } = useTranslation();
  const isFull = proposal.trip.seatsLeft === 0;
  const emptyMark = isFull ? Ban : Circle;
  return (
    <SeatRow
      seat={proposedSeat(proposal, routes)}
      accessible
      role="checkbox"
      aria-checked={ticked}
      aria-disabled={locked || isFull}
      leading={
        <Icon
          size={24}
          icon={ticked ? CircleCheck : emptyMark}
          colour={ticked ? 'accent' : 'muted'}
        />
      }
      trailing={isFull && <Pill label={t('booking.obstacle.full')} />}
      onPress={locked || isFull ? undefined : onToggle}
    />
  );
}

interface BookingResultsProps {
  proposals: UsualTrip[];
  outcomes: SeatOutcome[];
  routes: Route[];
}

/** Lists the refused trips with their reasons, then the booked ones. */
function BookingResults({ proposals, outcomes, routes }: BookingResultsProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const booked = outcomes.flatMap(({ booking }) => booking ?? []);
  const refused = proposals.flatMap(proposal => {
    const outcome = outcomes.find(({ tripId }) => tripId === proposal.trip.id);
    return outcome?.refusal
      ? { proposal, reason: outcome.refusal.message }
      : [];
  });

  return (
    <Screen
      back
      title={t('booking.usual.title')}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <Notice
        tone="warning"
        announced
        message={t('booking.usual.someFailed', {
          booked: booked.length,
          total: outcomes.length,
        })}
      />
      <ListSection title={t('booking.usual.notBooked')}>
        {refused.map(({ proposal, reason }) => (
          <SeatRow
            key={proposal.trip.id}
            seat={proposedSeat(proposal, routes)}
            accessible
            leading={<Icon size={24} icon={CircleX} colour="bad" />}
            note={null}
            subtitle={
              <Text variant="secondary" colour="bad">
                {reason}
              </Text>
            }
          />
        ))}
      </ListSection>
      <ListSection title={t('common.bookingStatus.booked')}>
        {booked.map(booking => (
          <SeatRow
            key={booking.id}
            seat={booking}
            accessible
            leading={<Icon size={24} icon={CircleCheck} colour="good" />}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

/** The stops and times that a proposed trip would have once booked. */
function proposedSeat(
  { trip, stopId, dropOffStopId }: UsualTrip,
  routes: Route[]
): ListedSeat {
  const stops = routes.find(({ id }) => id === trip.routeId)?.stops ?? [];
  const { pickup, dropOff } = divertStops({ stops }, trip, {
    pickup: stopWithId(routes, stopId),
    dropOff: stopWithId(routes, dropOffStopId),
  });
  const destination = dropOff ?? stops.at(-1);
  return {
    direction: trip.direction,
    pickupAt: pickup
      ? timeAtStop(trip.departAt, pickup).toISOString()
      : trip.departAt,
    stopName: pickup?.name ?? trip.routeName,
    meetingPoint: pickup?.meetingPoint ?? null,
    destinationName: destination?.name ?? trip.routeName,
  };
}
