// A line of stops in one direction.

import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  NameColumn,
  ReferenceColumn,
} from '../columns';

@Entity('routes')
@Index('routes_name', ['orgId', 'direction', 'name'], {
  unique: true,
  where: '"archivedAt" IS NULL',
})
export class RouteEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @NameColumn() name!: string;
  @EnumColumn('direction', directionSchema.options) direction!: Direction;
  /** Set on both routes of a pair. */
  @ReferenceColumn('routes', { nullable: true, onDelete: 'SET NULL' })
  pairedRouteId!: string | null;
  /** The road that finished trips have taught, encoded. */
  @Column('text', { nullable: true }) learnedLine!: string | null;
  /** When its way last changed. Earlier runs count for no measured time. */
  @InstantColumn({ nullable: true }) reroutedAt!: Date | null;
  @InstantColumn({ nullable: true }) archivedAt!: Date | null;
}
