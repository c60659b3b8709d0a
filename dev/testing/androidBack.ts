import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Call before the code under test subscribes. Returns a function that presses Back. */
export function simulateAndroidBack(): () => Promise<void> {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  return async function pressBack() {
    const listener = addListener.mock.lastCall?.[1] as () => boolean;
    await act(async () => listener());
    platform.restore();
  };
}
