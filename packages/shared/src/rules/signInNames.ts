// Someone without an email has a sign-in name in its place. It has an email's
// form, under a top-level domain that doesn't exist.

export const SIGN_IN_NAME_ENDING = '.shiftline';

/** Null for a sign-in name that the server made. */
export const realEmailOf = ({ email }: { email: string }) =>
  email.endsWith(SIGN_IN_NAME_ENDING) ? null : email;
