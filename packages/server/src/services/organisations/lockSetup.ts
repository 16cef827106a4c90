// One organisation's routes, vehicles, people and settings change one
// transaction at a time. That keeps rules that span rows, such as pairs and the
// last admin. Take it before any other lock.

import { OrganisationEntity } from '../../db/entities/Organisation';
import {
  inTransaction,
  type Caller,
  type Context,
  type Tenant,
  type Tx,
} from '../context';
import { lockOrganisation } from './organisations.sql';

/** Transactions that hold it `shared` keep out all but each other. */
export async function lockSetup({ db }: Tx, { orgId }: Tenant, shared = false) {
  await lockOrganisation(db, { orgId, shared });
  return db.findOneByOrFail(OrganisationEntity, { id: orgId });
}

export const changeSetup = <Result>(
  ctx: Context,
  caller: Caller,
  work: (tx: Tx, organisation: OrganisationEntity) => Promise<Result>
): Promise<Result> =>
  inTransaction(ctx, async tx => work(tx, await lockSetup(tx, caller)));
