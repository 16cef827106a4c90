// Notes what an admin did with a request. Managers' decisions aren't listed.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { formatDate } from '@shiftline/shared/rules/time';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Tx } from '../context';

export async function recordRequest(
  tx: Tx,
  caller: Caller,
  deed: string,
  { id, riderName, date, desiredTime }: ExtraRequest
): Promise<void> {
  if (caller.role !== 'admin') return;
  await recordActivity(tx, caller, {
    subject: 'request',
    subjectId: id,
    summary: `${deed} ${riderName}’s extra trip on ${formatDate(date)} at ${desiredTime}`,
  });
}
