// The outbox. A row is deleted once the SMTP server has taken its mail.

import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../columns';

/** In sending order. `immediate` is for codes and alerts, `bulk` for invitations. */
export const URGENCIES = ['immediate', 'urgent', 'normal', 'bulk'] as const;
export type Urgency = (typeof URGENCIES)[number];

@Entity('queued_mails')
@Index('queued_mails_by_urgency', ['urgency', 'attempts', 'expiresAt'])
@Index('queued_mails_by_user', ['userId', 'turn'])
@Check('queued_mails_addressed', '"userId" IS NOT NULL OR address IS NOT NULL')
export class QueuedMailEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users', { nullable: true, onDelete: 'CASCADE' })
  userId!: string | null;
  /** Null for the user's own email. */
  @Column('text', { nullable: true }) address!: string | null;
  /** Encrypted text when the mail holds a sign-in code. */
  @Column('jsonb', { name: 'letter' }) content!: object | string;
  @EnumColumn('mail_urgency', URGENCIES, { default: 'normal' })
  urgency!: Urgency;
  @InstantColumn({ default: () => 'now()' }) queuedAt!: Date;
  @InstantColumn() dueAt!: Date;
  @Column('int', { default: 0 }) attempts!: number;
  /** Its last try failed although the relay works. */
  @Column('boolean', { default: false }) isDeferred!: boolean;
  /** It waits for the user's mails with a lower turn, unless it is more urgent. */
  @Column('bigint', { nullable: true }) turn!: number | null;
  /** What it tells of, such as trips by id. Later mail may outdate these. */
  @Column('text', { array: true, default: '{}' }) topics!: string[];

  // It is dropped once it expires, its trip ends or a phone has shown it.
  @InstantColumn() expiresAt!: Date;
  @Column('uuid', { nullable: true }) tripId!: string | null;
  @Column('uuid', { nullable: true }) notificationId!: string | null;
}
