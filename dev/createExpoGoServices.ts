import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/device/types';

import { createDevConfig } from './createDevConfig';
import { startFakePushClient } from './fakes/startFakePushClient';

/** Expo Go has every native module that the app needs except remote notifications. */
export function createExpoGoServices(): Services {
  const config = createDevConfig(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return createDeviceServices(config, startFakePushClient(config.apiUrl));
}
