import { distanceM, SAO_PAULO } from '@frutear/core/geo';
import sharp from 'sharp';
import { jpeg as createJpeg } from '../support/makers';
import {
  getAlert,
  getButton,
  getCenter,
  getHeading,
  getImage,
  getText,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

async function selectMango(page) {
  await pressButton(page, 'Choose the fruit');
  await page.getByLabel('Search by any name').fill('MANGA');
  await pressButton(page, /^Mango/);
}

async function attachFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (await fileChooser).setFiles({ name: 'tree.jpg', mimeType: 'image/jpeg', buffer });
}

async function attachPhoto(page, width = 640, height = 480) {
  await attachFile(page, await createJpeg(width, height));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
}

const expectUploadedPhoto = (page) =>
  expect(getImage(page, 'Photo of the tree')).toHaveAttribute('src', /\/photos\//);

test('acceptance 3: marking a mango with a photo shows its detail and its marker', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user);
  await pressButton(page, 'Mark tree');
  await selectMango(page);
  await page.getByRole('radio', { name: 'Sidewalk' }).click();
  await attachPhoto(page);
  await pressButton(page, 'Save tree');
  await expectUploadedPhoto(page);
  await expect(getText(page, '0 confirmations')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Mango')).toBeVisible();
});

test('a photo is resized to 1280 px and stripped of metadata on the device', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, 'mark');
  await attachPhoto(page, 2000, 4000);
  const dataUri = await getImage(page, 'Photo of the tree').getAttribute('src');
  const { width, height, exif } = await sharp(
    await (await fetch(dataUri)).arrayBuffer(),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 640, height: 1280, exif: undefined });
});

test('a photo can be taken with the camera', async ({ openApp, user }) => {
  const page = await openApp(user, 'mark', { permissions: ['camera'] });
  await selectMango(page);
  await pressButton(page, 'Camera');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Save tree');
  await expectUploadedPhoto(page);
});

test('a file that is not an image shows an error', async ({ openApp, user }) => {
  const page = await openApp(user, 'mark');
  await attachFile(page, Buffer.from('not an image'));
  await expect(getAlert(page, "That picture couldn't be read")).toBeVisible();
});

test('a failed upload saves the tree and offers a retry, also after a reload', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, 'mark');
  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  await selectMango(page);
  await attachPhoto(page);
  await pressButton(page, 'Save tree');
  await expect(getAlert(page, "The tree is saved, but its photo wasn't sent.")).toBeVisible();
  await page.reload();
  await pressButton(page, 'Send photo again');
  await expectUploadedPhoto(page);
});

test('dragging the pin changes the saved position', async ({ openApp, user }) => {
  const page = await openApp(user, 'mark');
  const { x, y } = await getCenter(getImage(page, "The tree's position"));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 5 });
  await page.mouse.up();
  await selectMango(page);
  await pressButton(page, 'Save tree');
  await expect(getText(page, '0 confirmations')).toBeVisible();
  const { trees } = await user.get('/me/trees');
  // 100 px at zoom 18 is 55 m.
  expect(distanceM(trees[0], offsetFromCenter(55, 0))).toBeLessThan(2);
});

test('saving without a species shows an error', async ({ openApp, user }) => {
  const page = await openApp(user, 'mark');
  await pressButton(page, 'Save tree');
  await expect(getAlert(page, 'Choose which fruit')).toBeVisible();
});

test('a mark within 5 m of the same species offers the existing tree', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const existingTree = await backend.createTree(otherUser, {
    speciesId: 'mango',
    ...offsetFromCenter(3, 0),
  });
  const page = await openApp(user, 'mark');
  await selectMango(page);
  await pressButton(page, 'Save tree');
  await expect(getHeading(page, 'Confirm existing instead?')).toBeVisible();
  await pressDialogButton(page, 'Open the existing tree');
  await expect(page).toHaveURL(new RegExp(existingTree.id));
});

test('a duplicate can be saved as a different tree', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await backend.createTree(otherUser, { speciesId: 'mango', ...SAO_PAULO });
  const page = await openApp(user, 'mark');
  await selectMango(page);
  await pressButton(page, 'Save tree');
  await pressDialogButton(page, "It's a different tree");
  await expect(getButton(page, 'Delete')).toBeVisible();
});
