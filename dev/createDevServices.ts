/* eslint-disable @typescript-eslint/no-require-imports -- Each module loads only on its platform. */
import { Platform } from 'react-native';

import type { Services } from '@/services/device/types';

export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./createBrowserServices') = require('./createBrowserServices');
    return browser.createBrowserServices();
  }
  const expoGo: typeof import('./createExpoGoServices') = require('./createExpoGoServices');
  return expoGo.createExpoGoServices();
}
