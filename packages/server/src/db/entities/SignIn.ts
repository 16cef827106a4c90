// One signed-in phone or browser, and the chain of refresh tokens it was given.

import {
  Column,
  Entity,
  Index,
  PrimaryColumn,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../columns';

@Entity('sign_ins')
@Index('sign_ins_by_user', ['userId'])
export class SignInEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @ReferenceColumn('users', { onDelete: 'CASCADE' }) userId!: string;
  /** Null for one that an earlier version started. */
  @InstantColumn({ nullable: true }) startedAt!: Date | null;
  @InstantColumn() lastUsedAt!: Date;
  /** The newest token used so far. It and its successors still work. */
  @Column('text', { nullable: true }) lastUsedHash!: string | null;
}

@Entity('refresh_tokens')
@Index('refresh_tokens_by_sign_in', ['signInId'])
@Index('refresh_tokens_by_age', ['issuedAt'])
export class RefreshTokenEntity {
  @PrimaryColumn('text') hash!: string;
  @ReferenceColumn('sign_ins', { onDelete: 'CASCADE' }) signInId!: string;
  /** The token that was traded for this one. */
  @Column('text', { nullable: true }) parentHash!: string | null;
  @InstantColumn() issuedAt!: Date;
}
