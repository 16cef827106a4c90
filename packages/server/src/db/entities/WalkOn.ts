// A rider who came to a running bus without a seat on it.

import type {
  BookingSource,
  SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('walk_ons')
export class WalkOnEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('trips', { onDelete: 'CASCADE', name: 'walk_ons_trip' })
  tripId!: string;
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE', name: 'walk_ons_rider' })
  riderId!: string;
  /** When they scanned. Null once the driver has let them on. */
  @InstantColumn({ nullable: true }) askedAt!: Date | null;
  /** The seat that was moved here, to put back if the driver undoes it. */
  @Column('jsonb', { nullable: true })
  formerSeat!:
    (SeatChoice & { source: BookingSource; rosterDate?: string }) | null;
  /** The waits that this seat ended, to resume if the driver undoes it. */
  @Column('uuid', { array: true, nullable: true })
  formerWaitIds!: string[] | null;
}
