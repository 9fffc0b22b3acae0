import { authApi } from '@aiteam/contract/auth';
import { lte } from 'drizzle-orm';
import { MINUTE, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { callerOrigin, serverOrigin } from '../platform/http/origin';
import { command, route, type Module } from '../platform/module';
import { repeat } from '../platform/schedule';
import { accountDeleted, userRenamed } from '../users/service';
import { workspaceCreated } from '../workspaces/service';
import { beginAttempt, relayAnswer } from './attempts';
import { createDeviceLink, signInDevice } from './device-links';
import { removeIdentities } from './identities';
import { followRename, isAtThisMachine, localAccountNames, signInLocally, signUpInvited } from './local';
import { becomeOwner, checkWorkspaceCreator } from './owner';
import { attachProvider, signInWithProvider } from './provider-accounts';
import { providersSetUp } from './providers/client';
import { endExpiredSessions, endSession, endSessionsOf } from './sessions';
import { signInAttempts } from './tables';

const SEE_OTHER = 303;

async function removeExpired(ctx: Context): Promise<void> {
  await endExpiredSessions(ctx);
  await ctx.db.delete(signInAttempts).where(lte(signInAttempts.expiresAt, timestamp(ctx.clock)));
}

export const authModule: Module = {
  routes: [
    route(authApi.options, async ({ ctx, request }) => ({
      providers: providersSetUp(ctx.config),
      local: isAtThisMachine(ctx.config, request) ? { accounts: await localAccountNames(ctx) } : null,
      trial: ctx.config.TRIAL_URL !== undefined,
      address: serverOrigin(ctx.config, request),
    })),
    route(authApi.signInLocally, ({ ctx, request, body }) => signInLocally(ctx, request, body)),
    route(authApi.signUpInvited, ({ ctx, body }) => signUpInvited(ctx, body)),
    route(authApi.start, ({ ctx, request, params, body }) =>
      beginAttempt(ctx, callerOrigin(ctx.config, request), params.provider, body.returnUrl),
    ),
    route(authApi.callback, async ({ ctx, reply, params, query }) =>
      reply.redirect(await relayAnswer(ctx, params.provider, query), SEE_OTHER),
    ),
    route(authApi.formCallback, async ({ ctx, reply, params, body }) =>
      reply.redirect(await relayAnswer(ctx, params.provider, body), SEE_OTHER),
    ),
    route(authApi.signInWithProvider, ({ ctx, params, body }) =>
      signInWithProvider(ctx, params.provider, body),
    ),
    route(authApi.attachProvider, ({ ctx, actor, params, body }) =>
      attachProvider(ctx, actor, params.provider, body),
    ),
    route(authApi.createDeviceLink, ({ ctx, actor, request }) =>
      createDeviceLink(ctx, actor, serverOrigin(ctx.config, request)),
    ),
    route(authApi.signInDevice, ({ ctx, body }) => signInDevice(ctx, body.code)),
    command(authApi.becomeOwner, ({ ctx, actor, body }) => becomeOwner(ctx, actor, body.code)),
    command(authApi.signOut, ({ ctx, actor }) => endSession(ctx, actor)),
  ],
  listeners: [
    userRenamed.on(followRename),
    workspaceCreated.on((ctx, { creator }) => checkWorkspaceCreator(ctx, creator)),
    accountDeleted.on(async (ctx, { id }) => {
      await endSessionsOf(ctx, id);
      await removeIdentities(ctx, id);
    }),
  ],
  start: (ctx) => repeat(ctx, 'removing expired sign-ins', 10 * MINUTE, () => removeExpired(ctx)),
};
