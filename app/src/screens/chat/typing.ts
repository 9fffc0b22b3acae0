import { useEffect, useRef, useState } from 'react';
import { emitAndForget, onServerEvent } from '@/state/connection';
import { useMe } from '@/state/session';

const ANNOUNCE_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** Returns what to call on each keystroke. */
export function useAnnounceTyping(channelId: string, parentId: string | null): () => void {
  const announcedAt = useRef(0);
  return () => {
    if (Date.now() - announcedAt.current < ANNOUNCE_EVERY_MS) return;
    announcedAt.current = Date.now();
    emitAndForget('typing', { channelId, parentId });
  };
}

/** The ids of the others who are typing in a channel, or in one of its threads. */
export function useTypists(channelId: string, parentId: string | null): string[] {
  const myId = useMe().id;
  const [typists, setTypists] = useState<string[]>([]);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    const isHere = (item: { channelId: string; parentId: string | null }): boolean =>
      item.channelId === channelId && item.parentId === parentId;

    function hide(memberId: string): void {
      clearTimeout(timers.get(memberId));
      if (timers.delete(memberId)) setTypists([...timers.keys()]);
    }
    function show(memberId: string): void {
      if (memberId === myId) return;
      clearTimeout(timers.get(memberId));
      timers.set(
        memberId,
        setTimeout(() => hide(memberId), SHOWN_FOR_MS),
      );
      setTypists([...timers.keys()]);
    }

    const stops = [
      onServerEvent('typing', (items) => items.filter(isHere).forEach(({ memberId }) => show(memberId))),
      onServerEvent('message.new', (items) => items.filter(isHere).forEach(({ authorId }) => hide(authorId))),
      () => timers.forEach((timer) => clearTimeout(timer)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [channelId, parentId, myId]);

  return typists;
}
