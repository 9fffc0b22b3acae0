import type { ProviderRules } from './provider';

const BASE_URL = 'https://accounts.google.com';
const ISSUERS: unknown[] = [BASE_URL, 'accounts.google.com'];

export const google: ProviderRules = {
  baseUrl: BASE_URL,
  clientId: (config) => config.GOOGLE_CLIENT_ID,
  clientSecret: ({ config }) => config.GOOGLE_CLIENT_SECRET,
  parameters: { scope: 'openid email profile', prompt: 'select_account' },
  usesPkce: true,
  subjectOf: ({ iss, sub }) => (ISSUERS.includes(iss) ? sub : undefined),
};
