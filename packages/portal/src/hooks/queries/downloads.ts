// Saves a file from the API, which a plain link can't do without the token.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useMutation } from '@tanstack/react-query';
import { toastError } from '../../helpers/toast';
import { api } from '../../services/api';
import { LONG_TIMEOUT, type Input } from './api';

/** The name in a Content-Disposition header. */
function parseFileName(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const [, quoted, bare] =
    /filename=(?:"([^"]+)"|([^;]+))/i.exec(disposition) ?? [];
  return quoted ?? bare ?? 'shiftline';
}

function saveFile(file: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  // Safari reads the URL some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

const download = api.download as (
  endpoint: Endpoint,
  input: unknown,
  options: { timeoutMs: number }
) => ReturnType<typeof api.download>;

export function useDownload<E extends Endpoint>(endpoint: E) {
  const { mutate, isPending } = useMutation({
    async mutationFn(input: Input<E>) {
      const { file, disposition } = await download(
        endpoint,
        input,
        LONG_TIMEOUT
      );
      saveFile(file, parseFileName(disposition));
    },
    onError: toastError,
  });
  return { run: (input: Input<E>) => mutate(input), isPending };
}
