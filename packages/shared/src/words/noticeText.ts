// What each notification says, the same in the tray, the inbox and mail. Dates
// are spelled out, since "tomorrow" is wrong by the time it is read.

import type {
  Notice,
  ProblemNews,
  RequestFacts,
  RequestNews,
  RideFacts,
  TripChange,
  TripFacts,
  WaitedRides,
  WaitNews,
} from '../contracts/notices';
import { daysPhrase } from '../rules/names';
import { localDate, localTime, type Time } from '../rules/time';
import { joined, phrase, type Wordable } from './phrase';
import { rosterLines, rosterTitle } from './rosterText';
import { closureLines, homeStopLines, stopEditLines } from './stopText';
import { readableName } from './unknownValues';
import { word } from './word';

const MAX_LATER_NAMED = 4;

/** "Wed 13 Jan at 05:18" */
export const dateAndTime = (instant: Time, timezone: string) =>
  phrase('calendar.dateAndTime', {
    date: { date: localDate(instant, timezone) },
    time: localTime(instant, timezone),
  });

const quoted = (text: string) => phrase('notices.quoted', { text });

const tripLines = (trip: TripFacts, timezone: string) => [
  phrase('notices.pickup', {
    when: dateAndTime(trip.pickupAt, timezone),
    stop: trip.stopName,
  }),
  joined([trip.routeName, phrase(`notices.${trip.direction}`)], ' · '),
  ...(trip.closures ?? []).map(one => joined(closureLines(one), '. ')),
];

const rideLine = ({ routeName, pickupAt }: RideFacts, timezone: string) =>
  joined([routeName, dateAndTime(pickupAt, timezone)], ' · ');

function problemKey({ kind, minutes, withdrawn }: ProblemNews) {
  if (kind === 'broken_down') return withdrawn ? 'goingOn' : 'brokenDown';
  if (withdrawn) return 'noDelay';
  return minutes ? 'delayedBy' : 'delayed';
}

const requestLines = ({
  date,
  desiredTime,
  direction,
  stopName,
}: RequestFacts) => [
  phrase('calendar.dateAndTime', { date: { date }, time: desiredTime }),
  joined([phrase(`notices.${direction}`), stopName], ' · '),
];

const boardingLine = ({ bookingId, meetingPoint: place, plate }: TripFacts) =>
  bookingId
    ? place && phrase('notices.meetAt', { place })
    : phrase('notices.plate', { plate });

const exchangeLine = (pickupAt: string | null | undefined, timezone: string) =>
  pickupAt &&
  phrase('notices.inPlaceOf', { when: dateAndTime(pickupAt, timezone) });

function laterLine(
  lead: 'also' | 'alsoChanged',
  pickups: string[],
  timezone: string
) {
  if (pickups.length === 0) return null;
  const named = pickups.slice(0, MAX_LATER_NAMED);
  const trips = joined(
    named.map(pickupAt => dateAndTime(pickupAt, timezone)),
    ', '
  );
  const rest = pickups.length - named.length;
  return phrase(`notices.${lead}`, {
    trips: rest > 0 ? phrase('notices.andMore', { trips, rest }) : trips,
  });
}

function changeLine({ field, from, to }: TripChange, timezone: string) {
  if (field === 'place') return phrase('notices.stopMoved');
  const subject = phrase(`notices.${field}`);
  if (!to) return phrase('notices.removed', { subject });
  const show = (value: string) => {
    if (field === 'meetingPoint') return quoted(value);
    if (field !== 'departAt' && field !== 'pickupAt') return value;
    const isSameDay =
      localDate(from ?? to, timezone) === localDate(to, timezone);
    return (isSameDay ? localTime : dateAndTime)(value, timezone);
  };
  return from
    ? phrase('notices.replaced', { subject, to: show(to), from: show(from) })
    : phrase('notices.added', { subject, to: show(to) });
}

const text = (
  title: Wordable,
  lines: (Wordable | null | undefined | false)[]
) => ({
  title,
  body: joined(
    lines.flatMap(line => line || []),
    '\n'
  ),
});

function requestNewsText(news: RequestNews, timezone: string) {
  const { event, note, seatPickupAt } = news;
  const isTaxi = event === 'taxi';
  return text(phrase(`notices.request.${event}`), [
    ...requestLines(news),
    isTaxi ? note && quoted(note) : phrase(`notices.requestAdvice.${event}`),
    seatPickupAt &&
      phrase(isTaxi ? 'notices.seatGivenUp' : 'notices.seatHeld', {
        when: dateAndTime(seatPickupAt, timezone),
      }),
  ]);
}

const noSeatPhrases = (wait: WaitNews, timezone: string) =>
  text(phrase('notices.wait.noSeat'), [
    rideLine(wait, timezone),
    laterLine('also', wait.laterPickups, timezone),
    phrase(wait.tripRuns ? 'notices.wait.ended' : 'notices.wait.cancelled'),
    phrase(wait.bookingId ? 'notices.wait.seatKept' : 'notices.findAnother'),
  ]);

