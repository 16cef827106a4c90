// The lines that tell of closed and changed stops, in notices and on screens.

import type { ClosedStop } from '../contracts/closedStops';
import type { HomeStopNews, StopEdits } from '../contracts/notices';
import { firstFew, joined, phrase } from './phrase';

/** That the stop is closed, and where to go instead. */
export function closureLines(closure: ClosedStop) {
  const { stopName: stop, fromDate, untilDate, reason } = closure;
  const [from, until] = [{ date: fromDate }, { date: untilDate }];
  const closed =
    fromDate === untilDate
      ? phrase('stops.closedOneDay', { stop, date: from })
      : phrase('stops.closed', { stop, from, until });
  return [
    reason ? phrase('stops.because', { closed, reason }) : closed,
    closure.replacementName
      ? phrase('stops.useInstead', { stop: closure.replacementName })
      : phrase('stops.meetInstead', { place: closure.meetingPoint ?? '' }),
  ] as const;
}

export const stopEditLines = (edits: StopEdits) =>
  (['removed', 'added', 'changed'] as const)
    .filter(edit => edits[edit].length > 0)
    .map(edit => phrase(`stops.${edit}`, { stops: firstFew(edits[edit]) }));

function changeLines(news: HomeStopNews) {
  switch (news.change) {
    case 'closed':
      return closureLines(news.closure);
    case 'reopened':
      return [phrase('stops.reopened', { stop: news.stopName })];
    case 'replaced':
      return [
        phrase('stops.replaced', { stop: news.stopName, to: news.newStopName }),
        phrase('stops.chooseAnother'),
      ];
    default:
      return [phrase('notices.unknown')];
  }
}

export function homeStopLines(news: HomeStopNews) {
  const { routeName, direction } = news;
  const way = direction ? [phrase(`notices.${direction}`)] : [];
  return [...changeLines(news), joined([routeName, ...way], ' · ')];
}
