// Text messages, which go out as mail to the operator's mail-to-SMS gateway.

import type { Context } from '../../context';

const SMS_LENGTH = 160;

/** Undefined without a gateway, or without a mobile. */
export const gatewayAddress = ({ settings }: Context, mobile: string | null) =>
  mobile
    ? settings.SMS_GATEWAY?.replace('{number}', mobile.slice(1))
    : undefined;

/** One typographic mark would switch the whole message to a 70-character form. */
const plainMarks = (text: string) =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[·\p{Pd}]/gu, '-')
    .replaceAll('…', '...')
    .replace(/[^\S\n]/g, ' ');

/** A text that is too long for one message is cut, and gets `ending`. */
export function fitToSms(text: string, ending: string): string {
  const characters = [...plainMarks(text)];
  const end = characters.length > SMS_LENGTH ? plainMarks(ending) : '';
  return characters.slice(0, SMS_LENGTH - end.length).join('') + end;
}
