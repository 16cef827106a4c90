// A rider's absences, and their page in the portal.

import {
  absencesApi,
  adminAbsencesApi,
} from '@shiftline/shared/contracts/absences';
import { ridersApi } from '@shiftline/shared/contracts/admin/riders';
import { bookDays } from '../services/bookings/bookDays';
import { listAbsences } from '../services/bookings/readAbsences';
import {
  addAbsence,
  addOwnAbsence,
  endAbsence,
  listAbsencesOf,
} from '../services/people/absences';
import { readRiderRecord } from '../services/people/riderRecord';
import { forward, forwardList } from './forward';

export const riderRoutes = [
  forwardList(absencesApi.list, listAbsences),
  forward(absencesApi.create, addOwnAbsence),
  forward(absencesApi.end, endAbsence),
  forwardList(adminAbsencesApi.list, listAbsencesOf),
  forward(adminAbsencesApi.create, addAbsence),
  forward(adminAbsencesApi.end, endAbsence),
  forward(ridersApi.record, readRiderRecord),
  forward(ridersApi.bookDays, bookDays),
];
