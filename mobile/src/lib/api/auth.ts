import type { SignedIn } from '@frutear/core/auth';
import type { Locale } from '@frutear/core/locale';
import type { CodeSent } from '@frutear/core/signIn';
import { http, sendJson } from './http';

// Longer than the server's SMTP timeout, so that an SMTP hang is reported as `mail_unavailable`.
const CODE_REQUEST_TIMEOUT_MS = 20_000;

export async function requestCode(email: string, locale: Locale) {
  return (
    await http.post<CodeSent>('/auth/code', { email, locale }, { timeout: CODE_REQUEST_TIMEOUT_MS })
  ).data;
}

export const verifyCode = (email: string, code: string) =>
  sendJson<SignedIn>('POST', '/auth/verify', { email, code });

export const revokeSession = (everywhere: boolean) =>
  sendJson('POST', '/auth/sign-out', { everywhere });
