import { useEffect, useState } from 'react';
import { useOpenings } from '@/navigation/openMessage';
import {
  loadAround,
  useTimelines,
  watchTimeline,
  type TimelineEntry,
  type TimelineSource,
} from '@/state/timelines';

export interface Target {
  messageId: string;
  opening: number;
}

export interface OpenTimeline extends TimelineEntry {
  source: TimelineSource;
  /** The message to show, once the search for it has ended. */
  target?: Target;
  isSeeking: boolean;
}

/** Keeps a timeline live while its screen is mounted. `source` must keep its identity between renders. */
export function useTimeline(source: TimelineSource, messageId?: string): OpenTimeline {
  const entry = useTimelines((timelines) => timelines[source.id]);
  const opening = useOpenings((openings) => openings[messageId ?? ''] ?? 0);
  const [sought, setSought] = useState<Target>();

  useEffect(() => {
    if (messageId) void loadAround(source, messageId).then(() => setSought({ messageId, opening }));
  }, [source, messageId, opening]);
  useEffect(() => watchTimeline(source), [source]);

  const target = sought?.messageId === messageId && sought?.opening === opening ? sought : undefined;
  return { ...entry, source, target, isSeeking: messageId !== undefined && !target };
}
