import {
  expectThread,
  getButton,
  getHeading,
  getImage,
  getText,
  offsetFromCenter,
  pressButton,
  pressDialogButton,
} from './actions';
import { expect, test } from './fixtures';

const createUsers = (backend, count) =>
  Promise.all(Array.from({ length: count }, () => backend.createUser()));

test('acceptance 10: a tree reported by 3 users disappears from an open map', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser);
  const page = await openApp(user);
  for (const reporter of await createUsers(backend, 3)) {
    await expect(getButton(page, 'Banana')).toBeVisible();
    const reporterPage = await openApp(reporter, `trees/${tree.id}`);
    await pressButton(reporterPage, 'Report');
    await pressDialogButton(reporterPage, 'Wrong information');
    await expect(getButton(reporterPage, 'Mark tree')).toBeVisible();
  }
  await expect(getButton(page, 'Banana')).toBeHidden();
});

test("acceptance 11: blocking hides the blocked user's messages", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const organiser = await backend.createUser();
  const walk = await backend.createWalk(organiser, { guests: [user, otherUser] });
  await otherUser.post(`/walks/${walk.id}/messages`, { text: 'Rude remark' });
  await organiser.post(`/walks/${walk.id}/messages`, { text: 'Welcome' });
  const page = await openApp(user, `walks/${walk.id}?tab=messages`);
  await pressButton(page, /Rude remark/);
  await pressDialogButton(page, 'Block');
  await expect(getHeading(page, `Block ${otherUser.nickname}?`)).toBeVisible();
  await pressDialogButton(page, 'Block');
  await expectThread(page, ['Welcome']);
});

test("a block from the roster also hides the blocker's messages from the blocked user", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(await backend.createUser(), { guests: [user, otherUser] });
  await user.post(`/walks/${walk.id}/messages`, { text: 'From the blocker' });
  const blockedPage = await openApp(otherUser, `walks/${walk.id}?tab=messages`);
  await expectThread(blockedPage, ['From the blocker']);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, otherUser.nickname);
  await pressDialogButton(page, 'Block');
  await expect(getHeading(page, `Block ${otherUser.nickname}?`)).toBeVisible();
  await pressDialogButton(page, 'Block');
  await expect(getHeading(blockedPage, 'No messages yet')).toBeVisible();
});

test("unblocking in Settings restores the user's trees", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await backend.createWalk(otherUser);
  await backend.createTree(user, { speciesId: 'fig', ...offsetFromCenter(-100, 0) });
  await user.put(`/blocks/${otherUser.id}`);
  const page = await openApp(user);
  await expect(getButton(page, 'Fig')).toBeVisible();
  await expect(getButton(page, 'Banana')).toBeHidden();
  await page.goto(`${backend.url}/app/settings/blocked`);
  await pressButton(page, 'Unblock');
  await expect(getHeading(page, "You haven't blocked anyone")).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Banana')).toBeVisible();
});

test('a reported message is hidden for the reporter at once', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser, { guests: [user] });
  await otherUser.post(`/walks/${walk.id}/messages`, { text: 'Rude remark' });
  const page = await openApp(user, `walks/${walk.id}?tab=messages`);
  await pressButton(page, /Rude remark/);
  await pressDialogButton(page, 'Report');
  await pressDialogButton(page, 'Abuse or harassment');
  await expect(getHeading(page, 'No messages yet')).toBeVisible();
});

test("a reported walk leaves the reporter's list at once", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await backend.createWalk(otherUser);
  const page = await openApp(user, 'walks');
  await pressButton(page, /Banana walk/);
  await pressButton(page, 'More options');
  await pressDialogButton(page, 'Report');
  await pressDialogButton(page, 'Unsafe');
  await expect(getHeading(page, 'No walks nearby yet')).toBeVisible();
});

test('attendees of a hidden walk are told that it is under review', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser, { guests: [user] });
  const page = await openApp(user, `walks/${walk.id}`);
  await expect(getHeading(page, 'Banana walk')).toBeVisible();
  await backend.sendReports(await createUsers(backend, 3), 'walk', walk.id);
  await expect(getHeading(page, 'This walk is under review')).toBeVisible();
  await expect(getText(page, 'Banana walk')).toBeHidden();
});

test('an open Tree detail is cleared when the tree is hidden', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const tree = await backend.createTree(otherUser);
  const page = await openApp(user, `trees/${tree.id}`);
  await expect(getHeading(page, 'Banana')).toBeVisible();
  await backend.sendReports(await createUsers(backend, 3), 'tree', tree.id);
  await expect(getHeading(page, "This tree isn't on the map")).toBeVisible();
});

test("a hidden tree leaves an open walk's route", async ({ backend, openApp, user, otherUser }) => {
  const walk = await backend.createWalk(otherUser, { guests: [user] });
  const page = await openApp(user, `walks/${walk.id}`);
  await expect(getImage(page, 'Stop 1: Banana')).toBeVisible();
  await backend.sendReports(await createUsers(backend, 3), 'tree', walk.treeIds[0]);
  await expect(getText(page, 'Tree unavailable')).toBeVisible();
  await expect(getImage(page, 'Stop 1: Banana')).toBeHidden();
});
