// One-time codes: sent on request, kept as a keyed hash, good for one use.
// Each comes with a backup code that is too long to guess. No limit applies to
// that one, so a colleague's wrong guesses can't lock its owner out.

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
import { gatewayAddress } from '../../notifications/mail/sms';
import { makeReadableSecret } from './passwords';
import { spendSignInAttempt } from './rateLimits';

const LIFETIME_MIN = 10;
const TRIES = 5;
/** Longer than the limit on requests, which someone else can use up. */
const BACKUP_LIFETIME_MIN = 30;

/** A code that expired before this has lost its backup code too. */
const backupCutoff = ({ clock }: Context) =>
  addMinutes(clock.now(), LIFETIME_MIN - BACKUP_LIFETIME_MIN);

export const isBackupCode = (code = '') => code.length > CODE_LENGTH;

/** Keyed, since a million plain hashes take a second to try. */
const hashCode = ({ settings }: Context, email: string, code: string) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(`code ${email} ${code.replaceAll('-', '')}`)
    .digest('base64url');

const codeMail = (code: string, backupCode: string) => ({
  subject: phrase('mail.code.subject', { code }),
  heading: phrase('mail.code.heading'),
  code,
  paragraphs: [
    phrase('mail.code.use', { minutes: LIFETIME_MIN }),
    phrase('mail.code.backup', { backupCode, minutes: BACKUP_LIFETIME_MIN }),
    phrase('mail.code.warning'),
  ],
});

async function sendCode(ctx: Context, email: string) {
  const user = await ctx.db.findOneBy(UserEntity, { email, active: true });
  const address = user?.noMailbox
    ? gatewayAddress(ctx, user.mobile)
    : undefined;
  if (!user || (user.noMailbox && !address)) return;
  const userId = user.id;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMinutes(ctx.clock.now(), LIFETIME_MIN);
  const backupCode = makeReadableSecret(4);
  const content = await encryptMail(
    ctx,
    address
      ? { text: phrase('mail.code.text', { code, backupCode }) }
      : codeMail(code, backupCode)
  );
  const hash = hashCode(ctx, email, code);
  const backupHash = hashCode(ctx, email, backupCode);

  const mailIds = await inTransaction(ctx, async tx => {
    await tx.db.upsert(
      SignInCodeEntity,
      { userId, hash, backupHash, triesLeft: TRIES, expiresAt },
      ['userId']
    );
    return queueMail(tx, [
      {
        userId,
        address,
        content,
        expiresAt,
        urgency: 'immediate',
        replaces: 'code',
      },
    ]);
  });
  await sendQueuedMail(ctx, mailIds);
}

export async function requestCode(
  ctx: Context,
  email: string,
  address: string
): Promise<void> {
  await spendSignInAttempt(ctx, 'codeMail', { email, address });
  // Not awaited: the time of the reply would tell whether the account exists.
  sendCode(ctx, email).catch((err: unknown) =>
    ctx.log.error({ err }, 'sign-in code failed')
  );
}

/** The stored code, if this is it. Six digits use up one of its tries. */
export async function tryCode(ctx: Context, email: string, code: string) {
  const { db, clock } = ctx;
  const hash = hashCode(ctx, email, code);
  // A subquery, so that an unknown email takes as long as a known one.
  const userId = Raw(
    id => `${id} = (SELECT id FROM users WHERE email = :email)`,
    { email }
  );
  if (isBackupCode(code))
    return db.findOneBy(SignInCodeEntity, {
      userId,
      backupHash: hash,
      expiresAt: MoreThan(backupCutoff(ctx)),
    });

  const { affected } = await db.decrement(
    SignInCodeEntity,
    { userId, triesLeft: MoreThan(0), expiresAt: MoreThan(clock.now()) },
    'triesLeft',
    1
  );
  const match = await db.findOneBy(SignInCodeEntity, { userId, hash });
  return affected ? match : null;
}

export const deleteExpiredCodes = (ctx: Context) =>
  ctx.db.delete(SignInCodeEntity, { expiresAt: LessThan(backupCutoff(ctx)) });
