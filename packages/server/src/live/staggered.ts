// Tells a crowd to read again a few people at a time. Told at once, as after an
// import, their phones' requests would hold up every scan and position.

import { performance } from 'node:perf_hooks';
import type { LiveEventName } from '@shiftline/shared/contracts/live';
import type { Publish } from '../services/context';

/** More than the largest bus holds, so that news of one trip never waits. */
const CROWD = 100;
const TOLD_EACH_TURN = 10;
const TURN_MS = 25;
const BUSY_SHARE = 0.6;
const MOST_TURNS_SKIPPED = 7;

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
  const waiting = new Map<string, Set<LiveEventName>>();
  let turns: NodeJS.Timeout | undefined;
  let skipped = 0;
  let isStopping = false;

  function tellNext(count: number) {
    let told = 0;
    const hearers = new Map<LiveEventName, string[]>();
    for (const [userId, names] of waiting) {
      if (told++ === count) break;
      waiting.delete(userId);
      for (const name of names)
        hearers.set(name, [...(hearers.get(name) ?? []), userId]);
    }
    for (const [name, userIds] of hearers) send({ userIds }, name, null);
    if (waiting.size > 0) return;
    clearInterval(turns);
    turns = undefined;
  }

  function takeTurn() {
    if (isBusy() && skipped++ < MOST_TURNS_SKIPPED) return;
    skipped = 0;
    tellNext(TOLD_EACH_TURN);
  }

  const publish: Publish = (audience, name, data) => {
    const { userIds = [], adminsOf } = audience;
    const canWait = name.endsWith(':changed') && !isStopping;
    if (userIds.length <= CROWD || !canWait) return send(audience, name, data);
    send({ adminsOf }, name, data);
    for (const id of userIds)
      waiting.set(id, new Set(waiting.get(id)).add(name));
    turns ??= setInterval(takeTurn, TURN_MS);
  };

  /** For a server that is about to stop. */
  function stopWaiting() {
    isStopping = true;
    tellNext(waiting.size);
  }

  return { publish, stopWaiting };
}
