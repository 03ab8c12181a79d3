import type { ErrorDetails } from '@frutear/core/errors';
import { t } from 'i18next';
import type { FailureCode } from '../i18n/texts/errors';

/** An expected failure: an API refusal, a network error or an unavailable device feature. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`Operation failed with code "${code}".`);
  }
}

const TRANSIENT_CODES: FailureCode[] = ['offline', 'unavailable', 'internal', 'rate_limited'];

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'internal';
}

export function getFailureDetails(error: unknown): ErrorDetails {
  return error instanceof Failure ? error.details : {};
}

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getFailureCode(error));
}

export function describeError(error: unknown): string {
  // A newer server can send a code that this build has no text for.
  return t([`errors.${getFailureCode(error)}`, 'errors.internal']);
}
