// Dividing a route's line where the bus is.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, type Point } from '../../src/rules/geo';
import { splitLine } from '../../src/rules/splitLine';

const lengthOf = (line: Point[]) =>
  line.slice(1).reduce((sum, to, i) => sum + metresBetween(line[i]!, to), 0);

const degrees = (from: number) => fc.nat(50).map(step => from + step / 1000);
const lines = fc.array(fc.record({ lat: degrees(52.5), lng: degrees(13.4) }));
const shares = fc.nat(100).map(percent => percent / 100);

test('the two parts meet, and divide the length at the share', () => {
  fc.assert(
    fc.property(lines, shares, (line, share) => {
      const { travelled, ahead } = splitLine(line, share);
      const total = lengthOf(line);
      expect(Math.abs(lengthOf(travelled) - share * total)).toBeLessThan(2);
      expect(Math.abs(lengthOf(ahead) - (1 - share) * total)).toBeLessThan(2);
      if (travelled.length === 0 || ahead.length === 0) return;
      expect(travelled.at(-1)).toEqual(ahead[0]);
      expect([...travelled.slice(0, -1), ...ahead.slice(1)]).toEqual(line);
    }),
    { seed: 3, numRuns: 300 }
  );
});
