import {
  CODE_LIFETIME_S,
  CODE_TRIES,
  type CodeSent,
  RESEND_COOLDOWN_S,
} from '@frutear/core/signIn';
import { SECOND_MS } from '@frutear/core/time';
import { createDeviceStore } from './persistence';

/** A code that was e-mailed. Times are on the device's clock. */
export interface CodeChallenge {
  email: string;
  resendAtMs: number;
  expiresAtMs: number;
  triesLeft: number;
}

interface SignInState {
  challenge: CodeChallenge | null;
  isCodeScreenOpen: boolean;
  /** The walk whose link a guest opened. */
  linkedWalkId: string | null;
}

// Covers request latency and the rounding of `retryAfterS`.
const SAME_CODE_TOLERANCE_MS = 10 * SECOND_MS;

export const useSignInStore = createDeviceStore<SignInState>('signIn', {
  challenge: null,
  isCodeScreenOpen: false,
  linkedWalkId: null,
});

export function startChallenge(email: string, { resendInS, expiresInS }: CodeSent) {
  const challenge = {
    email,
    resendAtMs: Date.now() + resendInS * SECOND_MS,
    expiresAtMs: Date.now() + expiresInS * SECOND_MS,
    triesLeft: CODE_TRIES,
  };
  useSignInStore.setState({ challenge, isCodeScreenOpen: true });
}

/** Opens the Code screen for a code whose cooldown ends in `retryAfterS`. */
export function resumeChallenge(email: string, retryAfterS: number) {
  const { challenge } = useSignInStore.getState();
  const resendAtMs = Date.now() + retryAfterS * SECOND_MS;
  if (
    challenge?.email === email &&
    Math.abs(challenge.resendAtMs - resendAtMs) < SAME_CODE_TOLERANCE_MS
  ) {
    useSignInStore.setState({ isCodeScreenOpen: true });
    return;
  }
  const codeAgeS = RESEND_COOLDOWN_S - retryAfterS;
  startChallenge(email, { resendInS: retryAfterS, expiresInS: CODE_LIFETIME_S - codeAgeS });
}

export function updateChallenge(change: Partial<CodeChallenge>) {
  useSignInStore.setState(({ challenge }) => ({
    challenge: challenge && { ...challenge, ...change },
  }));
}

export function closeCodeScreen() {
  useSignInStore.setState({ isCodeScreenOpen: false });
}

export function clearChallenge() {
  useSignInStore.setState({ challenge: null, isCodeScreenOpen: false });
}

export function setLinkedWalkId(linkedWalkId: string | null) {
  useSignInStore.setState({ linkedWalkId });
}
