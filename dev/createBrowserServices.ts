import { TextInput } from 'react-native';

import type { Services } from '@/services/device/types';

import { createDevConfig } from './createDevConfig';
import { showNotice } from './fakes/bannerStore';
import { barcodeScanner } from './fakes/browser/barcodeScanner';
import { DateTimePicker } from './fakes/browser/DateTimePicker';
import { installPhoneFrame } from './fakes/browser/installPhoneFrame';
import { photoFiles } from './fakes/browser/photoFiles';
import { photoPicker } from './fakes/browser/photoPicker';
import { tokenStore } from './fakes/browser/tokenStore';
import { startFakePushClient } from './fakes/startFakePushClient';

export function createBrowserServices(): Services {
  const config = createDevConfig(window.location.href);
  const pushClient = startFakePushClient(config.apiUrl);
  // For end-to-end tests: `fireNotificationTap({ conversationId })`.
  Object.assign(window, { fireNotificationTap: pushClient.fireTap });
  installPhoneFrame();

  return {
    config,
    tokenStore,
    pushClient,
    photoPicker,
    photoFiles,
    barcodeScanner,
    DateTimePicker,
    SheetTextInput: TextInput,
    openSettings: async () => showNotice('A phone opens Settings here'),
    shareText: async (text) => showNotice('A phone opens the share sheet here', text),
  };
}
