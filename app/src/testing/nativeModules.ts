jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./fakeSocket').io }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false, firstWeekday: 1 }]),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

// The real one sets its own state once its font has loaded, which would be an update outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => {
  const glyphMap = jest.requireActual(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
  );
  return Object.assign(() => null, { glyphMap });
});

// Nothing is laid out in a test, and a list draws no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(50),
  };
});

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  dispatchCommand: jest.fn(),
}));

// iOS reports when it has let go of a modal, which the preset's stand-in never does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal(props) {
    const dismissed = useEffectEvent(() => process.env.EXPO_OS === 'ios' && props.onDismiss?.());
    useEffect(() => void (props.visible || dismissed()), [props.visible]);
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});
