// A departure that repeats each week, and makes its trips ahead.

import type { TimetableTerms } from '@shiftline/shared/contracts/admin/timetables';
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
  /** What the columns above become from each date of departure, the soonest first. */
  @Column('jsonb', { default: [] })
  changes!: (TimetableTerms & { applyFrom: string })[];
  /** A trip's date of departure less its `timetableDate`, after moves across midnight. */
  @Column('int', { default: 0 }) dayOffset!: number;
  /** The last date for which its trips have been made. */
  @Column('date', { nullable: true }) madeUntil!: string | null;
  /** A removed timetable stays for its past trips. TypeORM's reads skip it. */
  @DeleteDateColumn({ type: 'timestamptz' }) removedAt!: Date | null;
}
