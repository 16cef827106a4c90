// A place on a route, reached so many minutes after a trip's departure.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('stops')
@Index('stops_in_order', ['routeId', 'seq'])
export class StopEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('routes', { onDelete: 'CASCADE' }) routeId!: string;
  @Column('int') seq!: number;
  @Column('text') name!: string;
  @Column('float8') lat!: number;
  @Column('float8') lng!: number;
  @Column('int') offsetMin!: number;
  @Column('text', { nullable: true }) meetingPoint!: string | null;
  @Column('boolean', { default: false }) atWorkplace!: boolean;
  @InstantColumn({ nullable: true }) archivedAt!: Date | null;
  /** The stop that took its seats when it was removed. */
  @Column('uuid', { nullable: true }) replacedById!: string | null;
}
