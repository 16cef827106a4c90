// Encrypts a mail that holds a secret, for as long as it waits in the outbox.

import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Context } from '../../context';
import type { MailContent, PlainText } from './mailContent';

export type EncryptedMail = string;

const keyOf = ({ settings }: Context) =>
  new Uint8Array(hkdfSync('sha256', settings.TOKEN_SECRET, '', 'outbox', 32));

export const encryptMail = (
  ctx: Context,
  content: MailContent | PlainText
): Promise<EncryptedMail> =>
  new CompactEncrypt(Buffer.from(JSON.stringify(content)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(ctx));

export async function decryptMail(
  ctx: Context,
  content: MailContent | PlainText | EncryptedMail
): Promise<MailContent | PlainText> {
  if (typeof content !== 'string') return content;
  const { plaintext } = await compactDecrypt(content, keyOf(ctx));
  return JSON.parse(Buffer.from(plaintext).toString());
}
