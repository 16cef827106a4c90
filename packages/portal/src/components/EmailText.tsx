// Text with an email address in it, which may wrap before the @.

/** Not type="email", with which Chromium turns müller.de into xn--mller-kva.de. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  spellCheck: false,
} as const;

export function EmailText({ text }: { text: string }) {
  const at = text.indexOf('@');
  if (at < 0) return text;
  return (
    <>
      {text.slice(0, at)}
      <wbr />
      {text.slice(at)}
    </>
  );
}
