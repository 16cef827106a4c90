// Text messages, which go out as mail to the operator's mail-to-SMS gateway.

import { withPlainLetters } from '@shiftline/shared/rules/search';
import type { Context } from '../../context';

const SMS_LENGTH = 160;

/** Undefined without a gateway, or without a mobile. */
export const gatewayAddress = ({ settings }: Context, mobile: string | null) =>
  mobile
    ? settings.SMS_GATEWAY?.replace('{number}', mobile.slice(1))
    : undefined;

/** Latin letters with accents, but for those that GSM 03.38 has. */
const NOT_IN_SMS = /(?![ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùü])[À-ž]/g;

function plainFormOf(letter: string): string {
  const lower = letter.toLowerCase();
  const plain = withPlainLetters(lower.normalize('NFD').charAt(0));
  return letter === lower ? plain : plain.toUpperCase();
}

/**
 * One other mark or letter would switch the whole message to a 70-character
 * form. So "opóźnił" goes as "opoznil", as is usual in Polish texts.
 */
export const inSmsAlphabet = (text: string) =>
  text
    .replace(NOT_IN_SMS, plainFormOf)
    .replace(/[‘’]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[·\p{Pd}]/gu, '-')
    .replaceAll('…', '...')
    .replace(/[^\S\n]/g, ' ');

/** A text that is too long for one message is cut, and gets `ending`. */
export function fitToSms(text: string, ending: string): string {
  const characters = [...inSmsAlphabet(text)];
  const end = characters.length > SMS_LENGTH ? inSmsAlphabet(ending) : '';
  return characters.slice(0, SMS_LENGTH - end.length).join('') + end;
}
