// Timetables and closures.

import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import {
  listClosures,
  addClosure,
  previewClosure,
  removeClosure,
} from '../../services/timetables/closures';
import { listTimetables } from '../../services/timetables/readTimetables';
import {
  addTimetable,
  editTimetable,
  previewTimetable,
  removeTimetable,
} from '../../services/timetables/editTimetables';
import { handle } from '../handle';

export const timetableRoutes = [
  handle(timetablesApi.list, ({ ctx, caller, query }) =>
    listTimetables(ctx, caller, query)
  ),
  handle(timetablesApi.create, ({ ctx, caller, body }) =>
    addTimetable(ctx, caller, body)
  ),
  handle(timetablesApi.update, ({ ctx, caller, params, body }) =>
    editTimetable(ctx, caller, params.id, body)
  ),
  handle(timetablesApi.remove, ({ ctx, caller, params }) =>
    removeTimetable(ctx, caller, params.id)
  ),
  handle(timetablesApi.preview, ({ ctx, caller, body }) =>
    previewTimetable(ctx, caller, body)
  ),

  handle(closuresApi.list, ({ ctx, caller, query }) =>
    listClosures(ctx, caller, query)
  ),
  handle(closuresApi.create, ({ ctx, caller, body }) =>
    addClosure(ctx, caller, body)
  ),
  handle(closuresApi.remove, ({ ctx, caller, params }) =>
    removeClosure(ctx, caller, params.id)
  ),
  handle(closuresApi.preview, ({ ctx, caller, body }) =>
    previewClosure(ctx, caller, body)
  ),
];
