// Signing in and out, and passwords.

import { z } from 'zod';
import { fault } from '../words/fault';
import { endpoint, EVERYONE } from './endpoint';
import { atMost, emailSchema } from './fields';
import { accountSchema } from './me';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const typedPassword = z
  .string(fault('password'))
  .min(1, fault('password'))
  .check(atMost(MAX_PASSWORD_LENGTH));

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: typedPassword,
});

const CODE_FAULT = fault('code', { length: CODE_LENGTH });
const BACKUP_CODE_FAULT = fault('backupCode');

export const codeSignInSchema = z.object({
  email: emailSchema,
  /** The 6 digits, or the backup code that came with them. */
  code: z
    .string(CODE_FAULT)
    .check(atMost(100))
    .overwrite(code => code.replace(/[\s\p{Pd}]/gu, '').toLowerCase())
    .regex(/^(\d{6}|[a-z\d]{16})$/, {
      error: ({ input }) =>
        /^\d*$/.test(String(input)) ? CODE_FAULT : BACKUP_CODE_FAULT,
    }),
});

const credentialsSchema = z
  .object({ ...passwordSignInSchema.shape, ...codeSignInSchema.shape })
  .partial({ password: true, code: true })
  .refine(
    ({ password, code }) => (password === undefined) !== (code === undefined),
    fault('passwordOrCode')
  );
export type Credentials = z.infer<typeof credentialsSchema>;

export const newPasswordSchema = z.object({
  password: z
    .string(fault('newPassword'))
    .min(MIN_PASSWORD_LENGTH, fault('tooShort', { limit: MIN_PASSWORD_LENGTH }))
    .check(atMost(MAX_PASSWORD_LENGTH)),
  /** Needed if one is set, unless the sign-in is under 15 minutes old. */
  currentPassword: z.string().check(atMost(MAX_PASSWORD_LENGTH)).optional(),
});
export type NewPassword = z.infer<typeof newPasswordSchema>;

const refreshTokenSchema = z.object({
  refreshToken: z.string().min(1).max(500),
});

const tokensSchema = refreshTokenSchema.extend({
  accessToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const portalSessionSchema = z.object({
  accessToken: z.string(),
  user: accountSchema,
});

export const authApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code. The reply is the same for any address',
    roles: 'public',
    body: z.object({ email: emailSchema }),
    status: 202,
  }),
  signIn: endpoint({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password or a code',
    roles: 'public',
    body: credentialsSchema,
    reply: tokensSchema.extend({ user: accountSchema }),
  }),
  refresh: endpoint({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens. 401 ends the sign-in',
    roles: 'public',
    body: refreshTokenSchema,
    reply: tokensSchema,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    roles: 'public',
    body: refreshTokenSchema,
  }),
  setPassword: endpoint({
    method: 'put',
    path: '/me/password',
    summary: 'Set your password, which ends your other sign-ins',
    roles: EVERYONE,
    body: newPasswordSchema,
    reply: accountSchema,
  }),
};

/** The same, with the refresh token in an httpOnly cookie. Admins only. */
export const portalAuthApi = {
  signIn: endpoint({
    method: 'post',
    path: '/auth/portal/login',
    summary: 'Sign in to the portal',
    roles: 'public',
    body: credentialsSchema,
    reply: portalSessionSchema,
  }),
  resume: endpoint({
    method: 'post',
    path: '/auth/portal/resume',
    summary: 'A refresh for a page that has just opened: null if signed out',
    roles: 'public',
    reply: z.object({ session: portalSessionSchema.nullable() }),
  }),
  refresh: endpoint({
    method: 'post',
    path: '/auth/portal/refresh',
    summary: 'Renew the portal’s access token from its cookie',
    roles: 'public',
    reply: portalSessionSchema,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/portal/logout',
    summary: 'Sign out of the portal',
    roles: 'public',
  }),
};
