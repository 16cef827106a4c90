// Which column is read as what, as an admin chose it for one set of headings.

import type { SheetField } from '@shiftline/shared/contracts/admin/sheets';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('import_columns')
export class ImportColumnsEntity {
  @PrimaryColumn('uuid', { primaryKeyConstraintName: 'import_columns_key' })
  @ForeignKey('organisations', { name: 'import_columns_org' })
  orgId!: string;
  @PrimaryColumn('text', { primaryKeyConstraintName: 'import_columns_key' })
  headingsHash!: string;
  @Column('json') fields!: Record<string, SheetField | null>;
}
