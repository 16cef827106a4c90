// Animates a marker to each new point, on any map.

import type { Point } from '../rules/geo';

const GLIDE_MS = 2500;

export function createGlider(start: Point, show: (point: Point) => void) {
  let shown = start;
  const place = (point: Point) => show((shown = point));

  /** Starts from the marker's current point. Returns a function that cancels it. */
  return function moveTo(
    to: Point,
    animated: boolean
  ): (() => void) | undefined {
    const from = shown;
    if (from.lat === to.lat && from.lng === to.lng) return;
    if (!animated) return void place(to);

    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      startedAt ??= now;
      const progress = (now - startedAt) / GLIDE_MS;
      if (progress >= 1) return place(to);
      const eased = progress * (2 - progress);
      place({
        lat: from.lat + (to.lat - from.lat) * eased,
        lng: from.lng + (to.lng - from.lng) * eased,
      });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  };
}
