// What one person works on one day.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Duty, GapReason } from '@shiftline/shared/contracts/roster';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

export interface OpenLeg {
  direction: Direction;
  state: GapReason | 'later';
  /** A seat of this shift date would fill it. */
  shiftDate: string;
  /** When it is too late to fill, in milliseconds. */
  until: number;
  /** Of the seat that they have, which doesn't fit. */
  tripId?: string;
}

@Entity('roster_days')
@Index('roster_days_by_date', ['orgId', 'date'])
@Index('roster_days_open', ['orgId', 'date'], {
  where: '"openLegs" IS NOT NULL',
})
@Index('roster_days_untold', ['notifyOn'], { where: '"notifyOn" IS NOT NULL' })
export class RosterDayEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;
  /** The day on which the shift starts. */
  @PrimaryColumn('date') date!: string;
  @Column('uuid') orgId!: string;
  @Column('jsonb') duty!: Duty;
  /** When the duty last changed. */
  @InstantColumn() setAt!: Date;
  /** The legs that got no seat, so that a week's gaps are quick to count. */
  @Column('jsonb', { nullable: true }) openLegs!: OpenLeg[] | null;
  /** When the rider has to hear of this day, if they haven't yet. */
  @Column('date', { nullable: true }) notifyOn!: string | null;
  /** The bookings that it released, until the rider has heard. */
  @Column('uuid', { array: true, nullable: true }) releasedIds!:
    string[] | null;
}
