import { DAY_MS } from '@frutear/core/time';
import {
  getButton,
  getCenter,
  getHeading,
  getImage,
  getText,
  offsetFromCenter,
  pressButton,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

const createTreeAt = (backend, author, speciesId, eastM, northM) =>
  backend.createTree(author, { speciesId, ...offsetFromCenter(eastM, northM) });

test('acceptance 6: in November the Season view shows the mango and not the jabuticaba', async ({
  backend,
  openApp,
}) => {
  backend.clock.set('2030-11-15T15:00:00Z');
  const user = await backend.createUser();
  await createTreeAt(backend, user, 'mango', 100, 100);
  await createTreeAt(backend, user, 'jabuticaba', -100, 100);
  const page = await openApp(user);
  await expect(getButton(page, 'Jabuticaba')).toBeVisible();
  await selectTab(page, 'Season');
  await expect(getButton(page, 'Jabuticaba')).toBeHidden();
  await expect(getButton(page, 'Mango')).toBeVisible();
});

test("acceptance 7: the Letter view shows each species' letter, with a legend", async ({
  backend,
  openApp,
  user,
}) => {
  await createTreeAt(backend, user, 'mango', 100, 100);
  await createTreeAt(backend, user, 'guava', -100, 100);
  const page = await openApp(user);
  await selectTab(page, 'Letter');
  await expect(getButton(page, 'Mango')).toHaveText('M');
  await expect(getButton(page, 'Guava')).toHaveText('G');
  await expect(page.getByRole('group', { name: 'Legend' })).toHaveText('G GuavaM Mango');
});

test('the Street view toggles street names', async ({ backend, openApp, user }) => {
  await backend.importStreets();
  const page = await openApp(user);
  await selectTab(page, 'Street');
  await expect(getImage(page, /^Rua /).first()).toBeVisible();
  await pressButton(page, 'Hide street names');
  await expect(getImage(page, /^Rua /)).toHaveCount(0);
});

test('the Street view loads its tiles from our server and credits OpenStreetMap', async ({
  backend,
  openApp,
  user,
}) => {
  const page = await openApp(user);
  await selectTab(page, 'Street');
  await expect(
    page.locator(`.leaflet-tile-loaded[src^="${backend.url}/tiles/street/"]`).first(),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
});

test('pressing a marker opens Tree detail', async ({ backend, openApp, user }) => {
  await createTreeAt(backend, user, 'mango', 100, 100);
  const page = await openApp(user);
  await pressButton(page, 'Mango');
  await expect(getHeading(page, 'Mango')).toBeVisible();
});

test('a tree unconfirmed for 365 days is faded', async ({ backend, openApp, user }) => {
  await createTreeAt(backend, user, 'mango', 100, 100);
  backend.clock.advance(366 * DAY_MS);
  const laterUser = await backend.createUser();
  await createTreeAt(backend, laterUser, 'guava', -100, 100);
  const page = await openApp(laterUser);
  await expect(getButton(page, 'Mango')).toHaveCSS('opacity', '0.5');
  await expect(getButton(page, 'Guava')).toHaveCSS('opacity', '1');
});

test('pressing a cluster zooms in to its trees', async ({ backend, openApp, user }) => {
  for (const eastM of [100, 103, 106]) await createTreeAt(backend, user, 'mango', eastM, 100);
  const page = await openApp(user);
  await pressButton(page, '3 trees');
  await expect(getButton(page, 'Mango')).toHaveCount(3);
});

test('the map reopens at its last camera position', async ({ openApp, user }) => {
  const page = await openApp(user);
  const walker = getImage(page, 'Your walker');
  const initialX = (await getCenter(walker)).x;
  await page.locator('.leaflet-container').press('ArrowLeft');
  await expect.poll(async () => (await getCenter(walker)).x).toBe(initialX + 80);
  await expect(page.locator('.leaflet-pan-anim')).toHaveCount(0);
  await page.reload();
  await expect
    .poll(async () => Math.abs((await getCenter(walker)).x - initialX - 80))
    .toBeLessThanOrEqual(1);
});

test('the walker count appears only after opting in', async ({ openApp, user }) => {
  const page = await openApp(user);
  await expect(getButton(page, 'Mark tree')).toBeVisible();
  await expect(getText(page, /walkers in the area/i)).toBeHidden();
  await selectTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Walker count' }).click();
  await pressButton(page, 'Back');
  await selectTab(page, 'Map');
  await expect(getText(page, 'fewer than 3')).toBeVisible();
});

test('the walker count shows a number from 3 up', async ({ backend, openApp }) => {
  for (const expectedText of ['fewer than 3', 'fewer than 3', '3 walkers in the area']) {
    const page = await openApp(await backend.createUser('Counted', { showInCount: true }));
    await expect(getText(page, expectedText)).toBeVisible();
  }
});
