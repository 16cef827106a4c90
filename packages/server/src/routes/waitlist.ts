// Waiting lists, for their riders and for admins.

import { adminWaitlistApi } from '@shiftline/shared/contracts/admin/waitlist';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { joinWaitlist, leaveWaitlist } from '../services/waitlist/ownWaits';
import { listOwnWaits, listWaits } from '../services/waitlist/readWaits';
import { forward, forwardList } from './forward';

export const waitlistRoutes = [
  forwardList(waitlistApi.list, listOwnWaits),
  forward(waitlistApi.join, joinWaitlist),
  forward(waitlistApi.leave, leaveWaitlist),
  forward(adminWaitlistApi.list, listWaits),
];
