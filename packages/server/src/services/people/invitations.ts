// The mail that tells someone they have an account, and how to sign in.

import type { Role } from '@shiftline/shared/contracts/fields';
import { addMinutes } from '@shiftline/shared/rules/time';
import { phrase } from '@shiftline/shared/words/phrase';
import { queryRows } from '../../db/sql';
import type { Tenant } from '../context';
import type { MailContent } from '../notifications/mail/mailContent';
import { queueMail, type Postbox } from '../notifications/mail/outbox';

// Longer than any other mail lasts, so a big import holds up nothing urgent.
const KEEP_TRYING_MIN = 30 * 24 * 60;

interface Invitee {
  id: string;
  role: Role;
  email: string;
  organisation: string;
}

function invitationTo({ role, email, organisation }: Invitee): MailContent {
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
  tx: Postbox,
  { orgId }: Tenant,
  userIds: readonly string[]
): Promise<void> {
  const invitees = await queryRows<Invitee>(
    tx.db,
    `SELECT users.id, role, email, organisations.name AS organisation
     FROM users JOIN organisations ON organisations.id = "orgId"
     WHERE "orgId" = $1 AND users.id = ANY($2)`,
    [orgId, userIds]
  );
  const expiresAt = addMinutes(tx.clock.now(), KEEP_TRYING_MIN);
  await queueMail(
    tx,
    invitees.map(invitee => ({
      userId: invitee.id,
      content: invitationTo(invitee),
      expiresAt,
    }))
  );
}
