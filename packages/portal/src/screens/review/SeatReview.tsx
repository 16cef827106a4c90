// The dates that a change touches, the seats kept, moved and lost, and who is told.

import { Paper, SimpleGrid, Text } from '@mantine/core';
import type { Review } from '@shiftline/shared/contracts/admin/review';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { listNames, nameDates } from '@shiftline/shared/rules/names';
import type { ReactNode } from 'react';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';

const OUTCOMES = [
  ['kept', 'Seats kept', 'Same stop and time', 'good'],
  ['moved', 'Seats moved', 'New stop or time', 'warning'],
  ['lost', 'Seats lost', 'Cancelled', 'bad'],
] as const;

const MAX_NAMED = 12;

function SeatTotals({ seats }: Pick<Review, 'seats'>) {
  return (
    <SimpleGrid cols={3} spacing="xs">
      {OUTCOMES.map(([outcome, label, meaning, tone]) => {
        const some = seats[outcome] > 0;
        return (
          <Paper
            key={outcome}
            role="group"
            aria-label={label}
            radius="md"
            p="sm"
            bg={`var(--mantine-color-${some ? tone : 'neutral'}-light)`}
          >
            <Text size="xs" fw={600}>
              {label}
            </Text>
            <Text fz={24} fw={700} lh={1.25} c={some ? tone : 'dimmed'}>
              {formatNumber(seats[outcome])}
            </Text>
            <Text size="xs">{meaning}</Text>
          </Paper>
        );
      })}
    </SimpleGrid>
  );
}

interface SeatReviewProps {
  review: Review;
  /** What happens to trips or stops. It stands between the dates and the seats. */
  children?: ReactNode;
}

export function SeatReview({ review, children }: SeatReviewProps) {
  const { dates, seats, movedByRoster, losing, riders } = review;
  const booked = seats.kept + seats.moved + seats.lost > 0;
  return (
    <>
      {dates && <Text fw={600}>Trips of {nameDates(dates)}</Text>}
      {children}
      {booked && <SeatTotals seats={seats} />}
      {movedByRoster > 0 && (
        <Text size="sm">
          The roster books <b>{countOf(movedByRoster, 'seat')}</b> on another
          bus of the same shift.
        </Text>
      )}
      {losing.length > 0 && (
        <Text size="sm">
          <b>Losing a seat:</b> {listNames(losing, MAX_NAMED)}.
        </Text>
      )}
      <Text size="sm">
        {riders.people > 0 && (
          <>
            <b>{countOf(riders.people, 'rider')}</b> will be told.
          </>
        )}
        {riders.people === 0 &&
          (booked
            ? 'No rider needs to be told.'
            : 'No rider’s seat is touched.')}
      </Text>
      <NoMailboxWarning reach={riders} />
    </>
  );
}
