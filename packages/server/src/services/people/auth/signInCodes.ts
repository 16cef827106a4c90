// One-time codes: mailed on request, kept as a keyed hash, good for one use.

import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@shiftline/shared/contracts/auth';
import { addMinutes } from '@shiftline/shared/rules/time';
import { phrase } from '@shiftline/shared/words/phrase';
import { LessThan } from 'typeorm';
import { SignInCodeEntity } from '../../../db/entities/SignInCode';
import { UserEntity } from '../../../db/entities/User';
import { queryRows } from '../../../db/sql';
import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../notifications/mail/outbox';
import { encryptMail } from '../../notifications/mail/encryptMail';
import { sendQueuedMail } from '../../notifications/mail/sendMail';
import { spendAttempt } from './rateLimits';

const LIFETIME_MIN = 10;
const TRIES = 5;

/** Keyed, since a million plain hashes take a second to try. */
export const hashCode = ({ settings }: Context, email: string, code: string) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(`code ${email} ${code}`)
    .digest('base64url');

const codeMail = (code: string) => ({
  subject: phrase('mail.code.subject', { code }),
  heading: phrase('mail.code.heading'),
  code,
  paragraphs: [
    phrase('mail.code.use', { minutes: LIFETIME_MIN }),
    phrase('mail.code.warning'),
  ],
});

async function mailCode(ctx: Context, email: string) {
  const user = await ctx.db.findOneBy(UserEntity, {
    email,
    active: true,
    noMailbox: false,
  });
  if (!user) return;
  const userId = user.id;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMinutes(ctx.clock.now(), LIFETIME_MIN);
  const content = await encryptMail(ctx, codeMail(code));

  const mailIds = await inTransaction(ctx, async tx => {
    await tx.db.upsert(
      SignInCodeEntity,
      { userId, hash: hashCode(tx, email, code), triesLeft: TRIES, expiresAt },
      ['userId']
    );
    return queueMail(tx, [{ userId, content, expiresAt }]);
  });
  await sendQueuedMail(ctx, mailIds);
}

export async function requestCode(
  ctx: Context,
  email: string,
  address: string
): Promise<void> {
  await spendAttempt(ctx, 'address', address);
  await spendAttempt(ctx, 'codeMail', email);
  // Not awaited: the time of the reply would tell whether the account exists.
  mailCode(ctx, email).catch((err: unknown) =>
    ctx.log.error({ err }, 'sign-in code failed')
  );
}

/** Uses up one of the code's tries. The user's id if it is the right one. */
export async function tryCode(
  { db, clock }: Context,
  email: string,
  hash: string
): Promise<string | undefined> {
  const [tried] = await queryRows<{ userId: string; matches: boolean }>(
    db,
    `UPDATE sign_in_codes SET "triesLeft" = "triesLeft" - 1
     WHERE "userId" = (SELECT id FROM users WHERE email = $1 AND NOT "noMailbox")
       AND "triesLeft" > 0 AND "expiresAt" > $2
     RETURNING "userId", hash = $3 AS matches`,
    [email, clock.now(), hash]
  );
  return tried?.matches ? tried.userId : undefined;
}

export async function deleteExpiredCodes({
  db,
  clock,
}: Context): Promise<void> {
  await db.delete(SignInCodeEntity, { expiresAt: LessThan(clock.now()) });
}
