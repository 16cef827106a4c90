// Encrypts a letter that holds a secret, for as long as it waits in the outbox.

import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Context } from '../../context';
import type { Letter } from './letter';

export type SealedLetter = string;

const keyOf = ({ settings }: Context) =>
  new Uint8Array(hkdfSync('sha256', settings.TOKEN_SECRET, '', 'outbox', 32));

export const sealLetter = (
  ctx: Context,
  letter: Letter
): Promise<SealedLetter> =>
  new CompactEncrypt(Buffer.from(JSON.stringify(letter)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(ctx));

export async function openLetter(
  ctx: Context,
  letter: Letter | SealedLetter
): Promise<Letter> {
  if (typeof letter !== 'string') return letter;
  const { plaintext } = await compactDecrypt(letter, keyOf(ctx));
  return JSON.parse(Buffer.from(plaintext).toString());
}
