// One-time codes: mailed on request, kept as a keyed hash, good for one use.

import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@shiftline/shared/contracts/auth';
import { addMinutes } from '@shiftline/shared/rules/time';
import { phrase } from '@shiftline/shared/words/phrase';
import { LessThan, MoreThan, Raw } from 'typeorm';
import { SignInCodeEntity } from '../../../db/entities/SignInCode';
import { UserEntity } from '../../../db/entities/User';
import { inTransaction, type Context } from '../../context';
import { encryptMail } from '../../notifications/mail/encryptMail';
import { queueMail } from '../../notifications/mail/outbox';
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
    return queueMail(tx, [
      { userId, content, expiresAt, urgency: 'immediate', replaces: 'code' },
    ]);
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
  const userId = Raw(
    id =>
      `${id} = (SELECT id FROM users WHERE email = :email AND NOT "noMailbox")`,
    { email }
  );
  const { affected } = await db.decrement(
    SignInCodeEntity,
    { userId, triesLeft: MoreThan(0), expiresAt: MoreThan(clock.now()) },
    'triesLeft',
    1
  );
  const match = await db.findOneBy(SignInCodeEntity, { userId, hash });
  return affected ? match?.userId : undefined;
}

export const deleteExpiredCodes = ({ db, clock }: Context) =>
  db.delete(SignInCodeEntity, { expiresAt: LessThan(clock.now()) });
