// Socket events. They only make things sooner: a REST read stands behind each.
// The server picks each event's audience, so clients never ask to join a room.

import type { Passenger } from './boarding';
import type { TripProgress } from './tracking';

export interface LiveEvents {
  /** To the trip's riders, its driver and admins. */
  'trip:position': TripProgress;
  /** To the trip's driver and admins, and to that rider. */
  'trip:attendance': { tripId: string; passenger: Passenger };
  /** Trips, their stops or their seats changed: read them again. */
  'trips:changed': null;
  'requests:changed': null;
  'notifications:changed': null;
  /** The account, its route or the organisation's settings changed. */
  'account:changed': null;
  /** The server closes these users' sockets after sending it. */
  'session:ended': null;
  /** Connect again at a random time within this long. */
  'server:stopping': { spreadMs: number };
}

export type LiveEventName = keyof LiveEvents;
