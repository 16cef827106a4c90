// The calls of an import, with a long timeout for large sheets.

import { useDidUpdate } from '@mantine/hooks';
import { ApiError } from '@shiftline/shared/client/apiError';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import type { ImportKind } from '@shiftline/shared/contracts/admin/sheets';
import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { isOutdatedPreview } from '../../helpers/isOutdatedPreview';
import { api } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';
import {
  apiQueryOptions,
  call,
  callToChange,
  LONG_TIMEOUT,
  type Input,
} from './api';

const PROGRESS_EVERY_MS = 1000;

/** A call stays pending until the page has refetched, so no stale preview shows. */
const REFRESH = {
  onSuccess: refreshQueries,
  onError: () => void refreshQueries(),
};

/** For a call that changes the import: recheck or pickShift. */
export const useImportMutation = <E extends Endpoint>(
  endpoint: E,
  id: string
) =>
  useMutation({
    ...REFRESH,
    mutationKey: [id],
    mutationFn: (body: z.input<E['body']>) =>
      call(endpoint, { params: { id }, body } as Input<E>, LONG_TIMEOUT),
  });

const OUTDATED = new ApiError(409, {
  code: 'invalid',
  message:
    'Nothing was applied, because this preview has changed since you saw it. Look it over, then confirm.',
});

/** A colleague may have answered its questions, so it is read once more. */
export const useConfirmImport = (id: string) =>
  useMutation({
    ...REFRESH,
    mutationKey: [id],
    async mutationFn(seen: ImportJob) {
      const input = { params: { id } };
      if (isOutdatedPreview(seen, await call(importsApi.get, input)))
        throw OUTDATED;
      return call(importsApi.confirm, input, LONG_TIMEOUT);
    },
  });

/** True while any call is changing this import. */
export const useImportBusy = (id: string) =>
  useIsMutating({ mutationKey: [id] }) > 0;

/** Follows an import while it is applied, whoever confirmed it. */
export function useImport(id: string) {
  const busy = useImportBusy(id);
  const query = useQuery({
    ...apiQueryOptions(importsApi.get, { params: { id } }),
    // Back must not show a preview that has been discarded since.
    gcTime: 0,
    refetchInterval: ({ state: { data } }) =>
      (busy || typeof data?.rowsSaved === 'number') && PROGRESS_EVERY_MS,
  });
  // Its rows may have changed by the time that it is done.
  const isApplying = typeof query.data?.rowsSaved === 'number';
  useDidUpdate(() => {
    if (!isApplying) void refreshQueries();
  }, [isApplying]);
  return query;
}

export interface ChosenFile {
  file: File;
  sheet?: string;
  columns?: string;
}

/** The server keeps no upload, so other columns mean sending it again. */
let lastUpload: { id: string; file: File } | undefined;

export const uploadedFileOf = (id: string) =>
  lastUpload?.id === id ? lastUpload.file : undefined;

export function useUploadImport(kind: ImportKind) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    ...REFRESH,
    async mutationFn({ file, ...choices }: ChosenFile) {
      const form = new FormData();
      form.append('file', file);
      setProgress(0);
      const input = { query: { kind, ...choices } };
      const job = await api.call(importsApi.upload, input, {
        ...LONG_TIMEOUT,
        form,
        onUploadProgress: event => setProgress(event.progress ?? 0),
      });
      lastUpload = { id: job.id, file };
      return job;
    },
  });
  return { ...upload, progress };
}

/** Doesn't refetch, because the discarded import would be a 404. */
export const useDiscardImport = (id: string) =>
  useMutation({
    mutationFn: () => callToChange(importsApi.discard, { params: { id } }),
  });
