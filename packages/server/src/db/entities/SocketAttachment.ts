// Where socket.io's adapter puts events too large for a NOTIFY.

import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../columns';

@Entity('socket_io_attachments')
export class SocketAttachmentEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' }) id!: string;
  @InstantColumn({ name: 'created_at', default: () => 'now()' })
  createdAt!: Date;
  @Column('bytea') payload!: Buffer;
}
