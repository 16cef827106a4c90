// The portal's addresses. Each page is loaded when it is first opened.

import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { CrashScreen } from '../screens/system/CrashScreen';
import { NotFoundScreen } from '../screens/system/NotFoundScreen';
import { StartingScreen } from '../screens/system/StartingScreen';
import { SessionGate } from './SessionGate';

const page = <Name extends string>(
  path: string,
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>
): RouteObject => ({
  path,
  lazy: async () => ({ Component: (await load())[name] }),
});

// prettier-ignore
const pages = [
  page('/', 'TodayScreen', () => import('../screens/today/TodayScreen')),
  page('/trips', 'TripsScreen', () => import('../screens/trips/TripsScreen')),
  page('/trips/:id', 'TripScreen', () => import('../screens/trips/TripScreen')),
  page('/requests', 'RequestsScreen', () => import('../screens/requests/RequestsScreen')),
  page('/import', 'ImportsScreen', () => import('../screens/imports/ImportsScreen')),
  page('/import/:id', 'ImportScreen', () => import('../screens/imports/ImportScreen')),
  page('/routes', 'RoutesScreen', () => import('../screens/routes/RoutesScreen')),
  page('/routes/:id', 'RouteScreen', () => import('../screens/routes/RouteScreen')),
  page('/timetables', 'TimetablesScreen', () => import('../screens/timetables/TimetablesScreen')),
  page('/vehicles', 'VehiclesScreen', () => import('../screens/vehicles/VehiclesScreen')),
  page('/drivers', 'DriversScreen', () => import('../screens/users/DriversScreen')),
  page('/users', 'UsersScreen', () => import('../screens/users/UsersScreen')),
  page('/reports', 'ReportsScreen', () => import('../screens/reports/ReportsScreen')),
  page('/activity', 'ActivityScreen', () => import('../screens/activity/ActivityScreen')),
  page('/settings', 'OrganisationScreen', () => import('../screens/settings/OrganisationScreen')),
];

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      HydrateFallback: StartingScreen,
      ErrorBoundary: CrashScreen,
      children: [
        {
          // A page that fails leaves the menu standing.
          ErrorBoundary: CrashScreen,
          children: [...pages, { path: '*', Component: NotFoundScreen }],
        },
      ],
    },
  ],
  { basename: '/portal' }
);
