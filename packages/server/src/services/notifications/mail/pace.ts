// Keeps all servers together within what the relay takes in a minute and a day.

import { addMinutes, daysBefore } from '@shiftline/shared/rules/time';
import { LessThanOrEqual, MoreThan } from 'typeorm';
import type { Settings } from '../../../config/settings';
import { SentMailEntity } from '../../../db/entities/MailRelay';
import type { Urgency } from '../../../db/entities/QueuedMail';
import type { Context } from '../../context';

/** 0 is no limit. */
interface Limits {
  perMinute: number;
  perDay: number;
}

/** Also assumed of an unknown relay, which may well pass its mail on to it. */
const MICROSOFT_365: Limits = { perMinute: 30, perDay: 10_000 };
const NO_LIMITS: Limits = { perMinute: 0, perDay: 0 };

const LIMITS_BY_HOST: Record<string, Limits> = {
  'smtp.gmail.com': { perMinute: 0, perDay: 2000 },
  'smtp-relay.gmail.com': { perMinute: 0, perDay: 10_000 },
  localhost: NO_LIMITS,
  '127.0.0.1': NO_LIMITS,
  '[::1]': NO_LIMITS,
};

export function limitsOf(settings: Settings): Limits {
  const host = new URL(settings.SMTP_URL).hostname.toLowerCase();
  const { perMinute, perDay } = LIMITS_BY_HOST[host] ?? MICROSOFT_365;
  return {
    perMinute: settings.MAIL_PER_MINUTE ?? perMinute,
    perDay: settings.MAIL_PER_DAY ?? perDay,
  };
}

/**
 * How many more mails of each urgency may go now, up to `most`. Each stops at a
 * share of the limits, which leaves the rest to more urgent mail.
 */
export async function readRoom(
  { db, clock, settings }: Context,
  most: number
): Promise<Record<Urgency, number>> {
  const { perMinute, perDay } = limitsOf(settings);
  const sentSince = (time: Date) =>
    db.countBy(SentMailEntity, { sentAt: MoreThan(time) });
  const inMinute = perMinute && (await sentSince(addMinutes(clock.now(), -1)));
  const inDay = perDay && (await sentSince(daysBefore(clock.now(), 1)));
  const within = (share: number) =>
    Math.min(
      most,
      perMinute ? Math.round(perMinute * share) - inMinute : most,
      perDay ? Math.round(perDay * share) - inDay : most
    );
  return {
    immediate: within(1),
    urgent: within(0.9),
    normal: within(0.8),
    bulk: within(0.6),
  };
}

/** Called before they are sent, so that two senders can't use the same room. */
export async function countAsSent({ db, clock }: Context, ids: string[]) {
  const sent = ids.map(id => ({ id, sentAt: clock.now() }));
  await db.upsert(SentMailEntity, sent, ['id']);
}

export const deleteOldSentMails = ({ db, clock }: Context) =>
  db.delete(SentMailEntity, {
    sentAt: LessThanOrEqual(daysBefore(clock.now(), 1)),
  });
