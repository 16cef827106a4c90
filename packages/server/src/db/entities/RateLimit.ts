// Counts of attempts, in the columns that rate-limiter-flexible expects.

import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('allowances')
export class RateLimitEntity {
  @PrimaryColumn('varchar', { length: 255 }) key!: string;
  @Column('int', { default: 0 }) points!: number;
  /** Unix milliseconds. */
  @Column('bigint', { nullable: true }) expire!: number | null;
}
