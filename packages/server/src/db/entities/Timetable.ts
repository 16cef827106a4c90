// A departure that repeats each week, and makes its trips ahead.

import {
  Column,
  DeleteDateColumn,
  Entity,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { ReferenceColumn } from '../columns';

@Entity('timetables')
@Index('timetables_by_organisation', ['orgId'])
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
  /** The shift date less the date of departure. Null follows the settings. */
  @Column('int', { nullable: true }) shiftOffsetDays!: number | null;
  /** The last date for which its trips have been made. */
  @Column('date', { nullable: true }) madeUntil!: string | null;
  /** A removed timetable stays for its past trips. TypeORM's reads skip it. */
  @DeleteDateColumn({ type: 'timestamptz' }) removedAt!: Date | null;
}
