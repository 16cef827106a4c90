// The Scan to board screen.

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { refuse } from '../support/fakeServer';
import { pass, tap } from '../support/phone';
import { givenTo, riderPhone, shows, STARTED } from '../support/runningPhones';

async function openScanner(phone = riderPhone('05:18')) {
  await phone.open();
  await tap('Scan to board');
  return {
    ...phone,
    requests: () => phone.server.callsTo(boardingApi.checkIn).length,
  };
}

/** The camera reports what it sees on every frame. */
async function holdUp(code: string | object, frames = 3, frameMs = 33) {
  const { onCode } = givenTo('scanner');
  const text = typeof code === 'string' ? code : JSON.stringify(code);
  for (let frame = 0; frame < frames; frame++) {
    await act(async () => void onCode(text));
    await pass(frameMs);
  }
}

test('a code seen 30 times in a second makes one request and one buzz', async () => {
  const { codeOf, trip, requests, device } = await openScanner();
  expect(screen.getByText('Look for KT 4821')).toBeOnTheScreen();
  await holdUp(codeOf(trip), 30);
  await pass(5000);

  expect(requests()).toBe(1);
  expect(device.haptics.buzz.mock.calls).toEqual([['success']]);
  expect(screen.getByText('You’re on board')).toBeOnTheScreen();
  expect(screen.getByText('Checked in at 05:18')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'You’re on board. North line · 05:00 to work'
  );
});

test('a Wi-Fi code, an old code, then the current one, on one screen', async () => {
  const { codeOf, trip, requests } = await openScanner();
  await holdUp('WIFI:S:Depot;T:WPA;P:example;;');
  expect(screen.getByText('Not a Shiftline code')).toBeOnTheScreen();
  expect(requests()).toBe(0);

  await holdUp(codeOf(trip, 180));
  expect(screen.getByText('Code expired, rescan')).toBeOnTheScreen();

  await holdUp(codeOf(trip));
  expect(screen.getByText('You’re on board')).toBeOnTheScreen();
  expect(requests()).toBe(2);
});

test('the wrong bus names the right one, and each refusal has its words', async () => {
  const { codeOf, site, trip } = await openScanner();
  await holdUp(codeOf(site.addTrip('2027-01-12 05:05', STARTED)));
  expect(screen.getByText('Not booked on this bus')).toBeOnTheScreen();
  expect(
    screen.getByText('Your bus is KT 4821 North line · 05:00 to work')
  ).toBeOnTheScreen();

  await holdUp(codeOf(site.addTrip('2027-01-12 05:30')));
  expect(screen.getByText('Trip not started')).toBeOnTheScreen();

  await holdUp(codeOf(trip));
  await tap('Done');
  await tap('Scan to board');
  await holdUp(codeOf(trip));
  expect(screen.getByText('Already checked in')).toBeOnTheScreen();
  await tap('Show my check-in');
  expect(screen.getByText('Checked in at 05:18')).toBeOnTheScreen();
});

test('a screen reader speaks every result, a repeated one too', async () => {
  const { codeOf, site, trip, server } = await openScanner();
  const speak = jest.mocked(AccessibilityInfo.announceForAccessibility);
  async function heardFor(code: string | object) {
    await pass(4000);
    speak.mockClear();
    await holdUp(code);
    return speak.mock.lastCall?.[0];
  }

  const refusals = [
    ['WIFI:S:Depot;;', 'Not a Shiftline code'],
    [codeOf(trip, 180), 'Code expired, rescan'],
    [codeOf(site.addTrip('2027-01-12 05:30')), 'Trip not started'],
    [
      codeOf(site.addTrip('2027-01-12 05:05', STARTED)),
      'Not booked on this bus. Your bus is KT\u00A04821',
    ],
  ];
  for (const [code, words] of refusals) {
    expect(await heardFor(code)).toContain(words);
    expect(await heardFor(code)).toContain(words);
  }
  server.network = 'silent';
  expect(await heardFor(codeOf(trip))).toBe('Checking you in');
  await pass(15_000);
  expect(speak.mock.lastCall?.[0]).toContain('No connection');
});

test('a silent server gives No connection, and nothing is resent unasked', async () => {
  const { codeOf, trip, server, requests } = await openScanner();
  const code = codeOf(trip);
  server.network = 'silent';
  await holdUp(code, 16, 1000);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  server.network = 'online';
  await holdUp(code, 12, 1000);
  expect(requests()).toBe(0);

  await tap('Try again');
  await holdUp(code);
  expect(screen.getByText('You’re on board')).toBeOnTheScreen();
});

test.each(['shown again', 'still in view'])(
  'a refused code works once the rider has a seat, when %s',
  async how => {
    const { codeOf, site, server } = await openScanner();
    const other = site.addTrip('2027-01-12 05:05', STARTED);
    const code = codeOf(other);
    await holdUp(code);
    await shows('Not booked on this bus');

    site.addBooking(other);
    if (how === 'shown again') await pass(4000);
    else await server.emit('trips:changed');
    await holdUp(code, 6);
    await shows('You’re on board');
  }
);

test.each([
  ['not_booked', 'driver_asked', /driver is being asked to let you on/],
  ['not_booked', 'bus_full', /Every seat on this bus is taken/],
  ['not_booked', 'admin_decided', /marked you as not on board/],
  ['trip_not_started', 'trip_over', /This trip is over/],
])(
  '%s for the cause %s keeps its message, with true advice',
  async (code, cause, advice) => {
    const { codeOf, trip, server } = await openScanner();
    server.on(boardingApi.checkIn, () =>
      refuse(409, code, 'The message', { cause })
    );
    await holdUp(codeOf(trip));
    await shows('The message');
    await shows(advice);
  }
);

test('a tick by hand replaces No connection with the pass, and its undoing takes the pass away', async () => {
  const { codeOf, trip, server, booking, scanned } = await openScanner();
  server.network = 'offline';
  await holdUp(codeOf(trip));
  await shows('No connection');

  Object.assign(booking, scanned(), { checkInMethod: 'driver' });
  server.network = 'online';
  await pass(9000);
  await shows('You’re on board');

  Object.assign(booking, {
    status: 'booked',
    checkedInAt: null,
    checkInMethod: null,
  });
  await server.emit('trip:attendance', { tripId: trip.id });
  await shows(/^Your check-in was taken back/);
  await holdUp(codeOf(trip));
  await shows('You’re on board');
});

test('on a late bus the pass gives the estimate or no time, never the timetable’s', async () => {
  const { codeOf, trip, moveBus } = await openScanner(riderPhone('06:18'));
  await holdUp(codeOf(trip));
  await shows('Checked in at 06:18');
  await shows('Plant gate 2');
  await moveBus(trip, { reached: 3, lateMin: 60 });
  await shows('06:45 at Plant gate 2');
});

test('a denied camera links to settings, and works on return', async () => {
  const phone = riderPhone('05:18');
  const { scanner } = phone.device;
  scanner.hasPermission.mockResolvedValue(false);
  scanner.requestPermission.mockResolvedValue(false);
  await openScanner(phone);
  expect(screen.getByText(/needs the camera to read/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Camera access is off')
  );
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await phone.setInFront(false);
  scanner.hasPermission.mockResolvedValue(true);
  await phone.setInFront(true);
  await tap('Turn the torch on');
  expect(givenTo('scanner')).toMatchObject({ active: true, torch: true });
  expect(scanner.requestPermission).toHaveBeenCalledTimes(1);

  await phone.setInFront(false);
  expect(givenTo('scanner').active).toBe(false);
});
