// A user's latest one-time code.

import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;
  @Column('text') hash!: string;
  @Column('text', { nullable: true }) backupHash!: string | null;
  @Column('int') triesLeft!: number;
  @InstantColumn() expiresAt!: Date;
}
