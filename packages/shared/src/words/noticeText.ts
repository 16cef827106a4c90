// What each notification says, the same in the tray, the inbox and mail.

import type { Notice } from '../contracts/notices';
import { lines, noticePhrases } from './noticePhrases';
import { sayInEnglish } from './noticeWords';

export function describeNotice(
  { kind, payload }: Notice,
  timezone: string,
  say = sayInEnglish
): { title: string; body: string } {
  const phrase = noticePhrases(timezone, say);
  switch (kind) {
    case 'trip_assigned':
      return {
        title: say(payload.bookingId ? 'seatAssigned' : 'tripAssigned'),
        body: lines(
          phrase.trip(payload),
          phrase.boarding(payload),
          phrase.release(payload.releasedPickupAt),
          phrase.later('also', payload.laterPickups)
        ),
      };
    case 'trip_changed':
      return {
        title: say('tripChanged'),
        body: lines(
          ...payload.changes.map(phrase.change),
          payload.changes.length === 0 && say('arrivalChanged'),
          phrase.trip(payload),
          phrase.later('alsoChanged', payload.laterPickups)
        ),
      };
    case 'trip_cancelled': {
      const removal = payload.bookingId ? 'seatCancelled' : 'tripReassigned';
      return {
        title: say(payload.tripRuns ? removal : 'tripCancelled'),
        body: lines(
          phrase.trip(payload),
          phrase.later('also', payload.laterPickups),
          !payload.tripRuns && say('noBus'),
          payload.bookingId && say('findAnother')
        ),
      };
    }
    case 'request_submitted':
      return {
        title: say('requested', { name: payload.riderName }),
        body: lines(phrase.request(payload), phrase.remark(payload.reason)),
      };
    case 'request_approved': {
      const { seat, releasedPickupAt, note } = payload;
      return seat
        ? {
            title: say('approved'),
            body: lines(
              phrase.trip(seat),
              phrase.boarding(seat),
              phrase.release(releasedPickupAt) ?? say('seatBooked'),
              phrase.remark(note)
            ),
          }
        : {
            title: say('waitingForBus'),
            body: lines(
              phrase.request(payload),
              say('seatToFollow'),
              phrase.remark(note)
            ),
          };
    }
    case 'request_declined':
      return {
        title: say('declined'),
        body: lines(phrase.request(payload), phrase.remark(payload.note)),
      };
    case 'announcement':
      return { title: say('announcement'), body: payload.message };
  }
}
