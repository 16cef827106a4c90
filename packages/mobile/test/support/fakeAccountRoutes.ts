// The fake server's sign-in and account routes.

import { randomUUID } from 'node:crypto';
import { authApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { refuse, type FakeServer } from './fakeServer';
import type { FakeSite } from './fakeSite';

export const PASSWORD = 'a long password';
export const CODE = '482913';

export function serveAccount(server: FakeServer, site: FakeSite) {
  const routes = [site.toWork, site.toHome];
  const update = (fields: object) => Object.assign(site.account, fields);

  function issueTokens() {
    const accessToken = randomUUID();
    server.accessTokens.add(accessToken);
    return { accessToken, refreshToken: randomUUID() };
  }

  server.on(authApi.requestCode, () => null);
  server.on(authApi.signIn, ({ body }) =>
    body.email === site.account.email &&
    (body.password === PASSWORD || body.code === CODE)
      ? { ...issueTokens(), user: site.account }
      : refuse(
          401,
          'wrong_credentials',
          'That didn’t match. Ask your transport admin for an account'
        )
  );
  server.on(authApi.refresh, () =>
    site.account.active
      ? issueTokens()
      : refuse(401, 'unauthorised', 'Sign in again')
  );
  server.on(authApi.signOut, () => null);
  server.on(authApi.setPassword, () =>
    update({ hasPassword: true, mustChangePassword: false })
  );

  server.on(meApi.get, () => site.account);
  server.on(meApi.update, ({ body }) => update(body));
  server.on(meApi.saveHome, ({ body }) => update(body));
  server.on(meApi.removeHome, () => update({ homeLat: null, homeLng: null }));
  server.on(ownRosterApi.get, () => ({ booksRosteredShifts: true, days: [] }));
  server.on(meApi.routes, () => ({
    items: site.account.routeId ? routes : [],
  }));
  server.on(routesApi.get, ({ params }) =>
    routes.find(({ id }) => id === params.id)
  );
}
