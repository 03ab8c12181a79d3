import * as z from 'zod/mini';
import { localeField, type Me } from './profile';
import { cleanEmail, CODE_LENGTH, isEmail } from './signIn';

const emailField = z
  .string()
  .check(z.overwrite(cleanEmail), z.refine(isEmail, 'expected one e-mail address'));

const codeField = z.string().check(
  z.overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`),
);

export const codeRequest = z.object({ email: emailField, locale: z.optional(localeField) });
export const verifyRequest = z.object({ email: emailField, code: codeField });
export const signOutRequest = z.object({ everywhere: z.optional(z.boolean()) });

export interface SignedIn {
  token: string;
  user: Me;
}
