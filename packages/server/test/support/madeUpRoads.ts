// Made-up routes and traces, drawn in metres east and north of one point.

export const point = ([east, north]) => ({
  lat: 52 + north / 111_267,
  lng: 10 + east / 68_678,
});

/** Each stop is `[east, north, offsetMin]`. */
export const stopsAt = (...stops) =>
  stops.map((stop, index) => ({
    ...point(stop),
    name: `Stop ${index + 1}`,
    offsetMin: stop[2],
  }));

/**
 * A fix every 10 s from `start`, in seconds after departure. Each waypoint is
 * `[east, north]`, then any seconds that the bus stands there.
 */
export function drive(start: number, waypoints, speed = 10) {
  const places = waypoints.flatMap(([east, north, stands = 0], index) => {
    const [fromEast, fromNorth] = waypoints[index - 1] ?? [east, north];
    const metres = Math.hypot(east - fromEast, north - fromNorth);
    const steps = Math.max(1, Math.round(metres / speed / 10));
    return Array.from({ length: steps + stands / 10 }, (_, step) => {
      const share = Math.min(1, (step + 1) / steps);
      return [
        fromEast + (east - fromEast) * share,
        fromNorth + (north - fromNorth) * share,
      ];
    });
  });
  return places.map((place, index) => ({
    t: start + index * 10,
    ...point(place),
  }));
}
