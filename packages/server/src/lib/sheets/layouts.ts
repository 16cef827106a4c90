// The columns of each kind of sheet, and the headings they go by.

import type {
  ImportKind,
  SheetField,
} from '@shiftline/shared/contracts/admin/imports';
import { wordKey } from './text';

/** `surname` and `status` are read, but not stored with the row. */
export type LayoutField = SheetField | 'surname' | 'status';

export interface LayoutColumn {
  field: LayoutField;
  required: boolean;
  /** Where a sheet has several of these, the earliest wins. */
  headings: string[];
}

const column =
  (required: boolean) =>
  (field: LayoutField, ...headings: string[]): LayoutColumn => ({
    field,
    required,
    headings: headings.flatMap(list => list.split(', ')).map(wordKey),
  });
const required = column(true);
const optional = column(false);

const EMAIL =
  'employee email, employee email address, rider email, staff email, work email, work email address, ' +
  'company email, user email, email, email address, email id, mail, mail address';
const ROUTE = 'route name, route, bus route, shuttle route, bus line, line';
const STOP =
  'stop name, stop, bus stop, pickup stop, pickup point, pickup location, ' +
  'boarding point, boarding stop, pickup drop off, pickup';

export const LAYOUTS: Record<ImportKind, LayoutColumn[]> = {
  shifts: [
    required('email', EMAIL, 'employee, rider'),
    required(
      'date',
      'shift date, date, work date, travel date, trip date, day'
    ),
    required(
      'direction',
      'direction, trip direction, travel direction, dir, in out, inbound outbound',
      'to from, way, trip type, journey, trip'
    ),
    required('route', ROUTE),
    required('stop', STOP, 'home stop'),
    optional('dropOff', 'drop off, drop off stop, drop off point'),
    optional('status', 'booking status, status'),
    optional(
      'time',
      'departure time, departure, departs, departs at, depart at, depart, depart time',
      'dep time, bus time, trip time, time'
    ),
  ],
  people: [
    required(
      'name',
      'full name, employee name, rider name, staff name, first name, given name, forename',
      'name, display name, employee'
    ),
    optional('surname', 'last name, surname, family name'),
    required('email', EMAIL),
    optional('role', 'role, user role, account type, user type'),
    optional('route', ROUTE),
    optional('stop', 'home stop, home stop name, home pickup', STOP),
    optional(
      'manager',
      'manager email, managers email, line manager email, supervisor email',
      'manager, line manager, supervisor, reports to, manager name'
    ),
  ],
};
