// What each role is called, and which ones ride.

import { RIDERS } from '../contracts/endpoint';
import type { Role } from '../contracts/fields';
import { withFallback } from '../words/unknownValues';

export const ROLE_NAMES: Record<Role, string> = withFallback(
  {
    rider: 'Rider',
    manager: 'Manager',
    driver: 'Driver',
    admin: 'Admin',
  },
  String
);

export const isPassenger = ({ role }: { role: Role }): boolean =>
  RIDERS.some(riding => riding === role);

export const isActivePassenger = (person: { role: Role; active: boolean }) =>
  person.active && isPassenger(person);

export const isActivePassengerSql = (person: string) =>
  `(${person}.active AND ${person}.role IN ('${RIDERS.join("', '")}'))`;
