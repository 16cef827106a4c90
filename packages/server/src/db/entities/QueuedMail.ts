// The outbox. A row is deleted once the SMTP server has taken its mail.

import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('queued_mails')
@Index('queued_mails_by_urgency', ['expiresAt', 'dueAt'])
@Index('queued_mails_by_user', ['userId', 'turn'])
export class QueuedMailEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users', { onDelete: 'CASCADE' }) userId!: string;
  /** Encrypted text when the mail holds a sign-in code. */
  @Column('jsonb', { name: 'letter' }) content!: object | string;
  @InstantColumn() dueAt!: Date;
  @Column('int', { default: 0 }) attempts!: number;
  /** It waits for the user's mails with a lower turn. */
  @Column('bigint', { nullable: true }) turn!: number | null;

  // It is dropped once it expires, its trip ends or a phone has shown it.
  @InstantColumn() expiresAt!: Date;
  @Column('uuid', { nullable: true }) tripId!: string | null;
  @Column('uuid', { nullable: true }) notificationId!: string | null;
}
