// One cell of the sheet, marked if it is the cause of its row's error.

import type {
  ImportRow,
  SheetField,
} from '@shiftline/shared/contracts/admin/imports';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { formatDate } from '@shiftline/shared/rules/time';
import { BreakAtDomain } from '../../components/BreakAtDomain';
import classes from './Import.module.css';

interface SheetCellProps {
  row: ImportRow;
  field: SheetField;
  today: string;
}

/** A year other than this one is shown: it is often the mistake. */
const dayOf = (date: string, today: string) =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? undefined : 'D MMM YYYY'
  );

export function SheetCell({ row, field, today }: SheetCellProps) {
  const typed = row.cells[field] ?? '';
  const isDate = field === 'date' && dateSchema.safeParse(typed).success;
  const text = isDate ? dayOf(typed, today) : typed;
  const content = <BreakAtDomain text={text} />;
  return (
    <div className={classes.cell} data-field={field}>
      {row.problem?.field === field ? (
        <mark className={classes.faulty}>{text ? content : 'Empty'}</mark>
      ) : (
        content
      )}
    </div>
  );
}
