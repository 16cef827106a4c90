// Timetables, covers and closures.

import { coversApi } from '@shiftline/shared/contracts/admin/covers';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import {
  addClosure,
  listClosures,
  previewClosure,
  removeClosure,
} from '../../services/timetables/closures';
import { readCoverOptions } from '../../services/timetables/coverOptions';
import { addCover, previewCover } from '../../services/timetables/covers';
import {
  addTimetable,
  addTimetables,
  editTimetable,
  previewTimetable,
  removeTimetable,
} from '../../services/timetables/editTimetables';
import { listLines } from '../../services/timetables/listLines';
import { listTimetables } from '../../services/timetables/readTimetables';
import { forward, forwardList } from '../forward';

export const timetableRoutes = [
  forward(timetablesApi.list, listTimetables),
  forward(timetablesApi.create, addTimetable),
  forward(timetablesApi.createMany, addTimetables),
  forwardList(timetablesApi.lines, listLines),
  forward(timetablesApi.update, editTimetable),
  forward(timetablesApi.remove, removeTimetable),
  forward(timetablesApi.preview, previewTimetable),

  forward(coversApi.options, readCoverOptions),
  forward(coversApi.preview, previewCover),
  forward(coversApi.create, addCover),

  forward(closuresApi.list, listClosures),
  forward(closuresApi.create, addClosure),
  forward(closuresApi.remove, removeClosure),
  forward(closuresApi.preview, previewClosure),
];
