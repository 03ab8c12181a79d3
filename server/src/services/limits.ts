import type { ErrorCode } from '@frutear/core/errors';
import { secondsUntil } from '@frutear/core/time';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../errors';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Every rate limit. `keyOf` keeps addresses and user ids out of the counters. */
export function createLimits(pool: pg.Pool, keyOf: (subject: string) => string) {
  function limit(
    limiter: RateLimiterMemory | RateLimiterPostgres,
    code: ErrorCode = 'rate_limited',
  ) {
    const refusal = ({ msBeforeNext }: RateLimiterRes) =>
      new Refusal(code, { retryAfterS: Math.max(1, secondsUntil(msBeforeNext, 0)) });
    return {
      async spend(subject: string) {
        await limiter.consume(keyOf(subject)).catch((outcome: unknown) => {
          throw outcome instanceof RateLimiterRes ? refusal(outcome) : outcome;
        });
      },
      async refund(subject: string) {
        await limiter.reward(keyOf(subject));
      },
      async refuseIfSpent(subject: string) {
        const used = await limiter.get(keyOf(subject));
        if (used?.remainingPoints === 0) throw refusal(used);
      },
    };
  }

  const store = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: true,
  };
  const shared = (keyPrefix: string, points: number, duration: number, code?: ErrorCode) =>
    limit(new RateLimiterPostgres({ ...store, keyPrefix, points, duration }), code);
  const perProcess = (points: number, duration: number) =>
    limit(new RateLimiterMemory({ points, duration }));

  return {
    wrongGuesses: shared('guess', 20, DAY, 'too_many_guesses'),
    codesPerAddress: shared('code', 20, DAY, 'too_many_codes'),
    codesPerNetwork: shared('network', 1000, HOUR, 'too_many_codes'),
    trees: shared('tree', 500, DAY),
    photos: shared('photo', 500, DAY),
    confirmations: shared('confirmation', 500, DAY),
    suggestions: shared('suggestion', 50, DAY),
    walks: shared('walk', 50, DAY),
    walkEdits: shared('edit', 100, DAY),
    joins: shared('join', 200, DAY),
    reports: shared('report', 100, DAY),
    blocks: shared('block', 50, DAY),
    messages: perProcess(60, MINUTE),
    routePlans: perProcess(240, MINUTE),
    socketEvents: perProcess(120, MINUTE),
    uncachedTiles: perProcess(3000, MINUTE),
  };
}

export type Limits = ReturnType<typeof createLimits>;
