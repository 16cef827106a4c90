// Working hours with a name, and the codes that rosters use for them.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { ReferenceColumn } from '../columns';

@Entity('shifts')
@Index('shifts_by_organisation', ['orgId'])
export class ShiftEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @Column('text') name!: string;
  @Column('text', { array: true }) codes!: string[];
  /** HH:mm on the organisation's clock. */
  @Column('text') startTime!: string;
  @Column('text') endTime!: string;
}
