// The test logins. They exist in the database `shiftline_dev` and nowhere else.

export const DEMO_PASSWORD = 'ride-with-shiftline';

/** Fixed, so that the demo finds its records after they are renamed. */
const demoId = (serial: number) =>
  `00000000-0000-4000-8000-00000000000${serial}`;

export const DEMO_ORG_ID = demoId(0);
export const COVER_DRIVER_ID = demoId(6);
export const SPARE_BUS_ID = demoId(7);

export const RELIEF_BUS = { id: demoId(9), plate: 'KT 7730', capacity: 24 };

export const emailOf = (fullName: string): string =>
  `${fullName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .replaceAll(' ', '.')}@northfield.example`;

const login = <Role extends string>(
  serial: number,
  role: Role,
  fullName: string
) => ({
  id: demoId(serial),
  orgId: DEMO_ORG_ID,
  role,
  fullName,
  email: emailOf(fullName),
});

export const LOGINS = {
  rider: login(1, 'rider', 'Mei Tanaka'),
  /** No seats and no home stop yet. */
  newRider: login(2, 'rider', 'Jonas Okafor'),
  manager: login(3, 'manager', 'Nadia Haddad'),
  driver: login(4, 'driver', 'Tomas Berger'),
  /** Has no trips, so is free to take one over. */
  reliefDriver: login(8, 'driver', 'Lena Brauer'),
  admin: login(5, 'admin', 'Petra Lindqvist'),
};

export type Login = (typeof LOGINS)[keyof typeof LOGINS];
