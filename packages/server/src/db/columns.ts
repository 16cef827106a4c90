// Column shorthands. The build emits no decorator metadata, so each column
// has to state its type.

import { Column, ForeignKey, type ColumnOptions } from 'typeorm';

export const InstantColumn = (options: ColumnOptions = {}) =>
  Column('timestamptz', options);

/** Text that lists are ordered by. It sorts as `compareNames` does. */
export const NameColumn = (options: ColumnOptions = {}) =>
  Column({ type: 'text', collation: 'natural_order', ...options });

/** Columns that give the same name share one PostgreSQL enum. */
export const EnumColumn = (
  enumName: string,
  values: readonly string[],
  options: ColumnOptions = {}
) => Column({ type: 'enum', enum: [...values], enumName, ...options });

export const ReferenceColumn =
  (
    entity: string,
    {
      nullable = false,
      onDelete,
    }: { nullable?: boolean; onDelete?: 'CASCADE' | 'SET NULL' } = {}
  ): PropertyDecorator =>
  (target, property) => {
    Column('uuid', { nullable })(target, property);
    ForeignKey(entity, { onDelete })(target, property);
  };
