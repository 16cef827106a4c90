// Every mail that the server has sent since `npm run dev` started.

import { MailOpen } from 'lucide-react';
import { useState } from 'react';
import { localTime } from '@shiftline/shared/rules/time';
import { TOWN_TIMEZONE } from '../../town/grid';
import type { ReceivedMail } from '../../mail/receivedMail';
import logo from '../logo.svg';
import { paletteStyle, systemScheme } from '../appearance';
import { Options } from '../Options';
import { useMails } from './useMails';

/** Stops a mail's HTML from running or fetching anything. */
const CONTENT_POLICY = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"><base target="_blank">`;

function MailView({ mail }: { mail: ReceivedMail }) {
  const [part, setPart] = useState('html');

  return (
    <article>
      <header>
        <div>
          <h2>{mail.subject || 'Text message'}</h2>
          <small>
            From {mail.from} to {mail.to}
          </small>
        </div>
        {mail.html && (
          <Options
            label="Part"
            options={[
              ['html', 'As designed'],
              ['text', 'Plain text'],
            ]}
            value={part}
            onChange={setPart}
          />
        )}
      </header>
      {part === 'html' && mail.html ? (
        <iframe
          title="Message"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={CONTENT_POLICY + mail.html}
        />
      ) : (
        <pre>{mail.text}</pre>
      )}
    </article>
  );
}

export function MailPage() {
  const mails = useMails();
  const [chosenId, setChosenId] = useState<string>();
  const shown = mails.find(({ id }) => id === chosenId) ?? mails[0];

  return (
    <main className="page inbox" style={paletteStyle(systemScheme())}>
      <nav aria-label="Mail">
        <h1>
          <img src={logo} alt="" /> Mail inbox
        </h1>
        {mails.map(({ id, to, subject, text, receivedAt }) => (
          <button
            key={id}
            aria-current={id === shown?.id}
            onClick={() => setChosenId(id)}
          >
            <b>{subject || `Text: ${text}`}</b>
            <small>
              {localTime(receivedAt, TOWN_TIMEZONE)} · {to}
            </small>
          </button>
        ))}
      </nav>
      {shown ? (
        <MailView mail={shown} />
      ) : (
        <section>
          <MailOpen size={36} />
          <h2>No mail yet</h2>
          <small>
            Sign-in codes, invitations and missed notifications land here, and
            so do text messages. None leaves this computer.
          </small>
        </section>
      )}
    </main>
  );
}
