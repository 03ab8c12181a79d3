import { screen } from '@testing-library/react-native';
import { backendControl, launchSignedIn, layOutMap, pressButton } from './support/app';

test.each([
  ['season', /Fruiting in/],
  ['profile', 'No trees marked yet'],
  ['mark', 'Save tree'],
  ['species', 'Avocado'],
  ['species/avocado', 'Harvest calendar'],
  ['avatar', 'Nickname'],
  ['settings', 'Sign out everywhere'],
  ['settings/blocked', "You haven't blocked anyone"],
  ['settings/delete', 'Type DELETE to confirm'],
  ['guidance', 'Wash fruit before eating'],
])('the link frutear://app/%s opens its screen', async (path, expectedText) => {
  await launchSignedIn(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the planner publishes a walk with its defaults and a suggested route', async () => {
  // Also creates a tree that can be a stop.
  await backendControl.post('/live-walks');
  await launchSignedIn('walks');
  await pressButton('Create');
  await pressButton('Choose meeting point');
  await layOutMap();
  await pressButton('Choose trees');
  await layOutMap();
  await pressButton('Suggest a route');
  await pressButton('Review walk');
  await pressButton('Publish walk');
  expect(await screen.findByRole('button', { name: 'Edit walk' })).toBeOnTheScreen();
});
