import { workspaceApi } from '@aiteam/contract/workspaces';
import { readCache, refreshQueries } from '@/api/cache';
import type { AccountService } from '@/state/account';
import { onServerEvent } from '@/state/connection';
import { useSession } from '@/state/session';

/** Many answers say what the caller may do, so a new role makes them all stale. */
export const roleSync: AccountService = {
  start: () =>
    onServerEvent('member.updated', (members) => {
      const mine = members.find(({ memberId }) => memberId === useSession.getState().session?.user.id);
      const known = readCache(workspaceApi.list)?.items.find(({ id }) => id === mine?.workspaceId);
      if (known && known.role !== mine?.role) void refreshQueries();
    }),
};
