import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from '../support/backend';
import { createStorageState } from '../support/chromium';

export { expect };

// Chromium logs these itself for 4xx responses and while the network is down.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket (connection to|is already))/;

function collectConsoleProblems(context, consoleProblems) {
  context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
      consoleProblems.push(message.text());
  });
}

/** Every test gets its own backend, and fails if the app logs an error or a warning. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  async backend({}, provide) {
    const backend = await startBackend();
    await provide(backend);
    await backend.dispose();
  },

  async openApp({ browser, backend }, provide) {
    const contexts = [];
    const consoleProblems = [];

    /** Opens `/app/${path}` in a new browser context. `user` null opens it as a guest. */
    async function openApp(
      user,
      path = '',
      { beforeLoad, expectsConsoleErrors, ...contextOptions } = {},
    ) {
      const storageState = user ? await createStorageState(backend.url, user) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      if (!expectsConsoleErrors) collectConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(`${backend.url}/app/${path}`);
      return page;
    }

    await provide(openApp);
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },

  async user({ backend }, provide) {
    await provide(await backend.createUser('Pitanga 48'));
  },

  async otherUser({ backend }, provide) {
    await provide(await backend.createUser('Uvaia 12'));
  },
});
