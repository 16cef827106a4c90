// The portal's routes. Pages aren't lazy-loaded, so that they still open
// while the server is down or after it has been updated.

import { createBrowserRouter, type RouteObject } from 'react-router';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { ImportsScreen } from '../screens/imports/ImportsScreen';
import { PersonScreen } from '../screens/person/PersonScreen';
import { ProblemsScreen } from '../screens/problems/ProblemsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { RouteScreen } from '../screens/routes/RouteScreen';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { OrganisationScreen } from '../screens/settings/OrganisationScreen';
import { CrashScreen } from '../screens/system/CrashScreen';
import { NotFoundScreen } from '../screens/system/NotFoundScreen';
import { TimetablesScreen } from '../screens/timetables/TimetablesScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TripScreen } from '../screens/trips/TripScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { DriversScreen } from '../screens/users/DriversScreen';
import { UsersScreen } from '../screens/users/UsersScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { SessionGate } from './SessionGate';

const pages: RouteObject[] = [
  { path: '/', Component: TodayScreen },
  { path: '/trips', Component: TripsScreen },
  { path: '/trips/:id', Component: TripScreen },
  { path: '/roster', Component: RosterScreen },
  { path: '/requests', Component: RequestsScreen },
  { path: '/problems', Component: ProblemsScreen },
  { path: '/import', Component: ImportsScreen },
  { path: '/import/:id', Component: ImportScreen },
  { path: '/routes', Component: RoutesScreen },
  { path: '/routes/:id', Component: RouteScreen },
  { path: '/timetables', Component: TimetablesScreen },
  { path: '/vehicles', Component: VehiclesScreen },
  { path: '/drivers', Component: DriversScreen },
  { path: '/users', Component: UsersScreen },
  { path: '/users/:id', Component: PersonScreen },
  { path: '/reports', Component: ReportsScreen },
  { path: '/activity', Component: ActivityScreen },
  { path: '/settings', Component: OrganisationScreen },
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashScreen,
      children: [
        {
          // Keeps the menu on screen when a page crashes.
          ErrorBoundary: CrashScreen,
          children: [...pages, { path: '*', Component: NotFoundScreen }],
        },
      ],
    },
  ],
  { basename: '/portal' }
);
