// Signs and verifies the driver's check-in code.

import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  QR_EXPIRES_AFTER_S,
  type QrPayload,
} from '@shiftline/shared/contracts/boarding';
import { CLOCK_SKEW_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { TripEntity } from '../../db/entities/Trip';
import type { Caller, Context } from '../context';
import { found } from '../../lib/refusal';
import { requireCrew, requireRunning } from '../tracking/tripGuards';

/** 128 bits. A shorter text makes a coarser code, which reads better in the dark. */
const SIGNATURE_BYTES = 16;

type QrKey = Pick<TripEntity, 'id' | 'qrVersion' | 'qrSecret'>;

const signatureOf = ({ id, qrVersion, qrSecret }: QrKey, issuedAt: number) =>
  createHmac('sha256', qrSecret)
    .update(`${id}.${qrVersion}.${issuedAt}`)
    .digest()
    .toString('base64url', 0, SIGNATURE_BYTES);

export function signCode(key: QrKey, now: Date): QrPayload {
  const issuedAt = Math.floor(now.getTime() / SECOND_MS);
  const sig = signatureOf(key, issuedAt);
  return { tripId: key.id, qrVersion: key.qrVersion, issuedAt, sig };
}

export function isCodeGood(key: QrKey, code: QrPayload, now: Date): boolean {
  const ageMs = now.getTime() - code.issuedAt * SECOND_MS;
  const expected = Buffer.from(signatureOf(key, code.issuedAt));
  const given = Buffer.from(code.sig);
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    code.qrVersion === key.qrVersion &&
    // Another server, whose clock is a little ahead, may have issued it.
    ageMs >= -CLOCK_SKEW_MS &&
    ageMs < QR_EXPIRES_AFTER_S * SECOND_MS
  );
}

export async function issueCode(
  { db, clock }: Context,
  caller: Caller,
  tripId: string
): Promise<QrPayload> {
  const row = await db
    .createQueryBuilder(TripEntity, 'trip')
    .addSelect('trip.qrSecret')
    .where({ id: tripId, orgId: caller.orgId })
    .getOne();
  const trip = found(row, 'trip');
  requireCrew(caller, trip);
  requireRunning(trip);
  return signCode(trip, clock.now());
}
