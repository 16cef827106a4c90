// Connects to PostgreSQL and brings its schema up to date.

import pg from 'pg';
import { DataSource } from 'typeorm';
import { entities } from './entities';
import { CreateTables } from './migrations/1799366400000-CreateTables';
import { CountSeats } from './migrations/1799366400001-CountSeats';
import { KeepTripFacts } from './migrations/1799366400002-KeepTripFacts';
import { ShareFromOnePhone } from './migrations/1799366400003-ShareFromOnePhone';
import { WalkOns } from './migrations/1799366400004-WalkOns';
import { ReportProblems } from './migrations/1799366400005-ReportProblems';
import { PaceMail } from './migrations/1799366400010-PaceMail';
import { TrackBulkWork } from './migrations/1799366400011-TrackBulkWork';
import { AddStaffDetails } from './migrations/1799366400012-AddStaffDetails';
import { GuardAccounts } from './migrations/1799366400013-GuardAccounts';
import { ChooseColumns } from './migrations/1799366400015-ChooseColumns';
import { AddAbsencesAndNameOrder } from './migrations/1799366400016-AddAbsencesAndNameOrder';
import { AddRoster } from './migrations/1799366400020-AddRoster';
import { ImportRosters } from './migrations/1799366400021-ImportRosters';
import { AddWaitingLists } from './migrations/1799366400030-AddWaitingLists';
import { FollowUpRequests } from './migrations/1799366400031-FollowUpRequests';
import { DateChanges } from './migrations/1799366400040-DateChanges';
import { CloseStops } from './migrations/1799366400042-CloseStops';
import { AddOperators } from './migrations/1799366400044-AddOperators';
import { ChooseLanguages } from './migrations/1799366400045-ChooseLanguages';
import { KeepFailedRides } from './migrations/1799366400048-KeepFailedRides';
import { KeepRelievedPlates } from './migrations/1799366400049-KeepRelievedPlates';
import { TimeFirstStops } from './migrations/1799366400059-TimeFirstStops';
import { KeepFormerWaits } from './migrations/1799366400060-KeepFormerWaits';
import { IndexTripNames } from './migrations/1799366400062-IndexTripNames';

const MIGRATION_LOCK = 5_100_510;

const types = new pg.TypeOverrides();
// As a Date, a calendar date would shift with the server's timezone.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

export const createDataSource = (
  url: string,
  pool?: pg.PoolConfig
): DataSource =>
  new DataSource({
    type: 'postgres',
    driver: pg,
    url,
    entities,
    migrations: [
      CreateTables,
      CountSeats,
      KeepTripFacts,
      ShareFromOnePhone,
      WalkOns,
      ReportProblems,
      PaceMail,
      TrackBulkWork,
      AddStaffDetails,
      GuardAccounts,
      ChooseColumns,
      AddAbsencesAndNameOrder,
      AddRoster,
      ImportRosters,
      AddWaitingLists,
      FollowUpRequests,
      DateChanges,
      CloseStops,
      AddOperators,
      ChooseLanguages,
      KeepFailedRides,
      KeepRelievedPlates,
      TimeFirstStops,
      KeepFormerWaits,
      IndexTripNames,
    ],
    // Selects gen_random_uuid(), which PostgreSQL 13 and later have built in.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    applicationName: 'shiftline',
    connectTimeoutMS: 10_000,
    // Compiling a query takes longer than any of ours takes to run.
    extra: {
      types,
      options: '-c jit=off',
      keepAlive: true,
      // By default, a database host that vanishes is noticed after two hours.
      keepAliveInitialDelayMillis: 10_000,
      idleTimeoutMillis: 300_000,
      ...pool,
    },
  });

/** Servers that start together take turns under the lock. */
export async function openDatabase(
  url: string,
  pool?: pg.PoolConfig
): Promise<DataSource> {
  const dataSource = await createDataSource(url, pool).initialize();
  try {
    await dataSource.transaction(async lockHolder => {
      await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [
        MIGRATION_LOCK,
      ]);
      await dataSource.runMigrations({ transaction: 'all' });
    });
    return dataSource;
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }
}
