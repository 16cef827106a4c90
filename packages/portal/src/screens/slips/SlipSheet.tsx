// A sign-in slip, and the sheet of them that is printed in place of the page.

import type { Slip } from '@shiftline/shared/contracts/admin/slips';
import { formatInZone } from '@shiftline/shared/rules/time';
import { QRCodeSVG } from 'qrcode.react';
import { memo } from 'react';
import logo from '../../assets/logo.svg';
import { EmailText } from '../../components/EmailText';
import { Printout } from '../../components/Printout';
import { useAccount } from '../../context/SessionContext';
import classes from './SlipSheet.module.css';

export const SLIPS_PER_PAGE = 8;

export const SlipCard = memo(function SlipCard({ slip }: { slip: Slip }) {
  const { fullName, email, password, staffNumber, routeName, role } = slip;
  const { name, timezone } = useAccount().organisation;
  const details = [staffNumber && `No. ${staffNumber}`, routeName, name];

  return (
    <article className={classes.slip} aria-label={`Slip for ${fullName}`}>
      <header>
        <img src={logo} alt="Shiftline" />
        <div>
          <strong>{fullName}</strong>
          <small>{details.filter(Boolean).join(' · ')}</small>
        </div>
      </header>
      <dl>
        <dt>Sign-in name (type it as Work email)</dt>
        <dd>
          <EmailText text={email} />
        </dd>
        <dt>Temporary password</dt>
        <dd>
          <output className={classes.password} aria-label="Temporary password">
            {password}
          </output>
        </dd>
        <dt>Use by</dt>
        <dd>{formatInZone(slip.expiresAt, timezone, 'ddd D MMM YYYY')}</dd>
      </dl>
      {role === 'admin' ? (
        <footer>
          Sign in at <b>{location.origin}/portal</b>, then choose your own
          password.
        </footer>
      ) : (
        <>
          <QRCodeSVG
            title="Sign-in code"
            value={JSON.stringify({ email, password })}
            level="M"
            marginSize={2}
          />
          <footer>
            Open the Shiftline app, tap <b>Scan your sign-in slip</b> and choose
            your own password. Show this slip to nobody else.
          </footer>
        </>
      )}
    </article>
  );
});

export const SlipSheet = ({ slips }: { slips: Slip[] }) => (
  <Printout className={classes.sheet}>
    {slips.map(slip => (
      <SlipCard key={slip.id} slip={slip} />
    ))}
  </Printout>
);
