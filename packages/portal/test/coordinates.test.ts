// Reading a place from pasted coordinates or a map link.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatCoordinates,
  parseCoordinates,
} from '../src/helpers/coordinates';

const near = (lat, lng) => ({
  lat: expect.closeTo(lat, 5),
  lng: expect.closeTo(lng, 5),
});

test.each([
  ['52.51, 13.37', 52.51, 13.37],
  [' (52.51,13.37) ', 52.51, 13.37],
  ['−33.9\t151.2', -33.9, 151.2],
  ['52,51; 13,37', 52.51, 13.37],
  ['52,51, 13,37', 52.51, 13.37],
  ['33.9° S, 70.5° W', -33.9, -70.5],
  [`52°30'36.0"N 13°22'12.0"E`, 52.51, 13.37],
  ['https://www.google.com/maps/@52.51,13.37,17z', 52.51, 13.37],
  [
    'https://www.google.com/maps/place/Gate/@50,10,17z/data=!3d52.51!4d13.37',
    52.51,
    13.37,
  ],
  [
    'https://www.google.com/maps/search/?api=1&query=52.51%2C-13.37',
    52.51,
    -13.37,
  ],
])('reads %s', (pasted, lat, lng) => {
  expect(parseCoordinates(pasted)).toEqual(near(lat, lng));
});

test.each([
  '',
  '52.51',
  '52,51',
  '91, 10',
  '52, 181',
  '12 High Street 34',
  '1, 2, 3',
  '1.2.3N 4E',
])('refuses "%s"', pasted => expect(parseCoordinates(pasted)).toBeNull());

test('any point survives being shown and read back', () => {
  const within = max => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual(
        near(lat, lng)
      );
    }),
    { seed: 6 }
  );
});
