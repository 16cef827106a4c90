// One of the demo page's phones: who is signed in on it, and its switches.

import { useEffect, useEffectEvent, useState } from 'react';
import { isRefusal } from '@shiftline/shared/client/apiError';
import type { Account } from '@shiftline/shared/contracts/me';
import type { ColourScheme } from '@shiftline/shared/look/tokens';
import { SIGN_IN_KEY } from '../../../packages/mobile/src/services/signInStorage';
import type { Login } from '../../demo/logins';
import { storageOf } from '../phone/storage';
import { usePolled } from '../usePolled';
import { signInAs } from './api';

export type DemoPhone = ReturnType<typeof usePhone>;

export function usePhone(
  name: string,
  firstLogin: Login,
  appearance: ColourScheme
) {
  const keychain = storageOf('secure', name);
  const signIn = usePolled(() => keychain.getItem(SIGN_IN_KEY));
  /** How often it has been switched on. It stays off until it has a sign-in. */
  const [startCount, setStartCount] = useState(signIn ? 1 : 0);
  const [fault, setFault] = useState<string>();

  const handles = () =>
    document.querySelector<HTMLIFrameElement>(`iframe[name="${name}"]`)
      ?.contentWindow?.phone;

  async function switchTo(login: Login | undefined) {
    try {
      const reply = login && (await signInAs(login));
      keychain.clear();
      storageOf('app', name).clear();
      if (reply) keychain.setItem(SIGN_IN_KEY, JSON.stringify(reply));
      setFault(undefined);
    } catch (error) {
      setFault(
        isRefusal(error)
          ? 'That login has been changed. Run npm run dev again to restore it.'
          : 'The server doesn’t answer. See what npm run dev has printed.'
      );
    }
    setStartCount(count => count + 1);
  }

  const switchOn = useEffectEvent(() => signIn ?? switchTo(firstLogin));
  useEffect(() => void switchOn(), []);

  const user: Account | undefined = signIn
    ? JSON.parse(signIn).user
    : undefined;
  const switches = usePolled(() => handles()?.switches.get());
  useEffect(() => {
    if (switches?.appearance !== appearance)
      handles()?.setSwitches({ appearance });
  });

  return { name, user, startCount, fault, switches, handles, switchTo };
}
