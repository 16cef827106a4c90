// Sends a code once each time it comes into view, though the camera reports it
// on every frame.

import {
  qrPayloadSchema,
  scanDetailsSchema,
  type QrPayload,
  type ScanCause,
} from '@shiftline/shared/contracts/boarding';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isFinalRefusal } from '../helpers/errors';
import { parseJson } from '../helpers/parseJson';

/** A code that comes back after this long was shown again on purpose. */
const OUT_OF_VIEW_MS = 3000;

export type ScanResult =
  | { kind: 'checking' }
  | { kind: 'boarded'; booking: Booking }
  /** Some other QR code, such as a Wi-Fi password. */
  | { kind: 'foreign' }
  | {
      kind: 'refused';
      code: string;
      reason: string;
      cause?: ScanCause;
      tripId: string;
    }
  /** The call failed, so the same code may be tried again. */
  | { kind: 'failed'; error: unknown };

interface Options {
  checkIn(payload: QrPayload): Promise<Booking>;
  onResult(result: ScanResult): void;
}

/** Any other answer can change: a seat is given, or the trip is started. */
const isPermanent = (result: ScanResult) =>
  result.kind === 'foreign' ||
  (result.kind === 'refused' && result.code === 'code_expired');

export function createScanHandler({ checkIn, onResult }: Options) {
  const tried = new Map<string, { seenAt: number; result: ScanResult }>();
  let isLocked = false;

  async function tryCheckIn(text: string): Promise<ScanResult> {
    const payload = parseJson(text, qrPayloadSchema);
    if (!payload) return { kind: 'foreign' };
    onResult({ kind: 'checking' });
    try {
      return { kind: 'boarded', booking: await checkIn(payload) };
    } catch (error) {
      if (!isFinalRefusal(error)) return { kind: 'failed', error };
      const { code, message: reason } = error;
      const cause = scanDetailsSchema.safeParse(error.details).data?.cause;
      return { kind: 'refused', code, reason, cause, tripId: payload.tripId };
    }
  }

  return {
    /** Allows codes that were already tried again. */
    reset: () => tried.clear(),
    async onCode(text: string) {
      const earlier = tried.get(text);
      if (earlier) {
        const stayedInView = Date.now() - earlier.seenAt < OUT_OF_VIEW_MS;
        earlier.seenAt = Date.now();
        if (stayedInView) return;
      }
      if (isLocked) return;
      if (earlier && isPermanent(earlier.result))
        return onResult(earlier.result);

      isLocked = true;
      const result = await tryCheckIn(text);
      isLocked = false;
      tried.set(text, { seenAt: Date.now(), result });
      onResult(result);
    },
  };
}
