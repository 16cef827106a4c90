// A trip's marker and estimates, from its first fix until it is learned from.

import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('trip_tracks')
export class TripTrackEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('trips', { onDelete: 'CASCADE' })
  tripId!: string;
  @Column('uuid') orgId!: string;
  /** Rises with each write, so that two servers can't overwrite each other. */
  @Column('int') revision!: number;
  @Column('json') track!: {
    estimates: number[];
    run: { visits: { passed: boolean }[] };
  };
}
