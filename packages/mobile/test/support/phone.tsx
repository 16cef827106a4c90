// The whole app on a fake device, talking to the fake server.

import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Account } from '@shiftline/shared/contracts/me';
import { App } from '../../App';
import { SIGN_IN_KEY } from '../../src/services/signInStorage';
import { serveAccount } from './fakeAccountRoutes';
import { serveBookings } from './fakeBookingRoutes';
import { createFakeDevice } from './fakeDevice';
import { serveNotifications, serveRequests } from './fakeInboxRoutes';
import { createFakeServer } from './fakeServer';
import { berlin, createFakeSite } from './fakeSite';

/** Advances the fake time of both the phone and the server. */
export const pass = (ms: number) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits for a control, presses it, and lets the calls that follow settle. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(50);
}

export const openTab = (name: string) => tap(new RegExp(`^${name}, tab`));

export async function fillIn(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(50);
}

/** What the app has handed to the open date or time dialog. */
export const dialog = () => screen.getByTestId('date-time-dialog').props.given;

/** Chooses a date or a time in the field with this label. */
export async function pick(label: string, value: string) {
  await tap(new RegExp(`^${label}`));
  await act(async () => dialog().onPick(value));
  await pass(50);
}

interface Options extends Partial<Account> {
  /** Berlin time. A Tuesday by default. */
  at?: string;
  signedIn?: boolean;
}

/** Arrange `site` and `server`, then `open()`. */
export function createPhone({
  at = '2027-01-12 03:00',
  signedIn = true,
  ...account
}: Options = {}) {
  jest.clearAllTimers();
  jest.setSystemTime(berlin(at));
  const site = createFakeSite(account);
  const server = createFakeServer();
  const hardware = createFakeDevice();
  serveAccount(server, site);
  serveBookings(server, site);
  if (signedIn) {
    const saved = { refreshToken: 'saved', user: site.account };
    hardware.secrets.set(SIGN_IN_KEY, JSON.stringify(saved));
  }

  const watchers = new Set<(state: string) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });

  async function open() {
    await renderAsync(<App device={hardware.device} />);
    await pass(50);
  }

  /** Lets the cache be saved first. */
  async function quit() {
    await pass(1000);
    await screen.unmountAsync();
  }

  async function setInFront(inFront: boolean) {
    const state = inFront ? 'active' : 'background';
    AppState.currentState = state;
    await act(async () => [...watchers].forEach(watcher => watcher(state)));
    await pass(50);
  }

  return {
    ...hardware,
    ...serveNotifications(server),
    ...serveRequests(server, site),
    site,
    server,
    open,
    quit,
    setInFront,
  };
}
