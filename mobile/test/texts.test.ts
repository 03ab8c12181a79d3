import i18next from 'i18next';
import { setLocale } from '../src/i18n/locale';
import { suggestEmail } from '../src/lib/emailSuggestion';
import { describeError, Failure } from '../src/lib/errors';
import { formatDistance, formatDuration } from '../src/lib/format/units';

function listPlaceholders(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map((placeholder) => `${keyPrefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

beforeEach(() => setLocale('en'));

test('both locales use the same placeholders in every text', () => {
  const [english, portuguese] = ['en', 'pt-BR'].map((locale) =>
    listPlaceholders(i18next.getResourceBundle(locale, 'translation')).sort(),
  );
  expect(portuguese).toEqual(english);
});

test('an unknown error code gets the generic text', () => {
  expect(describeError(new Failure('code_of_a_newer_server'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test.each([
  ['en', 42.4, '42 m'],
  ['en', 347, '350 m'],
  ['en', 997, '1.0 km'],
  ['pt-BR', 1240, '1,2 km'],
  ['en', 12_400, '12 km'],
])('in %s, %d m is formatted as %s', (locale, metres, expectedText) => {
  setLocale(locale);
  expect(formatDistance(metres)).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('%i minutes are formatted as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  ['gmial.com', 'gmail.com'],
  ['gmail.con', 'gmail.com'],
  ['hotmail.com.bt', 'hotmail.com.br'],
  ['outlok.com', 'outlook.com'],
])('the domain %s is corrected to %s', (domain, expectedDomain) => {
  expect(suggestEmail(`ana@${domain}`)).toBe(`ana@${expectedDomain}`);
});

test.each([
  'gmail.com',
  'uol.com.br',
  'bol.com.br',
  'usp.br',
  'unicamp.br',
  'empresa.com.br',
  'proton.me',
  'frutear.dev',
  'sapo.pt',
  'hotmail.co.uk',
  'live.com',
  'me.com',
])('the domain %s gets no suggestion', (domain) => {
  expect(suggestEmail(`ana@${domain}`)).toBeUndefined();
});
