// One fix from a driver's phone, kept for the organisation's retention time.

import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('vehicle_positions')
@Index('vehicle_positions_by_age', ['orgId', 'recordedAt'])
export class VehiclePositionEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('trips', { onDelete: 'CASCADE' })
  tripId!: string;
  @InstantColumn({ primary: true }) recordedAt!: Date;
  @Column('uuid') orgId!: string;
  @Column('float8') lat!: number;
  @Column('float8') lng!: number;
  @Column('float8', { nullable: true }) heading!: number | null;
  @Column('float8', { nullable: true }) speed!: number | null;
}
