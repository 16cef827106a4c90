// Seeds the demo's data up to the present, and keeps it so. Each step adds only
// what is missing, so whatever was done by hand stays.

import { POSITION_INTERVAL_MS } from '@shiftline/shared/contracts/tracking';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { LessThan } from 'typeorm';
import { NotificationEntity } from '../../packages/server/src/db/entities/Notification';
import { OrganisationEntity } from '../../packages/server/src/db/entities/Organisation';
import { UserEntity } from '../../packages/server/src/db/entities/User';
import { VehicleEntity } from '../../packages/server/src/db/entities/Vehicle';
import type { Job } from '../../packages/server/src/jobs/scheduler';
import { announce } from '../../packages/server/src/services/announcements/announce';
import {
  inTransaction,
  type Context,
} from '../../packages/server/src/services/context';
import { hashPassword } from '../../packages/server/src/services/people/auth/passwords';
import { extendTimetables } from '../../packages/server/src/services/timetables/extendTimetables';
import { daysAgo } from './asOf';
import { bookSeats } from './bookSeats';
import { offerRide, postponeRide } from './demoRide';
import { fillOneBus } from './fullBus';
import { writeHistory } from './history';
import {
  DEMO_ORG_ID as orgId,
  DEMO_PASSWORD,
  LOGINS,
  RELIEF_BUS,
} from './logins';
import { driveOtherBuses } from './otherBuses';
import { reportProblems } from './problems';
import { makeRequests } from './requests';
import { fillRoster } from './rosterWeeks';
import { seedSite } from './seedSite';

const HISTORY_DAYS = 32;
const ANNOUNCEMENT =
  'Roadworks at Canal Bridge this month. Buses may run a few minutes late, so follow yours on the map.';

async function restoreLogins({ db }: Context) {
  await db.save(UserEntity, { ...LOGINS.reliefDriver });
  await db.save(VehicleEntity, { ...RELIEF_BUS, orgId });
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const { id, email } of Object.values(LOGINS))
    await db.update(UserEntity, id, {
      email,
      passwordHash,
      active: true,
      mustChangePassword: false,
    });
}

/** Seeded notifications shouldn't arrive as a flood of banners and mail. */
async function acknowledgeOldNotifications(ctx: Context) {
  const olderThan = (days: number) => ({
    orgId,
    sentAt: LessThan(daysAgo(ctx, days).clock.now()),
  });
  await ctx.db.update(NotificationEntity, olderThan(0.01), {
    acknowledged: true,
    mailDueAt: null,
  });
  await ctx.db.update(NotificationEntity, olderThan(2), { read: true });
}

export async function seedDemo(ctx: Context): Promise<void> {
  const isNew = !(await ctx.db.existsBy(OrganisationEntity, { id: orgId }));
  if (isNew) {
    await inTransaction(daysAgo(ctx, HISTORY_DAYS), seedSite);
    await announce(daysAgo(ctx, 1), LOGINS.admin, {
      to: 'everyone',
      message: ANNOUNCEMENT,
    });
  }
  await restoreLogins(ctx);
  for (const days of [HISTORY_DAYS, HISTORY_DAYS / 2, 0])
    await extendTimetables(daysAgo(ctx, days));
  await bookSeats(ctx);
  await fillRoster(ctx);
  await makeRequests(ctx);
  await inTransaction(ctx, fillOneBus);
  await writeHistory(ctx);
  await reportProblems(ctx);
  await acknowledgeOldNotifications(ctx);
  await offerRide(ctx);
  await driveOtherBuses(ctx);
}

export const demoJobs: Job[] = [
  {
    name: 'demo buses',
    everyMs: POSITION_INTERVAL_MS,
    run: ctx => writeHistory(ctx).then(() => driveOtherBuses(ctx)),
  },
  {
    name: 'demo ride',
    everyMs: MINUTE_MS,
    run: ctx => inTransaction(ctx, postponeRide),
  },
  {
    name: 'demo bookings',
    everyMs: 30 * MINUTE_MS,
    run: ctx => bookSeats(ctx).then(() => fillRoster(ctx)),
  },
];
