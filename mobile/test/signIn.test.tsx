import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { backendControl, launchApp, pressButton } from './support/app';

async function requestCode() {
  const email = `${randomUUID()}@frutear.test`;
  launchApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send me a code');
  const codeInput = await screen.findByLabelText('6-digit code');
  return { codeInput, code: (await backendControl.get(`/codes/${email}`)).data };
}

async function signIn() {
  const { codeInput, code } = await requestCode();
  fireEvent.changeText(codeInput, code);
  await screen.findByText('Make your walker');
}

test('a new user signs in, sets up an avatar and reaches the map', async () => {
  await signIn();
  await pressButton('Start walking');
  expect(await screen.findByRole('button', { name: 'Mark tree' })).toBeOnTheScreen();
});

test('the code input requests the number pad and one-time-code autofill', async () => {
  const { codeInput } = await requestCode();
  expect(codeInput.props).toMatchObject({ inputMode: 'numeric', autoComplete: 'one-time-code' });
});

test('the token is stored in the keychain and not in AsyncStorage', async () => {
  await signIn();
  const token = await getItemAsync('frutear.token');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(token).toHaveLength(43);
  expect(JSON.stringify(storedEntries)).not.toContain(token);
});

test('a keychain token left by an earlier install is deleted', async () => {
  await setItemAsync('frutear.token', 'token-of-an-earlier-install');
  launchApp();
  await screen.findByLabelText('E-mail');
  expect(await getItemAsync('frutear.token')).toBeNull();
});
