import {
  getAlert,
  getButton,
  getHeading,
  getImage,
  getText,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

async function createFruitingTrees(backend, author) {
  // Banana and papaya are in season in every month.
  await backend.createTree(author, { speciesId: 'banana', ...offsetFromCenter(900, 0) });
  await backend.createTree(author, { speciesId: 'banana', ...offsetFromCenter(-1900, 0) });
  await backend.createTree(author, { speciesId: 'papaya', ...offsetFromCenter(0, 100) });
}

test('the Season tab lists counts, nearest species first', async ({ backend, openApp, user }) => {
  await createFruitingTrees(backend, user);
  const page = await openApp(user, 'season');
  await expect(getButton(page, /nearest/)).toHaveText([
    /Papaya1 tree · nearest 100 m/,
    /Banana2 trees · nearest 900 m/,
  ]);
});

test('pressing a species shows only that species on the map', async ({
  backend,
  openApp,
  user,
}) => {
  await createFruitingTrees(backend, user);
  const page = await openApp(user, 'season');
  await pressButton(page, /^Banana/);
  await expect(getButton(page, 'Only Banana')).toBeVisible();
  await expect(getButton(page, 'Banana').first()).toBeVisible();
  await expect(getButton(page, 'Papaya')).toBeHidden();
});

test('the Season tab has an empty state', async ({ openApp, user }) => {
  const page = await openApp(user, 'season');
  await expect(getHeading(page, 'Nothing fruiting nearby this month.')).toBeVisible();
});

test('the catalogue lists 26 species from A to Z', async ({ openApp, user }) => {
  const { species } = await user.get('/species');
  const expectedNames = species
    .map(({ commonName }) => commonName)
    .sort((a, b) => a.localeCompare(b));
  expect(expectedNames).toHaveLength(26);
  const page = await openApp(user, 'species');
  await expect(page.getByRole('button').filter({ hasText: /\w/ })).toContainText(expectedNames);
});

test('species detail shows its names and an approximate 12-month calendar', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, 'species/avocado');
  await expect(getText(page, 'Persea americana')).toBeVisible();
  await expect(getText(page, 'palta')).toBeVisible();
  await expect(getImage(page, /: In season/)).toHaveCount(7);
  await expect(getImage(page, /: Out of season/)).toHaveCount(5);
  await expect(getText(page, 'approximate')).toBeVisible();
});

test('a suggested name appears on the open screen once a moderator accepts it', async ({
  backend,
  openApp,
  user,
}) => {
  const page = await openApp(user, 'species/mango');
  await page.getByLabel('Name', { exact: true }).fill('manguita');
  await page.getByLabel('Region', { exact: true }).fill('Bahia');
  await pressButton(page, 'Send suggestion');
  await expect(getAlert(page, 'A moderator will review the name')).toBeVisible();
  const [suggestion] = await backend.database.sql('select id from name_suggestions');
  await backend.runConsole('accept', suggestion.id);
  await expect(getText(page, 'manguita')).toBeVisible();
});

test('leaving an unsent suggestion asks first', async ({ openApp, user }) => {
  const page = await openApp(user, 'species/mango');
  await page.getByLabel('Name', { exact: true }).fill('manguita');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep editing');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('manguita');
});
