import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { SetupError } from './errors';
import { iceServers } from './ice-servers';
import { checkSignInSettings, signInSettings } from './sign-in-settings';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const folder = z.string().transform((path) => resolve(path));

const json = (message: string) =>
  z.string().transform((input, { issues }): unknown => {
    try {
      return JSON.parse(input);
    } catch {
      issues.push({ code: 'custom', input, message });
      return z.NEVER;
    }
  });
const jsonObject = json('must be a JSON object').pipe(
  z.record(z.string(), z.unknown(), 'must be a JSON object'),
);

const Settings = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: origin.optional(),
    TRIAL_URL: origin.optional(),
    ...signInSettings,
    DATA_DIR: folder.prefault(envPaths('aiteam', { suffix: '' }).data),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// address' }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    SMTP_FROM: z.string().trim().includes('@', 'must hold an email address').optional(),
    ICE_SERVERS: json('must be a JSON list').pipe(iceServers).optional(),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
    MODEL_BASE_URL: httpUrl.optional(),
    MODEL_NAME: z.string().trim().optional(),
    MODEL_API_KEY: z.string().trim().optional(),
    MODEL_EXTRA_BODY: jsonObject.optional(),
    MODEL_MAX_OUTPUT_TOKENS: wholeNumber(16, 1e6).default(4096),
    MODEL_CONTEXT_CHARACTERS: wholeNumber(1000, 1e7).default(32_000),
    MODEL_TIMEOUT_SECONDS: wholeNumber(1, 300).default(120),
    DAILY_CREDIT_CAP: wholeNumber(1, 1e9).optional(),
    WEB_DIR: folder.optional(),
    DEV_ORIGIN: origin.optional(),
  })
  .superRefine(checkSignInSettings)
  .refine((settings) => !settings.REDIS_URL || settings.DATABASE_URL, {
    path: ['REDIS_URL'],
    error: 'needs DATABASE_URL, since the embedded database serves one process',
  })
  .refine((settings) => !settings.MODEL_BASE_URL === !settings.MODEL_NAME, {
    path: ['MODEL_NAME'],
    error: 'must be set together with MODEL_BASE_URL',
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
