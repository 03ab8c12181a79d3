import { resolve } from 'node:path';
import dotenv from 'dotenv';
import * as z from 'zod';
import { OperatorError } from './errors';

const wholeNumber = z.coerce
  .number('must be a number')
  .int('must be a whole number')
  .min(0, 'must not be negative');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });

const storageSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
});

const serverSettings = storageSettings.extend({
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z.string().min(32, 'must have 32 characters or more'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65535, 'must be 65535 or less').default(4000),
  TILE_URL: webAddress
    .refine(
      (url) => ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
      'must hold {z}, {x} and {y}',
    )
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TILE_CACHE_MB: wholeNumber.default(1024),
  TRUST_PROXY: wholeNumber.default(0),
  EXPO_PUBLIC_SENTRY_DSN: webAddress.optional(),
});

export type Config = z.output<typeof serverSettings>;
type Environment = Record<string, string | undefined>;

/** The process's environment over `.env`. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}`;
  });
  throw new OperatorError(`${faults.join('; ')}. See .env.example.`);
}

export const parseConfig = (environment: Environment) => parseSettings(serverSettings, environment);
export const parseStorageConfig = (environment: Environment) =>
  parseSettings(storageSettings, environment);
