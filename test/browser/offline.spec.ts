import {
  getButton,
  getHeading,
  pressButton,
  readLocalStorage,
  selectBottomTab,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

const getOfflineBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });
const isApiUrl = (url) => !url.pathname.startsWith('/app');

test('offline, the map keeps its tiles and trees and disables marking', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user);
  const page = await openApp(user);
  await expect(getButton(page, 'Banana')).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(page, 'Banana')).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(getButton(page, 'Mark tree')).toBeDisabled();
});

test('offline, Confirm is disabled', async ({ backend, openApp, user, otherUser }) => {
  const tree = await backend.createTree(otherUser);
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('the app recovers without user action when the server returns', async ({
  backend,
  openApp,
  user,
}) => {
  const page = await openApp(user);
  await expect(getButton(page, 'Mark tree')).toBeEnabled();
  await backend.stopServer();
  await expect(getOfflineBanner(page)).toBeVisible();
  await backend.startServer();
  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(getButton(page, 'Mark tree')).toBeEnabled();
});

test.describe('after a restart with an unresponsive API', () => {
  let page;

  test.beforeEach(async ({ backend, openApp, user, otherUser }) => {
    await backend.createWalk(otherUser, { guests: [user] });
    page = await openApp(user);
    await expect(getButton(page, 'Banana')).toBeVisible();
    await expect.poll(() => readLocalStorage(page)).toContain('followsStreets');
    await expect.poll(() => readLocalStorage(page)).toContain('Persea americana');
    await page.route(isApiUrl, () => {});
    await page.reload();
    await expect(getOfflineBanner(page)).toBeVisible();
  });

  test('the last trees are shown', async () => {
    await expect(getButton(page, 'Banana')).toBeVisible();
  });

  test('the catalogue is shown', async () => {
    await selectBottomTab(page, 'Season');
    await pressButton(page, 'All fruits');
    await expect(getButton(page, /Avocado/)).toBeVisible();
  });

  test('a joined walk opens', async () => {
    await selectBottomTab(page, 'Walks');
    await selectTab(page, 'Going');
    await pressButton(page, /Banana walk/);
    await expect(getHeading(page, "Who's going")).toBeVisible();
  });

  test('an uncached list shows the offline state', async () => {
    await selectBottomTab(page, 'Walks');
    await expect(getHeading(page, 'No connection')).toBeVisible();
  });
});
