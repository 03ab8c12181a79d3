import { SAO_PAULO } from '@frutear/core/geo';
import { DAY_MS } from '@frutear/core/time';
import {
  getAlert,
  getButton,
  getHeading,
  getText,
  offsetFromCenter,
  pressButton,
  selectTab,
} from './actions';
import { expect, test } from './fixtures';

const getField = (page, label) => page.getByLabel(label, { exact: true });
const getStopCards = (page) => page.getByTestId('stop-card');

async function openPlanner(openApp, user, contextOptions = {}) {
  const page = await openApp(user, 'walks', contextOptions);
  await pressButton(page, 'Create');
  return page;
}

async function goToStops(page) {
  await pressButton(page, 'Choose meeting point');
  await pressButton(page, 'Choose trees');
}

test('a walk is published with the entered details', async ({ backend, openApp, user }) => {
  const tree = await backend.createTree(user);
  const page = await openPlanner(openApp, user);
  await getField(page, 'Title').fill('Bananas of Sé');
  await getField(page, 'Date').fill('2099-03-07');
  await getField(page, 'Start time').fill('08:30');
  await pressButton(page, 'Length: less');
  await pressButton(page, 'Capacity: more');
  await pressButton(page, 'Choose meeting point');
  await getField(page, 'Note (optional)').fill('By the fountain');
  await pressButton(page, 'Choose trees');
  await pressButton(page, 'Add Banana');
  await pressButton(page, 'Review walk');
  await pressButton(page, 'Publish walk');
  await expect(getButton(page, 'Edit walk')).toBeVisible();

  expect((await user.get('/me/walks')).walks).toMatchObject([
    {
      title: 'Bananas of Sé',
      startsAt: '2099-03-07T11:30:00.000Z',
      endsAt: '2099-03-07T13:00:00.000Z',
      capacity: 13,
      meetNote: 'By the fountain',
      treeIds: [tree.id],
    },
  ]);
});

test('22:00 on 31 October in São Paulo counts as October for a browser in Tokyo', async ({
  backend,
  openApp,
  user,
}) => {
  // Jabuticaba is in season in October and not in November.
  await backend.createTree(user, { speciesId: 'jabuticaba' });
  const page = await openPlanner(openApp, user, { timezoneId: 'Asia/Tokyo' });
  await getField(page, 'Date').fill('2099-10-31');
  await getField(page, 'Start time').fill('22:00');
  await goToStops(page);
  await expect(getHeading(page, 'In season in October')).toBeVisible();
  await pressButton(page, 'Add Jabuticaba');
  await pressButton(page, 'Review walk');
  await pressButton(page, 'Publish walk');
  await expect(getButton(page, 'Edit walk')).toBeVisible();
  await expect(getText(page, 'Sat 31 Oct 2099 · 22:00–00:00 (São Paulo time)')).toBeVisible();
});

test('a draft survives a restart', async ({ backend, openApp, user }) => {
  const page = await openPlanner(openApp, user);
  await getField(page, 'Title').fill('Half planned');
  await page.goto(`${backend.url}/app/walks`);
  await pressButton(page, 'Create');
  await expect(getField(page, 'Title')).toHaveValue('Half planned');
});

test('after a reload, Back leads to the previous step', async ({ openApp, user }) => {
  const page = await openPlanner(openApp, user);
  await goToStops(page);
  await expect(page).toHaveURL(/stops$/);
  await page.reload();
  await pressButton(page, 'Back');
  await expect(getText(page, 'Step 2 of 4')).toBeVisible();
});

test('a start in the past is refused beside the field', async ({ openApp, user }) => {
  const page = await openPlanner(openApp, user);
  await getField(page, 'Date').fill('2020-01-01');
  await expect(getAlert(page, 'Choose a start in the future.')).toBeVisible();
});

