import { authApi } from '@aiteam/contract/auth';
import { command, route, type Module } from '../platform/module';
import { userRenamed } from '../users/service';
import { followRename, isAtThisMachine, localAccountNames, signInLocally } from './local';
import { endSession } from './sessions';

export const authModule: Module = {
  routes: [
    route(authApi.options, async ({ ctx, request }) => ({
      providers: [],
      local: isAtThisMachine(ctx.config, request) ? { accounts: await localAccountNames(ctx) } : null,
    })),
    route(authApi.signInLocally, ({ ctx, request, body }) => signInLocally(ctx, request, body)),
    command(authApi.signOut, ({ ctx, actor }) => endSession(ctx, actor)),
  ],
  listeners: [userRenamed.on(followRename)],
};
