import { SECOND_MS } from '@frutear/core/time';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Transaction } from '../db/connection';
import type { Log } from './log';

export type WalkMailKind = 'changed' | 'cancelled' | 'withdrawn' | 'reminder';

/** Jobs hold ids alone, and look everything else up when they run. */
export interface JobData {
  walk_mail: { walkId: string; userId: string; kind: WalkMailKind };
  walk_reminder: { walkId: string };
  housekeeping: Record<string, never>;
}

type Queue = keyof JobData;

// Doubling from 5 s, 12 tries cover an outage of some hours.
const PERSISTENT = { retryLimit: 12, retryDelay: 5, retryBackoff: true, expireInSeconds: 60 };

const QUEUES: Record<Queue, Omit<PgBoss.Queue, 'name'>> = {
  walk_mail: PERSISTENT,
  walk_reminder: PERSISTENT,
  housekeeping: { policy: 'short' },
};

const through = (client: pg.Pool | pg.PoolClient): PgBoss.Db => ({
  executeSql: (text, values) => client.query(text, values),
});

export function createJobs(pool: pg.Pool, log: Log, { supervise }: { supervise: boolean }) {
  const boss = new PgBoss({ db: through(pool), supervise, schedule: supervise });
  boss.on('error', (failure) => log.warn({ failure }, 'the job queue failed'));

  return {
    async start() {
      await boss.start();
      for (const [name, options] of Object.entries(QUEUES))
        await boss.createQueue(name, { name, ...options });
    },

    async enqueue<Name extends Queue>(
      tx: Transaction,
      queue: Name,
      data: JobData[Name],
      delayMs = 0,
    ) {
      await boss.send(queue, data, {
        db: through(tx.client),
        startAfter: Math.ceil(delayMs / SECOND_MS),
      });
    },

    async work<Name extends Queue>(queue: Name, run: (data: JobData[Name]) => Promise<void>) {
      const settle = (job: PgBoss.Job<JobData[Name]>) =>
        run(job.data).catch((failure: unknown) => {
          log.warn({ failure, queue }, 'a job failed');
          // Failed one by one, and without the error, which pg-boss would store and which may name an address.
          return boss.fail(queue, job.id);
        });
      await boss.work<JobData[Name]>(
        queue,
        { batchSize: 10, pollingIntervalSeconds: 1 },
        async (batch) => {
          await Promise.all(batch.map(settle));
        },
      );
    },

    repeat: (queue: Queue, cron: string) => boss.schedule(queue, cron),

    async forgetUser(tx: Transaction, userId: string) {
      for (const table of ['pgboss.job', 'pgboss.archive']) {
        await tx.client.query(
          `delete from ${table} where name = 'walk_mail' and data->>'userId' = $1`,
          [userId],
        );
      }
    },

    stop: () => boss.stop({ timeout: 8 * SECOND_MS }),
  };
}

export type Jobs = ReturnType<typeof createJobs>;
