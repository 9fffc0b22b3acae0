import { searchApi } from '@aiteam/contract/search';
import { route, type Module } from '../platform/module';
import { searchMessages } from './service';

export const searchModule: Module = {
  routes: [
    route(searchApi.messages, ({ ctx, actor, params, query }) =>
      searchMessages(ctx, actor, params.id, query),
    ),
  ],
};
