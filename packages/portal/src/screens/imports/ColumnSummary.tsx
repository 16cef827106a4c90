// Says which column was read as what and which weren't used, and lets the admin
// change that.

import { Anchor } from '@mantine/core';
import type { ImportJob } from '@shiftline/shared/contracts/admin/imports';
import {
  SHEET_COLUMNS,
  type Heading,
} from '@shiftline/shared/contracts/admin/sheets';
import { listNames } from '@shiftline/shared/rules/names';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import {
  uploadedFileOf,
  useDiscardImport,
  useUploadImport,
} from '../../hooks/queries/imports';
import { ColumnsDialog } from './ColumnsDialog';
import { isPreview } from './labels';

const nameOf = ({ text, letters }: Heading) =>
  text ? `“${text}”` : `column ${letters}`;

function describeColumns({ kind, headings }: ImportJob): string {
  const used = headings.flatMap(heading => {
    const title = SHEET_COLUMNS[kind].find(
      ({ field }) => field === heading.field
    )?.title;
    if (!title) return [];
    return title.toLowerCase() === heading.text.toLowerCase()
      ? nameOf(heading)
      : `${nameOf(heading)} as ${title}`;
  });
  const unused = headings.filter(({ field }) => !field).map(nameOf);
  const read = `Read ${listNames(used, used.length)}`;
  return unused.length > 0
    ? `${read} · ${listNames(unused, 6)} not used`
    : read;
}

export function ColumnSummary({ job }: { job: ImportJob }) {
  const [changing, setChanging] = useState(false);
  const upload = useUploadImport(job.kind);
  const discard = useDiscardImport(job.id);
  const navigate = useNavigate();
  if (job.headings.length === 0) return null;

  const readAgain = (file: File, columns: string) =>
    upload.mutate(
      { file, columns, sheet: job.sheetName ?? undefined },
      {
        onSuccess({ id }) {
          discard.mutate();
          void navigate(`/import/${id}`, { replace: true });
        },
      }
    );

  return (
    <div>
      {describeColumns(job)}
      {isPreview(job) && (
        <>
          {' · '}
          <Anchor
            component="button"
            inherit
            fw={600}
            onClick={() => setChanging(true)}
          >
            Change columns
          </Anchor>
        </>
      )}
      {changing && (
        <ColumnsDialog
          kind={job.kind}
          headings={job.headings}
          isGrid={job.layout === 'grid'}
          file={uploadedFileOf(job.id)}
          isReading={upload.isPending}
          error={upload.error}
          onRead={readAgain}
          onClose={() => setChanging(false)}
        />
      )}
    </div>
  );
}
