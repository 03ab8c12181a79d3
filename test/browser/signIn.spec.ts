import { MINUTE_MS } from '@frutear/core/time';
import { measureGzippedScriptBytes } from '../support/chromium';
import { getAlert, getButton, getHeading, getText, pressButton } from './actions';
import { expect, test } from './fixtures';
import { getCodeInput, getEmailInput, requestCode, signIn } from './signInActions';

const EMAIL = 'new@frutear.test';

const getWrongCode = (backend) => (backend.smtp.codeFor(EMAIL) === '000000' ? '111111' : '000000');

async function advanceClocks(page, backend, durationMs) {
  backend.clock.advance(durationMs);
  await page.clock.setSystemTime(backend.clock.now());
}

test('acceptance 1: the e-mailed code opens Avatar setup', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await signIn(page, backend, EMAIL);
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
});

test('acceptance 1: five wrong codes invalidate the code', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  for (const expectedText of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    '5 wrong tries',
  ]) {
    await getCodeInput(page).fill(getWrongCode(backend));
    await expect(getAlert(page, expectedText)).toBeVisible();
  }
  const reply = await backend.guest.send('POST', '/auth/verify', {
    email: EMAIL,
    code: backend.smtp.codeFor(EMAIL),
  });
  expect(reply.status).toBe(410);
});

test('capitals and spaces in the address are ignored', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, '  New@Frutear.TEST ');
  expect(backend.smtp.mailsTo(EMAIL)).toHaveLength(1);
});

test('an invalid address shows an error and stays in the field', async ({ openApp }) => {
  const page = await openApp(null);
  await getEmailInput(page).fill('new@frutear');
  await pressButton(page, 'Send me a code');
  await expect(getAlert(page, 'Enter one e-mail address')).toBeVisible();
  await expect(getEmailInput(page)).toHaveValue('new@frutear');
});

test('a domain typo is corrected with one tap', async ({ openApp }) => {
  const page = await openApp(null);
  await getEmailInput(page).fill('new@gmial.com');
  await pressButton(page, 'Did you mean new@gmail.com?');
  await expect(getEmailInput(page)).toHaveValue('new@gmail.com');
});

test('a pasted sentence that contains the code signs in', async ({ backend, openApp, user }) => {
  const page = await openApp(null);
  await requestCode(page, user.email);
  const code = backend.smtp.codeFor(user.email);
  await getCodeInput(page).fill(
    `For 10 minutes your code is ${code.slice(0, 3)} ${code.slice(3)}.`,
  );
  await expect(getButton(page, 'Mark tree')).toBeVisible();
});

test('the Code screen and its remaining tries survive a restart', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await getCodeInput(page).fill(getWrongCode(backend));
  await expect(getAlert(page, '4 tries left')).toBeVisible();
  await page.goto(`${backend.url}/app`);
  await expect(getText(page, '4 tries left.')).toBeVisible();
  await expect(getText(page, /Resend in \d+ s/)).toBeVisible();
});

test('the Code screen survives a reload', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await page.reload();
  await getCodeInput(page).fill(backend.smtp.codeFor(EMAIL));
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
});

test('browser Back returns to the address, and resubmitting reopens the Code screen', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await page.goBack();
  await expect(getEmailInput(page)).toHaveValue(EMAIL);
  await pressButton(page, 'Send me a code');
  await expect(getCodeInput(page)).toBeVisible();
});

test('a request within the cooldown opens the Code screen without a second e-mail', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await pressButton(page, 'Use another address');
  await requestCode(page, EMAIL);
  expect(backend.smtp.mailsTo(EMAIL)).toHaveLength(1);
});

test('an expired code is replaced by resending', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await advanceClocks(page, backend, 11 * MINUTE_MS);
  await expect(getAlert(page, 'That code has expired')).toBeVisible();
  await pressButton(page, 'Send a new code');
  await expect(getText(page, 'We sent a new code')).toBeVisible();
  await getCodeInput(page).fill(backend.smtp.codeFor(EMAIL));
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
});

test('an SMTP failure has its own message', async ({ backend, openApp }) => {
  backend.smtp.mode = 'refuse';
  const page = await openApp(null);
  await getEmailInput(page).fill(EMAIL);
  await pressButton(page, 'Send me a code');
  await expect(getAlert(page, "We couldn't send the e-mail")).toBeVisible();
});

test('a code entered offline is kept for a retry', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, EMAIL);
  await page.context().setOffline(true);
  await getCodeInput(page).fill(backend.smtp.codeFor(EMAIL));
  await expect(getAlert(page, "Can't reach Frutear")).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
});

test('an interrupted Avatar setup resumes', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await signIn(page, backend, EMAIL);
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, 'Make your walker')).toBeVisible();
});

test('a walk link opens the walk after sign-in, and not before', async ({
  backend,
  openApp,
  user,
  otherUser,
}) => {
  const walk = await backend.createWalk(otherUser, { title: 'Shared by link' });
  const page = await openApp(null, `walks/${walk.id}`);
  await requestCode(page, user.email);
  expect(await page.content()).not.toContain('Shared by link');
  await page.reload();
  await getCodeInput(page).fill(backend.smtp.codeFor(user.email));
  await expect(getHeading(page, 'Shared by link')).toBeVisible();
});

test('a guest can read the harvesting guidance', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'How to harvest with care');
  await expect(getText(page, 'Private land is for looking only')).toBeVisible();
});

test('a Portuguese device gets the e-mail in Portuguese', async ({ backend, openApp }) => {
  const page = await openApp(null, '', { locale: 'pt-BR' });
  await getEmailInput(page).fill(EMAIL);
  await pressButton(page, 'Receber um código');
  await expect(getHeading(page, 'Veja seu e-mail')).toBeVisible();
  expect(backend.smtp.mailsTo(EMAIL)[0].subject).toContain('código');
});

test('the sign-in screen loads under 490 kB of gzipped JavaScript', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getEmailInput(page)).toBeVisible();
  expect(await measureGzippedScriptBytes(page)).toBeLessThan(490_000);
});
