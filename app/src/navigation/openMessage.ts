import type { Message } from '@aiteam/contract/messages';
import { navigate } from './navigate';

/** Opens a message where it was written: in its channel, or in its thread. */
export function openMessage({ id, workspaceId, channelId, parentId }: Message): void {
  if (parentId) navigate('Thread', { workspaceId, messageId: parentId, replyId: id });
  else navigate('Channel', { workspaceId, channelId, messageId: id });
}
