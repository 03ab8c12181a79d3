import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@frutear/core/time';
import {
  getButton,
  getHeading,
  getText,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

test('a card shows the local time, distance and seats left', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await backend.createWalk(otherUser, {
    startsAt: '2099-03-07T12:00:00Z',
    endsAt: '2099-03-07T14:00:00Z',
    meet: offsetFromCenter(350, 0),
  });
  const page = await openApp(user, 'walks');
  await expect(getButton(page, /Banana walk/)).toHaveText(
    /Sat 7 Mar 2099 · 09:00–11:00.*Meets 350 m away · 1 stop.*11 seats left/,
  );
});

test("joining adds the user to the organiser's open roster", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser);
  const organiserPage = await openApp(otherUser, `walks/${walk.id}`);
  await expect(getText(organiserPage, '11 seats left')).toBeVisible();
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'Join this walk');
  await expect(getButton(organiserPage, user.nickname)).toBeVisible();
});

test('leaving removes the walk from Going', async ({ backend, openApp, user, otherUser }) => {
  await backend.createWalk(otherUser, { guests: [user] });
  const page = await openApp(user, 'walks');
  await selectTab(page, 'Going');
  await pressButton(page, /Banana walk/);
  await pressButton(page, 'Leave walk');
  await pressDialogButton(page, 'Leave walk');
  await expect(getButton(page, 'Join this walk')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getHeading(page, "You haven't joined a walk")).toBeVisible();
});

test("a non-attendee's open screen shows when the last seat is taken", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser, { capacity: 2 });
  const page = await openApp(user, `walks/${walk.id}`);
  await expect(getText(page, '1 seat left')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const thirdUser = await backend.createUser();
  await thirdUser.put(`/walks/${walk.id}/attendance`);
  await expect(getButton(page, 'This walk is full')).toBeDisabled();
});

test('joining an overlapping walk warns first', async ({ backend, openApp, user, otherUser }) => {
  await backend.createWalk(user, { title: 'Already planned' });
  const walk = await backend.createWalk(otherUser, { startsInMs: 2 * HOUR_MS });
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'Join this walk');
  await expect(page.getByRole('dialog')).toContainText('Already planned');
  await pressDialogButton(page, 'Join anyway');
  await expect(getButton(page, 'Leave walk')).toBeVisible();
});

test('a removed attendee is told and cannot rejoin', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(user, { guests: [otherUser] });
  const attendeePage = await openApp(otherUser, `walks/${walk.id}`);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, otherUser.nickname);
  await pressDialogButton(page, 'Remove from walk');
  await expect(getHeading(page, `Remove ${otherUser.nickname}?`)).toBeVisible();
  await pressDialogButton(page, 'Remove from walk');
  await expect(getText(attendeePage, 'The organiser removed you')).toBeVisible();
  await expect(getButton(attendeePage, 'Join this walk')).toBeHidden();
});

test("cancelling makes an attendee's open thread read-only", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(user, { guests: [otherUser] });
  const attendeePage = await openApp(otherUser, `walks/${walk.id}?tab=messages`);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'More options');
  await pressDialogButton(page, 'Cancel walk');
  await expect(getHeading(page, 'Cancel this walk?')).toBeVisible();
  await pressDialogButton(page, 'Cancel walk');
  await expect(getText(attendeePage, 'This walk was cancelled.')).toBeVisible();
  await expect(getText(attendeePage, 'read-only')).toBeVisible();
});

test('the organiser can end a live walk early', async ({ backend, openApp, user }) => {
  const walk = await backend.createLiveWalk(user);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'End walk');
  await pressDialogButton(page, 'End walk');
  await expect(getButton(page, 'Plan again')).toBeVisible();
});

test('an open screen turns live at the start time without the server', async ({
  backend,
  openApp,
  user,
}) => {
  const walk = await backend.createWalk(user, { startsInMs: 10 * MINUTE_MS });
  const page = await openApp(user, `walks/${walk.id}`);
  await expect(getButton(page, 'Edit walk')).toBeVisible();
  await backend.stopServer();
  await page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS);
  await expect(getText(page, 'Live now')).toBeVisible();
});

test("Add to calendar downloads the walk's .ics file", async ({ backend, openApp, user }) => {
  const walk = await backend.createWalk(user);
  const page = await openApp(user, `walks/${walk.id}`);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    new RegExp(`UID:${walk.id}.*BEGIN:VALARM`, 's'),
  );
});

test("Share copies the walk's link", async ({ backend, openApp, user }) => {
  const walk = await backend.createWalk(user);
  const page = await openApp(user, `walks/${walk.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await pressButton(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${backend.url}/app/walks/${walk.id}`);
});

test('a long title without spaces does not cover the menu', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser, { title: 'W'.repeat(60) });
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'More options');
  await expect(getButton(page, 'Report')).toBeVisible();
});
