import { creditApi } from '@aiteam/contract/credits';
import { useEffect } from 'react';
import { writeCache } from '@/api';
import { toast } from '@/components/toast';
import { onServerEvent } from '@/state/connection';
import { useWorkspaceId } from '@/state/workspace';

/** Opens the wall when an agent could not act on something that the user did. */
export function CreditWall(): null {
  const id = useWorkspaceId();
  useEffect(
    () =>
      onServerEvent('credit.wall', (walls) => {
        const wall = walls.findLast(({ workspaceId }) => workspaceId === id);
        if (!wall) return;
        writeCache(creditApi.get, { params: { id } }, { balance: wall.balance, floor: wall.floor });
        import('./WallSheet').then(({ openCreditWall }) => openCreditWall()).catch(toast.failure);
      }),
    [id],
  );
  return null;
}
