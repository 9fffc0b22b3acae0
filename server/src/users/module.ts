import { userApi } from '@aiteam/contract/users';
import { receiveUpload } from '../platform/http/upload';
import { command, route, type Module } from '../platform/module';
import { deleteAccount } from './deletion';
import { setPhoto } from './photo';
import { getUser, updateUser } from './service';

export const usersModule: Module = {
  routes: [
    route(userApi.me, ({ ctx, actor }) => getUser(ctx, actor.id)),
    route(userApi.update, ({ ctx, actor, body }) => updateUser(ctx, actor, body)),
    route(userApi.setPhoto, async ({ ctx, actor, request }) =>
      setPhoto(ctx, actor, (await receiveUpload(request, userApi.setPhoto)).content),
    ),
    route(userApi.removePhoto, ({ ctx, actor }) => setPhoto(ctx, actor, null)),
    command(userApi.delete, ({ ctx, actor }) => deleteAccount(ctx, actor)),
  ],
};
