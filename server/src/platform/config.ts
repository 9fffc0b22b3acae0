import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { SetupError } from './errors';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const folder = z.string().transform((path) => resolve(path));

const Settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: folder.prefault(envPaths('aiteam', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  WEB_DIR: folder.optional(),
  DEV_ORIGIN: origin.optional(),
});

export type Config = z.output<typeof Settings>;
export type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = Settings.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SetupError(`Bad setting ${[...new Set(faults)].join('; ')}`);
}
