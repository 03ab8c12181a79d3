import topLevelDomains from 'tlds' with { type: 'json' };
import { wordSet } from './words';

const ENDINGS = new Set(topLevelDomains);
const UNMISTAKABLE_ENDINGS = wordSet('com net org br gov edu io app');

// Real endings, but after a full stop with no space they are far more often the next word.
const EVERYDAY_ENDINGS = wordSet(`
  ai am as at be by da de do eu im in is it la my na ne no pe se so to um us vc la pm km kg ml ok
  bom casa day free fun garden green here hot how like love meet new next nice now ong open
  play read run safe team today top you`);

const SPELLED_OUT = [
  /[a-z]:\/\//i,
  /\bwww ?\./i,
  /\b(?:\d{1,3}\.){3}\d{1,3}\b/,
  /[a-z\d] (?:\. ?|dot )(?:com|net|org)\b/i,
  /\bponto com (?:ponto )?br\b/i,
  /[a-z\d]@[a-z\d-]{2,63}\.[a-z]{2}/i,
  /(?:@|\barroba|[([]at[)\]]) ?(?:gmail|hotmail|outlook|yahoo|icloud|proton|uol|bol)\b/i,
];

const BRACKETED_DOT = / ?[([{] ?(?:\.|dot|ponto) ?[)\]}] ?/gi;
const DOTTED_NAME = /[\p{L}\d-]+(?:\.[\p{L}\d-]+)*(\/(?=\S))?/gu;
const STARTS_A_SENTENCE = /^[A-Z][a-z]+$/;

function endsADomain(label: string, hasPath: boolean): boolean {
  const ending = label.toLowerCase().split('-')[0] ?? '';
  if (!ENDINGS.has(ending)) return false;
  if (hasPath || UNMISTAKABLE_ENDINGS.has(ending)) return true;
  return !EVERYDAY_ENDINGS.has(ending) && !STARTS_A_SENTENCE.test(label);
}

export function hasLinkOrEmail(typed: string): boolean {
  const text = typed.replace(BRACKETED_DOT, '.');
  return (
    SPELLED_OUT.some((pattern) => pattern.test(text)) ||
    [...text.matchAll(DOTTED_NAME)].some(([name, slash]) =>
      name
        .split(/[./]/)
        .slice(1)
        .some((label) => endsADomain(label, slash !== undefined)),
    )
  );
}
