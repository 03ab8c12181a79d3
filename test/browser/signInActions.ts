import { expect } from '@playwright/test';
import { pressButton } from './actions';

export const getEmailInput = (page) => page.getByRole('textbox', { name: 'E-mail' });

export const getCodeInput = (page) => page.getByRole('textbox', { name: '6-digit code' });

export async function requestCode(page, email) {
  await getEmailInput(page).fill(email);
  await pressButton(page, 'Send me a code');
  await expect(getCodeInput(page)).toBeVisible();
}

export async function signIn(page, backend, email) {
  await requestCode(page, email);
  await getCodeInput(page).fill(backend.smtp.codeFor(email));
}
