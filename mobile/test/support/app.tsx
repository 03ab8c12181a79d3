import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'axios';
import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { AppState, Linking } from 'react-native';
import { App } from '../../src/App';
import { deviceLocation } from '../../src/lib/location/deviceLocation';
// Imported eagerly, so that transforming the lazy chunk does not count against a query's timeout.
import '../../src/navigation/SignedInApp';
import { endSession, startSession } from '../../src/stores/session';

import { clearChallenge } from '../../src/stores/signIn';

export const backendControl = create({ baseURL: process.env.TEST_CONTROL_URL });

// Responses of the real server update state at arbitrary times, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
});

afterEach(async () => {
  cleanup();
  clearChallenge();
  await endSession('signedOut');
});

export function launchApp(path = '') {
  Linking.getInitialURL.mockResolvedValue(`frutear://app/${path}`);
  render(<App services={{ location: deviceLocation }} />);
}

export async function launchSignedIn(path = '') {
  const { data: credentials } = await backendControl.post('/users');
  await startSession(credentials);
  launchApp(path);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Fires the layout and ready events that a native map fires. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
}

/** Returns the subscription that `watchPositionAsync` resolves to. */
export function mockGpsPosition({ lat, lng }) {
  const subscription = { remove: jest.fn() };
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getCurrentPositionAsync.mockImplementation(async () => ({
    coords: { latitude: lat, longitude: lng, accuracy: 5 },
    timestamp: Date.now(),
  }));
  watchPositionAsync.mockResolvedValue(subscription);
  return subscription;
}

export function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}
