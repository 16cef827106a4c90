// A create call that has been carried out, so that a repeat adds nothing.

import { Column, Entity, PrimaryColumn } from 'typeorm';
import { ReferenceColumn } from '../columns';

@Entity('idempotency_keys')
export class IdempotencyKeyEntity {
  /** A hash of the caller and the body, its key included. */
  @PrimaryColumn('uuid') hash!: string;
  @ReferenceColumn('organisations') orgId!: string;
  /** The id of what the call made. */
  @Column('uuid', { nullable: true }) resultId!: string | null;
}
