// What Shiftline is, and what to try first.

import logo from '../logo.svg';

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

export function Guide() {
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
