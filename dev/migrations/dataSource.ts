// What TypeORM's command line connects to. generate.ts names the database.

import { createDataSource } from '../../packages/server/src/db/dataSource';

export const dataSource = createDataSource(process.env.DATABASE_URL ?? '');
