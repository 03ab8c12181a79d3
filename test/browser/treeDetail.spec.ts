import { SAO_PAULO } from '@frutear/core/geo';
import {
  createGpsOptions,
  getButton,
  getText,
  moveGps,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

test('acceptance 4: 200 m away, Confirm is disabled with "Get within 50 m."', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser, offsetFromCenter(200, 0));
  const page = await openApp(user, `trees/${tree.id}`, createGpsOptions(SAO_PAULO));
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Get within 50 m.')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('acceptance 5: 20 m away, the count rises by 1 and a second confirmation is refused', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser, offsetFromCenter(20, 0));
  const page = await openApp(user, `trees/${tree.id}`, createGpsOptions(SAO_PAULO));
  await getButton(page, 'Confirm').dblclick();
  await expect(getText(page, '1 confirmation')).toBeVisible();
  await expect(getText(page, 'You confirmed this tree in the last 7 days.')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('after moving closer, checking the position again confirms the tree', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser, offsetFromCenter(200, 0));
  const page = await openApp(user, `trees/${tree.id}`, createGpsOptions(SAO_PAULO));
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Get within 50 m.')).toBeVisible();
  await moveGps(page, offsetFromCenter(190, 0));
  await pressButton(page, 'Check my position again');
  await expect(getText(page, '1 confirmation')).toBeVisible();
});

test('a fix less accurate than 30 m disables Confirm', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser, SAO_PAULO);
  const page = await openApp(user, `trees/${tree.id}`, createGpsOptions(SAO_PAULO, 80));
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'The GPS signal is too weak')).toBeVisible();
});

test('Confirm is disabled for the author', async ({ backend, openApp, user }) => {
  const tree = await backend.createTree(user);
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('a private tree shows the look-only warning instead of the picking guidance', async ({
  backend,
  openApp,
  user,
}) => {
  const tree = await backend.createTree(user, { setting: 'private' });
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getText(page, 'Private land is for looking only.')).toBeVisible();
  await expect(getText(page, 'Pick a little')).toBeHidden();
});

test("the species' caution is shown", async ({ backend, openApp, user }) => {
  const tree = await backend.createTree(user, { speciesId: 'avocado' });
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getText(page, 'Eat the flesh only.')).toBeVisible();
});

test('deleting an own tree removes its marker', async ({ backend, openApp, user }) => {
  await backend.createTree(user);
  const page = await openApp(user);
  await pressButton(page, 'Banana');
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(getButton(page, 'Mark tree')).toBeVisible();
  await expect(getButton(page, 'Banana')).toBeHidden();
});

test("another user's tree has Report and no Delete", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser);
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getButton(page, 'Report')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeHidden();
});
