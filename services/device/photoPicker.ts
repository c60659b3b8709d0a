import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker, PhotoSource } from './types';

async function requestAccess(source: PhotoSource): Promise<boolean> {
  if (source === 'camera') return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  // Android's system picker needs no permission. Up to Android 12 a request would ask for the
  // storage permissions, which the manifest blocks, and so would always be denied.
  if (Platform.OS === 'android') return true;
  // Limited access is reported as granted.
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

function launchPicker(source: PhotoSource, maxCount: number) {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (!(await requestAccess(source))) return { status: 'denied' };
    const result = await launchPicker(source, maxCount);
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
  },
  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
