import { offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import { expect } from '@playwright/test';

export const offsetFromCenter = (eastM, northM) => offsetPoint(SAO_PAULO, eastM, northM);

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getImage = (page, name) => page.getByRole('img', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Screens lower in the stack stay in the DOM, hidden. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

export const getMessageInput = (page) => page.getByRole('textbox', { name: 'Message the group' });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const selectTab = (page, name) => page.getByRole('tab', { name }).first().click();

export const selectBottomTab = (page, name) => page.getByRole('tab', { name }).last().click();

export const pressDialogButton = (page, name) => pressButton(page.getByRole('dialog'), name);

export function createGpsOptions({ lat, lng }, accuracy = 5) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng, accuracy } };
}

export const moveGps = (page, point) =>
  page.context().setGeolocation(createGpsOptions(point).geolocation);

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

/** `expectedTexts` is oldest first. The inverted list renders newest first. */
export async function expectThread(page, expectedTexts) {
  await expect(page.getByTestId('message-text')).toHaveText(expectedTexts.toReversed());
}

export const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
