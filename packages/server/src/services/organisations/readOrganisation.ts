// The caller's organisation and its settings.

import type { Organisation } from '@shiftline/shared/contracts/me';
import { prepared } from '../../db/sql';
import type { Caller, Context } from '../context';
import { found } from '../refusal';

const selectOrganisation = prepared<Organisation>(
  'organisation',
  `SELECT id, name, timezone, "bookingCutoffMin", "cancelCutoffMin",
     "nightShiftEndsBy", "positionRetentionDays"
   FROM organisations WHERE id = $1`
);

export async function readOrganisation(
  { db }: Pick<Context, 'db'>,
  { orgId }: Pick<Caller, 'orgId'>
): Promise<Organisation> {
  const [organisation] = await selectOrganisation(db, [orgId]);
  return found(organisation, 'Organisation');
}
