// A notice in someone's inbox, and whether it still has to be mailed.

import {
  noticeSchema,
  type Notice,
  type NoticeKind,
} from '@shiftline/shared/contracts/notices';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../columns';

const KINDS = noticeSchema.options.map(option => option.shape.kind.value);

@Entity('notifications')
@Index('notifications_by_user', ['userId', 'sentAt'])
@Index('notifications_by_age', ['sentAt'])
@Index('notifications_unread', ['userId'], { where: 'NOT read' })
@Index('notifications_to_mail', ['mailDueAt'], {
  where: '"mailDueAt" IS NOT NULL',
})
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users') userId!: string;
  @EnumColumn('notification_kind', KINDS) kind!: NoticeKind;
  @Column('jsonb') payload!: Notice['payload'];
  /** The trips of the payload's `laterPickups`. */
  @Column('uuid', { array: true, nullable: true }) laterTripIds!:
    string[] | null;
  @InstantColumn() sentAt!: Date;
  /** Orders those of one instant. */
  @Column({ type: 'bigint', generated: 'increment' }) seq!: number;
  @Column('boolean', { default: false }) read!: boolean;
  /** A phone has shown it. */
  @Column('boolean', { default: false }) acknowledged!: boolean;
  /** Null once it is acknowledged or has gone to the outbox. */
  @InstantColumn({ nullable: true }) mailDueAt!: Date | null;
}
