// The caller's organisation and its settings.

import type { Organisation } from '@shiftline/shared/contracts/me';
import { localDate } from '@shiftline/shared/rules/time';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { found } from '../../lib/refusal';
import type { Context, Tenant } from '../context';
import { selectOrganisation } from './organisations.sql';

export async function readOrganisation(
  { db }: Pick<Context, 'db'>,
  { orgId }: Tenant
): Promise<Organisation> {
  const [organisation] = await selectOrganisation(db, { orgId });
  return found(organisation, 'organisation');
}

/** With what only admins may read. */
export const readAdminSettings = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(OrganisationEntity, 'organisation')
    .addSelect('organisation.dutyEmails')
    .where({ id: orgId })
    .getOneOrFail();

/** Today's date on the organisation's calendar. */
export async function readLocalDate(
  ctx: Context,
  tenant: Tenant
): Promise<string> {
  const { timezone } = await readOrganisation(ctx, tenant);
  return localDate(ctx.clock.now(), timezone);
}
