import { SAO_PAULO } from '@frutear/core/geo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { io } from 'socket.io-client';
import { API_URL } from '../src/lib/config';
import {
  backendControl,
  launchSignedIn,
  layOutMap,
  mockGpsPosition,
  pressButton,
  selectTab,
  setAppState,
} from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let walk;
let organiserToken;
let organiserSocket;

async function switchSharingOn() {
  await selectTab('Together');
  await layOutMap();
  fireEvent(screen.getByLabelText('Walk together'), 'valueChange', true);
  await pressButton('Share my position');
}

async function shareAsOrganiser() {
  await axios.put(
    `${API_URL}/walks/${walk.id}/sharing`,
    { sharing: true },
    { headers: { Authorization: `Bearer ${organiserToken}` } },
  );
  organiserSocket = io(API_URL, {
    transports: ['websocket'],
    auth: { token: organiserToken },
    forceNew: true,
  });
  organiserSocket.emit('presence', { walkId: walk.id, ...SAO_PAULO });
}

beforeEach(async () => {
  ({ walk, organiserToken } = (await backendControl.post('/live-walks')).data);
  await launchSignedIn(`walks/${walk.id}`);
  await pressButton('Join this walk');
  await screen.findByText('Leave walk');
});

afterEach(() => {
  organiserSocket?.disconnect();
});

test('a text message is shown as sending, then as sent', async () => {
  await selectTab('Messages');
  fireEvent.changeText(screen.getByLabelText('Message the group'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('a wave gives haptic feedback', async () => {
  await selectTab('Messages');
  await pressButton('Here!');
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('confirming a stop gives haptic feedback', async () => {
  mockGpsPosition(walk.stops[0]);
  await pressButton(/Banana/);
  await pressButton('Confirm');
  await screen.findByText('1 confirmation');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test("a sharing companion's marker appears on the map", async () => {
  mockGpsPosition(SAO_PAULO);
  await shareAsOrganiser();
  await switchSharingOn();
  const marker = await screen.findByLabelText(walk.attendees[0].nickname);
  expect(marker.props.coordinate).toEqual({ latitude: SAO_PAULO.lat, longitude: SAO_PAULO.lng });
});

test('the live map keeps the screen awake while sharing', async () => {
  mockGpsPosition(SAO_PAULO);
  expect(useKeepAwake).not.toHaveBeenCalled();
  await switchSharingOn();
  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

test('the GPS watch stops in the background', async () => {
  const subscription = mockGpsPosition(SAO_PAULO);
  await switchSharingOn();
  await screen.findByLabelText('You');
  setAppState('background');
  await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1));
});

test('approximate location permission leaves sharing off, with its own message', async () => {
  const details = Platform.select({
    ios: { ios: { accuracy: 'reduced' } },
    android: { android: { accuracy: 'coarse' } },
  });
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  await switchSharingOn();
  expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
  expect(screen.queryByText('Sharing your position')).toBeNull();
});

test("Share opens the system share sheet with the walk's link", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressButton('Share');
  await waitFor(() => expect(shareSpy).toHaveBeenCalledWith({ message: walk.url }));
});

test('Add to calendar shares an .ics file', async () => {
  await pressButton('Add to calendar');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [fileUri] = shareAsync.mock.calls[0];
  expect(await new File(fileUri).text()).toContain(`UID:${walk.id}`);
});
