import { limits } from '@aiteam/contract/limits';
import { deviceCache } from './deviceCache';
import { trimmed, type Timeline } from './timelineReducers';
import { useTimelines } from './timelines';

/** The newest page of the conversations that were opened last. */
export const timelineCache = deviceCache<{ id: string; timeline: Timeline }>('timelines', {
  items: () =>
    Object.entries(useTimelines.getState())
      .reverse()
      .flatMap(([id, { timeline }]) =>
        timeline && !timeline.newerCursor ? { id, timeline: trimmed(timeline, limits.pageSize) } : [],
      ),
  restore(items) {
    const entries = Object.fromEntries(items.reverse().map(({ id, timeline }) => [id, { timeline }]));
    useTimelines.setState((loaded) => ({ ...entries, ...loaded }), true);
  },
  watch: useTimelines.subscribe,
});
