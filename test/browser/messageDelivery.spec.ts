import { expectThread, getButton, getText, pressButton, sendMessage } from './actions';
import { expect, test } from './fixtures';

let walk;
let threadPath;

test.beforeEach(async ({ backend, user, otherUser }) => {
  walk = await backend.createWalk(otherUser, { guests: [user] });
  threadPath = `walks/${walk.id}?tab=messages`;
});

/** Proxies a page's WebSockets. `blockSockets` closes the open ones and refuses new ones. */
function createSocketProxy() {
  const openRoutes = [];
  let isBlocked = false;
  return {
    beforeLoad: (page) =>
      page.routeWebSocket(/socket\.io/, (route) => {
        if (isBlocked) return route.close();
        route.connectToServer();
        openRoutes.push(route);
      }),
    async blockSockets() {
      isBlocked = true;
      await Promise.all(openRoutes.map((route) => route.close()));
    },
  };
}

test('both sides end with the same thread after a network cut, a restart and a blocked socket', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const socketProxy = createSocketProxy();
  const firstPage = await openApp(user, threadPath);
  const secondPage = await openApp(otherUser, threadPath, { beforeLoad: socketProxy.beforeLoad });
  const expectBothThreads = (texts) =>
    Promise.all([expectThread(firstPage, texts), expectThread(secondPage, texts)]);

  await sendMessage(firstPage, 'one');
  await expectBothThreads(['one']);

  await firstPage.context().setOffline(true);
  await sendMessage(firstPage, 'three');
  await sendMessage(firstPage, 'four');
  await sendMessage(secondPage, 'two');
  await expect(getButton(secondPage, /^two .*Sent$/)).toBeVisible();
  await firstPage.context().setOffline(false);
  await expectBothThreads(['one', 'two', 'three', 'four']);

  await backend.stopServer();
  await sendMessage(secondPage, 'five');
  await expect(getText(secondPage, 'Not sent')).toBeVisible();
  await backend.startServer();
  await expectBothThreads(['one', 'two', 'three', 'four', 'five']);

  await socketProxy.blockSockets();
  await sendMessage(firstPage, 'six');
  await expectBothThreads(['one', 'two', 'three', 'four', 'five', 'six']);
  await sendMessage(secondPage, 'seven');
  await expectBothThreads(['one', 'two', 'three', 'four', 'five', 'six', 'seven']);
});

test('polling picks up a removal while the socket is blocked', async ({
  openApp,
  user,
  otherUser,
}) => {
  const messagesPath = `/walks/${walk.id}/messages`;
  const removedMessage = await otherUser.post(messagesPath, { text: 'Removed' });
  await otherUser.post(messagesPath, { text: 'Kept' });
  const socketProxy = createSocketProxy();
  await socketProxy.blockSockets();
  const page = await openApp(user, threadPath, { beforeLoad: socketProxy.beforeLoad });
  await expectThread(page, ['Removed', 'Kept']);
  await otherUser.delete(`${messagesPath}/${removedMessage.id}`);
  await expectThread(page, ['Kept']);
});

test('unsent messages survive a reload and are sent in order', async ({
  openApp,
  user,
  otherUser,
}) => {
  const readerPage = await openApp(otherUser, threadPath);
  const page = await openApp(user, threadPath);
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await sendMessage(page, 'first');
  await sendMessage(page, 'second');
  await page.reload();
  await expect(getText(page, 'Not sent')).toHaveCount(2);
  await page.unrouteAll();
  await expectThread(readerPage, ['first', 'second']);
});

test('a message whose response is lost is stored once', async ({ openApp, user, otherUser }) => {
  const readerPage = await openApp(otherUser, threadPath);
  const page = await openApp(user, threadPath);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendMessage(page, 'only once');
  await sendMessage(page, 'next');
  await expectThread(readerPage, ['only once', 'next']);
});

test('a failed message can be discarded', async ({ openApp, user }) => {
  const page = await openApp(user, threadPath);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'never mind');
  await pressButton(page, 'Discard');
  await expect(getText(page, 'No messages yet')).toBeVisible();
});