test('a title with a phone number is refused beside the field', async ({ openApp, user }) => {
  const page = await openPlanner(openApp, user);
  await getField(page, 'Title').fill('call 11 98765-4321');
  await pressButton(page, 'Choose meeting point');
  await expect(getAlert(page, "can't include phones")).toBeVisible();
});

test('a meeting point beside a private tree is refused until it is moved', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user, { setting: 'private', ...offsetFromCenter(5, 0) });
  const page = await openPlanner(openApp, user);
  await pressButton(page, 'Choose meeting point');
  await expect(getAlert(page, 'private land')).toBeVisible();
  await page.mouse.click(60, 200);
  await pressButton(page, 'Choose trees');
  await expect(getText(page, 'Step 3 of 4')).toBeVisible();
});

test("the server's refusal opens the step that has the field", async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user);
  const page = await openPlanner(openApp, user);
  await goToStops(page);
  await pressButton(page, 'Add Banana');
  await pressButton(page, 'Review walk');
  await backend.createTree(user, { setting: 'private', ...SAO_PAULO });
  await pressButton(page, 'Publish walk');
  await expect(getText(page, 'Step 2 of 4')).toBeVisible();
  await expect(getAlert(page, 'private land')).toBeVisible();
});

test('only public, in-season trees within 5 km are offered', async ({ backend, openApp, user }) => {
  await backend.createTree(user, { speciesId: 'banana' });
  await backend.createTree(user, { speciesId: 'papaya', setting: 'private' });
  await backend.createTree(user, { speciesId: 'papaya', ...offsetFromCenter(5200, 0) });
  await backend.createTree(user, { speciesId: 'mango' });
  const page = await openPlanner(openApp, user);
  await getField(page, 'Date').fill('2099-06-06');
  await goToStops(page);
  await expect(getButton(page, /from the flag/)).toHaveText([/Banana/]);
});

test('with no tree to offer, the step gives the reason and leads to Mark tree', async ({
  openApp,
  user,
}) => {
  const page = await openPlanner(openApp, user);
  await goToStops(page);
  await expect(getText(page, 'Nobody has marked a tree')).toBeVisible();
  await pressButton(page, 'Mark tree');
  await expect(getButton(page, 'Save tree')).toBeVisible();
});

test('changing the date flags stops that fall out of season', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user, { speciesId: 'mango' });
  const page = await openPlanner(openApp, user);
  await getField(page, 'Date').fill('2099-12-05');
  await goToStops(page);
  await pressButton(page, 'Add Mango');
  await page.goBack();
  await page.goBack();
  await getField(page, 'Date').fill('2099-06-06');
  await expect(getText(page, '1 stop is out of season on this date')).toBeVisible();
  await goToStops(page);
  await expect(getAlert(page, 'Out of season in June.')).toBeVisible();
  await expect(getButton(page, 'Remove the flagged stops')).toBeDisabled();
});

test.describe('with a far stop before a near one', () => {
  let page;

  test.beforeEach(async ({ backend, openApp, user }) => {
    await backend.createTree(user, { speciesId: 'banana', ...offsetFromCenter(400, 0) });
    await backend.createTree(user, { speciesId: 'papaya', ...offsetFromCenter(150, 0) });
    page = await openPlanner(openApp, user);
    await goToStops(page);
    await pressButton(page, /^Banana.*from the flag/);
    await pressButton(page, /^Papaya.*from the flag/);
    await expect(getStopCards(page)).toHaveText([/Banana/, /Papaya/]);
  });

  test('Shortest order sorts the stops', async () => {
    await pressButton(page, 'Shortest order');
    await expect(getStopCards(page)).toHaveText([/Papaya/, /Banana/]);
    await expect(getText(page, '400 m · about 5 min on foot')).toBeVisible();
  });

  test('a stop can be moved', async () => {
    await pressButton(page, 'Move stop 2 up');
    await expect(getStopCards(page)).toHaveText([/Papaya/, /Banana/]);
  });

  test('a stop can be removed', async () => {
    await pressButton(page, 'Remove stop 1');
    await expect(getStopCards(page)).toHaveText([/Papaya/]);
  });

  test('without imported streets the route is labelled as straight', async () => {
    await expect(getText(page, 'drawn as a straight line')).toBeVisible();
  });
});

