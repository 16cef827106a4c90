// Who is signed in, and whether the server answers. Held in memory only: the
// refresh token lives in a cookie that scripts can't read.

import type { Account } from '@shiftline/shared/contracts/me';

interface Session {
  /** Undefined until the cookie has been tried. */
  account: Account | null | undefined;
  accessToken: string | null;
  /** The server, not the admin, ended the last sign-in. */
  endedByServer: boolean;
  reachable: boolean;
}

let session: Session = {
  account: undefined,
  accessToken: null,
  endedByServer: false,
  reachable: true,
};
const listeners = new Set<() => void>();

export const sessionStore = {
  read: () => session,
  update(change: Partial<Session>) {
    session = { ...session, ...change };
    listeners.forEach(listener => listener());
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
