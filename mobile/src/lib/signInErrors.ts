import { t } from 'i18next';
import { describeError, getFailureCode, getFailureDetails } from './errors';
import { formatDuration } from './format/units';

/** Adds the remaining tries or the rate limit's delay to the error's text. */
export function describeSignInError(error: unknown): string {
  const { triesLeft, retryAfterS } = getFailureDetails(error);
  if (getFailureCode(error) === 'wrong_code' && triesLeft)
    return `${describeError(error)} ${t('signIn.triesLeft', { count: triesLeft })}`;
  if (retryAfterS)
    return `${describeError(error)} ${t('signIn.retryAfter', { duration: formatDuration(Math.ceil(retryAfterS / 60)) })}`;
  return describeError(error);
}
