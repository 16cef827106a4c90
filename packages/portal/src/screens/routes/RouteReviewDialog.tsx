// Confirms a route edit that changes times, seats or what riders can book.

import { List, Text } from '@mantine/core';
import type { MeasuredTimes } from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { ReviewDialog } from '../review/ReviewDialog';
import { SeatReview } from '../review/SeatReview';
import { isRetimed, type StopDraft } from './routeDraft';
import type { PendingSave } from './useRouteForm';

const TRIPS = { to_work: 'trips to work', to_home: 'trips home' };

interface RouteReviewDialogProps {
  pending: PendingSave;
  stops: StopDraft[];
  departures: MeasuredTimes['departures'] | undefined;
}

export function RouteReviewDialog({
  pending: { review, refetch, confirm, cancel },
  stops,
  departures = [],
}: RouteReviewDialogProps) {
  const { people, withoutReturn } = review;
  const durationMin = Number(stops.at(-1)?.offsetMin);
  const retimed = stops.filter(isRetimed);
  const effects = (
    <>
      <SeatReview review={review}>
        {retimed.length > 0 && (
          <List spacing={2}>
            {retimed.map(({ key, name, offsetMin, saved }) => (
              <List.Item key={key}>
                {name}: <b>+{offsetMin} min</b>, was +{saved?.offsetMin}
              </List.Item>
            ))}
          </List>
        )}
      </SeatReview>
      {review.dates && (
        <Text size="sm" c="dimmed">
          Drivers hear of changed stops too. Trips that are over stay as they
          were.
        </Text>
      )}
    </>
  );
  return (
    <ReviewDialog
      title={
        people > 0
          ? `This changes trips for ${countOf(people, 'rider')}`
          : 'Save this route?'
      }
      confirmLabel={people > 0 ? 'Save and tell them' : 'Save'}
      cancelLabel="Keep editing"
      danger={withoutReturn.length > 0}
      preview={{ data: review, error: null, refetch }}
      show={() => effects}
      onConfirm={confirm}
      onClose={cancel}
    >
      {withoutReturn.map(({ routeName, direction, riders }) => (
        <Banner key={direction} tone="warning">
          <b>
            {countOf(riders, 'rider')} of {routeName} will no longer be able to
            book {TRIPS[direction]}.
          </b>{' '}
          They keep the seats that they booked themselves.
        </Banner>
      ))}
      {departures.map(
        ({ departTime, shift }) =>
          shift &&
          durationMin > shift.startsAfterMin && (
            <Banner key={departTime} tone="warning">
              <b>
                The {departTime} would be due{' '}
                {durationMin - shift.startsAfterMin} min after {shift.name}{' '}
                starts.
              </b>{' '}
              The roster books no more seats on it until it leaves earlier.
            </Banner>
          )
      )}
    </ReviewDialog>
  );
}
