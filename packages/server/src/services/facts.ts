// What a change can record on its transaction. factHandlers.ts lists what
// follows from each.

import type { AwayDates } from '@shiftline/shared/contracts/absences';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { CancelCause } from '@shiftline/shared/contracts/bookings';
import type {
  StopEdits,
  TripChange,
} from '@shiftline/shared/contracts/notices';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import type { StopPlan } from './network/planStops';

interface Seat {
  bookingId: string;
  riderId: string;
  tripId: string;
}

export type EndedWait = Pick<Wait, 'tripId' | 'routeName' | 'direction'> & {
  riderId: string;
  pickupAt: Date | string;
  /** Their seat on another bus. */
  heldId: string | null;
  tripRuns: boolean;
};

export type DrivenTrip = Pick<AdminTrip, 'id' | 'driverId'>;

export interface Facts {
  /** The timezone, or the end of the night shift. */
  calendarChanged: { formerNightEnd: string };
  /** Its name, pair or stops. */
  routesChanged: { routeId: string };
  /** One that is `used` is archived, and any other deleted. */
  routesRemoved: { route: Route; used: boolean };
  /** `route` still has the old stops. */
  stopsChanged: { route: Route; plan: StopPlan };
  stopClosuresChanged: { routeIds: string[] };
  shiftsRetimed: Shift;
  shiftsRemoved: Shift;
  /** Their route or home stop, whether they ride, or a rostered seat lost by mistake. */
  ridersChanged: { id: string };

  /**
   * A locked trip that people wait for may have room, or someone who waits for
   * any trip has a new seat on this one. Where nobody waits it isn't recorded.
   */
  waitsAffected: { tripId: string; newSeat?: Seat };

  seatsPlaced: Seat & {
    notifyRider: boolean;
    /** The rider made the change, so their phone knows of it. */
    byRider: boolean;
    /** False when only its stops changed. */
    isNewTrip: boolean;
    /** The rider has asked for an extra trip, and has no seat for it yet. */
    hasOpenRequest: boolean;
    /** Of the trip, and of the one that the seat moved from. */
    driverIds: string[];
  };
  seatsReleased: Seat & { cause: CancelCause };
  seatsChanged: Seat & { changes: TripChange[] };
  /** One that is approved, or was until now. */
  extraTripsChanged: { riderId: string; date: string };

  tripsAdded: DrivenTrip & { notifyDriver: boolean };
  tripsCancelled: DrivenTrip & Pick<AdminTrip, 'problem'>;
  tripsCutShort: { id: string };
  /** Or taken over. It holds the trip as it was before. */
  tripsStarted: Pick<AdminTrip, 'id' | 'status' | 'problem'> & {
    awaitsTakeOver: boolean;
  };
  /** Its time, shift date, driver or bus. */
  tripsChanged: { before: AdminTrip; after: AdminTrip };
  /** The stops that it serves. It is locked. */
  tripStopsChanged: DrivenTrip &
    Pick<AdminTrip, 'status'> & { edits: StopEdits };
  /** Anything else that screens show of it. */
  tripsTouched: { id: string };

  /** Something that a rider, or without a booking a driver, has to hear. */
  tripNews: {
    userId: string;
    tripId: string;
    bookingId: string | null;
    /** The trip before it was changed. */
    before?: AdminTrip;
  } & (
    | { kind: 'trip_assigned'; releasedPickupAt?: Date; waited?: true }
    | { kind: 'trip_cancelled'; tripRuns: boolean; away?: AwayDates }
    | { kind: 'trip_changed'; changes: TripChange[]; stops?: StopEdits }
    | { kind: 'wait_ended'; wait: EndedWait }
  );
}
