import { trialApi } from '@aiteam/contract/trials';
import { route, type Module } from '../platform/module';
import { getTrial, startTrial, stopTrial } from './service';

export const trialsModule: Module = {
  routes: [
    route(trialApi.start, ({ ctx, actor, params, body }) => startTrial(ctx, actor, params.id, body)),
    route(trialApi.get, ({ ctx, actor, params }) => getTrial(ctx, actor, params.id)),
    route(trialApi.stop, ({ ctx, actor, params }) => stopTrial(ctx, actor, params.id)),
  ],
};
