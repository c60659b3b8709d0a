import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the camera permission %j to %s', async (response, expectedStatus) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await barcodeScanner.requestPermission()).toBe(expectedStatus);
});

test('reports the digits of a scanned barcode', () => {
  const onScan = jest.fn();
  render(<barcodeScanner.Camera onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: '9780134042282' });

  expect(onScan).toHaveBeenCalledWith('9780134042282');
});
