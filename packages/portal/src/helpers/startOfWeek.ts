// The portal's weeks start on Monday.

import { addDays, weekdayOf } from '@shiftline/shared/rules/time';

export const startOfWeek = (date: string) => addDays(date, 1 - weekdayOf(date));
