// Saves a file from the API, which a plain link can't do without the token.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useMutation } from '@tanstack/react-query';
import { fileNameOf, saveFile } from '../helpers/files';
import { toastFailure } from '../helpers/toast';
import { api } from '../services/api';
import type { Input } from './useApi';

const download = api.download as (
  endpoint: Endpoint,
  input: unknown,
  options: { timeoutMs: number }
) => ReturnType<typeof api.download>;

export function useDownload<E extends Endpoint>(endpoint: E) {
  const { mutate, isPending } = useMutation({
    async mutationFn(input: Input<E>) {
      const { file, disposition } = await download(endpoint, input, {
        timeoutMs: 5 * MINUTE_MS,
      });
      saveFile(file, fileNameOf(disposition));
    },
    onError: toastFailure,
  });
  return { run: (input: Input<E>) => mutate(input), isPending };
}
