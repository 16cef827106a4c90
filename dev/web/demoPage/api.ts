// The demo page's own calls to the server.

import { createApiClient } from '@shiftline/shared/client/apiClient';
import { authApi, portalAuthApi } from '@shiftline/shared/contracts/auth';
import { DEMO_PASSWORD, LOGINS, type Login } from '../../demo/logins';

const api = createApiClient({
  baseUrl: location.origin,
  tokens: { current: () => null, renew: async () => {}, onRefused() {} },
});

const credentialsOf = ({ email }: Login) => ({
  body: { email, password: DEMO_PASSWORD },
});

export const signInAs = (login: Login) =>
  api.call(authApi.signIn, credentialsOf(login));

export const signInToPortal = () =>
  api.call(portalAuthApi.signIn, credentialsOf(LOGINS.admin));

/** Does nothing while there is a ride to start or under way. */
export const requestRide = () => fetch('/demo/ride', { method: 'POST' });
