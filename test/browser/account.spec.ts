import {
  expectThread,
  getButton,
  getHeading,
  getMessageInput,
  getText,
  pressButton,
  pressDialogButton,
  readLocalStorage,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';
import { getEmailInput, signIn } from './signInActions';

test('editing the avatar saves the nickname and parts', async ({ openApp, user }) => {
  const page = await openApp(user, 'profile');
  await pressButton(page, /Edit avatar/);
  await page.getByLabel('Nickname').fill('  Caju   7 ');
  await page.getByRole('radio', { name: 'Hat 6' }).click();
  await page.getByRole('radio', { name: 'Purple' }).click();
  await pressButton(page, 'Save');
  await expect(getButton(page, /Caju 7/)).toBeVisible();
  expect(await user.get('/me')).toMatchObject({
    nickname: 'Caju 7',
    avatar: { hat: 5, color: '#8A55C4' },
  });
});

test('a nickname with a link is refused beside the field', async ({ openApp, user }) => {
  const page = await openApp(user, 'avatar');
  await page.getByLabel('Nickname').fill('example.com');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText("can't include phones, addresses or links");
});

test("the profile lists the user's own trees", async ({ backend, openApp, user, otherUser }) => {
  await backend.createTree(user, { speciesId: 'fig' });
  await backend.createTree(otherUser, { speciesId: 'mango' });
  const page = await openApp(user, 'profile');
  await expect(getButton(page, /confirmations/)).toHaveText([/Fig/]);
});

test("the profile lists the user's own walks", async ({ backend, openApp, user }) => {
  await backend.createWalk(user, { title: 'My own walk' });
  const page = await openApp(user, 'profile');
  await selectTab(page, 'My walks');
  await expect(getButton(page, /My own walk/)).toBeVisible();
});

test('the language setting persists and reaches the server', async ({ openApp, user }) => {
  const page = await openApp(user, 'settings');
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect.poll(() => user.get('/me')).toMatchObject({ locale: 'pt-BR' });
  await page.reload();
  await expect(getHeading(page, 'Ajustes')).toBeVisible();
});

test('walk e-mails can be turned off', async ({ openApp, user }) => {
  const page = await openApp(user, 'settings');
  await page.getByRole('switch', { name: 'Walk e-mails' }).click();
  await expect.poll(() => user.get('/me')).toMatchObject({ walkEmails: false });
});

test("signing out erases the account's token, cache and drafts", async ({
  backend,
  openApp,
  user,
}) => {
  const walk = await backend.createWalk(user, { title: 'Cached walk' });
  const page = await openApp(user, `walks/${walk.id}?tab=messages`);
  await getMessageInput(page).fill('Unsent draft');
  await expect.poll(() => readLocalStorage(page)).toContain('Cached walk');
  await page.goto(`${backend.url}/app/settings`);
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(getEmailInput(page)).toBeVisible();
  const userDataPattern = new RegExp(
    [user.id, user.email, user.token, 'Cached walk', 'Unsent draft'].join('|'),
  );
  await expect.poll(() => readLocalStorage(page)).not.toMatch(userDataPattern);
  await expect(getText(page, 'your session ended')).toBeHidden();
});

test('signing out everywhere returns another device to sign-in with an explanation', async ({
  backend,
  openApp,
  user,
}) => {
  const otherDevice = await openApp(null);
  await signIn(otherDevice, backend, user.email);
  await expect(getButton(otherDevice, 'Mark tree')).toBeVisible();
  const page = await openApp(user, 'settings');
  await pressButton(page, 'Sign out everywhere');
  await pressDialogButton(page, 'Sign out everywhere');
  await expect(getText(otherDevice, 'your session ended')).toBeVisible();
});

test('account deletion is disabled until DELETE is typed', async ({ openApp, user }) => {
  const page = await openApp(user, 'settings/delete');
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
});

test('acceptance 12: deletion empties the profile, removes messages and keeps trees', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(user, { speciesId: 'fig' });
  const walk = await backend.createWalk(otherUser, { guests: [user] });
  await user.post(`/walks/${walk.id}/messages`, { text: 'Soon deleted' });
  const organiserPage = await openApp(otherUser, `walks/${walk.id}?tab=messages`);
  await expectThread(organiserPage, ['Soon deleted']);

  const page = await openApp(user, 'settings');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await expect(getText(page, 'Your account was deleted.')).toBeVisible();
  await signIn(page, backend, user.email);
  await pressButton(page, 'Start walking');
  await selectTab(page, 'Profile');

  await expect(getHeading(page, 'No trees marked yet')).toBeVisible();
  await expect(getHeading(organiserPage, 'No messages yet')).toBeVisible();
  expect(
    await backend.database.sql('select status, author_id from trees where id = $1', [tree.id]),
  ).toEqual([{ status: 'visible', author_id: null }]);
});
