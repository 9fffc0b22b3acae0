import { createPrivateKey, type KeyObject } from 'node:crypto';
import * as z from 'zod';

const word = z.string().trim().optional();

/** The text of a `.p8` file. Many places take a setting only as one line, so `\n` stands for a line break. */
const appleKey = z.string().transform((pem, { issues }): KeyObject => {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n').trim());
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Reported below, without the key in the message.
  }
  issues.push({ code: 'custom', input: '', message: 'must be the text of the .p8 file from Apple' });
  return z.NEVER;
});

export const signInSettings = {
  MICROSOFT_CLIENT_ID: word,
  MICROSOFT_CLIENT_SECRET: word,
  GOOGLE_CLIENT_ID: word,
  GOOGLE_CLIENT_SECRET: word,
  APPLE_CLIENT_ID: word,
  APPLE_TEAM_ID: word,
  APPLE_KEY_ID: word,
  APPLE_PRIVATE_KEY: appleKey.optional(),
  WORKSPACE_CREATION: z.enum(['members', 'anyone'], 'must be members or anyone').default('members'),
  /** For tests: a mock that plays each provider under `/<provider>`. */
  MOCK_PROVIDERS_URL: z.url({ hostname: /^127\.0\.0\.1$/, error: 'must be on 127.0.0.1' }).optional(),
};

const SET_TOGETHER = [
  ['MICROSOFT_CLIENT_ID', 'MICROSOFT_CLIENT_SECRET'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
] as const;

type Settings = z.output<z.ZodObject<typeof signInSettings>> & { PUBLIC_URL?: string; TRIAL_URL?: string };

export function checkSignInSettings(settings: Settings, check: z.RefinementCtx): void {
  const fault = (name: string, message: string) => check.addIssue({ code: 'custom', path: [name], message });
  for (const names of SET_TOGETHER) {
    const given = names.find((name) => settings[name]);
    for (const name of names) if (given && !settings[name]) fault(name, `must be set together with ${given}`);
  }
  if (
    settings.APPLE_CLIENT_ID &&
    !settings.MOCK_PROVIDERS_URL &&
    !settings.PUBLIC_URL?.startsWith('https:')
  ) {
    fault('APPLE_CLIENT_ID', 'needs a PUBLIC_URL that starts with https');
  }
  if (settings.TRIAL_URL && settings.PUBLIC_URL) fault('TRIAL_URL', 'cannot be set together with PUBLIC_URL');
}
