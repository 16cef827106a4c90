// Tells admins that mail is held up, why, and what they can do.

import type { StuckMail } from '@shiftline/shared/contracts/admin/today';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { useOrgTime } from '../../hooks/useOrgTime';

const RELAY_FAULTS: Partial<Record<StuckMail['cause'], string>> = {
  unreachable: 'The mail server doesn’t answer.',
  login: 'The mail server refuses Shiftline’s login.',
  quota: 'The mail server’s sending limit is used up.',
  refused: 'The mail server refuses to pass mail on.',
};

export function StuckMailBanner({ mail }: { mail: StuckMail }) {
  const { cause, count, since, address } = mail;
  const { dayAndTime } = useOrgTime();
  const headline = (
    <b>
      {countOf(count, 'email has', 'emails have')} been waiting
      {count > 1 && ', the oldest'} since {dayAndTime(since)}.
    </b>
  );

  if (cause === 'backlog')
    return (
      <Banner tone="neutral">
        {headline} Mail goes out as fast as the mail server’s limits allow, with
        sign-in codes and urgent news first.
      </Banner>
    );
  if (cause === 'deferred')
    return (
      <Banner tone="warning">
        {headline} The mail server won’t take mail for{' '}
        {count > 1 && 'addresses such as '}
        {address}. Check that it is right.
      </Banner>
    );
  return (
    <Banner tone="bad">
      {headline} {RELAY_FAULTS[cause]} Tell your IT team. Meanwhile sign-in
      codes may not arrive, and people see news only when they open the app.
    </Banner>
  );
}
