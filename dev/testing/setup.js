const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });

// A timer of the previous test, such as a throttled cache write, must not fire in this one.
beforeEach(() => jest.clearAllTimers());

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The shipped mock renders a modal in place. The real one uses a portal, which loses context.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const { createElement } = require('react');
  const shippedMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends shippedMock.BottomSheetModal {
    render() {
      return createElement(Portal, null, super.render());
    }
  }
  return { ...shippedMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

// FlashList's own jestSetup replaces the list with an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// An icon renders nothing until its font loads, and would then update outside `act`.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// The preset's mock returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  openURL: jest.fn(async () => true),
}));

// TanStack Query notifies components from a timer, which is outside the test's `act` scope.
require('@tanstack/react-query').notifyManager.setNotifyFunction(act);
