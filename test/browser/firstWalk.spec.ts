import {
  expectThread,
  getButton,
  getHeading,
  offsetFromCenter,
  pressButton,
  selectBottomTab,
  selectTab,
  sendMessage,
} from './actions';
import { expect, test } from './fixtures';
import { signIn } from './signInActions';
import { readExtract } from '@frutear/server/modules/streets/osmExtract';
import { needsSamples, samplePath } from '../support/samples';

async function runFirstWalkJourney({ backend, openApp, user }) {
  await backend.createTree(user, offsetFromCenter(120, 160));

  async function registerUser(email) {
    const page = await openApp(null);
    await signIn(page, backend, email);
    await pressButton(page, 'Start walking');
    await expect(getButton(page, 'Banana')).toBeVisible();
    return page;
  }

  const organiserPage = await registerUser('organiser@frutear.test');
  const attendeePage = await registerUser('attendee@frutear.test');

  await selectBottomTab(organiserPage, 'Walks');
  for (const label of [
    'Create',
    'Choose meeting point',
    'Choose trees',
    'Suggest a route',
    'Review walk',
    'Publish walk',
  ]) {
    await pressButton(organiserPage, label);
  }
  await expect(getHeading(organiserPage, "Who's going")).toBeVisible();
  await expect(organiserPage).toHaveURL(/walks\/[\w-]+$/);
  const walk = await user.get(new URL(organiserPage.url()).pathname.replace('/app', ''));
  expect(walk.followsStreets).toBe(true);

  await selectBottomTab(attendeePage, 'Walks');
  await pressButton(attendeePage, /Harvest walk/);
  await pressButton(attendeePage, 'Join this walk');
  await selectTab(attendeePage, 'Messages');
  await selectTab(organiserPage, 'Messages');
  await sendMessage(attendeePage, 'Count me in');
  await expectThread(organiserPage, ['Count me in']);
  await sendMessage(organiserPage, 'Welcome');
  await expectThread(attendeePage, ['Count me in', 'Welcome']);
}

test('two new users plan, join and discuss a walk on generated streets', async ({
  backend,
  openApp,
  user,
}) => {
  await backend.importStreets();
  await runFirstWalkJourney({ backend, openApp, user });
});

test("two new users plan, join and discuss a walk on São Paulo's streets", async ({
  backend,
  openApp,
  user,
}) => {
  test.skip(Boolean(needsSamples.skip), 'SAMPLE_DATA_DIR is not set');
  await backend.importStreets(await readExtract(samplePath('sao-paulo-centre.osm.pbf')));
  await runFirstWalkJourney({ backend, openApp, user });
});
