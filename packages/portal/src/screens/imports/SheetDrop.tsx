// Takes a file, shows its upload, and opens its preview.

import { Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import '@mantine/dropzone/styles.layer.css';
import { hasCode } from '@shiftline/shared/client/apiError';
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
      <Stack gap="xs" w={360} maw="100%">
        <Text fw={600}>{name}</Text>
        <Progress
          aria-label="Upload"
          value={share * 100}
          animated={share >= 1}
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
  const [refusal, setRefusal] = useState<string | null>(null);

  function send(chosen: ChosenFile) {
    setRefusal(null);
    upload.mutate(chosen, {
      onSuccess: ({ id }) => navigate(`/import/${id}`),
      onError: error => sheetsIn(error) ?? setRefusal(describeFailure(error)),
    });
  }
  const refuse = (files: FileRejection[]) =>
    setRefusal(files.length > 1 ? 'Upload one file at a time' : FILE_TOO_LARGE);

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
      {refusal && <Banner tone="bad">{refusal}</Banner>}
      <Dropzone
        className={classes.zone}
        multiple={false}
        maxSize={IMPORT_LIMITS.uploadMb * MEGABYTE}
        inputProps={{ 'aria-label': 'Spreadsheet file' }}
        onDrop={([file]) => file && send({ file })}
        onReject={refuse}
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
