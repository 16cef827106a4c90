// Signing in, and the changes that people make to their own account.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';
import { authApi, type NewPassword } from '@shiftline/shared/contracts/auth';
import { meApi, type Account, type Home } from '@shiftline/shared/contracts/me';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useSession } from '../../context/SessionContext';
import { i18n } from '../../i18n/i18n';
import { queryKeys } from '../../services/queryKeys';
import { createQueryClient } from '../../services/userCache';
import { useConfirmedCall } from './confirmedCall';

/** Signed-out mutations need a client, and there is no user cache yet. */
const signedOutClient = createQueryClient();

export const useSignIn = () =>
  useMutation({ mutationFn: useSession().signIn }, signedOutClient);

export function useRequestCode() {
  const api = useApi();
  const mutationFn = (email: string) =>
    api.call(authApi.requestCode, { body: { email } });
  return useMutation({ mutationFn }, signedOutClient);
}

function useAccountChange<Input = void>(
  mutationFn: (input: Input) => Promise<Account>
) {
  const client = useQueryClient();
  const session = useSession();
  return useMutation({
    mutationFn,
    async onSuccess(account) {
      // A fetch that started earlier would overwrite the new account.
      await client.cancelQueries({ queryKey: queryKeys.account });
      session.updateAccount(account);
    },
  });
}

/** A password can't be read back, so a lost reply is settled by a repeat. */
export function useSetPassword() {
  const { api, reachable } = useSession();
  return useAccountChange(async (body: NewPassword) => {
    const trySaving = () =>
      api.call(authApi.setPassword, { body }).catch((error: unknown) => {
        if (!isNoConnection(error)) throw error;
        return null;
      });
    // A read goes first while offline, so that "No connection" means not sent.
    if (!reachable.get()) await api.call(meApi.get);
    const account = (await trySaving()) ?? (await trySaving());
    if (account) return account;
    const message = i18n.t('auth.newPassword.unconfirmed');
    throw new ApiError(0, { code: 'unavailable', message });
  });
}

/** Reads the account, and gives it if it has these values. */
async function accountWith(api: ApiClient, values: Partial<Account>) {
  const account = await api.call(meApi.get);
  const isSame =
    JSON.stringify({ ...account, ...values }) === JSON.stringify(account);
  return isSame ? account : undefined;
}

export function useSaveHome() {
  const api = useApi();
  const confirmed = useConfirmedCall();
  return useAccountChange((body: Home) =>
    confirmed({
      send: () => api.call(meApi.saveHome, { body }),
      check: () => accountWith(api, body),
      describe: () => i18n.t('profile.home.saved'),
    })
  );
}

export function useRemoveHome() {
  const api = useApi();
  const confirmed = useConfirmedCall();
  return useAccountChange(() =>
    confirmed({
      send: () => api.call(meApi.removeHome),
      check: () => accountWith(api, { homeLat: null }),
    })
  );
}
