// The caller's organisation and its settings.

import type { Organisation } from '@shiftline/shared/contracts/me';
import { localDate } from '@shiftline/shared/rules/time';
import { prepared } from '../../db/sql';
import type { Context, Tenant } from '../context';
import { found } from '../../lib/refusal';

const selectOrganisation = prepared<Organisation>(
  'organisation',
  `SELECT id, name, timezone, "bookingCutoffMin", "cancelCutoffMin",
     "nightShiftEndsBy", "positionRetentionDays"
   FROM organisations WHERE id = $1`
);

export async function readOrganisation(
  { db }: Pick<Context, 'db'>,
  { orgId }: Tenant
): Promise<Organisation> {
  const [organisation] = await selectOrganisation(db, [orgId]);
  return found(organisation, 'Organisation');
}

/** Today's date on the organisation's calendar. */
export async function readLocalDate(
  ctx: Context,
  tenant: Tenant
): Promise<string> {
  const { timezone } = await readOrganisation(ctx, tenant);
  return localDate(ctx.clock.now(), timezone);
}
