import { DAY_MS, HOUR_MS } from '@frutear/core/time';
import { insertMessages } from '../support/bulkMessages';
import {
  expectThread,
  getAlert,
  getButton,
  getHeading,
  getMessageInput,
  getText,
  pressButton,
  pressDialogButton,
  selectTab,
  sendMessage,
} from './actions';
import { expect, test } from './fixtures';

let walk;
let threadPath;

const postAs = (author, message) => author.post(`/walks/${walk.id}/messages`, message);
const scrollThread = (page, offset) =>
  page
    .getByTestId('message-list')
    .evaluate((list, scrollTop) => (list.scrollTop = scrollTop), offset);

test.beforeEach(async ({ backend, user, otherUser }) => {
  walk = await backend.createWalk(otherUser, { guests: [user] });
  threadPath = `walks/${walk.id}?tab=messages`;
});

test('acceptance 8: a phone number is rejected and stays in the composer', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, threadPath);
  await sendMessage(page, 'call 11 98765-4321');
  await expect(getAlert(page, "Messages can't include phones, addresses or links.")).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('call 11 98765-4321');
  expect((await user.get(`/walks/${walk.id}/messages`)).messages).toEqual([]);
});

test('markup and template syntax in user text are shown literally', async ({
  backend,
  openApp,
  user,
}) => {
  const text = '<img src=x onerror=alert(1)> {{count}}';
  const author = await backend.createUser('<b>$t(tabs)</b>');
  await author.put(`/walks/${walk.id}/attendance`);
  await postAs(author, { text });
  const page = await openApp(user, threadPath);
  await expectThread(page, [text]);
  await getText(page, text).click();
  await pressDialogButton(page, 'Block');
  await expect(getHeading(page, 'Block <b>$t(tabs)</b>?')).toBeVisible();
});

test("a wave is shown in the reader's language", async ({ openApp, user, otherUser }) => {
  const readerPage = await openApp(otherUser, threadPath, { locale: 'pt-BR' });
  const page = await openApp(user, threadPath);
  await pressButton(page, 'Running late');
  await expectThread(readerPage, ['Vou atrasar']);
});

test('a wave shows a toast on another screen, which opens the thread', async ({
  openApp,
  user,
  otherUser,
}) => {
  const page = await openApp(user, 'profile');
  await expect(getHeading(page, 'No trees marked yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await postAs(otherUser, { waveCode: 'here' });
  await getAlert(page, `${otherUser.nickname}: Here!`).click();
  await expectThread(page, ['Here!']);
});

test('unread counts show on the tab and the card until the thread is read', async ({
  openApp,
  user,
  otherUser,
}) => {
  await postAs(otherUser, { text: 'First' });
  const page = await openApp(user, 'walks');
  await expect(getButton(page, /1 new/)).toBeVisible();
  await postAs(otherUser, { text: 'Second' });
  await expect(page.getByRole('tab', { name: 'Walks, 2 new messages' })).toBeVisible();
  await pressButton(page, /2 new/);
  await selectTab(page, 'Messages (2)');
  await expectThread(page, ['First', 'Second']);
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Walks', exact: true })).toBeVisible();
  await expect(getButton(page, /Banana walk/)).not.toContainText('new');
});

test('a message over 280 characters shows the counter and cannot be sent', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, threadPath);
  await getMessageInput(page).fill('a'.repeat(281));
  await expect(getText(page, '281/280')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a message draft survives a reload', async ({ openApp, user }) => {
  const page = await openApp(user, threadPath);
  await getMessageInput(page).fill('Half a thought');
  await page.reload();
  await expect(getMessageInput(page)).toHaveValue('Half a thought');
});

test('deleting an own message removes it for other attendees', async ({
  openApp,
  user,
  otherUser,
}) => {
  await postAs(user, { text: 'Sent by mistake' });
  const readerPage = await openApp(otherUser, threadPath);
  await expectThread(readerPage, ['Sent by mistake']);
  const page = await openApp(user, threadPath);
  await pressButton(page, /Sent by mistake/);
  await pressDialogButton(page, 'Delete');
  await expect(getHeading(readerPage, 'No messages yet')).toBeVisible();
});

test('older pages load on scroll', async ({ backend, openApp, user, otherUser }) => {
  await insertMessages(backend.database, [walk.id], otherUser.id, 130);
  const page = await openApp(user, threadPath);
  await expect(getText(page, /^Message 130$/)).toBeVisible();
  await expect(async () => {
    await scrollThread(page, 1e6);
    await expect(getText(page, /^Message 1$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('a new message does not move a reader who has scrolled up', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await insertMessages(backend.database, [walk.id], otherUser.id, 40);
  const page = await openApp(user, threadPath);
  const olderMessage = getText(page, /^Message 25$/);
  await olderMessage.scrollIntoViewIfNeeded();
  await page.waitForLoadState('networkidle');
  const boxBefore = await olderMessage.boundingBox();
  await postAs(otherUser, { text: 'Newest' });
  await expect(getButton(page, '1 new message')).toBeVisible();
  expect(await olderMessage.boundingBox()).toEqual(boxBefore);
  await pressButton(page, '1 new message');
  await expect(getText(page, 'Newest')).toBeInViewport();
});

test('messages on different days are separated by day labels', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  await postAs(otherUser, { text: 'Before' });
  backend.clock.advance(DAY_MS);
  await postAs(otherUser, { text: 'After' });
  const page = await openApp(user, threadPath);
  await expect(page.getByTestId('message-list')).toHaveText(/Today.*After.*Yesterday.*Before/);
});

test('the thread is read-only 24 hours after the end', async ({ backend, openApp, user }) => {
  backend.clock.advance(DAY_MS + 4 * HOUR_MS);
  const page = await openApp(user, threadPath);
  await expect(getText(page, 'read-only')).toBeVisible();
  await expect(getMessageInput(page)).toBeHidden();
});
