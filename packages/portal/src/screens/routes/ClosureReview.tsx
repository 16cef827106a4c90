// What closing a stop, or opening it again, does to seats and buses.

import { List, Text } from '@mantine/core';
import type {
  ClosedSide,
  StopClosureReview,
} from '@shiftline/shared/contracts/admin/stopClosures';
import { nameRoute } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';
import { SeatReview } from '../review/SeatReview';

interface ClosureReviewProps {
  review: StopClosureReview;
  /** What happens in one direction. */
  describe: (side: ClosedSide) => string;
}

export function ClosureReview({ review, describe }: ClosureReviewProps) {
  const { stops, busesUnchanged, dates } = review;
  return (
    <>
      <SeatReview review={{ ...review, dates: null }}>
        <List spacing={6}>
          {stops.map(side => (
            <List.Item key={side.stopId}>
              <b>{nameRoute({ ...side, name: side.routeName })}:</b>{' '}
              {describe(side)}.
            </List.Item>
          ))}
        </List>
      </SeatReview>
      {dates && <Text size="sm">The drivers of these trips will be told.</Text>}
      {busesUnchanged > 0 && (
        <Banner tone="warning">
          {busesUnchanged === 1
            ? 'A bus that is already on the road keeps the stops it has.'
            : `${busesUnchanged} buses that are already on the road keep the stops they have.`}
        </Banner>
      )}
    </>
  );
}
