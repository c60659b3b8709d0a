import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking, Share } from 'react-native';

import { barcodeScanner } from './barcodeScanner';
import { DateTimePicker } from './DateTimePicker';
import { createPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { tokenStore } from './tokenStore';
import type { AppConfig, PushClient, Services } from './types';

/** `pushClient` is a parameter because expo-notifications throws in Expo Go on Android. */
export function createDeviceServices(config: AppConfig, pushClient: PushClient): Services {
  return {
    config,
    pushClient,
    tokenStore,
    photoPicker,
    photoFiles: createPhotoFiles(),
    barcodeScanner,
    DateTimePicker,
    // The library types its ref as gesture-handler's TextInput, which forwards to React Native's.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    openSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
