// The portal's first page: the buses on the road, and what needs attention.

import { Button } from '@mantine/core';
import { todayApi, type Today } from '@shiftline/shared/contracts/admin/today';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { formatInZone } from '@shiftline/shared/rules/time';
import { Bus, Megaphone } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatCards } from '../../components/StatCards';
import { formatTimezone } from '../../helpers/format';
import { tripPath } from '../../helpers/paths';
import { useApiQuery } from '../../hooks/queries/api';
import { LIVE_POLL, useLiveProgress } from '../../hooks/queries/live';
import { useRequestCounts } from '../../hooks/queries/requests';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { SetupChecklist, useSetupProgress } from '../setup/SetupChecklist';
import { AddTripDialog } from '../trips/AddTripDialog';
import { WaitsPanel } from '../waitlist/WaitsPanel';
import { AttentionList } from './AttentionList';
import { boardRows, type BoardRow } from './boardRows';
import { FleetMap } from './FleetMap';
import { StuckMailBanner } from './StuckMailBanner';
import classes from './TodayScreen.module.css';
import { TripBoard } from './TripBoard';

function TodayStats({ rows }: { rows: BoardRow[] }) {
  const { data: requests } = useRequestCounts();
  const running = rows.filter(({ trip }) => trip.status === 'started');
  const late = running.filter(
    ({ condition }) => condition.kind === 'late' || condition.kind === 'delayed'
  );
  const total = (field: 'onBoard' | 'seatsTaken') =>
    formatNumber(running.reduce((sum, { trip }) => sum + trip[field], 0));

  return (
    <StatCards
      stats={[
        { label: 'Buses running', value: running.length },
        {
          label: 'On board',
          value:
            running.length > 0
              ? `${total('onBoard')} of ${total('seatsTaken')}`
              : 0,
        },
        {
          label: 'Running late',
          value: late.length,
          tone: late.length > 0 ? 'warning' : undefined,
        },
        { label: 'Requests to schedule', value: requests?.toSchedule ?? '–' },
      ]}
    />
  );
}

const CLOCK_STEP_MS = 5000;

function TodayContent({ today, now }: { today: Today; now: number }) {
  const navigate = useNavigate();
  const { today: date } = useOrgTime();
  const rows = boardRows(today.trips, useLiveProgress(today.progress), now);
  const isBeingSetUp = useSetupProgress() !== null && today.tripsToday === 0;
  return (
    <>
      {!isBeingSetUp && <TodayStats rows={rows} />}
      <AttentionList rows={rows} today={today} />
      {today.stuckMail && <StuckMailBanner mail={today.stuckMail} />}
      {rows.length > 0 ? (
        <div className={classes.columns}>
          <TripBoard rows={rows} tripsToday={today.tripsToday} />
          <FleetMap
            rows={rows}
            lines={today.lines}
            onPressBus={id => navigate(tripPath(id))}
          />
        </div>
      ) : (
        !isBeingSetUp && (
          <PagePanel>
            <EmptyState
              icon={Bus}
              title={
                today.tripsToday > 0 ? 'No more trips today' : 'No trips today'
              }
              action={{ label: 'See coming trips', to: '/trips?view=coming' }}
            >
              Trips appear here on the day, and on a live map once their drivers
              start them.
            </EmptyState>
          </PagePanel>
        )
      )}
      <WaitsPanel title="Waiting lists" filter={{ from: date }} />
    </>
  );
}

export function TodayScreen() {
  const { timezone } = useOrgTime();
  const now = useNow(CLOCK_STEP_MS);
  const query = useApiQuery(todayApi.get, undefined, LIVE_POLL);
  const [dialog, setDialog] = useState<'announce' | 'add'>();
  const close = () => setDialog(undefined);

  return (
    <>
      <PageHeader
        title="Today"
        subtitle={`${formatInZone(now, timezone, 'dddd D MMMM · HH:mm')} · ${formatTimezone(timezone)}`}
      >
        <Button
          variant="light"
          leftSection={<Megaphone size={16} />}
          onClick={() => setDialog('announce')}
        >
          Announce
        </Button>
        <AddButton onClick={() => setDialog('add')}>Add trip</AddButton>
      </PageHeader>
      <SetupChecklist />
      <QueryView query={query} fillsPage>
        {today => <TodayContent today={today} now={now} />}
      </QueryView>
      {dialog === 'announce' && (
        <AnnounceDialog trips={query.data?.trips ?? []} onClose={close} />
      )}
      {dialog === 'add' && <AddTripDialog onClose={close} />}
    </>
  );
}
