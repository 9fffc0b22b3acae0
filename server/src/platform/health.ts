import { healthApi } from '@aiteam/contract/health';
import { route, type Module } from './module';

const ok = { status: 'ok' } as const;

export const healthModule: Module = {
  routes: [
    route(healthApi.ready, async ({ ctx }) => {
      ctx.requireLink();
      await ctx.pool.query('select 1');
      return ok;
    }),
    route(healthApi.live, () => ok),
  ],
};
