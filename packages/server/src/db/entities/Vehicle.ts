// A bus, its number of seats and the company that runs it.

import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, NameColumn, ReferenceColumn } from '../columns';

@Entity('vehicles')
@Index('vehicles_plate', ['orgId', 'plate'], {
  unique: true,
  where: '"archivedAt" IS NULL',
})
@Check('vehicles_capacity', 'capacity BETWEEN 1 AND 80')
export class VehicleEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @NameColumn() plate!: string;
  @Column('int') capacity!: number;
  @NameColumn({ nullable: true }) operator!: string | null;
  @InstantColumn({ nullable: true }) archivedAt!: Date | null;
}
