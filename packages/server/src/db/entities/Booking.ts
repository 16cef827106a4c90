// A rider's seat on a trip.

import {
  bookingSourceSchema,
  bookingStatusSchema,
  cancelCauseSchema,
  checkInMethodSchema,
  type BookingSource,
  type BookingStatus,
  type CancelCause,
  type CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../columns';

@Entity('bookings')
// The cascade carries a trip's new shift date into the double-booking index.
@ForeignKey(
  'trips',
  ['tripId', 'orgId', 'shiftDate', 'direction'],
  ['id', 'orgId', 'shiftDate', 'direction'],
  { name: 'bookings_trip', onUpdate: 'CASCADE' }
)
@Index('bookings_one_per_direction', ['riderId', 'shiftDate', 'direction'], {
  unique: true,
  where: `status IN ('booked', 'attended')`,
})
// With the status and the stop in it, a report counts without reading the table.
@Index('bookings_by_trip', ['tripId', 'status', 'stopId'])
@Index('bookings_by_rider', ['riderId', 'pickupAt'])
// Without these, deleting an unused route reads every booking, twice a stop.
@Index('bookings_by_stop', ['stopId'])
@Index('bookings_by_drop_off', ['dropOffStopId'], {
  where: '"dropOffStopId" IS NOT NULL',
})
@Index('bookings_excused', ['tripId'], { where: 'excused' })
export class BookingEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') tripId!: string;
  @Column('date') shiftDate!: string;
  @EnumColumn('direction', directionSchema.options) direction!: Direction;
  @ReferenceColumn('users') riderId!: string;
  @ReferenceColumn('stops') stopId!: string;
  @ReferenceColumn('stops', { nullable: true }) dropOffStopId!: string | null;
  // The closed stops that it was diverted from.
  @Column('uuid', { nullable: true }) usualStopId!: string | null;
  @Column('uuid', { nullable: true }) usualDropOffId!: string | null;
  @EnumColumn('booking_status', bookingStatusSchema.options, {
    default: 'booked',
  })
  status!: BookingStatus;
  @EnumColumn('booking_source', bookingSourceSchema.options)
  source!: BookingSource;
  /** The roster day that it was made for, until someone else moves it. */
  @Column('date', { nullable: true }) rosterDate!: string | null;
  @InstantColumn() createdAt!: Date;

  // Copied from the route, and left alone once the trip is over.
  @Column('text') stopName!: string;
  @Column('text', { nullable: true }) meetingPoint!: string | null;
  @InstantColumn() pickupAt!: Date;
  @Column('text') destinationName!: string;
  @InstantColumn() arriveAt!: Date;

  @InstantColumn({ nullable: true }) checkedInAt!: Date | null;
  /** `admin` without a check-in time is an admin's word that they didn't ride. */
  @EnumColumn('check_in_method', checkInMethodSchema.options, {
    nullable: true,
  })
  checkInMethod!: CheckInMethod | null;
  @ReferenceColumn('users', { nullable: true }) checkedInById!: string | null;
  @InstantColumn({ nullable: true }) cancelledAt!: Date | null;
  @EnumColumn('cancel_cause', cancelCauseSchema.options, { nullable: true })
  cancelCause!: CancelCause | null;
  /** Matters only while it is a no-show. */
  @Column('boolean', { default: false }) excused!: boolean;
}
