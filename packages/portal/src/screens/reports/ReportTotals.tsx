// The headline figures of a range.

import {
  PUNCTUAL_WITHIN_MIN,
  type Figures,
} from '@shiftline/shared/contracts/admin/reports';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import {
  noShowRate,
  punctualRate,
  seatUse,
} from '@shiftline/shared/rules/figures';
import { FigureCards } from '../../components/FigureCards';
import { formatPercent } from './formatPercent';

export function ReportTotals({ totals }: { totals: Figures }) {
  const { trips, attended, booked, seats, noShows, timedTrips, punctualTrips } =
    totals;
  return (
    <FigureCards
      figures={[
        {
          label: 'Rides taken',
          value: attended,
          hint: `On ${countOf(trips, 'trip')}`,
        },
        {
          label: 'Seat use',
          value: formatPercent(seatUse(totals)),
          hint: `${formatNumber(booked)} of ${formatNumber(seats)} booked`,
        },
        {
          label: 'No-show rate',
          value: formatPercent(noShowRate(totals), 1),
          hint: countOf(noShows, 'no-show'),
        },
        {
          label: 'Punctuality',
          value: formatPercent(punctualRate(totals)),
          hint:
            timedTrips > 0
              ? `${formatNumber(punctualTrips)} of ${formatNumber(timedTrips)} within ${PUNCTUAL_WITHIN_MIN} min`
              : 'No arrivals recorded',
        },
      ]}
    />
  );
}
