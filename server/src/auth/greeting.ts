import type { Context } from '../platform/context';
import { newSetupLink } from './owner';
import { providersSetUp } from './providers/client';

/** What the operator has to know at start before anyone can use the server. */
export async function signInGreeting(ctx: Context): Promise<string[]> {
  const { PUBLIC_URL, TRIAL_URL } = ctx.config;
  const setupLink = await newSetupLink(ctx);
  return [
    PUBLIC_URL &&
      providersSetUp(ctx.config).length === 0 &&
      'Nobody can sign in yet: a public server needs Microsoft, Google or Apple. See docs/sign-in.md',
    setupLink && `This server has no owner. To become its owner, open ${setupLink}`,
    TRIAL_URL && `This trial is open to your network, without encryption, at ${TRIAL_URL}/app`,
  ].filter((line) => typeof line === 'string');
}
