import {
  ABBREVIATIONS,
  AMBIGUOUS_STREET_WORDS,
  BEFORE_A_QUANTITY,
  COUNTED_WORDS,
  LEADING_STREET_WORDS,
  NUMBER_MARKS,
  SAINT,
  SENTENCE_WORDS,
  TRAILING_STREET_WORDS,
} from './addressWords';

// Each check looks at this many tokens at most, which keeps the time linear in the text.
const LONGEST_ADDRESS = 10;
const LONGEST_ENGLISH_NAME = 4;

const TOKEN = /\d+(?:[.,:/]\d+)*[a-z]*\d*|\p{L}+(?:['’]\p{L}+)?|[^ ()[\]{}"“”*_]/gu;
const HOUSE_NUMBER = /^(?:\d{1,5}|\d{1,2}\.\d{3})[a-f]?$/;
const NAME_PART = /^(?:\p{L}|\d+(?:st|nd|rd|th|o)$)/u;
const PAUSE = /^[,:\n-]$/;
const FRUIT_TREE = /eir[ao]s$/;
const PLURAL = /^(?!fundos|depois|antes|thanks|guys|.*mos$)\p{L}{3,}s$/u;
const LARGEST_CASUAL_COUNT = 20;

function tokenise(text: string): string[] {
  const tokens = text.match(TOKEN) ?? [];
  return tokens.filter((token, index) => {
    const before = tokens[index - 1] ?? '';
    return token !== '.' || !(ABBREVIATIONS.has(before) || /^[a-z]$/.test(before));
  });
}

function isHouseNumber(tokens: string[], index: number): boolean {
  const [number = '', after = ''] = tokens.slice(index, index + 2);
  if (!HOUSE_NUMBER.test(number) || BEFORE_A_QUANTITY.has(tokens[index - 1] ?? '')) return false;
  if (COUNTED_WORDS.has(after) || FRUIT_TREE.test(after)) return false;
  return !(Number(number) <= LARGEST_CASUAL_COUNT && PLURAL.test(after));
}

function isNamePart(token = '', next = ''): boolean {
  if (token === SAINT) return NAME_PART.test(next);
  return NAME_PART.test(token) && !SENTENCE_WORDS.has(token);
}

/** "Rua Augusta, nº 500", "Baker Street 221". */
function numberFollows(tokens: string[], streetWord: number): boolean {
  const nameFollows = LEADING_STREET_WORDS.has(tokens[streetWord] ?? '');
  let named = !nameFollows && isNamePart(tokens[streetWord - 1]);
  let paused = false;
  let marked = false;
  for (let index = streetWord + 1; index <= streetWord + LONGEST_ADDRESS; index++) {
    const token = tokens[index] ?? '';
    if (isHouseNumber(tokens, index)) return named || marked || !paused;
    if (PAUSE.test(token)) paused = true;
    else if (NUMBER_MARKS.has(token)) marked = true;
    else if ((!paused || marked) && isNamePart(token, tokens[index + 1])) named = true;
    else return false;
  }
  return false;
}

/** "221B Baker Street", "1500, Avenida Paulista". */
function streetFollows(tokens: string[], number: number): boolean {
  const start = tokens[number + 1] === ',' ? number + 2 : number + 1;
  const words = tokens.slice(start, start + LONGEST_ENGLISH_NAME + 1);
  if (LEADING_STREET_WORDS.has(words[0] ?? '')) return isNamePart(words[1], words[2]);
  const nameLength = words.findIndex(
    (word, index) =>
      index > 0 && (TRAILING_STREET_WORDS.has(word) || AMBIGUOUS_STREET_WORDS.has(word)),
  );
  return (
    nameLength > 0 &&
    words.slice(0, nameLength).every((word) => isNamePart(word) && !COUNTED_WORDS.has(word))
  );
}

export function hasAddress(lowerCaseText: string): boolean {
  const tokens = tokenise(lowerCaseText.replace(/(\p{L})-(?=\p{L})/gu, '$1 '));
  return tokens.some((token, index) =>
    LEADING_STREET_WORDS.has(token) || TRAILING_STREET_WORDS.has(token)
      ? numberFollows(tokens, index)
      : isHouseNumber(tokens, index) && streetFollows(tokens, index),
  );
}
