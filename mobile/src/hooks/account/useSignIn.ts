import { useMutation } from '@tanstack/react-query';
import { getLocale } from '../../i18n/locale';
import { requestCode, verifyCode } from '../../lib/api/auth';
import { getFailureCode, getFailureDetails } from '../../lib/errors';
import { startSession } from '../../stores/session';
import {
  clearChallenge,
  resumeChallenge,
  startChallenge,
  updateChallenge,
} from '../../stores/signIn';

async function openChallenge(email: string): Promise<'sent' | 'resumed'> {
  try {
    startChallenge(email, await requestCode(email, getLocale()));
    return 'sent';
  } catch (error) {
    if (getFailureCode(error) !== 'code_cooldown') throw error;
    resumeChallenge(email, getFailureDetails(error).retryAfterS ?? 0);
    return 'resumed';
  }
}

export function useCodeRequest() {
  return useMutation({ mutationFn: openChallenge, networkMode: 'always' });
}

export function useCodeVerification(email: string) {
  return useMutation({
    networkMode: 'always',
    async mutationFn(code: string) {
      await startSession(await verifyCode(email, code));
      clearChallenge();
    },
    onError(error) {
      const { triesLeft } = getFailureDetails(error);
      if (triesLeft !== undefined) updateChallenge({ triesLeft });
      else if (getFailureCode(error) === 'code_expired') updateChallenge({ expiresAtMs: 0 });
    },
  });
}
