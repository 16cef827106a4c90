// Dates on which a stop has a replacement or a temporary meeting point.

import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

const StopKey = (name: string) =>
  ForeignKey('stops', { name: `stop_closures_${name}`, onDelete: 'CASCADE' });

@Entity('stop_closures')
@Index('stop_closures_by_end', ['orgId', 'untilDate'])
export class StopClosureEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') @StopKey('stop') stopId!: string;
  @Column('uuid', { nullable: true })
  @StopKey('replacement')
  replacementStopId!: string | null;
  // The same two on the return route. They have no keys, so that deleting that
  // route leaves this side closed.
  @Column('uuid', { nullable: true }) returnStopId!: string | null;
  @Column('uuid', { nullable: true }) returnReplacementId!: string | null;
  @Column('text', { nullable: true }) meetingPoint!: string | null;
  @Column('float8', { nullable: true }) lat!: number | null;
  @Column('float8', { nullable: true }) lng!: number | null;
  @Column('text', { nullable: true }) reason!: string | null;
  /** Dates of departure, both included. */
  @Column('date') fromDate!: string;
  @Column('date') untilDate!: string;
}
