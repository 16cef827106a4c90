// Reads a place from whatever an admin pastes: two numbers, degrees with
// minutes and seconds, or the address of a Google Maps page.

import type { Point } from '@shiftline/shared/rules/geo';

export const MAX_PASTED_LENGTH = 2000;

const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;
const COMMA_DECIMAL = String.raw`([-+]?\d+,\d+)`;
const PAIRS = [
  String.raw`^\(?${DECIMAL} ?[,; ] ?${DECIMAL}\)?$`,
  String.raw`^${COMMA_DECIMAL}(?:,? | ?; ?)${COMMA_DECIMAL}$`,
  // A link can name both the pin and the middle of the view. The pin wins.
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|ll)=${DECIMAL}(?:,|%2C)${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const ANGLE = String.raw`([\d.]{1,20} ?°?(?: ?[\d.]{1,20}['′’])?(?: ?[\d.]{1,20}["″”])?) ?`;
const COMPASS_PAIR = new RegExp(`^${ANGLE}([NS])[, ]*${ANGLE}([EW])$`, 'i');

function toDegrees(angle = '', side = ''): number {
  const parts = angle.match(/[\d.]+/g)?.map(Number) ?? [];
  const degrees = parts.reduce(
    (sum, part, place) => sum + part / 60 ** place,
    0
  );
  return /[SW]/i.test(side) ? -degrees : degrees;
}

function parseNumbers(text: string): number[] {
  // One number with a decimal comma, not two whole degrees.
  if (/^-?\d+,\d+$/.test(text)) return [];
  const compass = COMPASS_PAIR.exec(text);
  if (compass)
    return [
      toDegrees(compass[1], compass[2]),
      toDegrees(compass[3], compass[4]),
    ];
  const pair = PAIRS.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  return pair.slice(1).map(number => Number(number.replace(',', '.')));
}

export function parseCoordinates(pasted: string): Point | null {
  const text = pasted.trim().replace(/\s+/g, ' ').replaceAll('−', '-');
  const [lat = NaN, lng = NaN] = parseNumbers(text);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Six decimals are about 10 cm. */
export const formatCoordinates = ({ lat, lng }: Point): string =>
  [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
