// Lists the usual week for the rider to untick, and books the rest.

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UsualTrip } from '@shiftline/shared/contracts/bookings';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { allLoaded } from '../../helpers/allLoaded';
import { errorText } from '../../helpers/errorText';
import { useFinish } from '../../hooks/useFinish';
import { useMyRoutes } from '../../hooks/useRoutes';
import { useTakeSeats, useUsualWeek } from '../../hooks/useSeats';
import { OutcomeReport } from './usualWeek/OutcomeReport';
import { ProposalRow } from './usualWeek/ProposalRow';

export function UsualWeekScreen() {
  const { t } = useTranslation();
  const finish = useFinish();
  const usual = useUsualWeek();
  const query = allLoaded({ usual, routes: useMyRoutes() });
  const take = useTakeSeats();
  const [unticked, setUnticked] = useState<string[]>([]);
  // Booked trips leave the proposal, but the report still lists them.
  const [sent, setSent] = useState<UsualTrip[]>([]);

  const isSent = take.isPending || take.isSuccess;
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
    take.mutate(
      ticked.map(({ trip, ...stops }) => ({ tripId: trip.id, ...stops })),
      {
        onSuccess(results) {
          if (results.every(({ booking }) => booking))
            finish(t('booking.usual.booked', { count }));
        },
      }
    );
  }

  if (take.data?.some(({ refusal }) => refusal) && query.data)
    return (
      <OutcomeReport
        proposals={sent}
        outcomes={take.data}
        routes={query.data.routes}
      />
    );

  const footer = (
    <>
      {take.error && <Notice tone="bad" message={errorText(take.error)} />}
      <Button
        label={
          count ? t('booking.detail.bookTrips', { count }) : t('booking.book')
        }
        disabledReason={count ? undefined : t('booking.usual.noneTicked')}
        busy={take.isPending}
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
      <Loaded query={query}>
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
      </Loaded>
    </Screen>
  );
}
