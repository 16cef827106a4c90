// Lets the admin say what each column of a sheet is read as.

import { Button, FileButton, Select, Text } from '@mantine/core';
import {
  PERSON_FIELDS,
  SHEET_COLUMNS,
  sheetFieldSchema,
  toColumnChoice,
  type Heading,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { useState, type ReactNode } from 'react';
import { DataTable } from '../../components/DataTable';
import { Dialog, DialogActions } from '../../components/Dialog';
import { TwoLines } from '../../components/TwoLines';

interface ColumnsDialogProps {
  kind: ImportKind;
  headings: Heading[];
  /** Beside a grid's days, only the person's columns are read. */
  isGrid?: boolean;
  /** Without it, the admin is asked for the file again. */
  file: File | undefined;
  isReading?: boolean;
  error?: unknown;
  onRead: (file: File, columns: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

const NOT_USED = { value: 'unused', label: 'Not used' };

export function ColumnsDialog({
  kind,
  isGrid,
  file,
  isReading,
  error,
  onRead,
  onClose,
  children,
  ...given
}: ColumnsDialogProps) {
  const [headings, setHeadings] = useState(given.headings);
  const columns = toColumnChoice(headings);
  const options = [
    NOT_USED,
    ...SHEET_COLUMNS[kind]
      .filter(({ field }) => !isGrid || PERSON_FIELDS.includes(field))
      .map(({ field, title }) => ({
        value: field,
        label: title,
      })),
  ];

  /** Takes the field from any other column that has it. */
  function choose(letters: string, value: string | null) {
    const field = sheetFieldSchema.safeParse(value).data ?? null;
    setHeadings(
      headings.map(heading => {
        if (heading.letters === letters) return { ...heading, field };
        return heading.field === field ? { ...heading, field: null } : heading;
      })
    );
  }

  const readButton = { loading: isReading, disabled: !columns };
  return (
    <Dialog title="Which column is which?" size={600} onClose={onClose}>
      {children}
      <Text size="sm" c="dimmed">
        Your choice is remembered for files with the same headings.
        {!file &&
          ' Uploads aren’t kept, so choose this one again to read it anew.'}
      </Text>
      <DataTable
        label="Columns"
        rows={headings}
        rowKey={({ letters }) => letters}
        columns={[
          { title: 'Column', width: 80, render: ({ letters }) => letters },
          {
            title: 'Heading',
            render: ({ text }) => (
              <TwoLines plain={!text} primary={text || 'No heading'} />
            ),
          },
          {
            title: 'Read as',
            width: 210,
            render: ({ letters, text, field }) => (
              <Select
                aria-label={`Read ${text || `column ${letters}`} as`}
                placeholder={NOT_USED.label}
                data={options}
                value={field}
                onChange={value => choose(letters, value)}
              />
            ),
          },
        ]}
      />
      <DialogActions error={error}>
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        {file ? (
          <Button {...readButton} onClick={() => onRead(file, columns)}>
            Read it this way
          </Button>
        ) : (
          <FileButton onChange={again => again && onRead(again, columns)}>
            {opener => (
              <Button {...readButton} {...opener}>
                Choose the file again
              </Button>
            )}
          </FileButton>
        )}
      </DialogActions>
    </Dialog>
  );
}