async function saveEdit(page) {
  await goToStops(page);
  await pressButton(page, 'Review walk');
  await pressButton(page, 'Save changes');
  await expect(getButton(page, 'Edit walk')).toBeVisible();
}

test("editing the time puts a notice in an attendee's open thread", async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(user, { guests: [otherUser] });
  const attendeePage = await openApp(otherUser, `walks/${walk.id}?tab=messages`);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'Edit walk');
  await getField(page, 'Date').fill('2099-03-07');
  await getField(page, 'Start time').fill('09:00');
  await saveEdit(page);
  await expect(getText(attendeePage, 'New time: Sat 7 Mar 2099 · 09:00–11:00')).toBeVisible();
});

test('editing only the title keeps the exact start time', async ({ backend, openApp, user }) => {
  const walk = await backend.createWalk(user);
  const page = await openApp(user, `walks/${walk.id}`);
  await pressButton(page, 'Edit walk');
  await getField(page, 'Title').fill('Renamed');
  await saveEdit(page);
  expect(await user.get(`/walks/${walk.id}`)).toMatchObject({
    title: 'Renamed',
    startsAt: walk.startsAt,
  });
});

test('a walk with an unavailable stop can still be edited', async ({ backend, openApp, user }) => {
  const walk = await backend.createWalk(user);
  await user.delete(`/trees/${walk.treeIds[0]}`);
  const page = await openApp(user, `walks/${walk.id}`);
  await expect(getText(page, 'Tree unavailable')).toBeVisible();
  await pressButton(page, 'Edit walk');
  await getField(page, 'Title').fill('Still on');
  await saveEdit(page);
  await expect(getHeading(page, 'Still on')).toBeVisible();
});

test('Plan again copies a past walk', async ({ backend, openApp, user }) => {
  const pastWalk = await backend.createWalk(user, { title: 'Worth repeating', capacity: 7 });
  backend.clock.advance(2 * DAY_MS);
  const page = await openApp(user, 'walks');
  await selectTab(page, 'Past');
  await pressButton(page, /Worth repeating/);
  await pressButton(page, 'Plan again');
  await goToStops(page);
  await pressButton(page, 'Review walk');
  await pressButton(page, 'Publish walk');
  await expect(getButton(page, 'Edit walk')).toBeVisible();
  expect((await user.get('/me/walks?when=going')).walks).toMatchObject([
    { title: 'Worth repeating', capacity: 7, treeIds: pastWalk.treeIds },
  ]);
});

test('publishing again after a lost response creates one walk, with the later edits', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.createTree(user);
  const page = await openPlanner(openApp, user);
  await page.route(`${backend.url}/walks`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await goToStops(page);
  await pressButton(page, 'Add Banana');
  await pressButton(page, 'Review walk');
  await pressButton(page, 'Publish walk');
  await expect(getAlert(page, "Can't reach Frutear")).toBeVisible();

  await page.goto(`${backend.url}/app/plan/new/details`);
  await getField(page, 'Title').fill('Second attempt');
  await page.goto(`${backend.url}/app/plan/new/review`);
  await pressButton(page, 'Publish walk');
  await expect(getButton(page, 'Edit walk')).toBeVisible();
  expect((await user.get('/me/walks')).walks).toMatchObject([{ title: 'Second attempt' }]);
});

test('a discarded draft is not restored', async ({ openApp, user }) => {
  const page = await openPlanner(openApp, user);
  await getField(page, 'Title').fill('Half planned');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Create');
  await expect(getField(page, 'Title')).toHaveValue('Harvest walk');
});
