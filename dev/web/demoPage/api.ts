// The demo page's own calls to the server.

import { createApiClient } from '@shiftline/shared/client/apiClient';
import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi, portalAuthApi } from '@shiftline/shared/contracts/auth';
import { DEMO_PASSWORD, LOGINS, type Login } from '../../demo/logins';

const clientWith = (token: string | null) =>
  createApiClient({
    baseUrl: location.origin,
    tokens: { current: () => token, renew: async () => {}, onRefused() {} },
  });
const api = clientWith(null);

const credentialsOf = ({ email }: Login) => ({
  body: { email, password: DEMO_PASSWORD },
});

export const signInAs = (login: Login) =>
  api.call(authApi.signIn, credentialsOf(login));

export const signInToPortal = () =>
  api.call(portalAuthApi.signIn, credentialsOf(LOGINS.admin));

const NEWCOMER = { fullName: 'Ugo Marchetti', staffNumber: '0473' };

/** For a rider with no email, whom the admin adds the first time. */
export async function issueDemoSlip() {
  const admin = clientWith((await signInAs(LOGINS.admin)).accessToken);
  const { items } = await admin.call(usersApi.list, {
    query: { search: NEWCOMER.staffNumber },
  });
  const { routeId } = await admin.call(usersApi.get, { params: LOGINS.rider });
  const { id } =
    items.find(({ staffNumber }) => staffNumber === NEWCOMER.staffNumber) ??
    (await admin.call(usersApi.create, {
      body: { ...NEWCOMER, role: 'rider', routeId, mobile: '0171 3920047' },
    }));
  return admin.call(slipsApi.issueOne, { params: { id } });
}

/** Does nothing while there is a ride to start or under way. */
export const requestRide = () => fetch('/demo/ride', { method: 'POST' });
