import { Linking, Share } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');
jest.mock('expo-notifications', () => {
  throw new Error('expo-notifications must not load in Expo Go');
});

const services = createDeviceServices({}, {});

test('opens the system settings of the app', async () => {
  await services.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shares text through the system share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await services.shareText('https://dogear.test/l/1');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://dogear.test/l/1' });
});
