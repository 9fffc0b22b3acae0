import { messageApi, withReaction, type Message, type Reaction } from '@aiteam/contract/messages';
import { useAction } from '@/api';
import { useMe } from '@/state/session';

interface Reactions {
  reactions: Reaction[];
  toggle: (emoji: string) => void;
}

/** A message's reactions, with your last tap shown before the server confirms it. */
export function useReactions(message: Message): Reactions {
  const me = useMe();
  const { mutate, variables, data: answer, isPending } = useAction(messageApi.react);

  // Lists reuse a row for other messages, so the last tap may not be about this one.
  const isAhead = isPending || (answer !== undefined && answer.revision > message.revision);
  const tap = isAhead && variables?.params.id === message.id ? variables.body : undefined;
  const reactions = tap ? withReaction(message.reactions, me.id, tap) : message.reactions;

  function toggle(emoji: string): void {
    const reacted = !reactions.some((each) => each.emoji === emoji && each.memberIds.includes(me.id));
    mutate({ params: { id: message.id }, body: { emoji, reacted } });
  }

  return { reactions, toggle };
}
