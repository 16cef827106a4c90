// The mail that tells someone they have an account, and how to sign in.

import { addMinutes } from '@shiftline/shared/rules/time';
import { phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import type { Tenant } from '../context';
import { queueMail, type OutboxContext } from '../notifications/mail/outbox';

const KEEP_TRYING_MIN = 30 * 24 * 60;

function invitationTo({ role, email }: UserEntity, organisation: string) {
  const isAdmin = role === 'admin';
  const purpose = phrase(`mail.invitation.purpose.${role}`);
  return {
    subject: phrase('mail.invitation.subject', { organisation }),
    heading: phrase('mail.invitation.heading'),
    paragraphs: [
      phrase('mail.invitation.ready', { organisation, purpose }),
      phrase(`mail.invitation.${isAdmin ? 'inPortal' : 'inApp'}`, { email }),
    ],
    link: isAdmin
      ? { label: phrase('mail.invitation.link'), path: '/' }
      : undefined,
  };
}

/** Leaves out anyone who is deactivated or has no mailbox. */
export async function inviteUsers(
  tx: OutboxContext,
  { orgId }: Tenant,
  userIds: readonly string[]
): Promise<void> {
  const invitees = await tx.db.findBy(UserEntity, { orgId, id: Any(userIds) });
  const org = await tx.db.findOneByOrFail(OrganisationEntity, { id: orgId });
  const expiresAt = addMinutes(tx.clock.now(), KEEP_TRYING_MIN);
  await queueMail(
    tx,
    invitees.map(invitee => ({
      userId: invitee.id,
      content: invitationTo(invitee, org.name),
      urgency: 'bulk',
      replaces: 'invitation',
      expiresAt,
    }))
  );
}
