// The Scan to board screen.

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { pass, tap } from '../support/phone';
import { givenTo, riderPhone, STARTED } from '../support/runningPhones';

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
