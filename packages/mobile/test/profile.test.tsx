// The Profile screen and the home pickup.

import { act, screen } from '@testing-library/react-native';
import { authApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { darkPalette } from '@shiftline/shared/look/tokens';
import { createPhone, fillIn, openTab, tap } from './support/phone';

const homePin = () =>
  screen.getByTestId('map').props.given.markers.find(({ id }) => id === 'home');

async function openProfile(account = {}) {
  const phone = createPhone(account);
  await phone.open();
  await openTab('Profile');
  return phone;
}

test('Profile names the rider, their organisation, route and home stop', async () => {
  await openProfile();

  expect(screen.getByText('Mei Tanaka')).toBeVisible();
  expect(screen.getByText('Northfield Works · North line')).toBeVisible();
  expect(screen.getByText('Market Square')).toBeVisible();
});

test('Set on map reads the location once, and sends only the dragged pin', async () => {
  const { device, server } = await openProfile();
  device.location.readOnce.mockResolvedValue({ lat: 52.001, lng: 10.002 });
  await tap('Set on map');
  expect(homePin().point).toEqual({ lat: 52.001, lng: 10.002 });

  act(() => homePin().onDragEnd({ lat: 52.02, lng: 10.01 }));
  await tap('Save');
  expect(screen.getByText('Mill Lane')).toBeVisible();
  expect(screen.getByText('230 m from your home point')).toBeVisible();
  expect(server.callsTo(meApi.saveHome)).toMatchObject([
    { body: { homeLat: 52.02, homeLng: 10.01 } },
  ]);
  expect(device.location.readOnce).toHaveBeenCalledTimes(1);
  expect(device.location.watch).not.toHaveBeenCalled();
});

test.each([
  ['stays on the phone', false],
  ['is saved once the rider says so', true],
])(
  'after only picking a stop, the position that was read %s',
  async (_, saves) => {
    const { device, server, site } = await openProfile();
    device.location.readOnce.mockResolvedValue({ lat: 52.001, lng: 10.002 });
    await tap('Set on map');
    await tap(/^Home stop/);
    await tap('Canal Bridge', 'radio');
    if (saves) await tap('Save the pin as my home point', 'switch');
    await tap('Save');
    expect(server.callsTo(meApi.saveHome)[0].body).toEqual({
      homeStopId: site.toWork.stops[3].id,
      ...(saves && { homeLat: 52.001, homeLng: 10.002 }),
    });
  }
);

test('an open sheet gives way to the screen that a notice opens', async () => {
  const { openRecord } = await openProfile();
  await tap('Sign out');
  await openRecord({ id: 'n1', read: true, kind: 'announcement', payload: {} });
  expect(
    screen.queryByText('Sign out?', { includeHiddenElements: true })
  ).toBeNull();
});

test('with location denied the rider picks a stop, which saves no point', async () => {
  const { device, site } = await openProfile({ homeStopId: null });
  device.location.requestPermission.mockResolvedValue(false);
  await tap('Set on map');
  expect(screen.getByText(/place the pin yourself/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await tap(/^Home stop/);
  await tap('Canal Bridge', 'radio');
  await tap('Save');
  expect(screen.queryByText(/home point/)).toBeNull();
  expect(site.account).toMatchObject({
    homeLat: null,
    homeStopId: site.toWork.stops[3].id,
  });
  expect(device.location.readOnce).not.toHaveBeenCalled();
});

test('with neither location nor a map, the rider is asked for a stop and no pin', async () => {
  const { device } = await openProfile();
  device.MapView = null;
  device.location.requestPermission.mockResolvedValue(false);
  await tap('Set on map');
  expect(screen.getByText(/^Location is off.*choose a stop/)).toBeVisible();
});

test('Use my location moves a placed pin only once there is a reading', async () => {
  const { device } = await openProfile();
  await tap('Set on map');
  act(() => homePin().onDragEnd({ lat: 52.02, lng: 10.01 }));
  await tap('Use my location');
  expect(homePin().point).toEqual({ lat: 52.02, lng: 10.01 });

  device.location.readOnce.mockResolvedValue({ lat: 52.001, lng: 10.002 });
  await tap('Use my location');
  expect(homePin().point).toEqual({ lat: 52.001, lng: 10.002 });
});

test('a rider who has lost their route can still remove their home point', async () => {
  const { open, server, site } = createPhone({ homeLat: 52, homeLng: 10 });
  server.on(meApi.routes, () => ({ items: [] }));
  await open();
  await openTab('Profile');
  await tap('Remove home point');
  await tap('Remove');
  expect(site.account.homeLat).toBeNull();
});

test('removing the home point keeps the stop', async () => {
  const { site } = await openProfile({ homeLat: 52.02, homeLng: 10.01 });
  await tap('Remove home point');
  await tap('Remove');
  expect(site.account.homeLat).toBeNull();
  expect(screen.getByText('Outside the pharmacy')).toBeVisible();
});

test('the chosen appearance outlasts a restart', async () => {
  const { open, quit } = await openProfile();
  await tap('Appearance');
  await tap('Dark', 'radio');
  await quit();
  await open();

  expect(screen.getByText('Nothing booked')).toHaveStyle({
    color: darkPalette.text,
  });
});

test('a driver has no home pickup, and can set a password', async () => {
  const { server } = await openProfile({ role: 'driver', hasPassword: false });
  expect(screen.queryByText('Set on map')).toBeNull();

  await tap('Not set');
  await fillIn('New password', 'three plain words');
  await tap('Save password');
  expect(screen.getByText('Password saved')).toBeVisible();
  expect(server.callsTo(authApi.setPassword)).toHaveLength(1);
});

test('a password whose reply is lost is saved again, or said to be in doubt', async () => {
  const { server } = await openProfile({ hasPassword: false });
  await tap(/^Password/);
  await fillIn('New password', 'three plain words');
  server.network = 'lossy';
  await tap('Save password');
  expect(screen.getByText(/your password may have changed/)).toBeVisible();

  server.network = 'online';
  server.loseNextReply(authApi.setPassword);
  await tap('Save password');
  expect(screen.getByText('Password saved')).toBeVisible();
});
