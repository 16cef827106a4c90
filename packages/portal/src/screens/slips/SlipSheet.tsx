// A sign-in slip, and the sheet of them that is printed in place of the page.

import type { Slip } from '@shiftline/shared/contracts/admin/slips';
import { localDate } from '@shiftline/shared/rules/time';
import { phrase, type Wordable } from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { QRCodeSVG } from 'qrcode.react';
import { memo } from 'react';
import logo from '../../assets/logo.svg';
import { EmailText } from '../../components/EmailText';
import { Printout } from '../../components/Printout';
import { useAccount } from '../../context/SessionContext';
import classes from './SlipSheet.module.css';
import { dotJoin } from '../../helpers/format';

export const SLIPS_PER_PAGE = 8;

/** Holds the place of the bold words in a sentence. */
const GAP = '\n';

export const SlipCard = memo(function SlipCard({ slip }: { slip: Slip }) {
  const { fullName, email, password, staffNumber, routeName, role } = slip;
  const { organisation } = useAccount();
  const language =
    role === 'admin' ? 'en' : (slip.language ?? organisation.language);
  const inWords = (text: Wordable) => word(text, language);
  const details = [
    staffNumber &&
      inWords(phrase('weekSheet.staffNumber', { number: staffNumber })),
    routeName,
    organisation.name,
  ];
  const date = localDate(slip.expiresAt, organisation.timezone);
  const useBy = phrase('slip.date', { date: { date }, year: date.slice(0, 4) });
  const steps = inWords(phrase('slip.steps', { button: GAP })).split(GAP);

  return (
    <article
      className={classes.slip}
      lang={language}
      aria-label={`Slip for ${fullName}`}
    >
      <header>
        <img src={logo} alt="Shiftline" />
        <div>
          <strong>{fullName}</strong>
          <small>{dotJoin(...details)}</small>
        </div>
      </header>
      <dl>
        <dt>{inWords(phrase('slip.signInName'))}</dt>
        <dd>
          <EmailText text={email} />
        </dd>
        <dt>{inWords(phrase('slip.password'))}</dt>
        <dd>
          <output className={classes.password} aria-label="Temporary password">
            {password}
          </output>
        </dd>
        <dt>{inWords(phrase('slip.useBy'))}</dt>
        <dd>{inWords(useBy)}</dd>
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
            {steps[0]}
            <b>{inWords(phrase('slip.button'))}</b>
            {steps[1]}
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
