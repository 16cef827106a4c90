// Routes leave at slightly different times for one shift. This gathers those
// times, so that one choice serves riders of several routes.

import { DAY_MIN, minuteOfDay } from '@shiftline/shared/rules/time';

const SAME_SHIFT_WITHIN_MIN = 90;

function minutesApart(a: string, b: string): number {
  const gap = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(gap, DAY_MIN - gap);
}

/** From each rider's departures. No group holds two times of one rider. */
export function shiftGroups(timesByRider: readonly string[][]): string[][] {
  const lists = [
    ...new Map(timesByRider.map(list => [list.join(), list])).values(),
  ];
  const shareRider = (a: string, b: string) =>
    lists.some(list => list.includes(a) && list.includes(b));
  const groups: string[][] = [];

  for (const time of new Set(
    lists.sort((a, b) => b.length - a.length).flat()
  )) {
    const spread = (group: string[]) =>
      Math.max(...group.map(other => minutesApart(time, other)));
    const [nearest] = groups
      .filter(group => !group.some(other => shareRider(time, other)))
      .sort((a, b) => spread(a) - spread(b));
    if (nearest && spread(nearest) <= SAME_SHIFT_WITHIN_MIN) nearest.push(time);
    else groups.push([time]);
  }
  return groups.map(group => group.sort());
}
