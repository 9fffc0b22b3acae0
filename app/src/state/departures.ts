import { channelApi } from '@aiteam/contract/channels';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { keyOf, queryClient, readCache, refreshQueries } from '@/api/cache';
import type { AccountService } from './account';
import { draftFiles, drafts } from './drafts';
import { discardUnsent, useOutbox } from './outbox';
import { useTimelines } from './timelines';

const [WORKSPACES] = keyOf(workspaceApi.list);

function forgetConversations(workspaceId: string): void {
  const channels = readCache(channelApi.list, { params: { id: workspaceId } })?.items ?? [];
  const ids = new Set<string | undefined>(channels.map(({ id }) => id));
  for (const records of [drafts, draftFiles]) {
    for (const [key, { channelId }] of Object.entries<{ channelId?: string }>(records.useRecords.getState()))
      if (ids.has(channelId ?? key)) records.remove(key);
  }
  for (const unsent of Object.values(useOutbox.getState()))
    if (ids.has(unsent.draft.channelId)) discardUnsent(unsent);
  const kept = Object.entries(useTimelines.getState()).filter(
    ([, { timeline }]) => !ids.has(timeline?.channelId),
  );
  useTimelines.setState(Object.fromEntries(kept), true);
}

/** The path of a task, an agent or a file names no workspace, so only the answers of those that remain are spared. */
function forgetAnswers(remaining: string[]): void {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey: [path] }) =>
      path !== WORKSPACES && !remaining.some((id) => String(path).includes(id)),
  });
  // What is on screen is asked for again, and a refused answer is not kept.
  void refreshQueries();
}

/** Takes a workspace off the device once it has left your list, whether you left, were removed or it was deleted. */
export const departures: AccountService = {
  start() {
    let known: string[] = [];
    return queryClient.getQueryCache().subscribe(({ query }) => {
      const [path] = query.queryKey as unknown[];
      const ids = path === WORKSPACES && readCache(workspaceApi.list)?.items.map(({ id }) => id);
      if (!ids) return;
      const gone = known.filter((id) => !ids.includes(id));
      known = ids;
      gone.forEach(forgetConversations);
      if (gone.length > 0) forgetAnswers(ids);
    });
  },
};
