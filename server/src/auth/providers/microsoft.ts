import * as z from 'zod';
import type { ProviderRules } from './provider';

const ISSUER = 'https://login.microsoftonline.com/{tenantid}/v2.0';

const Account = z.object({ tid: z.guid(), oid: z.guid() });

export const microsoft: ProviderRules = {
  baseUrl: 'https://login.microsoftonline.com/common/v2.0',
  clientId: (config) => config.MICROSOFT_CLIENT_ID,
  clientSecret: ({ config }) => config.MICROSOFT_CLIENT_SECRET,
  parameters: { scope: 'openid email profile', prompt: 'select_account' },
  usesPkce: true,

  // Each tenant is an issuer of its own, and a key that names an issuer may sign for that one only.
  subjectOf(claims, signingKey) {
    const account = Account.safeParse(claims).data;
    if (!account) return undefined;
    const issuers = [ISSUER, signingKey.issuer ?? ISSUER];
    const isFromTenant = issuers.every(
      (issuer) => issuer.replace(/\{tenantid\}/i, account.tid) === claims.iss,
    );
    return isFromTenant ? `${account.tid}:${account.oid}` : undefined;
  },
};
