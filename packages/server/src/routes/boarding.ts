// Running a trip: start, passengers, the QR code, check-in and end.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { letOn, setAttendance } from '../services/boarding/attendance';
import { checkIn } from '../services/boarding/checkIn';
import { listPassengers } from '../services/boarding/passengers';
import { issueCode } from '../services/boarding/qrCodes';
import { endTrip } from '../services/boarding/endTrip';
import { startTrip } from '../services/boarding/startTrip';
import {
  declineWalkOn,
  findRiders,
  listWalkOns,
} from '../services/boarding/walkOns';
import { forward, forwardList } from './forward';
import { asList, handle } from './handle';

export const boardingRoutes = [
  forward(boardingApi.start, startTrip),
  forward(boardingApi.end, endTrip),
  forwardList(boardingApi.passengers, listPassengers),
  handle(boardingApi.setAttendance, ({ ctx, caller, params, body }) =>
    setAttendance(ctx, caller, {
      tripId: params.id,
      bookingId: params.bookingId,
      ...body,
    })
  ),
  handle(boardingApi.letOn, ({ ctx, caller, params, body }) =>
    letOn(ctx, caller, params.id, body.riderId)
  ),
  forwardList(boardingApi.walkOns, listWalkOns),
  handle(boardingApi.declineWalkOn, ({ ctx, caller, params }) =>
    declineWalkOn(ctx, caller, params.id, params.riderId)
  ),
  handle(boardingApi.findRiders, ({ ctx, caller, params, query }) =>
    asList(findRiders(ctx, caller, params.id, query.name))
  ),
  forward(boardingApi.qr, issueCode),
  forward(boardingApi.checkIn, checkIn, { checksSignIn: true }),
];
