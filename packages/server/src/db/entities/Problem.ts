// A driver's or a rider's report about a trip, and the transport desk's answer.

import {
  problemKindSchema,
  problemStatusSchema,
  type ProblemKind,
  type ProblemStatus,
} from '@shiftline/shared/contracts/problems';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../columns';

@Entity('problems')
@Index('problems_by_status', ['orgId', 'status', 'reportedAt'])
@Index('problems_by_trip', ['tripId'])
export class ProblemEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('trips', { onDelete: 'CASCADE' }) tripId!: string;
  @ReferenceColumn('users') reporterId!: string;
  @EnumColumn('problem_kind', problemKindSchema.options) kind!: ProblemKind;
  @Column('int', { nullable: true }) minutes!: number | null;
  @Column('text', { nullable: true }) note!: string | null;
  @InstantColumn() reportedAt!: Date;
  /** As the phone sent it, by which a repeated call is known. */
  @InstantColumn({ nullable: true }) tappedAt!: Date | null;
  @EnumColumn('problem_status', problemStatusSchema.options, {
    default: 'open',
  })
  status!: ProblemStatus;
  @Column('text', { nullable: true }) answer!: string | null;
  @InstantColumn({ nullable: true }) answeredAt!: Date | null;
  @ReferenceColumn('users', { nullable: true }) answeredById!: string | null;
}
