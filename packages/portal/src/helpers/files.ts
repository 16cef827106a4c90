// Hands a fetched file to the browser's downloads.

import { MINUTE_MS } from '@shiftline/shared/rules/time';

/** The name in a Content-Disposition header. */
export function fileNameOf(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const [, quoted, bare] =
    /filename=(?:"([^"]+)"|([^;]+))/i.exec(disposition) ?? [];
  return quoted ?? bare ?? 'shiftline';
}

export function saveFile(file: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
