// Spreading an event for a crowd over time.

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { staggered } from '../src/live/staggered';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const people = (count: number) =>
  Array.from({ length: count }, (_, index) => `user ${index}`);

function listen(isBusy = false) {
  const send = vi.fn();
  const toldOf = (name: string) =>
    send.mock.calls.flatMap(([{ userIds = [] }, sent]) =>
      sent === name ? userIds : []
    );
  return { ...staggered(send, () => isBusy), send, toldOf };
}

test('a crowd is told over time, each person once of each change, and admins at once', () => {
  const { publish, send, toldOf } = listen();
  const userIds = people(2000);
  publish({ userIds, adminsOf: 'org' }, 'trips:changed', null);
  publish({ userIds }, 'trips:changed', null);
  publish({ userIds }, 'notifications:changed', null);
  expect(send).toHaveBeenCalledWith({ adminsOf: 'org' }, 'trips:changed', null);

  vi.advanceTimersByTime(1000);
  expect(toldOf('trips:changed')).toEqual(people(400));

  vi.runAllTimers();
  expect(toldOf('trips:changed')).toEqual(userIds);
  expect(toldOf('notifications:changed')).toEqual(userIds);
});

test('a busy server tells them more slowly, but does tell them', () => {
  const { publish, toldOf } = listen(true);
  publish({ userIds: people(2000) }, 'trips:changed', null);
  vi.advanceTimersByTime(1000);
  expect(toldOf('trips:changed')).toHaveLength(50);
  vi.runAllTimers();
  expect(toldOf('trips:changed')).toHaveLength(2000);
});

test('news of one full bus, and the end of a sign-in, pass a waiting crowd', () => {
  const { publish, toldOf } = listen();
  publish({ userIds: people(2000) }, 'account:changed', null);
  publish({ userIds: people(81) }, 'trips:changed', null);
  publish({ userIds: people(500) }, 'session:ended', null);
  expect(toldOf('account:changed')).toEqual([]);
  expect(toldOf('trips:changed')).toHaveLength(81);
  expect(toldOf('session:ended')).toHaveLength(500);
});

test('a server that is stopping keeps nobody waiting', () => {
  const { publish, stopWaiting, toldOf } = listen();
  publish({ userIds: people(2000) }, 'trips:changed', null);
  stopWaiting();
  publish({ userIds: people(2000) }, 'account:changed', null);
  expect(toldOf('trips:changed')).toHaveLength(2000);
  expect(toldOf('account:changed')).toHaveLength(2000);
  expect(vi.getTimerCount()).toBe(0);
});
