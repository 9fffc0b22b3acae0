import type { Message } from '@aiteam/contract/messages';
import { create } from 'zustand';
import { navigate } from './navigate';

type Place = Pick<Message, 'id' | 'workspaceId' | 'channelId' | 'parentId'>;

/** How often each message was opened. Opening one again changes no route, and must still scroll to it. */
export const useOpenings = create<Record<string, number>>(() => ({}));

/** Opens a message where it was written: in its channel, or in its thread. */
export function openMessage({ id, workspaceId, channelId, parentId }: Place): void {
  useOpenings.setState((openings) => ({ [id]: (openings[id] ?? 0) + 1 }));
  if (parentId) navigate('Thread', { workspaceId, messageId: parentId, replyId: id });
  else navigate('Channel', { workspaceId, channelId, messageId: id });
}

export function openThread({ id, workspaceId, parentId }: Place): void {
  navigate('Thread', { workspaceId, messageId: parentId ?? id });
}
