// Puts several names into a sentence.

/** "Ana, Ben and Cem", or "Ana, Ben and 12 more" */
export function listNames(names: readonly string[], most = 10): string {
  const rest = names.length - most;
  const parts = rest > 0 ? [...names.slice(0, most), `${rest} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
