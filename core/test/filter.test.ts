import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { needsSamples, samplePath, SEEDED } from '../../test/support/samples';
import { textIsAllowed } from '../src/filter';

const REFUSED = {
  phones: [
    'call 11 98765-4321',
    '(11) 9.8765.4321',
    '[98765] [4321]',
    '９８７６５４３２１',
    '9876\u200B54\u200D32\u00AD1',
    '9️⃣8️⃣7️⃣6️⃣5️⃣4️⃣3️⃣2️⃣',
    '9876–5432',
    '٩٨٧٦٥٤٣٢',
    '9876\n5432',
    'zap 98765/4321',
    '9876.5432',
  ],
  links: [
    'bit.ly/abc',
    'wa.me/frutas',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
    'example[.]com',
    'example (dot) org',
    'example dot com',
    'exam\u200Bple.c\u200Bom',
    'pomar ponto com ponto br',
    'mudas.shop',
    'Example.Com',
    'ftp://pomar',
    'example . com',
    'pomar.pt',
    'açaí.com.br',
    'amzn.to/x',
  ],
  'e-mails': [
    'a@example.de',
    'fulano@gmail',
    'fulano arroba hotmail',
    'fulano (at) example (dot) com',
    'fulano＠example.org',
  ],
  addresses: [
    'Rua Augusta 500',
    'R. Dr. Fulano de Tal, n° 12',
    'av paulista,1578',
    'Av. Paulista, 1.578',
    'Rua São Bento 41',
    'Rua 25 de Março, 100',
    'Alameda Santos - 45b',
    'rua dos Bem-te-vis (120)',
    'Estrada do Sol, altura do 900',
    '221B Baker Street',
    '10 downing st.',
    '350 5th Avenue',
    '12 Elm Drive',
    '1500, Avenida Paulista',
    'Elm Road #7',
    'RUA AUGUSTA, Nº ５００',
    'rua 7',
    'Rua Augusta, 500 às 9h',
    'Meet at 42 North Main Street',
  ],
};

const ALLOWED = [
  'nessa rua tem 3 mangueiras',
  'Rua Augusta tem 12 pitangueiras',
  'na praça às 9',
  'Praça da Sé, 9h30',
  'Praça da Sé 14/11',
  'Praça da Sé dia 14',
  'na praça, 3 já chegaram',
  'na avenida são 4',
  'sigam a rua principal 200 metros',
  'atravessa a rua e anda 2 quadras',
  'às 9 Praça da Sé',
  '21/11/2027 09:30',
  '21.11.2027',
  '09.00-11.30',
  'R$ 1.250,00',
  'safra 2026/2027',
  'this street has 3 mango trees',
  '3 big trees down the road',
  '2 bags left on Baker Street',
  '5 minutes from Baker Street',
  'On my way, 5 min',
  'at the square 10am',
  'in the main square, 5 of us',
  'a 2 hour drive',
  'cheguei.to no portão',
  'Vamos.Amanhã cedo',
  'ok.see you',
  'Great.Love it',
  'amig@s, bom dia',
  'valeu @Pitanga 48',
  'no ponto com a turma',
  'e.g. guava',
  'Pitanga 48',
  '👨‍👩‍👧 chegando',
  '1st stop in 10',
  'we r 5 min away',
];

for (const [kind, texts] of Object.entries(REFUSED)) {
  test(`the filter refuses ${kind}`, () => assert.deepEqual(texts.filter(textIsAllowed), []));
}

test('ordinary talk passes', () =>
  assert.deepEqual(
    ALLOWED.filter((text) => !textIsAllowed(text)),
    [],
  ));

test('the model-labelled sample is judged as labelled', needsSamples, () => {
  const cases = JSON.parse(readFileSync(samplePath('message-filter-cases.json'), 'utf8'));
  assert.deepEqual(
    cases.filter(({ text, allowed }) => textIsAllowed(text) !== allowed),
    [],
  );
});

test('a run of digits is a phone from eight on, however it is spaced', () => {
  const digit = fc.tuple(fc.nat(9), fc.constantFrom('', ' ', '-', ' - ', ') ', '\u200B', '   '));
  fc.assert(
    fc.property(
      fc.array(digit, { minLength: 1, maxLength: 14 }),
      (digits) => textIsAllowed(`olha ${digits.flat().join('')} ok`) === digits.length < 8,
    ),
    SEEDED,
  );
});

test('an invisible character anywhere changes no verdict', () => {
  const texts = fc.constantFrom(...Object.values(REFUSED).flat(), ...ALLOWED);
  fc.assert(
    fc.property(
      texts,
      fc.nat(40),
      fc.constantFrom(...'\u200B\u2060\uFEFF\u00AD\u3164'),
      (text, at, invisible) =>
        textIsAllowed([...text].toSpliced(at, 0, invisible).join('')) === textIsAllowed(text),
    ),
    { ...SEEDED, numRuns: 500 },
  );
});
