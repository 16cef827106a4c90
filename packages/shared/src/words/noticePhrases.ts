// The lines that notifications are made of. Dates are spelled out, since
// "tomorrow" is wrong by the time it is read.

import type { RequestFacts, TripChange, TripFacts } from '../contracts/notices';
import { formatDate, localDate, localTime } from '../rules/time';
import { sayInEnglish, type SayNotice } from './noticeWords';

const MAX_LATER_NAMED = 4;

export const lines = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join('\n');

/** "Wed 13 Jan at 05:18" */
export const dayAndTime = (
  instant: string,
  timezone: string,
  say = sayInEnglish
): string =>
  say('when', {
    day: formatDate(localDate(instant, timezone), say('dayPattern')),
    time: localTime(instant, timezone),
  });

export function noticePhrases(timezone: string, say: SayNotice) {
  const when = (instant: string) => dayAndTime(instant, timezone, say);
  const quoted = (text: string) => say('quoted', { text });

  return {
    remark: (text: string | null) => text && quoted(text),

    trip: ({ pickupAt, stopName, routeName, direction }: TripFacts) =>
      lines(
        say('pickup', { when: when(pickupAt), stop: stopName }),
        `${routeName} · ${say(direction)}`
      ),

    boarding: ({ bookingId, meetingPoint: place, plate }: TripFacts) =>
      bookingId ? place && say('meetAt', { place }) : say('plate', { plate }),

    request: ({ direction, date, desiredTime, stopName }: RequestFacts) =>
      lines(
        say('when', {
          day: formatDate(date, say('dayPattern')),
          time: desiredTime,
        }),
        `${say(direction)} · ${stopName}`
      ),

    release: (pickupAt: string | null | undefined) =>
      pickupAt && say('inPlaceOf', { time: localTime(pickupAt, timezone) }),

    later(lead: 'also' | 'alsoChanged', pickups: string[]) {
      if (pickups.length === 0) return null;
      const trips = pickups.slice(0, MAX_LATER_NAMED).map(when).join(', ');
      const rest = pickups.length - MAX_LATER_NAMED;
      return say(lead, {
        trips: rest > 0 ? say('andMore', { trips, rest }) : trips,
      });
    },

    change({ field, from, to }: TripChange) {
      if (field === 'place') return say('stopMoved');
      const subject = say(field);
      if (!to) return say('removed', { subject });
      const show = (value: string) => {
        if (field === 'meetingPoint') return quoted(value);
        if (field !== 'departAt' && field !== 'pickupAt') return value;
        const isSameDay =
          localDate(from ?? to, timezone) === localDate(to, timezone);
        return isSameDay ? localTime(value, timezone) : when(value);
      };
      return from
        ? say('replaced', { subject, to: show(to), from: show(from) })
        : say('added', { subject, to: show(to) });
    },
  };
}
