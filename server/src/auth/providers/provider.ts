import type { JWK, JWTPayload } from 'jose';
import type { ServerMetadata } from 'openid-client';
import type { Config } from '../../platform/config';
import type { Context } from '../../platform/context';

/** What sets one provider apart. The flow itself is the same for all. */
export interface ProviderRules {
  baseUrl: string;
  /** Its endpoints. They are discovered from `baseUrl` when this is left out. */
  endpoints?(baseUrl: string): ServerMetadata;
  /** Undefined until the operator has set the provider up. */
  clientId(config: Config): string | undefined;
  clientSecret(ctx: Context): Promise<string | undefined> | string | undefined;
  parameters: Record<string, string>;
  usesPkce: boolean;
  /** Who a token with a good signature is about. Undefined when its issuer is not this provider. */
  subjectOf(claims: JWTPayload, signingKey: JWK & { issuer?: string }): string | undefined;
}
