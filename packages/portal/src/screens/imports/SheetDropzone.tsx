// Takes a file, shows its upload, and opens its preview.

import { Button, Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import '@mantine/dropzone/styles.layer.css';
import {
  ApiError,
  hasCode,
  isNoConnection,
} from '@shiftline/shared/client/apiError';
import {
  IMPORT_LIMITS,
  MEGABYTE,
} from '@shiftline/shared/contracts/admin/imports';
import {
  sheetChoiceSchema,
  unreadColumnsSchema,
  WHICH_SHEET,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { phrase } from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { FileUp, Sheet } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { errorMessage } from '../../helpers/format';
import { useUploadImport, type ChosenFile } from '../../hooks/queries/imports';
import { ColumnsDialog } from './ColumnsDialog';
import classes from './SheetDropzone.module.css';

interface ChooseSheetDialogProps {
  fileName: string;
  sheets: string[];
  onChoose: (sheet: string) => void;
  onClose: () => void;
}

function ChooseSheetDialog({
  fileName,
  sheets,
  onChoose,
  onClose,
}: ChooseSheetDialogProps) {
  return (
    <Dialog title="Which sheet?" size={560} onClose={onClose}>
      <Text size="sm">
        {fileName} has {sheets.length} sheets with rows to import. They are
        imported one at a time.
      </Text>
      <Stack gap="xs">
        {sheets.map(sheet => (
          <Button
            key={sheet}
            data-autofocus
            variant="default"
            justify="flex-start"
            leftSection={<Sheet size={16} />}
            onClick={() => onChoose(sheet)}
          >
            {sheet}
          </Button>
        ))}
      </Stack>
    </Dialog>
  );
}

const sheetChoices = (error: unknown) =>
  hasCode(error, WHICH_SHEET)
    ? sheetChoiceSchema.parse(error.details).sheets
    : undefined;

const unreadColumns = (error: unknown) =>
  error instanceof ApiError
    ? unreadColumnsSchema.safeParse(error.details).data
    : undefined;

function UploadProgress({
  name,
  fraction,
}: {
  name: string;
  fraction: number;
}) {
  const stage =
    fraction < 1
      ? `Uploading, ${Math.round(fraction * 100)}%`
      : 'Reading and checking the rows';
  return (
    <div className={classes.zone} role="status">
      <Stack gap="xs" w={440} maw="100%">
        <Text fw={600}>{name}</Text>
        <Progress
          aria-label="Upload"
          value={fraction * 100}
          animated={fraction >= 1}
          className={classes.track}
        />
        <Text size="xs" c="dimmed">
          {stage}
        </Text>
      </Stack>
    </div>
  );
}

export function SheetDropzone({ kind }: { kind: ImportKind }) {
  const upload = useUploadImport(kind);
  const navigate = useNavigate();
  const [rejection, setRejection] = useState<string | null>(null);

  function send(chosen: ChosenFile) {
    setRejection(null);
    upload.mutate(chosen, { onSuccess: ({ id }) => navigate(`/import/${id}`) });
  }

  function reject(files: FileRejection[]) {
    upload.reset();
    setRejection(
      files.length > 1
        ? 'Upload one file at a time'
        : word(
            phrase('refusals.too_large.upload', {
              megabytes: IMPORT_LIMITS.uploadMb,
            })
          )
    );
  }

  if (upload.isPending)
    return (
      <UploadProgress
        name={upload.variables.file.name}
        fraction={upload.progress}
      />
    );

  const sheets = sheetChoices(upload.error);
  const unread = unreadColumns(upload.error);
  return (
    <>
      {upload.isError && sheets && (
        <ChooseSheetDialog
          fileName={upload.variables.file.name}
          sheets={sheets}
          onChoose={sheet => send({ ...upload.variables, sheet })}
          onClose={upload.reset}
        />
      )}
      {upload.isError && unread && (
        <ColumnsDialog
          kind={kind}
          headings={unread.headings}
          file={upload.variables.file}
          onRead={(file, columns) =>
            send({ file, columns, sheet: unread.sheetName ?? undefined })
          }
          onClose={upload.reset}
        >
          <Banner tone="warning">
            {errorMessage(upload.error)}. Or say here what each column holds.
          </Banner>
        </ColumnsDialog>
      )}
      {upload.isError && !sheets && !unread && (
        <Banner
          tone="bad"
          action={
            isNoConnection(upload.error)
              ? { label: 'Upload again', onClick: () => send(upload.variables) }
              : undefined
          }
        >
          <b>{upload.variables.file.name} wasn’t read.</b>{' '}
          {errorMessage(upload.error)}
        </Banner>
      )}
      {rejection && <Banner tone="bad">{rejection}</Banner>}
      <Dropzone
        className={classes.zone}
        multiple={false}
        maxSize={IMPORT_LIMITS.uploadMb * MEGABYTE}
        inputProps={{ 'aria-label': 'Spreadsheet file' }}
        onDrop={([file]) => file && send({ file })}
        onReject={reject}
      >
        <ThemeIcon variant="light" size={56} radius="lg" mb="sm">
          <FileUp size={26} />
        </ThemeIcon>
        <Text size="lg" fw={700}>
          Drop a spreadsheet here, or{' '}
          <Text span inherit c="accent">
            choose a file
          </Text>
        </Text>
        <Text size="xs" c="dimmed" mt={4}>
          .xlsx, .xls or CSV, up to {IMPORT_LIMITS.uploadMb} MB and{' '}
          {formatNumber(IMPORT_LIMITS.rows)} rows. Nothing is applied until you
          confirm.
        </Text>
      </Dropzone>
    </>
  );
}
