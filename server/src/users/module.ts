import { userApi } from '@aiteam/contract/users';
import { route, type Module } from '../platform/module';
import { getUser, updateUser } from './service';

export const usersModule: Module = {
  routes: [
    route(userApi.me, ({ ctx, actor }) => getUser(ctx, actor.id)),
    route(userApi.update, ({ ctx, actor, body }) => updateUser(ctx, actor, body)),
  ],
};
