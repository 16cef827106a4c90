// Carries a marker smoothly to each new point, on any map.

import type { Point } from '../rules/geo';

const GLIDE_MS = 2500;

export function createGlider(start: Point, show: (point: Point) => void) {
  let shown = start;
  const place = (point: Point) => show((shown = point));

  /** Sets off from wherever the marker is. Returns the way to stop it. */
  return function moveTo(to: Point, glides: boolean): (() => void) | undefined {
    const from = shown;
    if (from.lat === to.lat && from.lng === to.lng) return;
    if (!glides) return void place(to);

    let began: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      began ??= now;
      const share = (now - began) / GLIDE_MS;
      if (share >= 1) return place(to);
      const eased = share * (2 - share);
      place({
        lat: from.lat + (to.lat - from.lat) * eased,
        lng: from.lng + (to.lng - from.lng) * eased,
      });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  };
}
