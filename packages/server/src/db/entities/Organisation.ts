// A tenant and its settings.

import type { Language } from '@shiftline/shared/words/languages';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('organisations')
export class OrganisationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') timezone!: string;
  @Column('text', { default: 'en' }) language!: Language;
  @Column('int', { default: 30 }) bookingCutoffMin!: number;
  @Column('int', { default: 15 }) cancelCutoffMin!: number;
  @Column('boolean', { default: true }) allowWalkOns!: boolean;
  @Column('text', { default: '12:00' }) nightShiftEndsBy!: string;
  @Column('int', { default: 30 }) positionRetentionDays!: number;
  @Column('text', { nullable: true }) deskPhone!: string | null;
  @Column('text', { nullable: true }) emergencyPhone!: string | null;
  /** None means the admins. Only admins may read them. */
  @Column('text', { array: true, default: '{}', select: false })
  dutyEmails!: string[];
}
