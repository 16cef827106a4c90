// Estimates the server's time from its replies, as the local clock may be wrong.

export interface ServerClock {
  now(): number;
  /** Server minus local, in milliseconds. */
  offsetMs(): number;
  observe(serverMs: number, sentAtMs: number): void;
}

export function createServerClock(savedOffsetMs = 0): ServerClock {
  let offset = savedOffsetMs;
  return {
    now: () => Date.now() + offset,
    offsetMs: () => offset,
    // The server read its clock between `sentAtMs` and now. Clamping the offset to
    // that range keeps a slow reply from replacing a more accurate one.
    observe(serverMs, sentAtMs) {
      offset = Math.min(
        Math.max(offset, serverMs - Date.now()),
        serverMs - sentAtMs
      );
    },
  };
}
