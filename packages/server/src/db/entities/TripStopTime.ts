// A finished trip at one stop. It outlives route edits and raw positions.

import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('trip_stop_times')
// A report finds the stops that were left early without reading the others.
@Index('stop_times_left_early', ['tripId', 'seq', 'stopId'], {
  where: leftEarlySql('"plannedAt"', '"leftAt"'),
})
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
