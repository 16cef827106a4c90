// Takes a file, shows its upload, and opens its preview.

import { Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import '@mantine/dropzone/styles.layer.css';
import { hasCode, isNoConnection } from '@shiftline/shared/client/apiError';
import {
  FILE_TOO_LARGE,
  IMPORT_LIMITS,
  MEGABYTE,
  sheetChoiceSchema,
  WHICH_SHEET,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/imports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Banner } from '../../components/Banner';
import { describeFailure } from '../../helpers/words';
import { useUpload, type ChosenFile } from '../../hooks/useImports';
import classes from './SheetDrop.module.css';
import { WhichSheetDialog } from './WhichSheetDialog';

const sheetsIn = (error: unknown) =>
  hasCode(error, WHICH_SHEET)
    ? sheetChoiceSchema.parse(error.details).sheets
    : undefined;

function UploadProgress({ name, share }: { name: string; share: number }) {
  const stage =
    share < 1
      ? `Uploading, ${Math.round(share * 100)}%`
      : 'Reading and checking the rows';
  return (
    <div className={classes.zone} role="status">
      <Stack gap="xs" w={440} maw="100%">
        <Text fw={600}>{name}</Text>
        <Progress
          aria-label="Upload"
          value={share * 100}
          animated={share >= 1}
          className={classes.track}
        />
        <Text size="xs" c="dimmed">
          {stage}
        </Text>
      </Stack>
    </div>
  );
}

export function SheetDrop({ kind }: { kind: ImportKind }) {
  const upload = useUpload(kind);
  const navigate = useNavigate();
  const [rejection, setRejection] = useState<string | null>(null);

  function send(chosen: ChosenFile) {
    setRejection(null);
    upload.mutate(chosen, { onSuccess: ({ id }) => navigate(`/import/${id}`) });
  }

  function reject(files: FileRejection[]) {
    upload.reset();
    setRejection(
      files.length > 1 ? 'Upload one file at a time' : FILE_TOO_LARGE
    );
  }

  if (upload.isPending)
    return (
      <UploadProgress
        name={upload.variables.file.name}
        share={upload.sentShare}
      />
    );

  const sheets = sheetsIn(upload.error);
  return (
    <>
      {upload.isError && sheets && (
        <WhichSheetDialog
          fileName={upload.variables.file.name}
          sheets={sheets}
          onChoose={sheet => send({ ...upload.variables, sheet })}
          onClose={upload.reset}
        />
      )}
      {upload.isError && !sheets && (
        <Banner
          tone="bad"
          remedy={
            isNoConnection(upload.error)
              ? { label: 'Upload again', onClick: () => send(upload.variables) }
              : undefined
          }
        >
          <b>{upload.variables.file.name} wasn’t read.</b>{' '}
          {describeFailure(upload.error)}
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
