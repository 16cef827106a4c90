// The four figures at the top of Today.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { FigureCards } from '../../components/FigureCards';
import { useApiQuery } from '../../hooks/useApi';
import type { BoardRow } from './boardRows';

export function TodayFigures({ rows }: { rows: BoardRow[] }) {
  const { data: requests } = useApiQuery(adminRequestsApi.counts, undefined);
  const running = rows.filter(({ trip }) => trip.status === 'started');
  const late = running.filter(({ condition }) => condition.kind === 'late');
  const total = (field: 'onBoard' | 'seatsTaken') =>
    formatNumber(running.reduce((sum, { trip }) => sum + trip[field], 0));

  return (
    <FigureCards
      figures={[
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
