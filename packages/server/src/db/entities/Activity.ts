// One change that an admin, or the server itself, made.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('activities')
@Index('activities_by_time', ['orgId', 'at'])
export class ActivityEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users', { nullable: true }) actorId!: string | null;
  @InstantColumn() at!: Date;
  @Column('text') subject!: string;
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  @Column('text') summary!: string;
}
