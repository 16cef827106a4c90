// What became of a booking. Only a no-show that counts is red.

import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { countsAgainstRider } from '@shiftline/shared/rules/noShows';
import { isTripOver } from '@shiftline/shared/rules/trips';
import { Pill } from '../../../components/Pill';
import { useClockValue } from '../../../hooks/useClock';

export function OutcomePill({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { status, tripStatus, finishAt } = booking;
  const isOver = useClockValue(now =>
    isTripOver({ status: tripStatus, finishAt }, now)
  );
  if (status === 'booked' && isOver)
    return <Pill tone="warning" label={t('history.neverRan')} />;

  const usualTone = status === 'attended' ? 'good' : 'neutral';
  return (
    <Pill
      tone={countsAgainstRider(booking) ? 'bad' : usualTone}
      label={t(`common.bookingStatus.${status}`)}
    />
  );
}
