// What an import does to one person's roster days, and the codes that admins
// have explained.

import type { PreviewDay } from '@shiftline/shared/contracts/admin/importQuestions';
import type { LegState } from '@shiftline/shared/contracts/roster';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** Legs by their action or, with none, by their state; and days of each kind. */
export type Tally = Partial<
  Record<
    'book' | 'move' | 'release' | LegState | 'saves' | 'attention' | 'omission',
    number
  >
>;

const PERSON_KEY = { primaryKeyConstraintName: 'import_people_key' };

@Entity('import_people')
export class ImportPersonEntity {
  @PrimaryColumn('uuid', PERSON_KEY) importId!: string;
  /** Their place in the sheet. */
  @PrimaryColumn('int', PERSON_KEY) id!: number;
  @Column('uuid') orgId!: string;
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('text') fullName!: string;
  @Column('text', { nullable: true }) staffNumber!: string | null;
  @Column('text', { nullable: true }) routeName!: string | null;
  @Column('json') days!: PreviewDay[];
  @Column('jsonb') tally!: Tally;
}

const CODE_KEY = { primaryKeyConstraintName: 'import_codes_key' };

@Entity('import_codes')
export class ImportCodeEntity {
  @PrimaryColumn('uuid', CODE_KEY)
  @ForeignKey('organisations', { name: 'import_codes_org' })
  orgId!: string;
  /** In lower case. */
  @PrimaryColumn('text', CODE_KEY) code!: string;
  /** A shift's id, `off` or `no_bus`. */
  @Column('text') meaning!: string;
}
