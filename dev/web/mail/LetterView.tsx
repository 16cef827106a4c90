// One mail. Its HTML part is shown where it can neither run nor fetch anything.

import { useState } from 'react';
import type { Letter } from '../../mail/letter';
import { Options } from '../Options';

const SEALED = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"><base target="_blank">`;

export function LetterView({ letter }: { letter: Letter }) {
  const [part, setPart] = useState('html');

  return (
    <article>
      <header>
        <div>
          <h2>{letter.subject}</h2>
          <small>
            From {letter.from} to {letter.to}
          </small>
        </div>
        <Options
          label="Part"
          options={[
            ['html', 'As designed'],
            ['text', 'Plain text'],
          ]}
          value={part}
          onChange={setPart}
        />
      </header>
      {part === 'html' && letter.html ? (
        <iframe
          title="Message"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={SEALED + letter.html}
        />
      ) : (
        <pre>{letter.text}</pre>
      )}
    </article>
  );
}
