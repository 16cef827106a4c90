// Every sweep, and how often it runs.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { closeForgottenTrips } from '../services/boarding/endTrip';
import { forgetOldSeatCalls } from '../services/bookings/bookingQueue';
import { applyStops } from '../services/bookings/retimeTrips';
import { resumeBulkJobs, sendNews } from '../services/bulk/bulkJobs';
import { applyImport } from '../services/imports/confirmImport';
import { forgetOldImports } from '../services/imports/importJobs';
import { deleteOldNotifications } from '../services/notifications/inbox';
import { deleteOldSentMails } from '../services/notifications/mail/pace';
import {
  deleteOldBounces,
  sweepOutbox,
} from '../services/notifications/mail/sendMail';
import { mailUnacknowledged } from '../services/notifications/mailUnacknowledged';
import { deleteExpiredRateLimits } from '../services/people/auth/rateLimits';
import { deleteExpiredCodes } from '../services/people/auth/signInCodes';
import { deleteLapsedSignIns } from '../services/people/auth/signIns';
import { applyAssignment } from '../services/people/manageUsers';
import { replanRoster, sweepRosters } from '../services/roster/followChanges';
import { sendRosterNotices } from '../services/roster/rosterNotices';
import { mailLateStarts } from '../services/problems/dutyMail';
import { followUpRequests } from '../services/requests/followUpRequests';
import { sendPlateNotices } from '../services/network/plateNotices';
import { applyCalendar } from '../services/timetables/applyCalendar';
import { extendTimetables } from '../services/timetables/extendTimetables';
import { deleteOldPositions } from '../services/tracking/deleteOldPositions';
import { learnFromFinishedTrips } from '../services/tracking/learnFromTrips';
import { endOverdueWaits } from '../services/waitlist/fillSeats';
import type { Job } from './scheduler';

const every = (everyMs: number, name: string, run: Job['run']): Job => ({
  name,
  everyMs,
  run,
});

export const allJobs = [
  every(2 * SECOND_MS, 'mail unacknowledged notifications', mailUnacknowledged),
  every(5 * SECOND_MS, 'mail late starts', mailLateStarts),
  every(5 * SECOND_MS, 'end overdue waits', endOverdueWaits),
  every(SECOND_MS, 'send mail', sweepOutbox),
  every(30 * SECOND_MS, 'close forgotten trips', closeForgottenTrips),
  every(5 * SECOND_MS, 'learn from finished trips', learnFromFinishedTrips),
  every(10 * MINUTE_MS, 'timetables', extendTimetables),
  every(MINUTE_MS, 'rosters', sweepRosters),
  every(15 * SECOND_MS, 'follow up requests', followUpRequests),
  every(HOUR_MS, 'delete old positions', deleteOldPositions),
  every(
    2 * SECOND_MS,
    'resume bulk jobs',
    resumeBulkJobs([
      applyImport,
      applyCalendar,
      applyStops,
      sendPlateNotices,
      applyAssignment,
      replanRoster,
      sendRosterNotices,
      sendNews,
    ])
  ),
  every(HOUR_MS, 'forget old imports', forgetOldImports),
  every(HOUR_MS, 'forget old seat calls', forgetOldSeatCalls),
  every(HOUR_MS, 'clean up sign-ins', deleteLapsedSignIns),
  every(HOUR_MS, 'clean up codes', deleteExpiredCodes),
  every(HOUR_MS, 'clean up rate limits', deleteExpiredRateLimits),
  every(HOUR_MS, 'clean up sent mail', deleteOldSentMails),
  every(6 * HOUR_MS, 'clean up bounces', deleteOldBounces),
  every(6 * HOUR_MS, 'clean up notifications', deleteOldNotifications),
];
