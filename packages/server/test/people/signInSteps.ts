// Steps that the sign-in tests share.

import { authApi } from '@shiftline/shared/contracts/auth';
import { expect } from 'vitest';
import { hashPassword } from '../../src/services/people/auth/passwords';

export const PASSWORD = 'early shift at gate 2';
export const passwordHash = await hashPassword(PASSWORD);

export function signInSteps(server) {
  const mailsTo = (email: string) =>
    server.mailer.sent.filter(({ to }) => to === email);
  return {
    mailsTo,
    signIn: (body: object) => server.call(null, authApi.signIn, { body }),
    refresh: ({ refreshToken }) =>
      server.call(null, authApi.refresh, { body: { refreshToken } }),
    async mailedCode(email: string): Promise<string> {
      const earlier = mailsTo(email).length;
      await server.ok(null, authApi.requestCode, { body: { email } });
      await expect
        .poll(() => mailsTo(email), { interval: 5 })
        .toHaveLength(earlier + 1);
      return /\d{6}/.exec(mailsTo(email).at(-1).subject)![0];
    },
  };
}
