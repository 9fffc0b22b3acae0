import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, listOf, pageQuery, Timestamp } from './fields';
import { limits } from './limits';

export const AttachmentKind = z.enum(['image', 'video', 'file']);
export type AttachmentKind = z.infer<typeof AttachmentKind>;

export const Attachment = z
  .object({
    id: Id,
    channelId: Id,
    messageId: Id.nullable(),
    uploaderId: Id,
    fileName: z.string(),
    mimeType: z.string(),
    kind: AttachmentKind,
    sizeBytes: Count,
    width: Count.nullable(),
    height: Count.nullable(),
    url: z.string().describe('Signed and short-lived, like the other two'),
    thumbUrl: z.string().nullable(),
    previewUrl: z.string().nullable().describe('An image in a format that every client can show'),
    createdAt: Timestamp,
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof Attachment>;

export const attachmentApi = {
  upload: endpoint({
    method: 'POST',
    path: '/attachments',
    summary: 'Upload a file for a message. Only you see it until you send its id in `attachmentIds`',
    upload: { fields: z.object({ channelId: Id }), maxBytes: limits.attachmentBytes },
    response: Attachment,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/attachments/{id}',
    summary: 'An attachment, with fresh links',
    response: Attachment,
  }),
  inChannel: endpoint({
    method: 'GET',
    path: '/channels/{id}/files',
    summary: 'The files shared in a channel and its threads, the latest upload first',
    query: pageQuery(Id).extend({ kind: AttachmentKind.optional() }),
    response: listOf(Attachment),
  }),
};
