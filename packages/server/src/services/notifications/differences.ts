// Compares old values with new ones, for a notice that a trip has changed.

import type { TripChange } from '@shiftline/shared/contracts/notices';

type Value = Date | string | null;

export type BeforeAndAfter = Partial<
  Record<TripChange['field'], [Value, Value]>
>;

const asText = (value: Value) =>
  value instanceof Date ? value.toISOString() : value;

export const differences = (values: BeforeAndAfter): TripChange[] =>
  Object.entries(values)
    .map(([field, [from, to]]) => ({
      field: field as TripChange['field'],
      from: asText(from),
      to: asText(to),
    }))
    .filter(({ from, to }) => from !== to);
