import { presenceApi } from '@aiteam/contract/presence';
import { agentChanged } from '../agents/hooks';
import { signedOut } from '../auth/sessions';
import { creditsChanged } from '../credits/hooks';
import { afterCommit, inBackground, transact, type Context } from '../platform/context';
import { route, socketEvent, type Module } from '../platform/module';
import { markStale, rooms } from '../platform/realtime';
import { agentActivityChanged } from '../runs/hooks';
import { readChoices, recordChoices, recordSignOut } from './facts';
import { PresenceTracker } from './tracker';
import { workOf } from './work';

export function presenceModule(root: Context): Module {
  const tracker = new PresenceTracker(root);
  const noteChange = (ctx: Context, memberId: string): void =>
    afterCommit(ctx, () => tracker.noteChange(memberId));

  return {
    routes: [
      route(presenceApi.work, ({ ctx, actor, params }) => workOf(ctx, actor, params.id)),
      route(presenceApi.mine, ({ ctx, actor }) => readChoices(ctx, actor.id)),
      route(presenceApi.choose, ({ ctx, actor, body }) =>
        transact(ctx, async (ctx) => {
          await recordChoices(ctx, actor.id, body);
          noteChange(ctx, actor.id);
          markStale(ctx, rooms.user(actor.id), presenceApi.mine, {});
          return readChoices(ctx, actor.id);
        }),
      ),
    ],
    events: [
      socketEvent('presence.foreground', ({ socket, payload }) => tracker.report(socket, payload.foreground)),
    ],
    listeners: [
      signedOut.on(async (ctx, { id }) => {
        await recordSignOut(ctx, id);
        noteChange(ctx, id);
      }),
      agentChanged.on((ctx, { agent }) => noteChange(ctx, agent.id)),
      agentActivityChanged.on((ctx, { agentId }) => noteChange(ctx, agentId)),
      creditsChanged.on((ctx, { workspaceId }) => afterCommit(ctx, () => tracker.noteCredits(workspaceId))),
    ],
    onConnect(ctx, socket) {
      socket.on('disconnect', () => inBackground(ctx, 'noting a drop', tracker.report(socket, false)));
    },
    start: () => tracker.start(),
  };
}
