import {
  createGpsOptions,
  getAlert,
  getButton,
  getHeading,
  getImage,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

const METRES_PER_PIXEL = 1.095;

/** The screen position of the avatar's feet. */
async function getWalkerPixel(page) {
  const { x, y, width, height } = await getImage(page, 'Your walker').boundingBox();
  return { x: x + width / 2, y: y + height };
}

async function getPixelDistance(page, target) {
  const { x, y } = await getWalkerPixel(page);
  return Math.hypot(x - target.x, y - target.y);
}

async function pressMapAtOffset(page, offsetX, offsetY) {
  const { x, y } = await getWalkerPixel(page);
  const target = { x: x + offsetX, y: y + offsetY };
  await page.mouse.click(target.x, target.y);
  return target;
}

async function isWalkerOnPath(page) {
  const pixel = await getWalkerPixel(page);
  return page.locator('.leaflet-overlay-pane path').evaluate((path, { x, y }) => {
    for (let length = 0; length <= path.getTotalLength(); length++) {
      const point = path.getPointAtLength(length).matrixTransform(path.getScreenCTM());
      if (Math.hypot(point.x - x, point.y - y) < 3) return true;
    }
    return false;
  }, pixel);
}

async function openWithFakeClock(openApp, user) {
  const page = await openApp(user, '', { beforeLoad: (blankPage) => blankPage.clock.install() });
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  return page;
}

async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.clock.runFor(200);
}

async function advanceAnimation(page, durationMs) {
  await page.clock.fastForward(durationMs - 200);
  await page.clock.runFor(200);
}

test('acceptance 2: the avatar follows the street path and ends at the pressed point', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.importStreets();
  const page = await openWithFakeClock(openApp, user);
  const routeResponse = page.waitForResponse('**/route');
  const target = await pressMapAtOffset(page, 130, -150);
  expect((await (await routeResponse).json()).length).toBeGreaterThan(3);
  await expect(getButton(page, 'Skip')).toBeVisible();
  await pauseClock(page);

  for (let sampleIndex = 0; sampleIndex < 5; sampleIndex++) {
    const previousPixel = await getWalkerPixel(page);
    await advanceAnimation(page, 20_000);
    await expect.poll(() => getPixelDistance(page, previousPixel)).toBeGreaterThan(5);
    expect(await isWalkerOnPath(page)).toBe(true);
  }
  await advanceAnimation(page, 600_000);
  await expect(getButton(page, 'Skip')).toBeHidden();
  expect(await getPixelDistance(page, target)).toBeLessThan(2);
});

test('the avatar moves at about 1.4 m/s', async ({ openApp, user }) => {
  const page = await openWithFakeClock(openApp, user);
  await pressMapAtOffset(page, 0, -250);
  await expect(getButton(page, 'Skip')).toBeVisible();
  await pauseClock(page);
  const start = await getWalkerPixel(page);
  await advanceAnimation(page, 100_000);
  await expect
    .poll(async () => ((await getPixelDistance(page, start)) * METRES_PER_PIXEL) / 100)
    .toBeCloseTo(1.4, 1);
});

test('a second press redirects the avatar, and Skip arrives at once', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.importStreets();
  const page = await openApp(user);
  const path = page.locator('.leaflet-overlay-pane path');
  await pressMapAtOffset(page, 130, -150);
  const firstPathData = await path.getAttribute('d');
  const target = await pressMapAtOffset(page, -120, 100);
  await expect(path).not.toHaveAttribute('d', firstPathData);
  await pressButton(page, 'Skip');
  await expect.poll(() => getPixelDistance(page, target)).toBeLessThan(2);
});

test('when routing fails the avatar walks straight and a toast says so', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user);
  await pressMapAtOffset(page, 100, 100);
  await expect(getAlert(page, 'straight line')).toBeVisible();
  await expect(page.locator('.leaflet-overlay-pane path')).toHaveAttribute('d', /^M[\d ]+L[\d ]+$/);
});

test('a press over 3 km away offers a jump', async ({ openApp, user }) => {
  const page = await openApp(user);
  await page.locator('.leaflet-container').press('Shift+Minus');
  await expect(page.locator('.leaflet-tile-loaded[src*="/pixel/14/"]').first()).toBeVisible();
  await expect(page.locator('.leaflet-zoom-anim')).toHaveCount(0);
  const target = await pressMapAtOffset(page, 185, -300);
  await expect(getHeading(page, "That's a long walk")).toBeVisible();
  await pressDialogButton(page, 'Jump there');
  await expect.poll(() => getPixelDistance(page, target)).toBeLessThan(2);
});

test('GPS moves the avatar and the camera to the real position', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user, offsetFromCenter(5080, 0));
  const page = await openApp(user, '', createGpsOptions(offsetFromCenter(5000, 0)));
  await pressButton(page, 'GPS');
  await expect(getButton(page, 'Banana')).toBeInViewport();
  await expect(getImage(page, 'Your walker')).toBeInViewport();
});

test('a denied location permission shows a toast and the map keeps working', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, '', { permissions: [] });
  await pressButton(page, 'GPS');
  await expect(getAlert(page, 'Location permission was denied')).toBeVisible();
  await pressMapAtOffset(page, 100, 100);
  await expect(getButton(page, 'Skip')).toBeVisible();
});

test('Find my walker returns the camera to an off-screen avatar', async ({ openApp, user }) => {
  const page = await openApp(user);
  await page.locator('.leaflet-container').press('Shift+ArrowLeft');
  await pressButton(page, 'Find my walker');
  await expect(getImage(page, 'Your walker')).toBeInViewport({ ratio: 1 });
});
