// Makes a service whose whole work is one transaction.

import { inTransaction, type Caller, type Context, type Tx } from './context';

export const transactional =
  <Input extends unknown[], Result>(
    work: (tx: Tx, caller: Caller, ...input: Input) => Promise<Result>
  ) =>
  (ctx: Context, caller: Caller, ...input: Input) =>
    inTransaction(ctx, tx => work(tx, caller, ...input));
