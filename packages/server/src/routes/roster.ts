// Shifts and the roster, for riders and for admins.

import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { adminShiftsApi, shiftsApi } from '@shiftline/shared/contracts/shifts';
import { saveRosterChoice, setRosterDay } from '../services/roster/editRoster';
import { readOwnRoster } from '../services/roster/readRoster';
import { listRoster, summariseRoster } from '../services/roster/rosterWeek';
import {
  addShift,
  editShift,
  listShifts,
  readShifts,
  removeShift,
} from '../services/shifts/shifts';
import { forward, forwardList } from './forward';

export const rosterRoutes = [
  forwardList(shiftsApi.list, readShifts),
  forward(adminShiftsApi.list, listShifts),
  forward(adminShiftsApi.create, addShift),
  forward(adminShiftsApi.update, editShift),
  forward(adminShiftsApi.remove, removeShift),

  forward(ownRosterApi.get, readOwnRoster),
  forward(ownRosterApi.update, saveRosterChoice),

  forward(rosterApi.list, listRoster),
  forward(rosterApi.summary, summariseRoster),
  forward(rosterApi.setDay, setRosterDay),
];
