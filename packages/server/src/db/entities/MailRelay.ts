// What all servers know about the SMTP server that they share.

import type { RelayFault } from '@shiftline/shared/contracts/admin/today';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../columns';

export const RELAY_ID = 1;

/** One row, which its migration adds. */
@Entity('mail_relay')
export class MailRelayEntity {
  @PrimaryColumn('int') id!: number;
  /** The one mailer that may have connections open, until `heldUntil`. */
  @Column('uuid', { nullable: true }) mailerId!: string | null;
  @InstantColumn({ nullable: true }) heldUntil!: Date | null;
  @Column('text', { nullable: true }) fault!: RelayFault | null;
  /** Failed tries in a row. */
  @Column('int', { default: 0 }) failures!: number;
  @InstantColumn({ nullable: true }) pausedUntil!: Date | null;
}

/** The last day's mails, as counted against the relay's limits. */
@Entity('sent_mails')
export class SentMailEntity {
  @PrimaryColumn('uuid') id!: string;
  @InstantColumn() sentAt!: Date;
}

/** An address whose last mail the relay rejected for good. */
@Entity('bounces')
export class BounceEntity {
  @PrimaryColumn('text') address!: string;
  @InstantColumn() bouncedAt!: Date;
}
