import { attachmentApi } from '@aiteam/contract/attachments';
import { messageDeleted, messagesPosted } from '../messages/hooks';
import { HOUR } from '../platform/clock';
import { receiveUpload } from '../platform/http/upload';
import { route, type Module } from '../platform/module';
import { repeat } from '../platform/schedule';
import { workspaceDeleting } from '../workspaces/hooks';
import { announceSharedFiles, dropAbandonedUploads, dropFilesOf, dropWorkspaceFiles } from './lifecycle';
import { getAttachment, listChannelFiles } from './queries';
import { storeAttachment } from './service';

export const attachmentsModule: Module = {
  routes: [
    route(attachmentApi.upload, async ({ ctx, actor, request }) => {
      const upload = await receiveUpload(request, attachmentApi.upload);
      return storeAttachment(ctx, actor, upload.fields.channelId, upload);
    }),
    route(attachmentApi.get, ({ ctx, actor, params }) => getAttachment(ctx, actor, params.id)),
    route(attachmentApi.inChannel, ({ ctx, actor, params, query }) =>
      listChannelFiles(ctx, actor, params.id, query),
    ),
  ],
  listeners: [
    messagesPosted.on(announceSharedFiles),
    messageDeleted.on(dropFilesOf),
    workspaceDeleting.on(dropWorkspaceFiles),
  ],
  start: (ctx) => repeat(ctx, 'removing abandoned uploads', HOUR, () => dropAbandonedUploads(ctx)),
};
