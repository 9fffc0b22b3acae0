import * as z from 'zod';
import { Count, Id, Timestamp } from './fields';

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
