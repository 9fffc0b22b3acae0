import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { Id, text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { storeAttachment } from '../../attachments/service';
import { attachments } from '../../attachments/tables';
import { checkMayPostIn } from '../../channels/policy';
import { extractText } from '../../extraction/extract';
import { countPages, positionsOf } from '../../extraction/passages';
import { postMessage } from '../../messages/post';
import { accessMessage } from '../../messages/policy';
import type { Context } from '../../platform/context';
import { AppError, found } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { filePath } from '../../platform/storage';
import { progressChannel } from '../../runs/tools/reply';
import { tool, type RunScope } from '../../runs/tools/tool';
import { nameKeyOf } from '../names';
import { checkPage } from '../queries';
import { accessByName, Name, Page, refTo } from './reading';

export const readAttachmentTool = tool({
  name: 'read_attachment',
  description:
    "Read a page of a file that is attached to a message, by the message's id and the file's name.",
  input: z.object({ messageId: Id, name: Name, page: Page }),
  effect: 'read',
  slow: true,
  inTrial: 'run',
  async run(ctx, { actor }, { messageId, name, page: wanted }) {
    await accessMessage(ctx, actor, messageId);
    const attached = await ctx.db.select().from(attachments).where(eq(attachments.messageId, messageId));
    const { fileKey, fileName } = found(
      attached.find((each) => nameKeyOf(each.fileName) === nameKeyOf(name)),
      'Attachment',
    );
    const { passages, textState } = await extractText({ path: filePath(ctx, fileKey), fileName });
    // Reading takes long enough for access to be taken away.
    await accessMessage(ctx, actor, messageId);

    const [page, pageCount] = [wanted ?? 1, countPages(passages)];
    checkPage(page, pageCount);
    const shown = passages.slice(...positionsOf(page));
    return { textState, page, pageCount, text: shown.map((passage) => passage.text).join('') };
  },
});

/** A comment cannot hold a file, so on a task it goes where progress is reported. */
async function destination(ctx: Context, scope: RunScope): Promise<string> {
  const { taskId, channelId: home } = scope.run;
  const channelId = taskId ? await progressChannel(ctx, scope) : home;
  if (!channelId) throw new AppError('cannot_post', 'There is no conversation where you may post this file');
  return channelId;
}

/** Opens the file only once it is read, so that a refusal leaves nothing open. */
async function* bytesOf(path: string): AsyncGenerator<Buffer> {
  yield* createReadStream(path);
}

export const deliverTool = tool({
  name: 'deliver_file',
  description: 'Post one of your files as an attachment, where you were woken.',
  input: z.object({ name: Name, text: text(limits.messageText).nullish() }),
  effect: 'write',
  once: true,
  slow: true,
  async inTrial(ctx, scope, { name }, step) {
    step.note(refTo((await accessByName(ctx, scope.actor, name)).file));
    await checkMayPostIn(ctx, scope.actor, await destination(ctx, scope));
  },
  async run(ctx, scope, { name, text }, step) {
    const { actor, run } = scope;
    const { file } = await accessByName(ctx, actor, name);
    const channelId = await step.commit((ctx) => destination(ctx, scope));
    const content = Readable.from(bytesOf(filePath(ctx, file.contentKey)));
    const { id } = await storeAttachment(ctx, actor, channelId, { fileName: file.fileName, content });
    const parentId = channelId === run.channelId ? run.parentId : null;
    const draft = {
      channelId,
      parentId,
      clientId: newId(),
      text: text ?? '',
      attachmentIds: [id],
      mentionHints: [],
    };
    await step.commit((ctx) => postMessage(ctx, { actor, draft }));
    step.note(refTo(file));
    return { delivered: true };
  },
});
