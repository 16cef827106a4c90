// The calls of an import, with a long timeout for large sheets.

import {
  importsApi,
  type DateOrder,
  type ImportKind,
  type ShiftTimes,
} from '@shiftline/shared/contracts/admin/imports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';

const LONG_TIMEOUT = { timeoutMs: 5 * MINUTE_MS };

/** Stays pending until the page has refetched, so no stale preview shows. */
const useImportMutation = <Reply, Input = void>(
  importId: string,
  mutationFn: (input: Input) => Promise<Reply>
) =>
  useMutation({
    mutationKey: [importId],
    mutationFn,
    onSuccess: refreshQueries,
    onError: () => void refreshQueries(),
  });

/** True while any call is changing this import. */
export const useImportBusy = (id: string) =>
  useIsMutating({ mutationKey: [id] }) > 0;

export interface ChosenFile {
  file: File;
  sheet?: string;
}

export function useUploadImport(kind: ImportKind) {
  const [progress, setProgress] = useState(0);
  const upload = useImportMutation('new', ({ file, sheet }: ChosenFile) => {
    const form = new FormData();
    form.append('file', file);
    setProgress(0);
    return api.call(
      importsApi.upload,
      { query: { kind, sheet } },
      {
        ...LONG_TIMEOUT,
        form,
        onUploadProgress: ({ progress = 0 }) => setProgress(progress),
      }
    );
  });
  return { ...upload, progress };
}

export const useRecheckImport = (id: string) =>
  useImportMutation(id, (body: { dateOrder?: DateOrder }) =>
    api.call(importsApi.recheck, { params: { id }, body }, LONG_TIMEOUT)
  );

export const usePickShift = (id: string) =>
  useImportMutation(
    id,
    (body: { riderIds: string[]; times: Partial<ShiftTimes> }) =>
      api.call(importsApi.pickShift, { params: { id }, body }, LONG_TIMEOUT)
  );

export const useConfirmImport = (id: string) =>
  useImportMutation(id, () =>
    api.call(importsApi.confirm, { params: { id } }, LONG_TIMEOUT)
  );

/** Refreshes nothing: the page that asks is about to be left. */
export const useDiscardImport = (id: string) =>
  useMutation({
    mutationFn: () => api.call(importsApi.discard, { params: { id } }),
  });
