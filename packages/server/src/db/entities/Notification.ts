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
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users') userId!: string;
  @EnumColumn('notification_kind', KINDS) kind!: NoticeKind;
  @Column('jsonb') payload!: Notice['payload'];
  @InstantColumn() sentAt!: Date;
  @Column('boolean', { default: false }) read!: boolean;
}
