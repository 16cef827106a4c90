// A driver's home: today's trips, any that still runs, and tomorrow's.

import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useDriverRun } from '../../context/DriverRunContext';
import { useToday } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { InboxBell } from '../account/InboxBell';
import { DayPlan } from './today/DayPlan';

export function DriverTodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { trips } = useDriverRun();

  return (
    <Screen
      title={t('common.today')}
      eyebrow={format.longDay(today)}
      action={<InboxBell />}
      onRefresh={trips.refetch}
      updatedAt={trips.dataUpdatedAt}
    >
      <Loaded query={trips}>{list => <DayPlan trips={list} />}</Loaded>
    </Screen>
  );
}
