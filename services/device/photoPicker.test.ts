import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] };
const PICKED = { status: 'picked', uris: ['file:///cache/a.heic'] };

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test('returns the photo that the camera took', async () => {
  expect(await photoPicker.pickPhotos('camera', 4)).toEqual(PICKED);
});

test('reports a denied camera without opening it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 4)).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('needs the library permission on iOS only', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('library', 4)).toEqual(
    Platform.select({ ios: { status: 'denied' }, android: PICKED }),
  );
});

test('picks from the library with limited access', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  expect(await photoPicker.pickPhotos('library', 4)).toEqual(PICKED);
});

test('limits the selection to maxCount', async () => {
  await photoPicker.pickPhotos('library', 2);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  );
});

test('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('library', 4)).toEqual({ status: 'cancelled' });
});

test.each([
  ['a pending photo', PICKER_RESULT, PICKED.uris],
  ['no photo without a pending result', null, []],
  ['no photo for a pending error', { code: 'ERR_FAILED', message: 'Failed' }, []],
])('returns %s', async (_, pendingResult, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoPicker.takePendingPhotos()).toEqual(expectedUris);
});
