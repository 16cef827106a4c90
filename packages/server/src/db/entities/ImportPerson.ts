// What an import does to one person's roster days, and the codes that admins
// have explained.

import type { PreviewDay } from '@shiftline/shared/contracts/admin/importQuestions';
import type { LegState } from '@shiftline/shared/contracts/roster';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** Legs by their action or, with none, by their state; and days of each kind. */
export type PersonTally = Partial<
  Record<
    'book' | 'move' | 'release' | LegState | 'saves' | 'attention' | 'omission',
    number
  >
>;

@Entity('import_people')
export class ImportPersonEntity {
  @PrimaryColumn('uuid', { primaryKeyConstraintName: 'import_people_key' })
  importId!: string;
  /** Their place in the sheet. */
  @PrimaryColumn('int', { primaryKeyConstraintName: 'import_people_key' })
  id!: number;
  @Column('uuid') orgId!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('text') fullName!: string;
  @Column('text', { nullable: true }) staffNumber!: string | null;
  @Column('text', { nullable: true }) routeName!: string | null;
  @Column('json') days!: PreviewDay[];
  @Column('jsonb') tally!: PersonTally;
}

@Entity('import_codes')
export class ImportCodeEntity {
  @PrimaryColumn('uuid', { primaryKeyConstraintName: 'import_codes_key' })
  @ForeignKey('organisations', { name: 'import_codes_org' })
  orgId!: string;
  /** In lower case. */
  @PrimaryColumn('text', { primaryKeyConstraintName: 'import_codes_key' })
  code!: string;
  /** A shift's id, `off` or `no_bus`. */
  @Column('text') meaning!: string;
}
