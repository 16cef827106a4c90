// The steps of an import. A large sheet takes longer than any other call may.

import {
  importsApi,
  type DateOrder,
  type ImportKind,
  type ShiftTimes,
} from '@shiftline/shared/contracts/admin/imports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../services/api';
import { refreshQueries } from '../services/queryClient';

const PATIENT = { timeoutMs: 5 * MINUTE_MS };

/** It stays pending until the page shows its result. */
const useStep = <Reply, Input = void>(
  importId: string,
  mutationFn: (input: Input) => Promise<Reply>
) =>
  useMutation({
    mutationKey: [importId],
    mutationFn,
    onSuccess: refreshQueries,
    onError: () => void refreshQueries(),
  });

/** While one runs, the preview on the page is about to be replaced. */
export const useStepRunning = (id: string) =>
  useIsMutating({ mutationKey: [id] }) > 0;

export interface ChosenFile {
  file: File;
  sheet?: string;
}

export function useUpload(kind: ImportKind) {
  const [sentShare, setSentShare] = useState(0);
  const upload = useStep('new', ({ file, sheet }: ChosenFile) => {
    const form = new FormData();
    form.append('file', file);
    setSentShare(0);
    return api.call(
      importsApi.upload,
      { query: { kind, sheet } },
      {
        ...PATIENT,
        form,
        onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
      }
    );
  });
  return { ...upload, sentShare };
}

export const useRecheck = (id: string) =>
  useStep(id, (body: { dateOrder?: DateOrder }) =>
    api.call(importsApi.recheck, { params: { id }, body }, PATIENT)
  );

export const usePickShift = (id: string) =>
  useStep(id, (body: { riderIds: string[]; times: Partial<ShiftTimes> }) =>
    api.call(importsApi.pickShift, { params: { id }, body }, PATIENT)
  );

export const useConfirmImport = (id: string) =>
  useStep(id, () => api.call(importsApi.confirm, { params: { id } }, PATIENT));

/** Refreshes nothing: the page that asks is about to be left. */
export const useDiscardImport = (id: string) =>
  useMutation({
    mutationFn: () => api.call(importsApi.discard, { params: { id } }),
  });
