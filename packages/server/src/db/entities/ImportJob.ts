// An uploaded sheet, from its preview to its result.

import {
  dateOrderSchema,
  type Answers,
  type DateOrder,
  type DateQuestion,
  type Findings,
  type FirstDayQuestion,
  type Layout,
} from '@shiftline/shared/contracts/admin/importQuestions';
import {
  importStatusSchema,
  type ImportCounts,
  type ImportStatus,
  type RiderChoice,
  type RowError,
} from '@shiftline/shared/contracts/admin/imports';
import {
  importKindSchema,
  type Cells,
  type Heading,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  NameColumn,
  ReferenceColumn,
} from '../columns';

@Entity('import_jobs')
@Index('import_jobs_by_time', ['orgId', 'uploadedAt'])
export class ImportJobEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @EnumColumn('import_kind', importKindSchema.options) kind!: ImportKind;
  @NameColumn() fileName!: string;
  @EnumColumn('import_status', importStatusSchema.options)
  status!: ImportStatus;
  @Column('text', { nullable: true }) failure!: string | null;
  @ReferenceColumn('users') uploadedById!: string;
  @InstantColumn() uploadedAt!: Date;
  @InstantColumn({ nullable: true }) appliedAt!: Date | null;

  @Column('text', { nullable: true }) sheetName!: string | null;
  /** Each field's column letters in the file. */
  @Column('json') columns!: Cells;
  @Column('json', { default: [] }) headings!: Heading[];
  @Column('json') remarks!: string[];
  @Column('json', { nullable: true }) dateQuestion!: DateQuestion | null;
  @EnumColumn('date_order', dateOrderSchema.options, { nullable: true })
  dateOrder!: DateOrder | null;
  @Column('text', { default: 'table' }) layout!: Layout;
  @Column('json', { nullable: true })
  firstDayQuestion!: FirstDayQuestion | null;
  @Column('json', { default: {} }) answers!: Answers;
  /** The near matches that the admin took, by the cells that name them. */
  @Column('json', { default: {} }) peopleMeant!: Record<string, string>;
  @Column('json', { default: {} }) findings!: Partial<Findings>;

  @Column('int') rowCount!: number;
  @Column('json') counts!: ImportCounts;
  @Column('json') errors!: RowError[];
  @Column('json') choices!: RiderChoice[];
  @Column('int') failedSincePreview!: number;
}
