// Creates an organisation and its first admin, and queues their invitation.

import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { violates } from '../../db/errors';
import { conflict } from '../../lib/refusal';
import type { OutboxContext } from '../notifications/mail/outbox';
import { refuseUnknownZone } from '../organisations/editSettings';
import { inviteUsers } from './invitations';

interface NewOrganisation {
  name: string;
  timezone: string;
  admin: { fullName: string; email: string };
}

export async function createFirstAdmin(
  ctx: OutboxContext,
  { name, timezone, admin }: NewOrganisation
): Promise<void> {
  await refuseUnknownZone(ctx, timezone);
  try {
    await ctx.db.transaction(async db => {
      const { id: orgId } = await db.save(OrganisationEntity, {
        name,
        timezone,
      });
      const { id } = await db.save(UserEntity, {
        ...admin,
        orgId,
        role: 'admin',
      });
      await inviteUsers({ ...ctx, db }, { orgId }, [id]);
    });
  } catch (error) {
    if (!violates(error, 'users_email')) throw error;
    throw conflict('email_taken.firstAdmin', { email: admin.email }).at(
      'email'
    );
  }
}
