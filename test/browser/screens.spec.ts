import AxeBuilder from '@axe-core/playwright';
import { getButton, getHeading, getText, pressButton, selectTab } from './actions';
import { expect, test } from './fixtures';
import { requestCode } from './signInActions';

const DEVICE_PROFILES = {
  'English, light, 390 px': {},
  'Portuguese, dark, 320 px': {
    locale: 'pt-BR',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  },
};

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${page.url()} ${id} ${html}`));
}

for (const [profileName, contextOptions] of Object.entries(DEVICE_PROFILES)) {
  test(`every screen opens from its URL without serious axe violations: ${profileName}`, async ({
    backend,
    openApp,
    user,
    otherUser,
  }) => {
    test.slow();
    const walk = await backend.createLiveWalk(otherUser, { guests: [user] });
    await otherUser.post(`/walks/${walk.id}/messages`, { text: 'Hello' });
    await user.post(`/walks/${walk.id}/messages`, { waveCode: 'here' });
    const paths = [
      ...[
        'map',
        'season',
        'walks',
        'profile',
        'mark',
        `trees/${walk.treeIds[0]}`,
        'species',
        'species/mango',
      ],
      ...['plan', 'messages', 'together'].map((tab) => `walks/${walk.id}?tab=${tab}`),
      ...['details', 'meeting', 'stops', 'review'].map((step) => `plan/new/${step}`),
      ...['avatar', 'settings', 'settings/blocked', 'settings/delete', 'guidance'],
    ];
    const page = await openApp(user, 'walks', contextOptions);
    await pressButton(page, /^(Create|Criar)$/);

    const violations = [];
    for (const path of paths) {
      const url = `${backend.url}/app/${path}`;
      await page.goto(url, { waitUntil: 'networkidle' });
      await expect(page.getByRole('button').first()).toBeVisible();
      await expect(page).toHaveURL(url);
      violations.push(...(await findSeriousViolations(page)));
    }
    expect(violations).toEqual([]);
  });
}

test('the sign-in screens have no serious axe violations', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await requestCode(page, 'new@frutear.test');
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('browser Back retraces screens and tabs', async ({ openApp, user }) => {
  const page = await openApp(user);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await expect(page).toHaveURL(/settings$/);
  await page.goBack();
  await expect(getHeading(page, 'Profile')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'GPS')).toBeVisible();
});

test('an unknown path opens the map', async ({ openApp, user }) => {
  const page = await openApp(user, 'no/such/screen');
  await expect(getButton(page, 'GPS')).toBeVisible();
});

test('a malformed walk link shows the not-found state', async ({ openApp, user }) => {
  const page = await openApp(user, 'walks/..%2Fme?tab=nonsense');
  await expect(getHeading(page, "This walk isn't available")).toBeVisible();
});

test('a render error shows the error screen, which leads back to the map', async ({
  openApp,
  user,
}) => {
  const beforeLoad = (page) =>
    page.route('**/blocks', (route) => route.fulfill({ json: { blocks: [null] } }));
  const page = await openApp(user, 'settings/blocked', { beforeLoad, expectsConsoleErrors: true });
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await pressButton(page, 'Back to the start');
  await expect(getButton(page, 'GPS')).toBeVisible();
});
