// When a rider's latest call about one of their seats arrived, so that an
// earlier call that was held up on another server can't undo it.

import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { Entity, PrimaryColumn } from 'typeorm';
import { EnumColumn, InstantColumn } from '../columns';

/** Without a foreign key: every booking writes a row, and none is kept long. */
@Entity('seat_calls')
export class SeatCallEntity {
  @PrimaryColumn('uuid') riderId!: string;
  @PrimaryColumn('date') shiftDate!: string;
  @EnumColumn('direction', directionSchema.options, { primary: true })
  direction!: Direction;
  @InstantColumn() receivedAt!: Date;
}
