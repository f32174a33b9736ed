import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { AppState } from 'react-native';
import { ExpoQrScanner, useExpoCameraPermission } from '@/device/expo/camera';
import { createExpoDevice } from '@/device/expo/device';

jest.mock('../../../modules/local-data', () => ({}));
jest.mock('@/device/expo/screenCapture', () => ({ createExpoScreenCapture: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

it("turns off NetInfo's reachability request", () => {
  createExpoDevice();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it.each([
  { permission: null, expected: 'loading' },
  { permission: { granted: true }, expected: 'granted' },
  { permission: { granted: false, canAskAgain: true }, expected: 'requestable' },
  { permission: { granted: false, canAskAgain: false }, expected: 'blocked' },
])('maps the camera permission $permission to $expected', ({ permission, expected }) => {
  useCameraPermissions.mockReturnValue([permission]);

  expect(renderHook(useExpoCameraPermission).result.current.status).toBe(expected);
});

it('reads the camera permission again on a return from the system settings', () => {
  const refreshPermission = jest.fn();
  useCameraPermissions.mockReturnValue([null, jest.fn(), refreshPermission]);
  renderHook(useExpoCameraPermission);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(refreshPermission).toHaveBeenCalledTimes(1);
});

it("reports a QR code's exact content in place of its display value", () => {
  const onScan = jest.fn();
  render(<ExpoQrScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { raw: 'exact', data: 'display' });

  expect(onScan).toHaveBeenCalledWith('exact');
});
