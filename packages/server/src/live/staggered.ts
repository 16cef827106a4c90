// Sends an event for many users to a few at a time. If all their phones refetched
// at once, as after an import, they would hold up every scan and position.

import { performance } from 'node:perf_hooks';
import type { LiveEventName } from '@shiftline/shared/contracts/live';
import type { Publish } from '../services/context';

/** More than the largest bus holds, so that news of one trip never waits. */
const MAX_SENT_AT_ONCE = 100;
const USERS_PER_TICK = 10;
const TICK_MS = 25;
const BUSY_SHARE = 0.6;
const MAX_TICKS_SKIPPED = 7;

/** Each call says whether this process has been busy since the one before. */
function watchWorkload() {
  let last = performance.eventLoopUtilization();
  return () => {
    const { utilization } = performance.eventLoopUtilization(last);
    last = performance.eventLoopUtilization();
    return utilization > BUSY_SHARE;
  };
}

export function staggered(send: Publish, isBusy = watchWorkload()) {
  const waiting = new Set<string>();
  const waitingFor = new Map<LiveEventName, Set<string>>();
  let timer: NodeJS.Timeout | undefined;
  let skipped = 0;
  let isStopping = false;

  function sendNext(count: number) {
    const next: string[] = [];
    for (const userId of waiting) {
      if (next.length === count) break;
      waiting.delete(userId);
      next.push(userId);
    }
    for (const [name, users] of waitingFor) {
      const userIds = next.filter(userId => users.delete(userId));
      if (userIds.length > 0) send({ userIds }, name, null);
    }
    if (waiting.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  }

  function tick() {
    if (isBusy() && skipped++ < MAX_TICKS_SKIPPED) return;
    skipped = 0;
    sendNext(USERS_PER_TICK);
  }

  const publish: Publish = (audience, name, data) => {
    const { userIds = [], adminsOf } = audience;
    const canWait = name.endsWith(':changed') && !isStopping;
    if (userIds.length <= MAX_SENT_AT_ONCE || !canWait)
      return send(audience, name, data);
    send({ adminsOf }, name, data);
    const users = waitingFor.get(name) ?? new Set();
    waitingFor.set(name, users);
    for (const id of userIds) {
      users.add(id);
      waiting.add(id);
    }
    timer ??= setInterval(tick, TICK_MS);
  };

  /** For a server that is about to stop. */
  function stopWaiting() {
    isStopping = true;
    sendNext(waiting.size);
  }

  return { publish, stopWaiting };
}
