// A finished trip at one stop. It outlives route edits and raw positions.

import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('trip_stop_times')
export class TripStopTimeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('trips', { onDelete: 'CASCADE' })
  tripId!: string;
  @PrimaryColumn('int') seq!: number;
  @Column('uuid') orgId!: string;
  @Column('uuid') stopId!: string;
  @Column('text') stopName!: string;
  @InstantColumn() plannedAt!: Date;
  /** Null where the bus wasn't seen. */
  @InstantColumn({ nullable: true }) arrivedAt!: Date | null;
  @InstantColumn({ nullable: true }) leftAt!: Date | null;
}
