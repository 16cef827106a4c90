// The page that `npm run dev` prints: two phones, a guide and the controls.

import { useState } from 'react';
import { LOGINS } from '../../demo/logins';
import { paletteStyle, systemScheme } from '../appearance';
import logo from '../logo.svg';
import { BusControls, PhoneControls } from './Controls';
import { Links } from './Links';
import { PhoneFrame } from './PhoneFrame';
import { usePhone } from './usePhone';

const STEPS = [
  ['Start the trip', 'Tap Start trip on the driver’s phone.'],
  ['Follow the bus', 'Tap Track bus on the rider’s, and skip it ahead.'],
  [
    'Get on board',
    'Show QR, then Scan to board. The camera sees the other phone.',
  ],
  ['End the trip', 'Whoever didn’t board is a no-show.'],
  [
    'Plan the week',
    'Book under Trips, or request an extra trip and approve it as the manager.',
  ],
];

function Guide() {
  return (
    <header className="guide">
      <h1>
        <img src={logo} alt="" /> Shiftline
      </h1>
      <p className="motto">Your seat to work and home.</p>
      <p>
        Booking, live tracking and QR check-in for staff shuttles. Both phones
        run the real app against the real server.
      </p>
      <h2>Try this</h2>
      <ol>
        {STEPS.map(([title, how]) => (
          <li key={title}>
            <b>{title}</b>
            {how}
          </li>
        ))}
      </ol>
      <small>
        Northfield Works, its town and its people are made up. Its clocks show
        Berlin time.
      </small>
    </header>
  );
}

export function DemoPage() {
  const [scheme, setScheme] = useState(systemScheme);
  const phones = [
    usePhone('Left', LOGINS.rider, scheme),
    usePhone('Right', LOGINS.driver, scheme),
  ];

  return (
    <div className="page demo-page" style={paletteStyle(scheme)}>
      <Guide />
      <main>
        {phones.map(phone => (
          <PhoneFrame key={phone.name} phone={phone} />
        ))}
      </main>
      <aside>
        <BusControls phones={phones} />
        <PhoneControls phones={phones} scheme={scheme} onScheme={setScheme} />
        <Links />
      </aside>
    </div>
  );
}
