// Which of the codes that the camera reads reach the server.

import fc from 'fast-check';
import { ApiError } from '@shiftline/shared/client/apiError';
import { createScanHandler } from '../../src/services/scanHandler';

const tripId = '7b0d6a52-61f4-4c0e-9d59-0f1c2a3b4c5d';
const ours = [1, 2, 3].map(issuedAt =>
  JSON.stringify({ tripId, qrVersion: 1, issuedAt, sig: 'signed' })
);
const sightings = fc.array(
  fc.record({
    text: fc.oneof(fc.constantFrom(...ours), fc.json(), fc.string()),
    afterMs: fc.nat(5000),
  }),
  { maxLength: 40, size: 'max' }
);

test('whatever the camera sees, only our codes are sent, and each once', () =>
  fc.assert(
    fc.asyncProperty(sightings, async seen => {
      const sent: string[] = [];
      const handler = createScanHandler({
        onResult() {},
        async checkIn(payload) {
          sent.push(JSON.stringify(payload));
          throw new ApiError(409, { code: 'code_expired', message: 'Expired' });
        },
      });
      for (const { text, afterMs } of seen) {
        jest.setSystemTime(Date.now() + afterMs);
        await Promise.all([handler.onCode(text), handler.onCode(text)]);
      }
      const texts = new Set(seen.map(({ text }) => text));
      expect(sent).toEqual([...texts].filter(text => ours.includes(text)));
    }),
    { seed: 3, numRuns: 30 }
  ));
