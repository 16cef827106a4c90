// A tenant and its settings.

import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('organisations')
export class OrganisationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') timezone!: string;
  @Column('int', { default: 30 }) bookingCutoffMin!: number;
  @Column('int', { default: 15 }) cancelCutoffMin!: number;
  @Column('text', { default: '12:00' }) nightShiftEndsBy!: string;
  @Column('int', { default: 30 }) positionRetentionDays!: number;
}
