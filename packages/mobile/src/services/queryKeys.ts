// The roots of all query keys. A live event refreshes everything under a root.

export const queryKeys = {
  account: ['account'],
  bookings: ['bookings'],
  notifications: ['notifications'],
  requests: ['requests'],
  roster: ['roster'],
  routes: ['routes'],
  trips: ['trips'],
} as const;

/** The roots of what can change at any moment. */
export const liveKeys = Object.values(queryKeys).filter(
  root => root !== queryKeys.account && root !== queryKeys.routes
);

export const tripKeys = {
  driven: [...queryKeys.trips, 'driven'],
  progress: (tripId: string) => [...queryKeys.trips, tripId, 'progress'],
  passengers: (tripId: string) => [...queryKeys.trips, tripId, 'passengers'],
};

export const routeKey = (id: string) => [...queryKeys.routes, id];

/** As a query's `meta`, saves its data on the phone for use without signal. */
export const KEPT_OFFLINE = { keptOffline: true };
