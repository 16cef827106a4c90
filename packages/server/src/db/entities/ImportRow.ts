// One row of an uploaded sheet, and what becomes of it.

import {
  rowOutcomeSchema,
  type RowProblem,
  type RowOutcome,
} from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { EnumColumn } from '../columns';

/** Without foreign keys: checking one for each row would double an upload's writing. */
@Entity('import_rows')
export class ImportRowEntity {
  @PrimaryColumn('uuid') importId!: string;
  /** The row's number in the file. */
  @PrimaryColumn('int') id!: number;
  @Column('uuid') orgId!: string;
  @Column('json') cells!: Cells;
  /** A grid's cells by day, until it is applied. */
  @Column('json', { nullable: true }) days!: Record<string, string> | null;
  @EnumColumn('row_outcome', rowOutcomeSchema.options) outcome!: RowOutcome;
  @Column('json', { nullable: true }) problem!: RowProblem | null;
  @Column('text', { nullable: true }) note!: string | null;
  /** What the outcome rests on. Confirm skips the row if that has changed. */
  @Column('text', { nullable: true }) basis!: string | null;
}
