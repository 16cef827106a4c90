// The mail that tells someone they have an account, and how to sign in.

import type { Role } from '@shiftline/shared/contracts/fields';
import { addMinutes } from '@shiftline/shared/rules/time';
import { queryRows } from '../../db/sql';
import type { Tenant } from '../context';
import type { Letter } from '../notifications/mail/letter';
import { queueMail, type Postbox } from '../notifications/mail/outbox';

// Longer than any other mail lasts, so a big import holds up nothing urgent.
const KEEP_TRYING_MIN = 30 * 24 * 60;

const PURPOSES: Record<Role, string> = {
  rider:
    'Book your seat to work and home, see when and where to board, and follow your bus on the map.',
  manager:
    'Book your seat to work and home, and approve your team’s extra trips.',
  driver:
    'See your trips, stops and passengers, and show the code that riders scan to board.',
  admin:
    'Set up routes, vehicles, people and trips, and follow each day’s service.',
};

interface Invitee {
  id: string;
  role: Role;
  email: string;
  organisation: string;
}

function invitationTo({ role, email, organisation }: Invitee): Letter {
  const isAdmin = role === 'admin';
  const place = isAdmin ? 'the portal' : 'the Shiftline app on your phone';
  return {
    subject: `Your Shiftline account at ${organisation}`,
    heading: 'Welcome to Shiftline',
    paragraphs: [
      `${organisation} runs its staff shuttles with Shiftline, and your account is ready. ${PURPOSES[role]}`,
      `Open ${place}, enter ${email} and ask for a sign-in code. You can set a password afterwards.`,
    ],
    link: isAdmin ? { label: 'Open the portal', path: '/' } : undefined,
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
      letter: invitationTo(invitee),
      expiresAt,
    }))
  );
}
