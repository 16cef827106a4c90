// An edit replaces a route's whole list of stops, so one made from an old list
// would undo a colleague's.

import { createHash } from 'node:crypto';
import type { Route } from '@shiftline/shared/contracts/routes';
import { conflict } from '../refusal';

export const stopsVersionOf = ({ stops }: Route): string =>
  createHash('sha256').update(JSON.stringify(stops)).digest('base64url');

export function refuseStaleStops(route: Route, versionRead?: string): void {
  if (versionRead !== undefined && versionRead !== stopsVersionOf(route))
    throw conflict(
      'stops_changed',
      'These stops have changed since you opened the route'
    );
}
