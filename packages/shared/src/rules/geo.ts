// Distances and lines at the scale of a town.

import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

export interface Point {
  lat: number;
  lng: number;
}

export function metresBetween(a: Point, b: Point): number {
  const ruler = new CheapRuler((a.lat + b.lat) / 2, 'meters');
  return ruler.distance([a.lng, a.lat], [b.lng, b.lat]);
}

export function nearestTo<Place extends Point>(
  point: Point,
  places: readonly Place[]
): Place | undefined {
  const distances = places.map(place => metresBetween(point, place));
  return places[distances.indexOf(Math.min(...distances))];
}

export const encodeLine = (points: readonly Point[]): string =>
  polyline.encode(points.map(({ lat, lng }) => [lat, lng]));

export const decodeLine = (encoded: string): Point[] =>
  polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
