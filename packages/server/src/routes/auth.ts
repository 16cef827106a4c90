// Signing in and out. The portal keeps its refresh token in a cookie.

import { authApi, portalAuthApi } from '@shiftline/shared/contracts/auth';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { admitToPortal, signIn } from '../services/people/auth/credentials';
import { readAccount } from '../services/people/ownAccount';
import { setPassword } from '../services/people/auth/setPassword';
import { requestCode } from '../services/people/auth/signInCodes';
import {
  renewSignIn,
  SIGN_IN_LIFETIME_MS,
  signOut,
  tryRenewing,
  type Grant,
} from '../services/people/auth/signIns';
import type { Context } from '../services/context';
import { handle } from './handle';

const PORTAL_COOKIE = 'shiftline_portal';

const addressOf = (request: Request) => request.ip ?? '';

const cookieOptions = ({ settings }: Context): CookieOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: settings.PUBLIC_URL.startsWith('https:'),
  path: '/auth/portal',
});

const cookieToken = (request: Request) =>
  parseCookies(request.headers.cookie ?? '')[PORTAL_COOKIE] ?? '';

async function portalSession(
  ctx: Context,
  response: Response,
  { tokens, holder }: Grant
) {
  response.cookie(PORTAL_COOKIE, tokens.refreshToken, {
    ...cookieOptions(ctx),
    maxAge: SIGN_IN_LIFETIME_MS,
  });
  return {
    accessToken: tokens.accessToken,
    user: await readAccount(ctx, holder),
  };
}

export const authRoutes = [
  handle(authApi.requestCode, ({ ctx, body, request }) =>
    requestCode(ctx, body.email, addressOf(request))
  ),
  handle(authApi.signIn, async ({ ctx, body, request }) => {
    const { tokens, holder } = await signIn(ctx, body, {
      address: addressOf(request),
    });
    return { ...tokens, user: await readAccount(ctx, holder) };
  }),
  handle(authApi.refresh, async ({ ctx, body }) => {
    const { tokens } = await renewSignIn(ctx, body.refreshToken);
    return tokens;
  }),
  handle(authApi.signOut, ({ ctx, body }) => signOut(ctx, body.refreshToken)),
  handle(authApi.setPassword, async ({ ctx, caller, body }) => {
    await setPassword(ctx, caller, body);
    return readAccount(ctx, caller);
  }),

  handle(portalAuthApi.signIn, async ({ ctx, body, request, response }) => {
    const entrance = { address: addressOf(request), admit: admitToPortal };
    return portalSession(ctx, response, await signIn(ctx, body, entrance));
  }),
  handle(portalAuthApi.resume, async ({ ctx, request, response }) => {
    const grant = await tryRenewing(ctx, cookieToken(request));
    return { session: grant && (await portalSession(ctx, response, grant)) };
  }),
  handle(portalAuthApi.refresh, async ({ ctx, request, response }) =>
    portalSession(ctx, response, await renewSignIn(ctx, cookieToken(request)))
  ),
  handle(portalAuthApi.signOut, async ({ ctx, request, response }) => {
    await signOut(ctx, cookieToken(request));
    response.clearCookie(PORTAL_COOKIE, cookieOptions(ctx));
  }),
];
