// Every mail that the server has sent since `npm run dev` started.

import { MailOpen } from 'lucide-react';
import { useState } from 'react';
import { localTime } from '@shiftline/shared/rules/time';
import { TOWN_TIMEZONE } from '../../town/grid';
import logo from '../logo.svg';
import { paletteStyle, systemScheme } from '../paletteStyle';
import { LetterView } from './LetterView';
import { useLetters } from './useLetters';

export function MailPage() {
  const letters = useLetters();
  const [chosenId, setChosenId] = useState<string>();
  const shown = letters.find(({ id }) => id === chosenId) ?? letters[0];

  return (
    <main className="page inbox" style={paletteStyle(systemScheme())}>
      <nav aria-label="Mail">
        <h1>
          <img src={logo} alt="" /> Mail inbox
        </h1>
        {letters.map(({ id, to, subject, receivedAt }) => (
          <button
            key={id}
            aria-current={id === shown?.id}
            onClick={() => setChosenId(id)}
          >
            <b>{subject}</b>
            <small>
              {localTime(receivedAt, TOWN_TIMEZONE)} · {to}
            </small>
          </button>
        ))}
      </nav>
      {shown ? (
        <LetterView letter={shown} />
      ) : (
        <section>
          <MailOpen size={36} />
          <h2>No mail yet</h2>
          <small>
            Sign-in codes, invitations and missed notifications land here. None
            leaves this computer.
          </small>
        </section>
      )}
    </main>
  );
}
