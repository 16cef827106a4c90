// Shift dates for which timetables make no trips.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { NameColumn, ReferenceColumn } from '../columns';

@Entity('closures')
@Index('closures_by_end', ['orgId', 'untilDate'])
export class ClosureEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @NameColumn() name!: string;
  /** Shift dates, both included. */
  @Column('date') fromDate!: string;
  @Column('date') untilDate!: string;
  /** Empty for every line, or every shift. */
  @Column('uuid', { array: true, default: [] }) routeIds!: string[];
  @Column('uuid', { array: true, default: [] }) shiftIds!: string[];
}
