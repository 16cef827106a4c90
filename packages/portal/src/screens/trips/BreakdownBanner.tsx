// A bus that can't go on, with the two ways to deal with it.

import { Button, Group } from '@mantine/core';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { useProblems } from '../../hooks/queries/problems';
import type { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { EditTripDialog } from './EditTripDialog';
import { EndTripDialog } from './EndTripDialog';

export const describeWaiting = ({ seatsTaken, onBoard }: AdminTrip) =>
  seatsTaken === onBoard
    ? 'Nobody is waiting for it.'
    : `${countOf(seatsTaken - onBoard, 'rider is', 'riders are')} waiting.`;

interface BreakdownBannerProps {
  trip: AdminTrip;
  progress: TripProgress | undefined;
  /** The page's, since saving takes this banner away. */
  dialog: ReturnType<typeof useDialog>;
}

export function BreakdownBanner({
  trip,
  progress,
  dialog,
}: BreakdownBannerProps) {
  const { time } = useOrgTime();
  const { shortName } = useTripNames();
  const { id: tripId, onBoard } = trip;
  const { data } = useProblems({ tripId, kind: 'broken_down', status: 'open' });
  const report = data?.items[0];
  const hasRelief = progress?.relief === 'awaited';

  return (
    <Banner
      tone="bad"
      control={
        <Group gap={4} justify="flex-end">
          {trip.status === 'started' && (
            <Button
              size="xs"
              variant="subtle"
              color="bad"
              onClick={() => dialog.open(EndTripDialog, { trip })}
            >
              Cut short
            </Button>
          )}
          {!hasRelief && (
            <Button
              size="xs"
              color="bad"
              onClick={() => dialog.open(EditTripDialog, { tripId })}
            >
              Send a relief bus
            </Button>
          )}
        </Group>
      }
    >
      <b>{shortName(trip)} has broken down.</b>{' '}
      {report &&
        `${report.reporterName} reported it at ${time(report.reportedAt)}. `}
      {report?.note && `“${report.note}” `}
      {describeWaiting(trip)}
      {onBoard > 0 && ` ${countOf(onBoard, 'is', 'are')} on board.`}
      {hasRelief && (
        <b>
          {' '}
          {trip.driverName} has yet to take over, in {trip.plate}.
        </b>
      )}
    </Banner>
  );
}
