// The knock-on effects of each fact. They run from top to bottom before the
// commit, each once over all that the transaction recorded. A handler may
// record facts that stand further down, or more of its own kind for another round.

import { divertSeats, moveSeatsToNewStops } from './bookings/retimeTrips';
import { inStepsIfMany } from './bulk/bulkJobs';
import type { FactHandlers } from './context';
import { copyRouteNames } from './network/editRoute';
import { archiveOrDeleteRoutes } from './network/manageRoutes';
import {
  publishPlacedSeats,
  publishReleasedSeats,
  publishToAdmins,
  publishToPeopleTold,
  publishTrips,
} from './notifications/tripEvents';
import { notifyEachPersonOnce } from './notifications/tripNotices';
import {
  newsOfAddedTrips,
  newsOfCancelledTrips,
  newsOfChangedSeats,
  newsOfChangedStops,
  newsOfChangedTrips,
  newsOfPlacedSeats,
  newsOfReleasedSeats,
} from './notifications/whoIsTold';
import {
  checkHomeStops,
  moveHomeStops,
  moveRidersToPair,
} from './people/followRoutes';
import {
  closeBreakdownsOfStartedTrips,
  closeProblemsOfChangedTrips,
  closeProblemsOfTrips,
} from './problems/tripProblems';
import {
  closeRequestsOfSeats,
  moveRequestStops,
  reopenRequestsOfSeats,
} from './requests/followChanges';
import {
  keepShiftHours,
  replanChangedTrips,
  replanExtraTrips,
  replanRiders,
  replanRoutes,
  replanShifts,
  replanTrips,
} from './roster/followChanges';
import { refuseSplitNights } from './shifts/shifts';
import { applyAllTimetables } from './timetables/applyCalendar';
import { recloseShifts, refuseClosedShifts } from './timetables/closures';
import { forgetChangedRoads, placeBusesAgain } from './tracking/routeModels';
import { awaitTakeOver } from './tracking/sharing';
import { endWaitsOfSeated, fillFreeSeats } from './waitlist/fillSeats';
import { endWaitsOfRiders, moveWaitStops } from './waitlist/followChanges';
import { notifyOfNoSeat, offerAddedBuses } from './waitlist/waitNotices';

export const factHandlers: FactHandlers = {
  calendarChanged: [refuseSplitNights, applyAllTimetables],
  stopsChanged: [
    moveHomeStops,
    moveRequestStops,
    moveSeatsToNewStops,
    moveWaitStops,
    forgetChangedRoads,
  ],
  stopClosuresChanged: [divertSeats],
  routesRemoved: [moveRidersToPair, archiveOrDeleteRoutes],
  routesChanged: [checkHomeStops, copyRouteNames, replanRoutes],
  shiftsRetimed: [recloseShifts, replanShifts],
  shiftsRemoved: [refuseClosedShifts, keepShiftHours],
  ridersChanged: [endWaitsOfRiders, replanRiders],

  waitsAffected: [endWaitsOfSeated, fillFreeSeats],
  seatsReleased: [
    reopenRequestsOfSeats,
    newsOfReleasedSeats,
    publishReleasedSeats,
  ],
  seatsPlaced: [closeRequestsOfSeats, newsOfPlacedSeats, publishPlacedSeats],
  seatsChanged: [newsOfChangedSeats],
  extraTripsChanged: [replanExtraTrips],

  tripsAdded: [replanTrips, offerAddedBuses, newsOfAddedTrips, publishToAdmins],
  tripsStarted: [closeBreakdownsOfStartedTrips],
  tripsCutShort: [replanTrips],
  tripsCancelled: [
    replanTrips,
    closeProblemsOfTrips,
    newsOfCancelledTrips,
    publishToAdmins,
  ],
  tripsChanged: [
    replanChangedTrips,
    awaitTakeOver,
    closeProblemsOfChangedTrips,
    newsOfChangedTrips,
  ],
  tripStopsChanged: [placeBusesAgain, newsOfChangedStops],
  tripsTouched: [publishTrips],

  tripNews: [
    inStepsIfMany(notifyOfNoSeat, notifyEachPersonOnce, publishToPeopleTold),
  ],
};
