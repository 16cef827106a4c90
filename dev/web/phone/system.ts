// Plays the phone's operating system for the libraries that ask the browser:
// storage, the network, dark mode, and whether the app is in front. It has to
// load first.

import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import { createServerClock } from '@shiftline/shared/client/serverClock';
import { storageOf } from './storage';
import { onFlip, switches } from './switches';

/** For the status bar, which would look wrong beside any other time. */
export const networkTime = createServerClock();

const network = () => switches.get().network;

const answer = (owner: object, name: string, get: () => unknown) =>
  Object.defineProperty(owner, name, { get, configurable: true });

const appStorage = storageOf('app');
answer(window, 'localStorage', () => appStorage);

// A phone stays in front while its tab is hidden, so the bus drives on while
// you watch it in the portal.
answer(document, 'visibilityState', () =>
  switches.get().inFront ? 'visible' : 'hidden'
);
onFlip('inFront', () =>
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
);

const askBrowser = matchMedia.bind(window);
const darkMode = askBrowser('(prefers-color-scheme: dark)');
const { media } = darkMode;
answer(darkMode, 'matches', () => {
  const { appearance } = switches.get();
  return appearance ? appearance === 'dark' : askBrowser(media).matches;
});
window.matchMedia = query => (query === media ? darkMode : askBrowser(query));
onFlip('appearance', () =>
  darkMode.dispatchEvent(new MediaQueryListEvent('change', darkMode))
);

answer(navigator, 'connection', () => undefined);
answer(navigator, 'onLine', () => network() !== 'offline');
onFlip('network', () =>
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
      onFlip('network', () => socket.close())
    );
    return socket;
  },
});
