import { type DestinationStream, type Logger, pino } from 'pino';
import { unwrapped } from '../db/failures';

export type Log = Logger;

/** An error's kind and where it arose. Its message may quote an address, a position or a user's text. */
function withoutMessage(failure: unknown) {
  const error = unwrapped(failure);
  if (!(error instanceof Error)) return { name: typeof error };
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length).split('\n');
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: frames.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
  };
}

/** Log errors as `{ failure }`. */
export function createLog(destination?: DestinationStream): Log {
  return pino({ serializers: { failure: withoutMessage } }, destination);
}
