// Cuts typed text short where it can't scroll: in a toast or a fixed footer.

export function shortened(text: string, limit: number): string {
  const letters = [...text];
  if (letters.length <= limit) return text;
  const start = letters.slice(0, limit - 1).join('');
  return `${start.trimEnd()}…`;
}
