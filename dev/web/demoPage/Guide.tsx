// What Shiftline is, and the steps of two mornings to try.

import { useState } from 'react';
import { LOGINS, RELIEF_BUS } from '../../demo/logins';
import logo from '../logo.svg';
import { Options } from '../Options';

const STEPS = {
  ride: [
    ['Start the trip', 'Tap Start trip on the driver’s phone.'],
    ['Follow the bus', 'Tap Track bus on the rider’s, and skip it ahead.'],
    [
      'Get on board',
      'Show QR, then Scan to board. The camera sees the other phone.',
    ],
    [
      'Let someone on',
      `Switch the left phone to ${LOGINS.newRider.fullName}, who has no seat, and scan.`,
    ],
    ['End the trip', 'Whoever didn’t board is a no-show.'],
    [
      'Plan the week',
      'Book under Trips, or request an extra trip and approve it as the manager.',
    ],
  ],
  breakdown: [
    ['Set off', 'Tap Start trip on the right, and Track bus on the left.'],
    ['Break down', 'Tap Problem, then The bus can’t go on.'],
    [
      'Send a relief bus',
      `In the admin portal, choose ${LOGINS.reliefDriver.fullName} and ${RELIEF_BUS.plate}.`,
    ],
    [
      'Take over',
      'Switch the right phone to the relief driver, and tap Take over.',
    ],
    ['Get on board', 'Show QR, then Scan to board.'],
    ['Have your say', 'Tap Report a problem, and answer it in the portal.'],
  ],
};

export function Guide() {
  const [story, setStory] = useState<keyof typeof STEPS>('ride');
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
      <Options
        label="What to try"
        options={[
          ['ride', 'Try a ride'],
          ['breakdown', 'Try a breakdown'],
        ]}
        value={story}
        onChange={setStory}
      />
      <ol>
        {STEPS[story].map(([title, how]) => (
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
