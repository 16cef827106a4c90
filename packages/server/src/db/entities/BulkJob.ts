// A long change that is under way, and the steps of it that are done.

import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('bulk_jobs')
export class BulkJobEntity {
  @PrimaryColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @Column('text') kind!: string;
  @Column('json') input!: object;
  /** How many items its steps have finished. */
  @Column('int', { default: 0 }) itemsDone!: number;
  /** The run that may write its steps. Another takes over once its lease ends. */
  @Column('uuid', { nullable: true }) runId!: string | null;
  // These two are on the database's clock, which all servers share.
  @InstantColumn({ default: () => 'now()' }) leasedUntil!: Date;
  @InstantColumn() createdAt!: Date;
}

@Entity('bulk_steps')
export class BulkStepEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string;
  @ReferenceColumn('bulk_jobs', { onDelete: 'CASCADE' }) jobId!: string;
  /** What it finished and whom to tell, serialised by node:v8 to keep dates. */
  @Column('bytea') record!: Buffer;
}
