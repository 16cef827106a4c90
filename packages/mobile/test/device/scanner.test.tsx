// The scanner adapter, against the camera library's props and errors.

import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { scanner } from '../../src/device/scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(() => null, {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  }),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

function open(camera: object | undefined, props = {}) {
  useCameraDevice.mockReturnValue(camera);
  const handlers = { onCode: jest.fn(), onUnavailable: jest.fn() };
  render(<scanner.View active torch {...handlers} {...props} />);
  return handlers;
}
const cameraProps = () => screen.UNSAFE_getByType(Camera).props;

test('it passes on each QR code that holds text', () => {
  const { onCode } = open({});
  const { codeTypes, onCodeScanned } = cameraProps().codeScanner;
  onCodeScanned([{ type: 'qr' }, { type: 'qr', value: 'ticket' }]);
  expect(codeTypes).toEqual(['qr']);
  expect(onCode.mock.calls).toEqual([['ticket']]);
});

test.each([
  [true, true, 'on'],
  [false, true, 'off'],
  [true, false, 'off'],
])(
  'with a torch %s and active %s, the torch is %s',
  (hasTorch, active, torch) => {
    open({ hasTorch }, { active });
    expect(cameraProps()).toMatchObject({ torch, isActive: active });
  }
);

test('a missing or taken camera is unavailable, and one that recovers is not', () => {
  expect(open(undefined).onUnavailable).toHaveBeenCalledTimes(1);

  const { onUnavailable } = open({});
  cameraProps().onError({ code: 'session/recoverable-error' });
  expect(onUnavailable).not.toHaveBeenCalled();
  cameraProps().onError({ code: 'device/camera-already-in-use' });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['not-determined', false],
  ['restricted', false],
])('permission %s counts as %s', async (status, granted) => {
  Camera.getCameraPermissionStatus.mockReturnValue(status);
  Camera.requestCameraPermission.mockResolvedValue(status);
  expect(await scanner.hasPermission()).toBe(granted);
  expect(await scanner.requestPermission()).toBe(granted);
});
