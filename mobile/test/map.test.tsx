import { offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { launchSignedIn, layOutMap, mockGpsPosition, pressButton, selectTab } from './support/app';

const { mapCommands } = jest.requireMock('react-native-maps');
const DESTINATION = offsetPoint(SAO_PAULO, 0, 200);
const DESTINATION_COORDINATE = { latitude: DESTINATION.lat, longitude: DESTINATION.lng };

const getTileProps = () => screen.UNSAFE_getByType('UrlTile').props;
const getWalkerCoordinate = () => screen.getByLabelText('Your walker').props.coordinate;
const pressMap = (nativeEvent) =>
  fireEvent(screen.getByTestId('native-map'), 'press', { nativeEvent });

beforeEach(async () => {
  await launchSignedIn('map');
  await layOutMap();
});

test('the map opens on São Paulo', () => {
  expect(screen.getByTestId('native-map').props.initialRegion).toMatchObject({
    latitude: SAO_PAULO.lat,
    longitude: SAO_PAULO.lng,
  });
});

test("our tiles replace the platform's base map", () => {
  expect(getTileProps()).toMatchObject({
    urlTemplate: `${process.env.EXPO_PUBLIC_API_URL}/tiles/pixel/{z}/{x}/{y}.png`,
    shouldReplaceMapContent: true,
  });
  expect(screen.getByTestId('native-map').props.mapType).toBe(
    Platform.select({ android: 'none', ios: 'standard' }),
  );
});

test('each tile style has its own cache directory', async () => {
  expect(getTileProps().tileCachePath).toContain('tiles/pixel');
  await selectTab('Street');
  expect(getTileProps().tileCachePath).toContain('tiles/street');
});

test('pressing the map animates the avatar towards that point', async () => {
  pressMap({ coordinate: DESTINATION_COORDINATE });
  await waitFor(() => expect(getWalkerCoordinate().latitude).toBeGreaterThan(SAO_PAULO.lat));
  expect(getWalkerCoordinate().latitude).toBeLessThan(DESTINATION.lat);
});

test('a marker press is not handled as a map press', () => {
  // A map press this far away would open the jump dialog synchronously.
  pressMap({ coordinate: { latitude: 0, longitude: 0 }, action: 'marker-press' });
  expect(screen.queryByText('Jump there')).toBeNull();
});

test('location permission is not requested at launch', () => {
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('GPS moves the avatar and the camera', async () => {
  mockGpsPosition(DESTINATION);
  await pressButton('GPS');
  await waitFor(() =>
    expect(mapCommands.animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining(DESTINATION_COORDINATE),
    ),
  );
  expect(getWalkerCoordinate()).toEqual(DESTINATION_COORDINATE);
});
