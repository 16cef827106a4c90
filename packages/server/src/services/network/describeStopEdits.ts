// What an edit did to a route's stops, with old and new values, for Activity.

import type { Stop } from '@shiftline/shared/contracts/routes';
import { firstFew, phrase } from '@shiftline/shared/words/phrase';
import { describeChanges } from '../activity/recordActivity';
import { compareStops, type StopPlan } from './planStops';

const valuesOf = (stop: Stop, withPosition: boolean) => ({
  name: stop.name,
  stopTime: phrase('common.minutes', { minutes: stop.offsetMin }),
  meetingPoint:
    stop.meetingPoint && phrase('notices.quoted', { text: stop.meetingPoint }),
  coordinates: `${stop.lat} ${stop.lng}`,
  atWorkplace: phrase(stop.atWorkplace ? 'changes.on' : 'changes.off'),
  position: withPosition ? stop.seq : null,
});

export function describeStopEdits(before: Stop[], plan: StopPlan) {
  const { added, removed, changed } = compareStops(before, plan.stops);
  const withSuccessor = ({ id, name: stop }: Stop) => {
    const to = plan.successors.get(id)?.name;
    return to ? phrase('changes.stopReplaced', { stop, to }) : stop;
  };
  const edits = [
    ['changes.stopsAdded', added.map(({ name }) => name)],
    ['changes.stopsRemoved', removed.map(withSuccessor)],
    [
      'changes.stopsChanged',
      changed.map(({ old, next, isReordered }) => {
        const changes = describeChanges(
          valuesOf(old, isReordered),
          valuesOf(next, isReordered)
        );
        const stop = next.name;
        return changes ? phrase('changes.ofStop', { stop, changes }) : stop;
      }),
    ],
  ] as const;
  return edits
    .filter(([, stops]) => stops.length > 0)
    .map(([key, stops]) => phrase(key, { stops: firstFew(stops, Infinity) }));
}
