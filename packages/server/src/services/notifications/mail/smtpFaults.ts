// Tells from a failed send whether the address, that one mail or the relay is
// at fault. The enhanced codes are those of RFC 3463.

import type { RelayFault } from '@shiftline/shared/contracts/admin/today';

/** Only `bounced` is final. `deferred` concerns one mail. */
export type SmtpFault = RelayFault | 'bounced' | 'deferred';

/** The fields that nodemailer adds to its errors. */
interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
}

// 5.1.0, 5.1.7 and 5.1.8 are left out, since they can mean the sender.
const NO_SUCH_RECIPIENT = /^5\d\d[ -]5\.(1\.([1-46]|10)|2\.1)\b/;
const RECIPIENT_NOT_NOW = /^\d{3}[ -](4\.1\.[1-46]|[45]\.2\.2)\b/;
const BAD_CONTENT = /^\d{3}[ -]5\.(6\.\d+|3\.4|2\.3)\b/;
const NEEDS_LOGIN = /^53[0458]/;
const OVER_QUOTA = /^\d{3}[ -][45]\.4\.5\b|quota|\blimit/i;
const NOT_RELAYED = /^(421|554)|^\d{3}[ -][45]\.([37]\.|1\.[078]\b)|relay/i;

export function smtpFaultOf(error: unknown): SmtpFault {
  const { code, command, response = '' } = error as SmtpError;
  // A reply may repeat the address, whose words say nothing of the fault.
  const reply = response
    .split(/\s+/)
    .filter(word => !word.includes('@'))
    .join(' ');

  if (code === 'EAUTH' || NEEDS_LOGIN.test(reply)) return 'login';
  if (command === 'RCPT TO') {
    if (NO_SUCH_RECIPIENT.test(reply)) return 'bounced';
    if (RECIPIENT_NOT_NOW.test(reply)) return 'deferred';
  }
  if (OVER_QUOTA.test(reply)) return 'quota';
  if (code !== 'EENVELOPE' && code !== 'EMESSAGE') return 'unreachable';
  if (command === 'RCPT TO')
    return NOT_RELAYED.test(reply) ? 'refused' : 'deferred';
  return reply && !BAD_CONTENT.test(reply) ? 'refused' : 'deferred';
}
