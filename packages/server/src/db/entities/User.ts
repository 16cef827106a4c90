// An account of any role.

import { roleSchema, type Role } from '@shiftline/shared/contracts/fields';
import type { Language } from '@shiftline/shared/words/languages';
import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import {
  EnumColumn,
  InstantColumn,
  NameColumn,
  ReferenceColumn,
} from '../columns';

@Entity('users')
@Index('users_email', ['email'], { unique: true })
// Unique in the organisation, whatever its case. TypeORM can't describe that.
@Index('users_staff_number', { synchronize: false })
@Index('users_by_name', ['orgId', 'fullName'])
@Index('users_by_role', ['orgId', 'role'])
@Index('users_by_route', ['routeId'])
@Index('users_by_manager', ['managerId'])
@Check('users_email_folded', 'email = lower(btrim(email))')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn('organisations') orgId!: string;
  @EnumColumn('role', roleSchema.options) role!: Role;
  @NameColumn() fullName!: string;
  /** Or a sign-in name that the server made: see `realEmailOf`. */
  @Column('text') email!: string;
  @Column('text', { nullable: true }) staffNumber!: string | null;
  /** In E.164 form. */
  @Column('text', { nullable: true }) mobile!: string | null;
  @Column('text', { nullable: true }) language!: Language | null;
  /** What they last set themselves. While it is their language, imports keep it. */
  @Column('text', { nullable: true }) ownLanguage!: Language | null;
  /** The import that added them. */
  @Column('uuid', { nullable: true }) importId!: string | null;
  @ReferenceColumn('routes', { nullable: true }) routeId!: string | null;
  @ReferenceColumn('users', { nullable: true }) managerId!: string | null;
  @Column('float8', { nullable: true, select: false }) homeLat!: number | null;
  @Column('float8', { nullable: true, select: false }) homeLng!: number | null;
  @ReferenceColumn('stops', { nullable: true }) homeStopId!: string | null;
  @Column('text', { nullable: true, select: false }) pushToken!: string | null;
  @Column('boolean', { default: true }) active!: boolean;
  @Column('boolean', { default: false }) noMailbox!: boolean;
  @Column('boolean', { default: true }) booksRosteredShifts!: boolean;
  @Column('text', { nullable: true, select: false }) passwordHash!:
    string | null;
  @Column('boolean', { default: false }) mustChangePassword!: boolean;
  /** Of a temporary password. */
  @InstantColumn({ nullable: true }) passwordExpiresAt!: Date | null;
  @InstantColumn({ nullable: true }) lastSignInAt!: Date | null;
}
