// Controls, broken surrogates, and the overrides that would reverse the text around them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Typed text with its line breaks kept. Text that would show nothing becomes empty. */
export function cleanText(typed: string): string {
  const text = typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
  return VISIBLE.test(text) ? text : '';
}

export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** Counts as PostgreSQL does, so an emoji is one character and not two. */
export function characterCount(text: string): number {
  return [...text].length;
}

/** For comparing words whatever their case and accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
