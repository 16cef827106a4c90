// A rider's place in line for a full trip. It holds no seat.

import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { EnumColumn, InstantColumn } from '../columns';

const WAIT_STATUSES = ['waiting', 'seated', 'missed', 'left'] as const;
export type WaitStatus = (typeof WAIT_STATUSES)[number];

@Entity('waits')
@Index('waits_once_per_trip', ['tripId', 'riderId'], { unique: true })
@Index('waits_open', ['riderId'], { where: `status = 'waiting'` })
@Index('waits_by_status', ['orgId', 'status'])
export class WaitEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** The order of the line. */
  @Column({ type: 'bigint', generated: 'increment' }) seq!: number;
  @Column('uuid')
  @ForeignKey('organisations', { name: 'waits_organisation' })
  orgId!: string;
  @Column('uuid')
  @ForeignKey('trips', { onDelete: 'CASCADE', name: 'waits_trip' })
  tripId!: string;
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE', name: 'waits_rider' })
  riderId!: string;
  @Column('uuid')
  @ForeignKey('stops', { name: 'waits_stop' })
  stopId!: string;
  @Column('uuid', { nullable: true })
  @ForeignKey('stops', { name: 'waits_drop_off' })
  dropOffStopId!: string | null;
  /** Null means until booking closes. */
  @InstantColumn({ nullable: true }) until!: Date | null;
  /** The roster day that asked for it, and that will own its seat. */
  @Column('date', { nullable: true }) rosterDate!: string | null;
  @EnumColumn('wait_status', WAIT_STATUSES, { default: 'waiting' })
  status!: WaitStatus;
}
