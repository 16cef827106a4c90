// Words a timetable's terms, and the changes that are planned for them.

import { Text } from '@mantine/core';
import type {
  NamedTerms,
  Timetable,
  TimetableTerms,
} from '@shiftline/shared/contracts/admin/timetables';
import { formatDate } from '@shiftline/shared/rules/time';
import { termsThatDiffer } from '@shiftline/shared/rules/timetables';
import { nameShiftOffset } from '../trips/DriverVehicleFields';
import { formatWeekdays } from './WeekdayField';

type Term = keyof TimetableTerms;

export const TERM_LABELS: Record<Term, string> = {
  departTime: 'Leaves at',
  weekdays: 'Days',
  fromDate: 'First day',
  untilDate: 'Last day',
  driverId: 'Driver',
  vehicleId: 'Vehicle',
  shiftOffsetDays: 'Shift date',
};

export const wordTerms = (terms: NamedTerms): Record<Term, string> => ({
  departTime: terms.departTime,
  weekdays: formatWeekdays(terms.weekdays),
  fromDate: formatDate(terms.fromDate),
  untilDate: terms.untilDate ? formatDate(terms.untilDate) : 'No end',
  driverId: terms.driverName,
  vehicleId: terms.plate,
  shiftOffsetDays: nameShiftOffset(terms.shiftOffsetDays),
});

/** Each planned change, with the version before it and the terms that it alters. */
export const plannedChanges = (timetable: Timetable) =>
  timetable.changes.map((after, index) => {
    const before = timetable.changes[index - 1] ?? timetable;
    const { applyFrom } = after;
    return { applyFrom, before, after, terms: termsThatDiffer(before, after) };
  });

/** A date or a shift date means nothing without its label. */
const LABELLED: Term[] = ['fromDate', 'untilDate', 'shiftOffsetDays'];

interface ComingValuesProps {
  timetable: Timetable;
  terms: Term[];
}

/** The lines under a cell's present value: "07:20 from Mon 18 Jan". */
export function ComingValues({ timetable, terms }: ComingValuesProps) {
  return plannedChanges(timetable).map(change => {
    const words = wordTerms(change.after);
    const values = terms
      .filter(term => change.terms.includes(term))
      .map(term =>
        LABELLED.includes(term)
          ? `${TERM_LABELS[term]}: ${words[term]},`
          : words[term]
      );
    return (
      values.length > 0 && (
        <Text key={change.applyFrom} size="xs" c="accent">
          <b>{values.join(' ')}</b>{' '}
          <Text span inherit style={{ whiteSpace: 'nowrap' }}>
            from {formatDate(change.applyFrom)}
          </Text>
        </Text>
      )
    );
  });
}
