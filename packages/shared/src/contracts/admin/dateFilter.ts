// A list's optional first and last date, both included.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { dateSchema } from '../fields';

export const DATE_FILTER = {
  from: dateSchema.optional(),
  to: dateSchema.optional(),
};

export const filterDatesInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: fault('datesOutOfOrder') }
);
