import { runApi } from '@aiteam/contract/runs';
import { and, eq } from 'drizzle-orm';
import { agentChanged, agentDeleting } from '../agents/hooks';
import { messageDeleted, messagesPosted } from '../messages/hooks';
import { afterCommit, type Context } from '../platform/context';
import { route, type Module } from '../platform/module';
import { taskChanged, taskDeleting } from '../tasks/history';
import { runsChanged } from './hooks';
import { cancelRuns } from './lifecycle';
import { pickUpTasks } from './resume';
import { channelReceipts, getRun, listRuns, retryRun, stopRun, taskReceipts } from './service';
import { runs } from './tables';
import type { Toolkit } from './toolkit';
import { wakeForMessages, wakeForTask } from './triggers';
import { RunWorker } from './worker';

export function runsModule(ctx: Context, toolkits: Toolkit[]): Module {
  const worker = new RunWorker(ctx, toolkits);
  return {
    routes: [
      route(runApi.list, ({ ctx, actor, params, query }) => listRuns(ctx, actor, params.id, query)),
      route(runApi.get, ({ ctx, actor, params }) => getRun(ctx, actor, params.id)),
      route(runApi.channelReceipts, ({ ctx, actor, params }) => channelReceipts(ctx, actor, params.id)),
      route(runApi.taskReceipts, ({ ctx, actor, params }) => taskReceipts(ctx, actor, params.id)),
      route(runApi.stop, ({ ctx, actor, params }) => stopRun(ctx, actor, params.id)),
      route(runApi.retry, ({ ctx, actor, params }) => retryRun(ctx, actor, params.id)),
    ],
    listeners: [
      messagesPosted.on(wakeForMessages),
      taskChanged.on(wakeForTask),
      messageDeleted.on((ctx, { id, channelId }) =>
        cancelRuns(ctx, and(eq(runs.channelId, channelId), eq(runs.messageId, id)), 'stopped'),
      ),
      taskDeleting.on((ctx, task) => cancelRuns(ctx, eq(runs.taskId, task.id), 'stopped')),
      agentDeleting.on((ctx, { agent }) => cancelRuns(ctx, eq(runs.agentId, agent.id), 'stopped')),
      agentChanged.on(async (ctx, { agent, before }) => {
        if (agent.pausedAt) await cancelRuns(ctx, eq(runs.agentId, agent.id), 'paused');
        else if (before.pausedAt) await pickUpTasks(ctx, agent, before.pausedAt);
      }),
      runsChanged.on((ctx, { cancelledIds }) =>
        afterCommit(ctx, () => {
          worker.abandon(cancelledIds);
          worker.wake();
        }),
      ),
    ],
    start: () => worker.start(),
  };
}
