import { POPULAR_DOMAINS, POPULAR_TLDS, run } from '@zootools/email-spell-checker';

const BRAZILIAN_DOMAINS = [
  'bol.com.br',
  'globo.com',
  'hotmail.com.br',
  'ig.com.br',
  'outlook.com.br',
  'terra.com.br',
  'uol.com.br',
  'usp.br',
  'yahoo.com.br',
];
const BRAZILIAN_TLDS = ['br', 'com.br', 'edu.br', 'gov.br', 'net.br', 'org.br'];

/** Returns the corrected address when the domain of `email` is a likely typo. */
export function suggestEmail(email: string): string | undefined {
  const suggestion = run({
    email,
    domains: [...POPULAR_DOMAINS, ...BRAZILIAN_DOMAINS],
    topLevelDomains: [...POPULAR_TLDS, ...BRAZILIAN_TLDS],
  })?.full;
  // The library maps any unlisted TLD to a listed one, such as ".dev" to ".de".
  return suggestion && /\.com(\.br)?$/.test(suggestion) ? suggestion : undefined;
}
