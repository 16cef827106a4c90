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

/** Undecided or waiting for a bus, as far as the sweep has seen. */
export const IS_OPEN = `status IN ('pending', 'approved') AND "bookingId" IS NULL
  AND "taxiNote" IS NULL AND NOT expired`;

@Entity('extra_requests')
@Index('extra_requests_open', ['riderId'], { where: IS_OPEN })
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
  /** Set when a taxi takes the place of a bus. */
  @Column('text', { nullable: true }) taxiNote!: string | null;
  /** It was approved for a trip that its timetable had yet to make. */
  @Column('boolean', { default: false }) awaitsTimetable!: boolean;
  /** The admins have been asked as well as the manager. */
  @Column('boolean', { default: false }) escalated!: boolean;
  /** The sweep has dealt with its expiry. */
  @Column('boolean', { default: false }) expired!: boolean;
}
