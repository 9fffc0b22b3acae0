import type { Message } from '@aiteam/contract/messages';
import { navigate } from './navigate';

type Place = Pick<Message, 'id' | 'workspaceId' | 'channelId' | 'parentId'>;

/** Opens a message where it was written: in its channel, or in its thread. */
export function openMessage({ id, workspaceId, channelId, parentId }: Place): void {
  if (parentId) navigate('Thread', { workspaceId, messageId: parentId, replyId: id });
  else navigate('Channel', { workspaceId, channelId, messageId: id });
}

export function openThread({ id, workspaceId, parentId }: Place): void {
  navigate('Thread', { workspaceId, messageId: parentId ?? id });
}
