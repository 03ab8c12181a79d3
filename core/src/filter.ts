import { hasAddress } from './filter/addresses';
import { hasLinkOrEmail } from './filter/links';
import { hasPhone } from './filter/phones';

/** Undoes the disguises: styled and full-width forms, accents, and characters that show nothing. */
function plainForm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/(?![0-9])[\p{Nd}\u2776-\u2793\u24FF]/gu, '0')
    .replace(/\u3002/g, '.')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[\s\u2800]+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
}

/** Whether text that others will read is free of phones, links, e-mails and street addresses. */
export function textIsAllowed(text: string): boolean {
  const plain = plainForm(text);
  return !hasPhone(plain) && !hasLinkOrEmail(plain) && !hasAddress(plain.toLowerCase());
}
