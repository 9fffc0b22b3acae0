import { useEffect, useState } from 'react';
import {
  loadAround,
  useTimelines,
  watchTimeline,
  type TimelineEntry,
  type TimelineSource,
} from '@/state/timelines';

export interface OpenTimeline extends TimelineEntry {
  source: TimelineSource;
  /** The message to show, once the search for it has ended. */
  targetId?: string;
  isSeeking: boolean;
}

/** Keeps a timeline live while its screen is mounted. `source` must keep its identity between renders. */
export function useTimeline(source: TimelineSource, messageId?: string): OpenTimeline {
  const entry = useTimelines((timelines) => timelines[source.id]);
  const [soughtId, setSoughtId] = useState<string>();

  useEffect(() => {
    if (messageId) void loadAround(source, messageId).then(() => setSoughtId(messageId));
  }, [source, messageId]);
  useEffect(() => watchTimeline(source), [source]);

  const isSeeking = messageId !== undefined && messageId !== soughtId;
  return { ...entry, source, isSeeking, targetId: isSeeking ? undefined : messageId };
}
