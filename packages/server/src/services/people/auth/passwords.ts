// Hashes and checks passwords with Argon2id.

import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Without the characters that look alike on paper.
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

// Keyboards differ in how they compose an accented letter.
const canonical = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(canonical(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a hash as with one. */
export async function matchesPassword(
  passwordHash: string | null | undefined,
  password: string
): Promise<boolean> {
  const decoy = await (decoyHash ??= hashPassword(randomUUID()));
  return verify(passwordHash ?? decoy, canonical(password));
}

/** Groups of four, such as `k7mq-x3tp-9wfd`. Each holds about 20 bits. */
export function makeReadableSecret(groups: number): string {
  const character = () => READABLE[randomInt(READABLE.length)];
  const group = () => Array.from({ length: 4 }, character).join('');
  return Array.from({ length: groups }, group).join('-');
}
