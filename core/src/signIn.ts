// No zod here: the sign-in screen loads this file, and has a size budget.

export const CODE_LENGTH = 6;
export const CODE_TRIES = 5;
export const CODE_LIFETIME_S = 600;
export const RESEND_COOLDOWN_S = 60;

export interface CodeSent {
  resendInS: number;
  expiresInS: number;
}

const MAX_EMAIL_LENGTH = 254;
const STRAY_SPACE = /[\t\p{Zs}\p{Cf}]/gu;
const ONE_ADDRESS =
  /^[\w&'+=~-]+(\.[\w&'+=~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;

export function cleanEmail(typed: string): string {
  return typed.replace(STRAY_SPACE, '').toLowerCase();
}

/** One plain address: no list, display name or line break, which a mail header would obey. */
export function isEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && ONE_ADDRESS.test(email);
}

const WHOLE_CODE = /(?:^|\D)(\d{3}[\s.-]?\d{3})(?!\d)/;

/** The code, or as much of it as there is, in what was typed or pasted. */
export function codeDigits(typed: string): string {
  const text = typed.normalize('NFKC');
  return (WHOLE_CODE.exec(text)?.[1] ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
