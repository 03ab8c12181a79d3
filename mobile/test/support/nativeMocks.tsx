/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories are hoisted above imports. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { deleteItemAsync } from 'expo-secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const mapCommands = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mapCommands);
    return createElement('MapView', { ...props, testID: 'native-map' });
  }
  return {
    __esModule: true,
    default: MapView,
    mapCommands,
    Marker: 'Marker',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageTag: 'en-GB' }] }));

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await deleteItemAsync('frutear.token');
});
