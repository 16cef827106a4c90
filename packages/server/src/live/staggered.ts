// Tells a crowd to read again a few people at a time. Told at once, as after an
// import, their phones' requests would hold up every scan and position.

import type { LiveEventName } from '@shiftline/shared/contracts/live';
import type { Publish } from '../services/context';

/** More than the largest bus holds, so that news of one trip never waits. */
const CROWD = 100;
const TOLD_EACH_TURN = 10;
const TURN_MS = 25;

export function staggered(send: Publish) {
  const waiting = new Map<string, Set<LiveEventName>>();
  let turns: NodeJS.Timeout | undefined;
  let isStopping = false;

  function tellNext(count = TOLD_EACH_TURN) {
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

  const publish: Publish = (audience, name, data) => {
    const { userIds = [], adminsOf } = audience;
    const canWait = name.endsWith(':changed') && !isStopping;
    if (userIds.length <= CROWD || !canWait) return send(audience, name, data);
    send({ adminsOf }, name, data);
    for (const id of userIds)
      waiting.set(id, new Set(waiting.get(id)).add(name));
    turns ??= setInterval(tellNext, TURN_MS);
  };

  /** For a server that is about to stop. */
  function stopWaiting() {
    isStopping = true;
    tellNext(waiting.size);
  }

  return { publish, stopWaiting };
}
