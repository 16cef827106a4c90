// Says whether an organisation's mail is held up, and why.

import type { StuckMail } from '@shiftline/shared/contracts/admin/today';
import { addMinutes } from '@shiftline/shared/rules/time';
import { LessThanOrEqual } from 'typeorm';
import { MailRelayEntity, RELAY_ID } from '../../../db/entities/MailRelay';
import { QueuedMailEntity } from '../../../db/entities/QueuedMail';
import { UserEntity } from '../../../db/entities/User';
import type { Context, Sendable, Tenant } from '../../context';
import { ADDRESS, isWantedSql } from './outbox.sql';

/** While the relay works, a shorter wait is no news. */
const STUCK_AFTER_MIN = 10;

export async function readStuckMail(
  { db, clock }: Context,
  { orgId }: Tenant
): Promise<Sendable<StuckMail> | null> {
  const now = clock.now();

  async function find(cause: StuckMail['cause'], which: object = {}) {
    const mails = await db
      .createQueryBuilder(QueuedMailEntity, 'mail')
      .leftJoin(UserEntity, 'person', 'person.id = mail.userId')
      .select('count(*)', 'count')
      .addSelect('min(mail.queuedAt)', 'since')
      .addSelect(`min(${ADDRESS})`, 'address')
      .where({ orgId, ...which })
      .andWhere(isWantedSql(':now'), { now })
      .getRawOne<Sendable<Omit<StuckMail, 'cause'>>>();
    return mails?.count ? { ...mails, cause } : null;
  }

  const relay = await db.findOneByOrFail(MailRelayEntity, { id: RELAY_ID });
  // The first retry mends most faults.
  if (relay.fault && relay.failures > 1) return find(relay.fault);
  const queuedAt = LessThanOrEqual(addMinutes(now, -STUCK_AFTER_MIN));
  return (
    (await find('deferred', { queuedAt, isDeferred: true })) ??
    find('backlog', { queuedAt })
  );
}
