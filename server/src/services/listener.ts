import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../db/connection';
import { EVENT_CHANNEL, type Events } from './events';
import type { Log } from './log';

const RETRY_MS = 500;
const HEARTBEAT_MS = 5000;

/** Hears what every process publishes, and reconnects for as long as it takes. */
export async function startListener(url: string, log: Log) {
  const emitter = new EventEmitter();
  const events = emitter as Events;
  let current: pg.Client | undefined;
  let stopped = false;

  function dispatch({ payload = '' }: pg.Notification) {
    try {
      emitter.emit(...(JSON.parse(payload) as [string, unknown]));
    } catch (failure) {
      log.error({ failure }, 'an event could not be handled');
    }
  }

  async function connect() {
    const client = new pg.Client({ ...connectionOptions(url), query_timeout: HEARTBEAT_MS });
    const lost = (failure: unknown) => {
      if (current === client) void reconnect(failure);
    };
    client.on('notification', dispatch).on('error', lost);
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (failure) {
      void client.end();
      throw failure;
    }
    if (stopped) return client.end();
    // A connection that dies silently is only found out by using it.
    const heartbeat = setInterval(() => void client.query('select').catch(lost), HEARTBEAT_MS);
    client.once('end', () => clearInterval(heartbeat));
    current = client;
    events.emit('hearing');
  }

  async function reconnect(failure: unknown) {
    log.warn({ failure }, 'lost the event channel');
    void current?.end();
    current = undefined;
    events.emit('deaf');
    while (!stopped && !current) await connect().catch(() => sleep(RETRY_MS));
  }

  await connect();
  return {
    events,
    isHearing: () => current !== undefined,
    async stop() {
      const client = current;
      stopped = true;
      current = undefined;
      await client?.end();
    },
  };
}
