import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { ReferenceColumn } from '../columns';

@Entity('timetables')
export class TimetableEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('routes') routeId!: string;
  @ReferenceColumn('vehicles') vehicleId!: string;
  @ReferenceColumn('users') driverId!: string;
  /** HH:mm on the organisation's clock. */
  @Column('text') departTime!: string;
  /** Monday is 1. */
  @Column('int', { array: true }) weekdays!: number[];
  @Column('date') fromDate!: string;
  @Column('date', { nullable: true }) untilDate!: string | null;
}
