// Hand-written statements, run on TypeORM's connection or open transaction.

import type { PoolClient, QueryConfig } from 'pg';
import type { EntityManager } from 'typeorm';

async function run<Row>(
  db: EntityManager,
  statement: QueryConfig
): Promise<Row[]> {
  const runner = db.queryRunner ?? db.dataSource.createQueryRunner();
  try {
    const connection: PoolClient = await runner.connect();
    return (await connection.query(statement)).rows as Row[];
  } finally {
    if (!db.queryRunner) await runner.release();
  }
}

/** The rows of any statement, an UPDATE's or DELETE's RETURNING included. */
export const queryRows = <Row>(
  db: EntityManager,
  text: string,
  values: unknown[] = []
) => run<Row>(db, { text, values });

/** A statement that each connection plans once. For the busiest calls. */
export const prepared =
  <Row>(name: string, text: string) =>
  (db: EntityManager, values: unknown[]) =>
    run<Row>(db, { name, text, values });
