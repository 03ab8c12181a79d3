import { SAO_PAULO } from '@frutear/core/geo';
import { HOUR_MS } from '@frutear/core/time';
import {
  createGpsOptions,
  getAlert,
  getCenter,
  getImage,
  getText,
  moveGps,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

const getSharingSwitch = (page) => page.getByRole('switch', { name: 'Walk together' });

async function startSharing(openApp, user, walk, point = SAO_PAULO) {
  const page = await openApp(user, `walks/${walk.id}?tab=together`, createGpsOptions(point));
  await getSharingSwitch(page).click();
  await pressDialogButton(page, 'Share my position');
  await expect(getImage(page, 'You')).toBeVisible();
  return page;
}

test.describe('with two attendees sharing', () => {
  let page;
  let otherPage;

  test.beforeEach(async ({ backend, openApp, user, otherUser }) => {
    const walk = await backend.createLiveWalk(otherUser, { guests: [user] });
    page = await startSharing(openApp, user, walk);
    otherPage = await startSharing(openApp, otherUser, walk, offsetFromCenter(60, 40));
    await expect(getImage(page, otherUser.nickname)).toBeVisible();
  });

  test('acceptance 9: each sees the other, and neither after the end', async ({
    backend,
    user,
    otherUser,
  }) => {
    await expect(getImage(otherPage, user.nickname)).toBeVisible();
    backend.clock.advance(4 * HOUR_MS);
    await expect(getImage(page, otherUser.nickname)).toBeHidden();
    await expect(getImage(otherPage, user.nickname)).toBeHidden();
  });

  test("a companion's marker follows their GPS", async ({ otherUser }) => {
    const companion = getImage(page, otherUser.nickname);
    const initialX = (await getCenter(companion)).x;
    await moveGps(otherPage, offsetFromCenter(140, 40));
    await expect
      .poll(async () => (await getCenter(companion)).x, { timeout: 40_000 })
      .toBeGreaterThan(initialX + 50);
  });

  test('Stop in the banner ends sharing from another screen', async ({ otherUser }) => {
    await pressButton(otherPage, 'Back');
    await pressButton(otherPage, 'Stop');
    await expect(getImage(page, otherUser.nickname)).toBeHidden();
  });

  test('sharing is off after a reload', async ({ otherUser }) => {
    await otherPage.reload();
    await expect(getSharingSwitch(otherPage)).not.toBeChecked();
    await expect(getImage(page, otherUser.nickname)).toBeHidden();
  });

  test('a silent companion fades after 30 s and disappears after 2 minutes', async ({
    backend,
    otherUser,
  }) => {
    await otherPage.close();
    backend.clock.advance(35_000);
    await page.clock.setSystemTime(backend.clock.now());
    await expect(getImage(page, otherUser.nickname)).toHaveCSS('opacity', '0.45');
    backend.clock.advance(90_000);
    await expect(getImage(page, otherUser.nickname)).toBeHidden();
  });
});

test('a stationary device keeps publishing its position', async ({ backend, openApp, user }) => {
  const walk = await backend.createLiveWalk(user);
  const positions = [];
  backend.getModules().context.events.on('position', (position) => positions.push(position));
  await startSharing(openApp, user, walk);
  await expect.poll(() => positions.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(3);
});

test('before the start the switch is disabled and says when it opens', async ({
  backend,
  openApp,
  user,
}) => {
  const walk = await backend.createWalk(user, {
    startsAt: '2099-03-07T12:00:00Z',
    endsAt: '2099-03-07T14:00:00Z',
  });
  const page = await openApp(user, `walks/${walk.id}?tab=together`);
  await expect(getSharingSwitch(page)).toBeDisabled();
  await expect(getText(page, 'Opens when the walk starts: Sat 7 Mar 2099 · 09:00.')).toBeVisible();
});

test('a denied permission leaves sharing off, with a message', async ({
  backend,
  openApp,
  user,
}) => {
  const walk = await backend.createLiveWalk(user);
  const page = await openApp(user, `walks/${walk.id}?tab=together`, { permissions: [] });
  await getSharingSwitch(page).click();
  await pressDialogButton(page, 'Share my position');
  await expect(getAlert(page, 'Location permission was denied')).toBeVisible();
  await expect(getSharingSwitch(page)).not.toBeChecked();
});

test('removal from the walk stops sharing on the device', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createLiveWalk(otherUser, { guests: [user] });
  const page = await startSharing(openApp, user, walk);
  await otherUser.delete(`/walks/${walk.id}/attendees/${user.id}`);
  await expect(getAlert(page, 'Your position is no longer shared.')).toBeVisible();
  await expect(getText(page, 'Sharing your position')).toBeHidden();
});

test('the next stop can be confirmed on arrival', async ({ backend, openApp, user, otherUser }) => {
  const walk = await backend.createLiveWalk(otherUser, { guests: [user] });
  const page = await startSharing(openApp, user, walk);
  await expect(getText(page, 'Stop 1 of 1 · 180 m')).toBeVisible();
  await expect(getText(page, 'Get within 50 m.')).toBeVisible();
  await moveGps(page, offsetFromCenter(145, 100));
  await pressButton(page, 'Confirm');
  await expect(getAlert(page, 'You confirmed')).toBeVisible();
});
