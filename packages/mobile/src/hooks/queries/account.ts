// Signing in, and the changes that people make to their own account.

import { authApi, type NewPassword } from '@shiftline/shared/contracts/auth';
import { meApi, type Account, type Home } from '@shiftline/shared/contracts/me';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useSession } from '../../context/SessionContext';
import { queryKeys } from '../../services/queryKeys';
import { createQueryClient } from '../../services/userCache';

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

export function useSetPassword() {
  const api = useApi();
  return useAccountChange((body: NewPassword) =>
    api.call(authApi.setPassword, { body })
  );
}

export function useSaveHome() {
  const api = useApi();
  return useAccountChange((body: Home) => api.call(meApi.saveHome, { body }));
}

export function useRemoveHome() {
  const api = useApi();
  return useAccountChange(() => api.call(meApi.removeHome));
}
