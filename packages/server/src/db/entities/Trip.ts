// One run of a route, with its bus and driver.

import type { ClosedStops } from '@shiftline/shared/contracts/closedStops';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import type { TripProblem } from '@shiftline/shared/contracts/problems';
import {
  tripStatusSchema,
  type TripStatus,
} from '@shiftline/shared/contracts/trips';
import {
  Check,
  Column,
  Entity,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  NameColumn,
  ReferenceColumn,
} from '../columns';

/** What a timetable or an admin decides about a trip. */
export const TRIP_TERMS = [
  'departAt',
  'shiftDate',
  'driverId',
  'vehicleId',
] as const;
export type TripTerm = (typeof TRIP_TERMS)[number];

@Entity('trips')
@Unique('trips_slot', ['id', 'orgId', 'shiftDate', 'direction'])
@Index('trips_by_departure', ['orgId', 'departAt'])
@Index('trips_by_route', ['routeId', 'departAt'])
@Index('trips_by_driver', ['driverId', 'departAt'])
@Index('trips_by_vehicle', ['vehicleId', 'departAt'])
@Index('trips_by_names', ['orgId', 'driverId', 'routeName', 'plate'])
@Index('trips_one_running', ['driverId'], {
  unique: true,
  where: `status = 'started'`,
})
@Index('trips_once_per_timetable_date', ['timetableId', 'timetableDate'], {
  unique: true,
})
@Index('trips_to_start', ['departAt'], { where: `status = 'scheduled'` })
@Check('trips_not_oversold', '"seatsTaken" BETWEEN 0 AND capacity')
export class TripEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('routes') routeId!: string;
  @ReferenceColumn('vehicles') vehicleId!: string;
  @ReferenceColumn('users') driverId!: string;
  /** When each earlier driver was replaced on the road, by their id. */
  @Column('jsonb', { default: {} }) relievedAt!: Record<string, string>;
  /** Of the buses that broke down on the road before `plate` took over. */
  @Column('jsonb', { nullable: true }) relievedPlates!: string[] | null;
  /** The sign-in whose positions count. It may have ended since. */
  @Column('uuid', { nullable: true }) sharingSignInId!: string | null;
  /** It was given a relief on the road, whose driver hasn't taken over. */
  @Column('boolean', { default: false }) awaitsTakeOver!: boolean;
  /** For each take-over, when the last position before it was recorded. */
  @Column('jsonb', { default: [] }) handovers!: { after: string | null }[];
  @EnumColumn('direction', directionSchema.options) direction!: Direction;
  @InstantColumn() departAt!: Date;
  /** Above 0 when the stop that it used to leave from is removed or closed. */
  @Column('int', { default: 0 }) firstStopMin!: number;
  /** When it is due at its last stop. */
  @InstantColumn() finishAt!: Date;
  /** When it was last cancelled. */
  @InstantColumn({ nullable: true }) cancelledAt!: Date | null;
  @Column('date') shiftDate!: string;
  @EnumColumn('trip_status', tripStatusSchema.options, { default: 'scheduled' })
  status!: TripStatus;
  @InstantColumn({ nullable: true }) startedAt!: Date | null;
  @InstantColumn({ nullable: true }) endedAt!: Date | null;
  @Column('text', { select: false }) qrSecret!: string;
  @Column('int', { default: 1 }) qrVersion!: number;
  // Copied from the route and the vehicle, and left alone once the trip is over.
  @NameColumn() routeName!: string;
  @NameColumn() plate!: string;
  @Column('int') capacity!: number;
  @NameColumn({ nullable: true }) operator!: string | null;
  @Column('jsonb', { nullable: true }) closedStops!: ClosedStops | null;
  /** Bookings that aren't cancelled. A trigger keeps it; never write it. */
  @Column({ type: 'int', default: 0, update: false }) seatsTaken!: number;
  /** How many are on its waiting list, so that a trip with none costs no query. */
  @Column('int', { default: 0 }) waiting!: number;
  /** Rises when its stop times change, so a booking in flight can tell. */
  @Column('int', { default: 0 }) revision!: number;
  @ReferenceColumn('timetables', { nullable: true, onDelete: 'SET NULL' })
  timetableId!: string | null;
  @Column('date', { nullable: true }) timetableDate!: string | null;
  /** The fields that were set by hand, which its timetable leaves alone. */
  @Column('text', { array: true, default: [] }) pinned!: TripTerm[];
  @Column('boolean', { default: false }) cancelledByHand!: boolean;
  @Column('boolean', { default: false }) cutShort!: boolean;
  /** A copy of the driver's open report, since every position carries it. */
  @Column('jsonb', { nullable: true }) problem!: TripProblem | null;
  /** The departure that the transport desk has been told it missed. */
  @InstantColumn({ nullable: true }) lateStartMailedFor!: Date | null;
}