const addedBusPhrases = (bus: WaitedRides, timezone: string) =>
  text(phrase('notices.wait.addedBus'), [
    rideLine(bus, timezone),
    laterLine('also', bus.laterPickups, timezone),
    phrase('notices.wait.bookAddedBus'),
  ]);

export function noticePhrases({ kind, payload }: Notice, timezone: string) {
  if ('roster' in payload && payload.roster)
    return text(rosterTitle(payload.roster), [
      ...rosterLines(payload.roster),
      kind === 'trip_assigned' &&
        payload.direction === 'to_work' &&
        boardingLine(payload),
    ]);

  if ('away' in payload && payload.away)
    return text(phrase('notices.away.title'), [
      phrase('notices.away.dates', { dates: daysPhrase(payload.away) }),
      kind === 'trip_cancelled' &&
        phrase('notices.away.released', {
          count: payload.laterPickups.length + 1,
        }),
      phrase('notices.away.backEarly'),
    ]);

  switch (kind) {
    case 'trip_assigned': {
      const seat = payload.waited ? 'wait.seated' : 'seatAssigned';
      const title = payload.bookingId ? seat : 'tripAssigned';
      return text(phrase(`notices.${title}`), [
        ...tripLines(payload, timezone),
        boardingLine(payload),
        exchangeLine(payload.releasedPickupAt, timezone),
        laterLine('also', payload.laterPickups, timezone),
      ]);
    }
    case 'trip_changed':
      return text(phrase('notices.tripChanged'), [
        ...payload.changes.map(change => changeLine(change, timezone)),
        ...(payload.stops ? stopEditLines(payload.stops) : []),
        payload.changes.length === 0 &&
          !payload.stops &&
          phrase('notices.arrivalChanged'),
        ...tripLines(payload, timezone),
        laterLine('alsoChanged', payload.laterPickups, timezone),
      ]);
    case 'trip_cancelled': {
      if (payload.cutShort)
        return text(phrase('notices.cutShort'), [
          ...tripLines(payload, timezone),
          phrase('notices.seatReleased'),
          phrase('notices.findAnother'),
        ]);
      const removal = payload.bookingId ? 'seatCancelled' : 'tripReassigned';
      const title = payload.tripRuns ? removal : 'tripCancelled';
      return text(phrase(`notices.${title}`), [
        ...tripLines(payload, timezone),
        laterLine('also', payload.laterPickups, timezone),
        !payload.tripRuns && phrase('notices.noBus'),
        payload.bookingId && phrase('notices.findAnother'),
      ]);
    }
    case 'request_submitted':
      return text(
        phrase(`notices.requested.${payload.outcome ?? 'open'}`, {
          name: payload.riderName,
        }),
        [...requestLines(payload), payload.reason && quoted(payload.reason)]
      );
    case 'request_approved': {
      const { seat, releasedPickupAt, note } = payload;
      return seat
        ? text(phrase('notices.approved'), [
            ...tripLines(seat, timezone),
            boardingLine(seat),
            exchangeLine(releasedPickupAt, timezone) ??
              phrase('notices.seatBooked'),
            note && quoted(note),
          ])
        : text(phrase('notices.waitingForBus'), [
            ...requestLines(payload),
            phrase('notices.seatToFollow'),
            note && quoted(note),
          ]);
    }
    case 'request_declined':
      return text(phrase('notices.declined'), [
        ...requestLines(payload),
        payload.hadTaxi && phrase('notices.taxiCalledOff'),
        payload.note && quoted(payload.note),
      ]);
    case 'announcement': {
      const { problem, report, message } = payload;
      if (payload.request) return requestNewsText(payload.request, timezone);
      if (payload.wait) return noSeatPhrases(payload.wait, timezone);
      if (payload.addedBus) return addedBusPhrases(payload.addedBus, timezone);
      if (payload.homeStop)
        return text(
          phrase(`stops.${payload.homeStop.change}Title`),
          homeStopLines(payload.homeStop)
        );
      if (problem) {
        const key = `notices.problem.${problemKey(problem)}` as const;
        const values = {
          minutes: problem.minutes ?? 0,
          time: localTime(problem.reportedAt, timezone),
        };
        return text(phrase(`${key}.title`, values), [
          rideLine(problem, timezone),
          phrase(`${key}.advice`, values),
        ]);
      }
      if (!report) return text(phrase('notices.announcement'), [message]);
      const { answer, closed } = report;
      return text(
        phrase(answer ? 'notices.reportAnswered' : 'notices.reportClosed'),
        [
          answer && quoted(answer),
          rideLine(report, timezone),
          answer && closed && phrase('notices.reportClosed'),
        ]
      );
    }
    default:
      return text(readableName(kind satisfies never), [
        phrase('notices.unknown'),
      ]);
  }
}

export function describeNotice(
  notice: Notice,
  timezone: string,
  inWords: (text: Wordable) => string = word
) {
  const { title, body } = noticePhrases(notice, timezone);
  return { title: inWords(title), body: inWords(body) };
}
