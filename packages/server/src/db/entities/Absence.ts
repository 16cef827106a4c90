// Shift dates on which a rider is away, both included.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('absences')
@Index('absences_by_user', ['userId', 'fromDate', 'untilDate'], {
  unique: true,
})
@Index('absences_by_end', ['orgId', 'untilDate'])
export class AbsenceEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users') userId!: string;
  @Column('date') fromDate!: string;
  @Column('date') untilDate!: string;
  @InstantColumn() createdAt!: Date;
}
