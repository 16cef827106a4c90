// A rider's request for an extra trip, and its decision.

import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import {
  requestStatusSchema,
  type RequestStatus,
} from '@shiftline/shared/contracts/requests';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../columns';

@Entity('extra_requests')
@Index('extra_requests_by_date', ['orgId', 'date'])
@Index('extra_requests_by_rider', ['riderId', 'createdAt'])
@Index('extra_requests_by_booking', ['bookingId'])
@Index('extra_requests_by_trip', ['tripId'])
export class ExtraRequestEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users') riderId!: string;
  /** Null when it went to the admins. */
  @ReferenceColumn('users', { nullable: true }) managerId!: string | null;
  @Column('date') date!: string;
  @EnumColumn('direction', directionSchema.options) direction!: Direction;
  /** HH:mm on the organisation's clock. */
  @Column('text') desiredTime!: string;
  @ReferenceColumn('stops') stopId!: string;
  @Column('text') reason!: string;
  @EnumColumn('request_status', requestStatusSchema.options, {
    default: 'pending',
  })
  status!: RequestStatus;
  @Column('text', { nullable: true }) note!: string | null;
  @InstantColumn() createdAt!: Date;
  @InstantColumn({ nullable: true }) decidedAt!: Date | null;
  @ReferenceColumn('users', { nullable: true }) decidedById!: string | null;
  /** The trip that it was given. Its booking may have moved since. */
  @ReferenceColumn('trips', { nullable: true, onDelete: 'SET NULL' }) tripId!:
    string | null;
  @ReferenceColumn('bookings', { nullable: true, onDelete: 'SET NULL' })
  bookingId!: string | null;
}
