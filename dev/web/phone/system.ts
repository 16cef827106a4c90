// Stands in for the phone's system, for the libraries that ask the browser:
// storage, the network, dark mode, and whether the app is in front. It has to
// load first.

import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import { createServerClock } from '@shiftline/shared/client/serverClock';
import { storageOf } from './storage';
import { onSwitchChange, switches } from './switches';

/** The server's time, so that the status bar agrees with the app. */
export const networkTime = createServerClock();

const network = () => switches.get().network;

const defineGetter = (owner: object, name: string, get: () => unknown) =>
  Object.defineProperty(owner, name, { get, configurable: true });

const appStorage = storageOf('app');
defineGetter(window, 'localStorage', () => appStorage);

// A phone stays in front while its tab is hidden, so the bus drives on while
// you watch it in the portal.
defineGetter(document, 'visibilityState', () =>
  switches.get().inFront ? 'visible' : 'hidden'
);
onSwitchChange('inFront', () =>
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
);

const realMatchMedia = matchMedia.bind(window);
const darkMode = realMatchMedia('(prefers-color-scheme: dark)');
const { media } = darkMode;
defineGetter(darkMode, 'matches', () => {
  const { appearance } = switches.get();
  return appearance ? appearance === 'dark' : realMatchMedia(media).matches;
});
window.matchMedia = query =>
  query === media ? darkMode : realMatchMedia(query);
onSwitchChange('appearance', () =>
  darkMode.dispatchEvent(new MediaQueryListEvent('change', darkMode))
);

defineGetter(navigator, 'connection', () => undefined);
defineGetter(navigator, 'onLine', () => network() !== 'offline');
onSwitchChange('network', () =>
  dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'))
);

window.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    const sentAt = Date.now();
    this.addEventListener('load', () => {
      const serverTime = Number(this.getResponseHeader(SERVER_TIME_HEADER));
      if (serverTime) networkTime.observe(serverTime, sentAt);
    });
    if (network() === 'online') super.send(body);
    if (network() === 'offline')
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
  }
};

function deadSocket() {
  const socket = { onerror(_event: Event) {}, close() {} };
  setTimeout(() => socket.onerror(new Event('error')));
  return socket;
}

window.WebSocket = new Proxy(WebSocket, {
  construct(Socket, [url, protocols]: [string, string?]) {
    if (network() !== 'online') return deadSocket();
    const socket = new Socket(url, protocols);
    socket.addEventListener(
      'close',
      onSwitchChange('network', () => socket.close())
    );
    return socket;
  },
});
