// What the parts of a driver's trip screen are drawn from.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';

export interface Manifest {
  trip: Trip;
  route: Route;
  passengers: Passenger[];
}
