// The server's time, as far as its replies tell it. The local clock may be off.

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
    // The server read its clock between sending and now. Moving only as far as
    // those bounds demand keeps a slow reply from spoiling a good offset.
    observe(serverMs, sentAtMs) {
      offset = Math.min(
        Math.max(offset, serverMs - Date.now()),
        serverMs - sentAtMs
      );
    },
  };
}
